import { notificationRoutes } from '@dms/domain/notifications';
import { recallRoutes } from '@dms/domain/recalls';
import { returnRoutes } from '@dms/domain/returns';
import { expect, it } from 'vitest';
import { stockBatch } from './support/batches';
import { openWorld } from './support/world';

/** Of 100 made, the company holds 40, the stockist 20, the distributor 25 and a shop 10, with 5 on the way to another. */
async function spreadBatch() {
  const world = await openWorld();
  const { admin, superStockist, distributor } = world;
  const { id: productId } = await world.addProduct('ghee', { tracksBatches: true });
  await stockBatch(world, admin, 'ghee', { batchNo: 'G7', qty: 100, expiry: '2028-01-31' });
  const toStockist = await world.delivered({ ghee: 60 }, superStockist, admin);
  const toDistributor = await world.delivered({ ghee: 40 }, distributor, superStockist);
  const toShop = await world.delivered({ ghee: 10 });
  const otherShop = await world.addPartner('retailer', { name: 'Om Stores' });
  const onTheWay = await world.dispatched({ ghee: 5 }, otherShop);
  const batch = { productId, batchNo: 'G7' };
  const recall = () => admin.call(recallRoutes.start, { ...batch, reason: 'Faulty seals' });
  return Object.assign(world, { batch, recall, otherShop, onTheWay, toShop, toDistributor, toStockist });
}

it('traces a batch from its number down to each shop', async () => {
  const { admin, batch } = await spreadBatch();
  expect(await admin.all(recallRoutes.batches, { q: 'g7' })).toMatchObject([batch]);
  expect(await admin.call(recallRoutes.trace, batch)).toMatchObject({
    tiers: [{ held: 40 }, { held: 20 }, { held: 25 }, { held: 10, holders: 1 }],
    inTransit: 5,
  });
  expect(await admin.all(recallRoutes.holders, { ...batch, type: 'retailer' })).toMatchObject([
    { name: 'Ganesh Kirana', sellerName: 'Mutha Distributors', received: 10, held: 10 },
    { name: 'Om Stores', received: 0, inTransit: 5 },
  ]);
});

it('blocks it at every tier in one action, and tells all whom it reached', async () => {
  const world = await spreadBatch();
  const { admin, superStockist, distributor, retailer, otherShop } = world;
  const bystander = await world.addPartner('retailer');
  const waiting = await world.approvedOrder({ ghee: 3 });
  const { id } = await world.recall();

  for (const holder of [admin, superStockist, distributor, retailer])
    expect(await holder.stockOf('ghee')).toMatchObject({ onHand: 0, reserved: 0 });
  for (const reached of [superStockist, distributor, retailer, otherShop])
    expect(await reached.all(notificationRoutes.list, { kind: 'recall' })).toMatchObject([{ refId: id }]);
  await expect(distributor.dispatch(waiting, { ghee: 3 })).rejects.toMatchObject({ code: 'stockChanged' });
  expect(await distributor.order(waiting)).toMatchObject({ shortOfStock: true });
  await otherShop.receive(world.onTheWay, { ghee: 5 });
  expect(await otherShop.stockOf('ghee')).toMatchObject({ onHand: 0, unsaleable: 5 });

  await expect(world.recall()).rejects.toMatchObject({ code: 'alreadyRecalled' });
  await expect(bystander.call(recallRoutes.get, { id })).rejects.toMatchObject({ status: 403 });
});

it('shows progress as returns carry it back up the chain', async () => {
  const world = await spreadBatch();
  const { admin, superStockist, distributor, batch } = world;
  const { id, progress } = await world.recall();
  expect(progress).toEqual({ outAtStart: 60, outNow: 60 });
  for (const [seller, { invoiceId }, qty] of [
    [distributor, world.toShop, 10],
    [superStockist, world.toDistributor, 35],
    [admin, world.toStockist, 55],
  ] as const)
    await seller.call(returnRoutes.record, {
      id: invoiceId,
      reason: 'Recall',
      lines: [{ ...batch, qty, condition: 'recalled' }],
    });
  expect(await admin.call(recallRoutes.get, { id })).toMatchObject({
    held: 95,
    progress: { outAtStart: 60, outNow: 5 },
  });
  expect(await admin.all(recallRoutes.holders, { ...batch, holding: true, type: 'retailer' })).toMatchObject([
    { name: 'Om Stores' },
  ]);
  expect(await distributor.all(recallRoutes.holders, { ...batch, q: 'Ganesh' })).toMatchObject([
    { received: 10, returned: 10, held: 0 },
  ]);
});

it('shows a seller only itself and its own trade', async () => {
  const world = await spreadBatch();
  const { id } = await world.recall();
  expect(await world.superStockist.all(recallRoutes.holders, world.batch)).toMatchObject([
    { name: 'Deccan Stockists', held: 20 },
    { name: 'Mutha Distributors', received: 40 },
  ]);
  expect(await world.superStockist.call(recallRoutes.get, { id })).toMatchObject({ held: 20, progress: null });
  expect(await (await world.addPartner('superStockist')).all(recallRoutes.holders, world.batch)).toEqual([]);
});
