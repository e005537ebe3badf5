import { describe, expect, it } from 'vitest';
import { openWorld, rupees } from './support/world';

describe('order to cash', () => {
  it('takes an order from placed to delivered and paid', async () => {
    const world = await openWorld();
    const { retailer, distributor } = world;
    const order = await retailer.place({ soap: 5 });
    expect(order).toMatchObject({ number: 'ORD-1001', kind: 'secondary', status: 'Placed', total: rupees(500) });

    await distributor.approve(order);
    expect(await distributor.stockOf('soap')).toMatchObject({ onHand: 1_000, reserved: 5, available: 995 });
    const note = await distributor.dispatch(order, { soap: 5 });
    await retailer.receive(note, { soap: 5 });
    await expect(distributor.pay(note, rupees(600))).rejects.toMatchObject({
      status: 409,
      message: 'Only 500.00 is due',
    });
    await distributor.pay(note, rupees(500));

    expect(await retailer.invoice(note)).toMatchObject({ number: 'INV/2728/0001', status: 'Paid', balance: 0 });
    expect(await retailer.account()).toMatchObject({ outstanding: 0, exposure: 0 });
    expect(await retailer.stockOf('soap')).toMatchObject({ onHand: 5 });
    const { timeline } = await retailer.order(order);
    expect(timeline.map(({ status }) => status)).toEqual(['Placed', 'Approved', 'Dispatched', 'Delivered']);
  });

  it('spreads free pieces over part deliveries', async () => {
    const world = await openWorld();
    await world.addScheme('soap', { type: 'buyXgetY', minQty: 10, freeQty: 1 });
    const order = await world.approvedOrder({ soap: 20 });
    const first = await world.distributor.dispatch(order, { soap: 16 });
    const second = await world.distributor.dispatch(order, { soap: 6 });
    expect(await world.retailer.invoice(first)).toMatchObject({ amount: rupees(1_500) });
    expect(await world.retailer.invoice(second)).toMatchObject({ amount: rupees(500) });
    expect(await world.distributor.stockOf('soap')).toMatchObject({ onHand: 978, reserved: 0 });
  });

  it('credits a shortage, which needs a reason', async () => {
    const world = await openWorld();
    await world.addProduct('oil', { taxRateBps: 1_800, stock: 10 });
    await world.addScheme('oil', { type: 'percent', value: 1_000 });
    const note = await world.dispatched({ oil: 10 });
    await expect(world.retailer.receive(note, { oil: 8 })).rejects.toMatchObject({ code: 'shortageNeedsReason' });
    expect(await world.retailer.receive(note, { oil: 8 }, 'Torn carton')).toMatchObject({
      status: 'ReceivedWithShortage',
    });
    expect(await world.retailer.invoice(note)).toMatchObject({ credited: rupees(212.4), balance: rupees(849.6) });
  });

  it('frees the unsent stock and credit when an order is closed short', async () => {
    const world = await openWorld();
    const order = await world.approvedOrder({ soap: 8 });
    await world.distributor.dispatch(order, { soap: 5 });
    expect(await world.distributor.close(order)).toMatchObject({ status: 'Dispatched' });
    expect(await world.distributor.stockOf('soap')).toMatchObject({ reserved: 0 });
    expect(await world.retailer.account()).toMatchObject({ exposure: rupees(500) });
  });
});
