import { SOCKET_SIGNED_OUT } from '@dms/domain/core';
import { describe, expect, it } from 'vitest';
import { authenticate } from '../src/features/accounts';
import type { Caller } from '../src/platform/commands';
import { channelsOf, type Change } from '../src/platform/live/changes';
import { expectationsFor, routeNameOf } from './support/expectations';
import { attemptOf, rollBackWrites, send } from './support/rehearsal';
import { openScene, routes, type Part, type Scene } from './support/scene';
import { listenAs } from './support/world';

const outsiders: Part[] = ['sibling', 'rival', 'stranger', 'otherRep', 'parent'];

/** What any approved user may hear has changed. A sibling also hears of its own seller's stock. */
const publicTopics = ['products', 'schemes', 'availability', 'incentives', 'recalls'];

/** The commands in the table that are rightly an outsider's business. */
const concernsOthers: Record<string, Part[]> = {
  'POST /orgs/:id/move': ['sibling', 'rival'],
  'POST /claims/:id/approve': ['parent'],
  'POST /claims/:id/settle': ['parent'],
  'POST /return-requests': ['parent'],
  'PATCH /billing-settings': ['parent', 'sibling', 'stranger'],
};

/** What only the parties to the trade may learn. The seller's own seller knows the seller, but not its shops. */
function secretsFrom(part: Part, { records, cast }: Scene): string[] {
  const ids = Object.values(records).map(({ id }) => id);
  const ofSeller = part === 'parent' || part === 'sibling' ? [] : [cast.seller.orgId, 'Mutha'];
  return [...ids, ...ofSeller, cast.buyer.orgId, cast.buyer.userId, 'Ganesh Kirana'];
}

describe('every route', () => {
  it('has an expectation', async () => {
    const expected = new Set(Object.keys(expectationsFor(await openScene())).map(routeNameOf));
    expect([...expected].sort()).toEqual([...routes.keys()].sort());
  });

  it('serves those whom its expectation names, refuses all others, and shows outsiders nothing', async () => {
    const scene = await openScene();
    const { world, cast } = scene;
    const faults: string[] = [];
    let changes: Change[] = [];
    const { seq: lastChange } = await world.services.database.reader
      .selectFrom('changes')
      .select(({ fn }) => fn.max('seq').as('seq'))
      .executeTakeFirstOrThrow();
    rollBackWrites(world, async (db) => {
      const rows = await db.selectFrom('changes').select('payload').where('seq', '>', lastChange).execute();
      const audited = await db.selectFrom('auditEntries').select('action').orderBy('id', 'desc').limit(1).execute();
      for (const { action } of audited)
        if (!routes.get(action)?.deed) faults.push(`${action} has no words for the audit log`);
      changes.push(...(rows.flatMap(({ payload }) => payload) as Change[]));
    });
    const hearsOf = async (part: Part) => {
      const caller = (await authenticate(world.services, cast[part].token)) as Caller;
      const isHeard = (change: Change) =>
        'notice' in change
          ? change.recipients.some(({ userId }) => userId === caller.userId)
          : 'topic' in change &&
            !publicTopics.includes(change.topic) &&
            change.channels.some((one) => channelsOf(caller).includes(one));
      return changes.some(isHeard);
    };

    for (const [line, [allowed, request = {}]] of Object.entries(expectationsFor(scene))) {
      const route = routes.get(routeNameOf(line))!;
      const attempt = attemptOf(route, request);
      if (route.roles !== 'public' && (await send({ url: world.url }, route, attempt)).status !== 401)
        faults.push(`${line} serves the signed out`);

      for (const part of Object.keys(cast) as Part[]) {
        changes = [];
        const { status, text } = await send(cast[part], route, attempt);
        const refusal = part === 'deactivated' ? 401 : 403;
        // A rule may still say no to someone who is allowed to ask.
        const expected = allowed.includes(part) ? [200, 409] : [refusal];
        if (!expected.includes(status)) faults.push(`${line} as ${part}: ${status} ${text.slice(0, 120)}`);
        if (status !== 200 && changes.length > 0) faults.push(`${line} as ${part} wrote, though refused`);
        if (outsiders.includes(part)) {
          const leaks = secretsFrom(part, scene).filter(
            (secret) => text.includes(secret) && !JSON.stringify(request).includes(secret),
          );
          if (leaks.length > 0) faults.push(`${line} shows ${part} ${leaks}`);
        } else {
          for (const outsider of outsiders.filter((one) => !concernsOthers[line]?.includes(one)))
            if (await hearsOf(outsider)) faults.push(`${line} as ${part} reaches the socket of ${outsider}`);
        }
      }
    }
    expect(faults).toEqual([]);
  });

  it('shows outsiders nothing when they name the parties in its query', async () => {
    const scene = await openScene();
    const { seller, buyer } = scene.cast;
    const namings = [
      ...[buyer, seller].flatMap(({ orgId }) =>
        ['orgId', 'buyerOrgId', 'sellerOrgId', 'parentOrgId'].map((name) => ({ [name]: orgId })),
      ),
      { territory: 'Pune' },
      { orderId: scene.partlySent.id, invoiceId: scene.invoice.id, recordId: scene.placed.id },
      { q: 'Ganesh' },
    ];
    const faults: string[] = [];
    for (const [line, [, request = {}]] of Object.entries(expectationsFor(scene))) {
      const route = routes.get(routeNameOf(line))!;
      if (route.method !== 'GET') continue;
      for (const naming of namings.filter((one) => Object.keys(one).some((name) => name in route.input.shape))) {
        for (const part of outsiders) {
          const { text } = await send(scene.cast[part], route, attemptOf(route, { ...request, ...naming }));
          if (secretsFrom(part, scene).some((secret) => text.includes(secret)))
            faults.push(`${line} ${JSON.stringify(naming)} as ${part}`);
        }
      }
    }
    expect(faults).toEqual([]);
  });
});

it('tells the sockets of the parties about their trade, and no others', async () => {
  const sockets = {} as Record<Part, Awaited<ReturnType<typeof listenAs>>>;
  const { cast, world } = await openScene(async (cast) => {
    for (const part of Object.keys(cast) as Part[]) sockets[part] = await listenAs(cast[part]);
  });
  // Changes arrive in order, so once this one has, so have all before it.
  await world.addScheme('soap', { type: 'flat', value: 1 });
  await cast.pending.call(routes.get('DELETE /sessions/current')!, {});
  await sockets.pending.closed;
  for (const part of outsiders) await expect.poll(sockets[part].topics).toContain('schemes');

  for (const part of ['buyer', 'seller', 'clerk', 'rep', 'admin'] as const)
    expect(sockets[part].topics()).toContain('orders');
  for (const part of outsiders.filter((one) => one !== 'parent')) {
    expect(
      sockets[part].messages.filter(({ type }) => type === 'notification'),
      part,
    ).toEqual([]);
    expect(
      sockets[part].topics().filter((topic) => !publicTopics.includes(topic)),
      part,
    ).toEqual([]);
  }
  expect(sockets.parent.topics()).not.toContain('orders');
  expect(sockets.pending.topics()).not.toContain('availability');
  expect(await sockets.deactivated.closed).toBe(SOCKET_SIGNED_OUT);
});
