import { deskRoutes } from '@dms/domain/desk';
import { notificationRoutes } from '@dms/domain/notifications';
import { orderRoutes } from '@dms/domain/orders';
import { suggestionRoute } from '@dms/domain/suggestions';
import { describe, expect, it } from 'vitest';
import type { Actor, Goods } from './support/actor';
import { openWorld, rupees, type World } from './support/world';

const lower = (world: World, { id }: { id: string }, goods: Goods) =>
  world.distributor.call(orderRoutes.approve, { id, lines: world.lines(goods) });

describe('ending an order', () => {
  it('rejects a placed order with its reason, and frees the credit', async () => {
    const world = await openWorld();
    const order = await world.retailer.place({ soap: 5 });
    await world.distributor.reject(order, 'Clear the old bill first');
    expect((await world.retailer.order(order)).timeline.at(-1)).toMatchObject({
      status: 'Rejected',
      note: 'Clear the old bill first',
    });
    expect(await world.retailer.account()).toMatchObject({ exposure: 0 });
    await expect(world.distributor.reject(await world.approvedOrder({ soap: 1 }))).rejects.toMatchObject({
      code: 'wrongOrderStatus',
    });
  });

  it('lets the buyer cancel a placed order, and the seller an approved one', async () => {
    const world = await openWorld();
    expect(await world.retailer.cancel(await world.retailer.place({ soap: 5 }))).toMatchObject({ status: 'Cancelled' });
    expect(await world.distributor.cancel(await world.approvedOrder({ soap: 5 }))).toMatchObject({
      status: 'Cancelled',
    });
    expect(await world.distributor.stockOf('soap')).toMatchObject({ reserved: 0 });
    expect(await world.retailer.account()).toMatchObject({ exposure: 0 });
  });
});

describe('lowering at approval', () => {
  it("applies the order's own prices and schemes again, and tells the buyer", async () => {
    const world = await openWorld();
    await world.addScheme('soap', { type: 'buyXgetY', minQty: 10, freeQty: 1, endAt: '2027-04-11T00:00:00Z' });
    const order = await world.retailer.place({ soap: 20, tea: 3 });
    await world.travelTo('2027-04-12T10:00:00+05:30');
    expect(await lower(world, order, { soap: 15, tea: 0 })).toMatchObject({
      status: 'Approved',
      total: rupees(1_500),
      lines: [{ qty: 15, freeQty: 1 }],
    });
    expect((await world.retailer.order(order)).lines).toMatchObject([{ askedQty: 20 }]);
    expect(await world.distributor.stockOf('soap')).toMatchObject({ reserved: 16 });
    expect(await world.retailer.account()).toMatchObject({ exposure: rupees(1_500) });
    const inbox = await world.retailer.all(notificationRoutes.list, {});
    expect(inbox.map(({ text }) => text)).toContain(`Order ${order.number} is now ₹1,500.00: Soap 20 → 15, Tea 3 → 0`);
  });

  it('neither raises a line, empties the order, nor passes the credit limit', async () => {
    const world = await openWorld();
    await world.addScheme('soap', { type: 'percent', minQty: 10, value: 5_000 });
    const order = await (await world.addPartner('retailer', { creditLimit: rupees(600) })).place({ soap: 10 });
    await expect(lower(world, order, { soap: 11 })).rejects.toMatchObject({ code: 'moreThanAsked' });
    await expect(lower(world, order, { soap: 0 })).rejects.toMatchObject({ code: 'nothingLeft' });
    await expect(lower(world, order, { tea: 1 })).rejects.toMatchObject({ code: 'notOnOrder' });
    await expect(lower(world, order, { soap: 9 })).rejects.toMatchObject({ message: 'Exceeds credit limit by 300.00' });
  });
});

it('marks who entered an order, and finds it by number, buyer or seller', async () => {
  const { admin, retailer, distributor, rep } = await openWorld();
  const onBehalf = { buyerOrgId: retailer.orgId };
  const own = await retailer.place({ soap: 1 }, { takenAt: 'counter' });
  await rep.place({ soap: 1 }, onBehalf);
  await distributor.place({ soap: 1 }, onBehalf);
  await distributor.place({ soap: 1 }, { ...onBehalf, takenAt: 'counter' });
  const listed = await retailer.all(orderRoutes.list, {});
  expect(listed.map(({ channel }) => channel)).toEqual(['counter', 'phone', 'rep', 'app']);
  expect(listed[0]?.lines).toHaveLength(1);

  const countOf = async (user: Actor, q: string) => (await user.all(orderRoutes.list, { q, withLines: false })).length;
  for (const user of [retailer, admin]) {
    expect([await countOf(user, 'mutha'), await countOf(user, 'kirana ganesh'), await countOf(user, 'deccan')]).toEqual(
      [4, 4, 0],
    );
    expect([await countOf(user, own.number), await countOf(user, own.number.slice(4))]).toEqual([1, 1]);
  }
});

describe('the billing desk', () => {
  it('sends each order that it can, and leaves a short one as it was', async () => {
    const world = await openWorld();
    const { retailer, distributor } = world;
    const [first, short, approved] = [
      await retailer.place({ soap: 600 }),
      await retailer.place({ tea: 1, soap: 600 }),
      await world.approvedOrder({ tea: 8 }),
    ];
    await distributor.dispatch(approved, { tea: 5 });
    const request = { orderIds: [approved.id, short.id, first.id, 'unknown'] };
    const { results } = await distributor.call(deskRoutes.run, request, { key: 'van-1' });
    expect(results).toMatchObject([
      { number: first.number, invoiceId: expect.any(String), problem: null },
      { number: short.number, invoiceId: null, problem: { code: 'notEnoughStock' } },
      { number: approved.number, invoiceId: expect.any(String), problem: null },
      { number: null, problem: { code: 'notAllowed' } },
    ]);
    expect(await retailer.order(short)).toMatchObject({ status: 'Placed' });
    expect(await distributor.call(deskRoutes.run, request, { key: 'van-1' })).toEqual({ results });
    expect(await distributor.stockOf('tea')).toMatchObject({ onHand: 992, reserved: 0 });
    expect(await distributor.all(orderRoutes.list, { open: true })).toMatchObject([{ id: short.id }]);
  });

  it("can stop at approving, and names none of another seller's orders", async () => {
    const world = await openWorld();
    const order = await world.retailer.place({ soap: 1 });
    const request = { orderIds: [order.id], upTo: 'approve' as const };
    expect((await world.admin.call(deskRoutes.run, request)).results).toMatchObject([
      { buyerName: null, problem: { code: 'notAllowed' } },
    ]);
    await world.distributor.call(deskRoutes.run, request);
    expect(await world.retailer.order(order)).toMatchObject({ status: 'Approved' });
  });
});

it("suggests a shop's habits, and a seller's shortfall to that seller alone", async () => {
  const world = await openWorld({ at: '2027-04-01T10:00:00+05:30' });
  const { retailer, distributor, superStockist } = world;
  for (const day of ['01', '08', '15']) {
    await world.travelTo(`2027-04-${day}T10:00:00+05:30`);
    await world.delivered({ soap: 280, ...(day === '08' && { tea: 1 }) });
  }
  await retailer.cancel(await retailer.place({ tea: 1 }));
  await superStockist.adjust({ soap: 100 });
  await world.dispatched({ soap: 30 }, distributor, superStockist);
  await distributor.place({ soap: 20 });
  await world.travelTo('2027-04-21T10:00:00+05:30');

  expect((await retailer.call(suggestionRoute, {})).lines).toMatchObject([
    { name: 'Soap', qty: 280, reason: { kind: 'habit', everyDays: 7 } },
  ]);
  expect((await distributor.call(suggestionRoute, {})).lines).toMatchObject([
    { name: 'Soap', qty: 350, reason: { kind: 'cover', soldAWeek: 280, available: 160, onTheWay: 50 } },
  ]);
  expect((await superStockist.call(suggestionRoute, { buyerOrgId: distributor.orgId })).lines).toMatchObject([
    { reason: { kind: 'lastOrder' } },
  ]);
});
