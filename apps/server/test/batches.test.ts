import { catalogRoutes } from '@dms/domain/catalog';
import { notificationRoutes } from '@dms/domain/notifications';
import { stockRoutes } from '@dms/domain/stock';
import { expect, it } from 'vitest';
import type { Actor } from './support/actor';
import { stockBatch } from './support/batches';
import { openWorld, rupees } from './support/world';

/** The distributor holds 10 ghee that last until 20 April, and 10 until the year's end. */
async function openDairy() {
  const world = await openWorld();
  await world.addProduct('ghee', { tracksBatches: true });
  await stockBatch(world, world.distributor, 'ghee', { batchNo: 'late', qty: 10, expiry: '2027-12-31' });
  await stockBatch(world, world.distributor, 'ghee', { batchNo: 'soon', qty: 10, expiry: '2027-04-20' });
  const productId = world.productIds.ghee!;
  return Object.assign(world, {
    productId,
    batchesOf: (holder: Actor) => holder.all(stockRoutes.batches, { productId }),
  });
}

const inboxOf = async (actor: Actor) => (await actor.all(notificationRoutes.list, {})).map(({ text }) => text);

it('sends the earliest expiry first, and the batch arrives at the buyer', async () => {
  const world = await openDairy();
  await world.delivered({ ghee: 12 });
  expect(await world.batchesOf(world.retailer)).toMatchObject([
    { batchNo: 'LATE', onHand: 2, expiry: '2027-12-31' },
    { batchNo: 'SOON', onHand: 10, expiry: '2027-04-20' },
  ]);
});

it('holds a batch to its record, and a batched product to a batch', async () => {
  const world = await openDairy();
  await expect(world.distributor.adjust({ ghee: 1 })).rejects.toMatchObject({ code: 'batchNeeded' });
  const again = { batchNo: 'LATE', qty: 1, expiry: '2028-01-01' };
  await expect(stockBatch(world, world.superStockist, 'ghee', again)).rejects.toMatchObject({ code: 'otherExpiry' });
  await world.admin.call(stockRoutes.correctBatch, {
    productId: world.productId,
    batchNo: 'LATE',
    expiry: again.expiry,
  });
  await stockBatch(world, world.superStockist, 'ghee', again);
});

it('stops selling a batch at the midnight after its expiry, before any job has run', async () => {
  const world = await openDairy();
  const { distributor, retailer } = world;
  const availableToShop = async () => (await retailer.all(catalogRoutes.list, { q: 'ghee' }))[0]?.available;
  const order = await retailer.place({ ghee: 15 });
  await world.travelTo('2027-04-20T23:59:59+05:30');
  expect(await availableToShop()).toBe(20);

  await world.travelTo('2027-04-21T00:00:00+05:30');
  expect(await availableToShop()).toBe(10);
  expect(await distributor.stockOf('ghee')).toMatchObject({ onHand: 10, available: 10, unsaleable: 10 });
  await expect(distributor.approve(order)).rejects.toMatchObject({ code: 'notEnoughStock' });
  await world.delivered({ ghee: 10 });
  expect(await world.batchesOf(retailer)).toMatchObject([{ batchNo: 'LATE', onHand: 10 }]);
});

it('flags the order whose reserved stock expires, and ships only what is left', async () => {
  const world = await openDairy();
  const { distributor } = world;
  const order = await world.approvedOrder({ ghee: 15 });
  await world.travelTo('2027-04-21T00:00:00+05:30');
  await expect(distributor.dispatch(order, { ghee: 15 })).rejects.toMatchObject({
    message: 'Stock changed, review quantities',
  });

  await world.runJobs();
  expect(await distributor.order(order)).toMatchObject({ shortOfStock: true });
  expect(await inboxOf(distributor)).toContain(`Stock reserved for ${order.number} is no longer there`);
  await distributor.dispatch(order, { ghee: 10 });
});

it('frees the right pieces when an order is cancelled just after an expiry', async () => {
  const world = await openDairy();
  const first = await world.approvedOrder({ ghee: 8 });
  const second = await world.approvedOrder({ ghee: 8 });
  await world.travelTo('2027-04-21T00:00:00+05:30');
  await world.distributor.cancel(second);
  expect(await world.distributor.stockOf('ghee')).toMatchObject({ reserved: 8, available: 2 });
  await world.distributor.dispatch(first, { ghee: 8 });
});

it('sets apart goods that expire on the road', async () => {
  const world = await openDairy();
  const note = await world.dispatched({ ghee: 4 });
  await world.travelTo('2027-04-22T09:00:00+05:30');
  await world.retailer.receive(note, { ghee: 4 });
  expect(await world.retailer.stockOf('ghee')).toMatchObject({ onHand: 0, unsaleable: 4 });
});

it("never bills above a batch's own MRP", async () => {
  const world = await openDairy();
  await stockBatch(world, world.distributor, 'ghee', { batchNo: 'old', qty: 5, expiry: '2027-04-15', mrp: rupees(99) });
  const order = await world.approvedOrder({ ghee: 25 });
  await expect(world.distributor.dispatch(order, { ghee: 25 })).rejects.toMatchObject({ code: 'aboveBatchMrp' });
  await world.distributor.dispatch(order, { ghee: 20 });
  expect(await world.batchesOf(world.distributor)).toMatchObject([{ batchNo: 'OLD', onHand: 5 }]);
});

it('lists what is near its expiry, and says so once', async () => {
  const world = await openDairy();
  expect(await world.distributor.all(stockRoutes.batches, { view: 'nearExpiry' })).toMatchObject([{ batchNo: 'SOON' }]);
  for (const day of ['11', '12']) {
    await world.travelTo(`2027-04-${day}T09:00:00+05:30`);
    await world.runJobs();
  }
  expect((await inboxOf(world.distributor)).filter((text) => text.includes('SOON'))).toEqual([
    '10 of Ghee, batch SOON, expire on 20 Apr 2027',
  ]);
});

it("posts a count's differences, unless the goods moved while they were counted", async () => {
  const world = await openDairy();
  const { distributor, productId } = world;
  const lines = [
    { productId, batchNo: 'SOON', expected: 10, counted: 7 },
    { productId: world.productIds.soap!, expected: 1_000, counted: 1_000 },
  ];
  expect(await distributor.call(stockRoutes.count, { lines })).toMatchObject({ differences: 1 });
  expect(await distributor.stockOf('ghee')).toMatchObject({ onHand: 17 });
  await expect(distributor.call(stockRoutes.count, { lines })).rejects.toMatchObject({ code: 'stockChanged' });
});

it('writes off no more than is unsaleable', async () => {
  const { distributor, productId } = await openDairy();
  await distributor.adjust({ ghee: -3 }, 'damage');
  const writeOff = (qty: number) =>
    distributor.call(stockRoutes.writeOff, { lines: [{ productId, batchNo: 'SOON', qty }] });
  await expect(writeOff(4)).rejects.toMatchObject({ code: 'notThatManyUnsaleable' });
  await writeOff(3);
  expect(await distributor.stockOf('ghee')).toMatchObject({ onHand: 17, unsaleable: 0 });
});
