import { orderingRoutes, orderRoutes } from '@dms/domain/orders';
import { stockRoutes } from '@dms/domain/stock';
import { describe, expect, it } from 'vitest';
import { openWorld, rupees } from './support/world';

async function refusalsAmong(...attempts: Promise<unknown>[]) {
  return (await Promise.allSettled(attempts)).flatMap((outcome) =>
    outcome.status === 'rejected' ? [outcome.reason.message] : [],
  );
}

describe('requests that arrive together', () => {
  it('gives the last credit to one of two orders', async () => {
    const world = await openWorld();
    const shop = await world.addPartner('retailer', { creditLimit: rupees(1_000) });
    expect(await refusalsAmong(shop.place({ soap: 6 }), shop.place({ tea: 6 }))).toEqual([
      'Exceeds credit limit by 200.00',
    ]);
  });

  it('gives the last stock to one of two approvals', async () => {
    const world = await openWorld();
    const other = await world.addPartner('retailer');
    const orders = [await world.retailer.place({ soap: 600 }), await other.place({ soap: 600 })];
    expect(await refusalsAmong(...orders.map((order) => world.distributor.approve(order)))).toEqual([
      'Only 400 of Soap available',
    ]);
  });

  it('keeps stock whole when a seller approves and dispatches several orders at once', async () => {
    const world = await openWorld();
    const { distributor } = world;
    const shops = [world.retailer, await world.addPartner('retailer'), await world.addPartner('retailer')];
    const orders = await Promise.all([...shops, ...shops].map((shop) => shop.place({ soap: 100 })));
    await Promise.all(
      orders.map((order) => distributor.approve(order).then(() => distributor.dispatch(order, { soap: 100 }))),
    );
    expect(await distributor.stockOf('soap')).toMatchObject({ onHand: 400, reserved: 0 });
  });

  it('loses no count that lands among approvals', async () => {
    const world = await openWorld();
    const { distributor } = world;
    const shops = [world.retailer, await world.addPartner('retailer'), await world.addPartner('retailer')];
    const orders = await Promise.all(shops.map((shop) => shop.place({ soap: 10, tea: 10 })));
    const count = { orgId: distributor.orgId, reason: 'count', lines: world.lines({ tea: -5, soap: -5 }) };
    await Promise.all(
      orders.flatMap((order) => [distributor.approve(order), distributor.call(stockRoutes.adjust, count)]),
    );
    expect(await distributor.stockOf('soap')).toMatchObject({ onHand: 985, reserved: 30 });
  });

  it('approves and dispatches an order once when two clerks try together', async () => {
    const world = await openWorld();
    const { distributor } = world;
    for (let round = 1; round <= 5; round++) {
      const order = await world.retailer.place({ soap: 2 });
      const send = () => distributor.dispatch(order, { soap: 2 });
      const approvals = await refusalsAmong(distributor.approve(order), distributor.approve(order));
      expect(approvals).toEqual(['This cannot be done to an order that is approved']);
      expect(await refusalsAmong(send(), send())).toEqual(['This cannot be done to an order that is dispatched']);
      expect(await distributor.stockOf('soap')).toMatchObject({ onHand: 1_000 - 2 * round, reserved: 0 });
    }
  });

  it('takes one of two payments of the same balance', async () => {
    const world = await openWorld();
    const note = await world.dispatched({ soap: 5 });
    const pay = () => world.distributor.pay(note, rupees(500));
    expect(await refusalsAmong(pay(), pay())).toEqual(['Only 0.00 is due']);
  });

  it('carries out a command once, however often it is sent', async () => {
    const world = await openWorld();
    const place = (soap: number) =>
      world.retailer.call(orderingRoutes.place, { lines: world.lines({ soap }) }, { key: 'once' });
    const [first, ...repeats] = await Promise.all([place(1), place(1), place(1)]);
    expect(repeats).toEqual([first, first]);
    await expect(place(2)).rejects.toMatchObject({ status: 409, code: 'keyReused' });
    expect(await world.retailer.all(orderRoutes.list, {})).toHaveLength(1);

    const approve = () => world.distributor.call(orderRoutes.approve, { id: first.id }, { key: 'once' });
    expect(await refusalsAmong(approve(), approve())).toEqual([]);
    expect(await world.distributor.stockOf('soap')).toMatchObject({ reserved: 1 });
  });
});
