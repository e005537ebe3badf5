import { createHash } from 'node:crypto';
import { sessionRefusals } from '@dms/domain/accounts';
import { DAY_MS } from '@dms/domain/core';
import type { Services } from '../../platform/commands';
import { total, type Db } from '../../platform/database';

const WINDOW_MS = 15 * 60_000;
const FAMILIAR_MS = 90 * DAY_MS;

/**
 * Failures allowed in a window. Guessing at one name from one address stops early. The wider limits stop a guesser who
 * changes address or name, and spare a user at an address from which they have signed in before. An address gets many,
 * because a mobile carrier puts thousands of shops behind one.
 */
export const allowedFailures = { pair: 10, name: 25, address: 1_000 };

interface Pair {
  name: string;
  address: string;
}

const digest = (text: string) => createHash('sha256').update(text).digest('base64url');

const minutesUntil = (instant: string, now: string) => Math.ceil((Date.parse(instant) - Date.parse(now)) / 60_000);

/** Gives the pair's standing, with failures that have aged out forgotten. */
async function admitAttempt(db: Db, pair: Pair, now: string) {
  const stored = await db
    .selectFrom('passwordAttempts')
    .selectAll()
    .where('name', '=', pair.name)
    .where('address', '=', pair.address)
    .executeTakeFirst();
  const familiarUntil = stored?.familiarUntil ?? '';
  const countedUntil = new Date(Date.parse(now) + WINDOW_MS).toISOString();
  const standing = stored && stored.countedUntil > now ? stored : { ...pair, failures: 0, countedUntil, familiarUntil };
  if (standing.failures >= allowedFailures.pair)
    throw sessionRefusals.tooManyAttempts(minutesUntil(standing.countedUntil, now));
  if (familiarUntil > now) return standing;

  for (const scope of ['name', 'address'] as const) {
    const { failures, eases } = await db
      .selectFrom('passwordAttempts')
      .select((eb) => [total('failures').as('failures'), eb.fn.min('countedUntil').as('eases')])
      .where(scope, '=', pair[scope])
      .where('countedUntil', '>', now)
      .executeTakeFirstOrThrow();
    if (failures >= allowedFailures[scope]) throw sessionRefusals.tooManyAttempts(minutesUntil(eases, now));
  }
  return standing;
}

/**
 * Checks a password, counting failures only. The verdict is released under a lock after the slow check, so that guesses
 * sent together learn no more than guesses sent in turn, while any number of right passwords pass.
 */
export async function throttled(
  { database, clock }: Services,
  { name, address }: Pair,
  check: () => Promise<boolean>,
): Promise<boolean> {
  const pair = { name: digest(name), address: digest(address) };
  await admitAttempt(database.reader, pair, clock().toISOString());
  const isRight = await check();
  await database.write(async (db) => {
    await db.lockName(`password:${pair.name}`);
    const now = clock();
    const standing = await admitAttempt(db, pair, now.toISOString());
    const next = isRight
      ? { ...pair, failures: 0, countedUntil: '', familiarUntil: new Date(now.getTime() + FAMILIAR_MS).toISOString() }
      : { ...standing, failures: standing.failures + 1 };
    await db.upsertRows('passwordAttempts', [next], {
      key: ['name', 'address'],
      set: ['failures', 'countedUntil', 'familiarUntil'],
    });
  });
  return isRight;
}

/** The name under which a signed-in user's guesses at their own password count. Sign-in lowers its case, so cannot reach it. */
export const ownPasswordOf = (userId: string) => `OWN ${userId}`;

export async function forgetAttempts(db: Db, user: { id: string; login: string; email: string | null }): Promise<void> {
  const names = [ownPasswordOf(user.id), user.login, user.email ?? user.login];
  await db.deleteFrom('passwordAttempts').where('name', 'in', names.map(digest)).execute();
}

export async function clearOldAttempts({ database, clock }: Services): Promise<void> {
  const now = clock().toISOString();
  await database.write((db) =>
    db.deleteFrom('passwordAttempts').where('countedUntil', '<', now).where('familiarUntil', '<', now).execute(),
  );
}
