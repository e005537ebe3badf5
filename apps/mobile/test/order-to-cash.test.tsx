import { expect, it } from '@jest/globals';
import { button, launch, openWorld, press, rupees, see, setConnected, type } from './support/app';

it('checks 4 and 5: the catalog shows live stock, and the cart free pieces', async () => {
  const world = await openWorld();
  await world.addScheme('soap', { name: 'Soap deal', type: 'buyXgetY', minQty: 10, freeQty: 1 });
  await launch(world.retailer, 'Catalog');
  await type('Quantity of Soap', '20');
  await world.addProduct('oil', { stock: 10 });
  expect(await see(/Available:? 10\b/)).toBeTruthy();
  await press('Review order (1)');
  expect(await see('Soap deal: 2 free')).toBeTruthy();
});

it('check 6: an order over the credit limit is blocked', async () => {
  const world = await openWorld();
  const shop = await world.addPartner('retailer', { creditLimit: rupees(1_000) });
  await world.dispatched({ soap: 9 }, shop);
  await launch(shop, 'Catalog');
  await type('Quantity of Soap', '2');
  await press('Review order (1)');
  await see('Exceeds credit limit by 100.00');
  expect(await button('Place order')).toBeDisabled();
});

it('checks 7 and 8: a part dispatch, received short', async () => {
  const world = await openWorld();
  const order = await world.approvedOrder({ soap: 8 });
  await launch(world.distributor, 'Dispatch', { orderId: order.id });
  await type('Pieces of Soap to send', '5');
  await press('Dispatch and invoice');
  await press('Bill without it');
  await see(/^DN\//);
  expect(await world.distributor.order(order)).toMatchObject({ status: 'PartlyDispatched' });

  await launch(world.retailer, 'Order', { id: order.id });
  await press('Receive goods');
  await type('Pieces of Soap received', '4');
  await press('Post GRN');
  await see('Give a reason for the shortage');
  await type('Why Soap is short', 'Torn carton');
  await press('Post GRN');
  await see('Received with shortage');
  expect(await world.retailer.stockOf('soap')).toMatchObject({ onHand: 4 });
});

it('check 10: a payment cannot pass the balance', async () => {
  const world = await openWorld();
  const { invoiceId } = await world.dispatched({ soap: 5 });
  await launch(world.distributor, 'Invoice', { id: invoiceId });
  await press('Record payment');
  await type('Amount', '600');
  await press('Save');
  await see('Only 500.00 is due');
  await type('Amount', '500');
  await press('Save');
  await see('Paid');
  expect(await world.retailer.account()).toMatchObject({ outstanding: 0 });
});

it('check 11: offline, orders show from the cache and cannot be placed', async () => {
  const world = await openWorld();
  await world.retailer.place({ soap: 1 });
  await launch(world.retailer, 'Orders');
  await see('ORD-1001');
  await setConnected(false);
  await see(/last updated/i);
  expect(await button('Place order')).toBeDisabled();
});
