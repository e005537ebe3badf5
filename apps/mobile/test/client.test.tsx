import { sessionRoutes, userRoutes } from '@dms/domain/accounts';
import { orderingRoutes, orderRoutes } from '@dms/domain/orders';
import { afterEach, expect, it, jest } from '@jest/globals';
import { call, createUserStore, signOut, startSession, useSession } from '../src/platform';
import type { Actor } from '../../server/test/support/actor';
import { launch, openWorld, setConnected } from './support/app';

afterEach(() => void jest.restoreAllMocks());

const signInAs = async (actor: Actor) =>
  startSession({ token: actor.token!, user: await actor.call(sessionRoutes.me, {}) });

/** Lets the next requests reach the server, and loses their answers. */
function loseAnswers(count: number) {
  const realFetch = fetch;
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (...request) => {
    const response = await realFetch(...request);
    if (count-- > 0) throw new TypeError('Network request failed');
    return response;
  });
}

it('places an order once, however often its answer is lost', async () => {
  const world = await openWorld();
  await signInAs(world.retailer);
  const place = () => call(orderingRoutes.place, { lines: world.lines({ soap: 5 }) });
  loseAnswers(3);
  await expect(place()).rejects.toMatchObject({ code: 'unreachable' });
  const order = await place();
  expect(await world.retailer.all(orderRoutes.list, {})).toMatchObject([{ id: order.id }]);

  expect((await place()).id).not.toBe(order.id);
});

it('sends no command while offline', async () => {
  const world = await openWorld();
  await launch(world.retailer);
  setConnected(false);
  await expect(call(orderingRoutes.place, { lines: world.lines({ soap: 5 }) })).rejects.toThrow("You're offline");
  setConnected(true);
  expect(await world.retailer.all(orderRoutes.list, {})).toEqual([]);
});

it('keeps drafts through an expired session, but not for another user, after signing out or once revoked', async () => {
  const world = await openWorld();
  const drafts = createUserStore('test', () => ({ soap: 0 }));
  async function expireWithDraft() {
    const retailer = await world.signIn('retailer');
    await signInAs(retailer);
    drafts.setState({ soap: 5 });
    await retailer.call(sessionRoutes.signOut, {});
    await expect(call(sessionRoutes.me, {})).rejects.toMatchObject({ status: 401 });
    expect(useSession.getState()).toMatchObject({ session: null, ended: 'expired' });
  }

  await expireWithDraft();
  await signInAs(await world.signIn('retailer'));
  expect(drafts.getState()).toEqual({ soap: 5 });
  signOut();
  expect(drafts.getState()).toEqual({ soap: 0 });

  await expireWithDraft();
  await signInAs(world.distributor);
  expect(drafts.getState()).toEqual({ soap: 0 });

  drafts.setState({ soap: 5 });
  await world.admin.call(userRoutes.update, { id: world.distributor.userId, active: false });
  await expect(call(sessionRoutes.me, {})).rejects.toMatchObject({ status: 401 });
  expect(drafts.getState()).toEqual({ soap: 0 });
});
