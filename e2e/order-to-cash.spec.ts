import { button, expect, input, row, rupees, test, text } from './support';

test('check 4: a new product and its stock reach the open catalog of a retailer', async ({ world, open }) => {
  const shop = await open(world.retailer, '/catalog');
  const admin = await open(world.admin, '/products', { on: 'desk' });
  await button(admin, 'Add product').click();
  await input(admin, 'SKU').fill('oil');
  await input(admin, 'Name').fill('Hair Oil');
  await input(admin, 'Base price').fill('45.50');
  await input(admin, 'GST').fill('5');
  await button(admin, 'Save').click();
  await expect(text(shop, 'Out of stock')).toBeVisible();
  await expect(row(admin, 'Hair Oil')).toBeVisible();

  await admin.goto(`${world.url}/stock?orgId=${world.distributor.orgId}`);
  await button(admin, 'Adjust stock').click();
  await button(admin, /^Product/).click();
  await text(admin, 'Hair Oil').click();
  await input(admin, 'Quantity coming in').fill('10');
  await button(admin, 'Save').click();
  await expect(text(shop, /Available:?\s10\b/)).toBeVisible();
});

test('check 5: a scheme made by the admin puts free pieces in the cart, and the order reaches the seller', async ({
  world,
  open,
}) => {
  const admin = await open(world.admin, '/schemes', { on: 'desk' });
  await button(admin, 'Add scheme').click();
  await input(admin, 'Name').fill('Soap deal');
  await input(admin, 'Minimum quantity').fill('10');
  await input(admin, 'Free for each minimum').fill('1');
  await button(admin, /^Products/).click();
  await admin.getByText('Soap', { exact: true }).last().click();
  await button(admin, 'Done').click();
  await button(admin, 'Save').click();
  await expect(text(admin, 'Buy 10 get 1 free')).toBeVisible();

  const seller = await open(world.distributor, '/orders', { on: 'desk' });
  const shop = await open(world.retailer, '/catalog');
  await input(shop, 'Quantity of Soap').fill('20');
  await button(shop, 'Review order (1)').click();
  await expect(text(shop, 'Soap deal: 2 free')).toBeVisible();
  await button(shop, 'Place order').click();

  await row(seller, 'ORD-1001').click();
  await button(seller, 'Approve').click();
  await expect(text(shop, /^Approved$/)).toBeVisible();
});

test('check 6: an order over the credit limit is blocked', async ({ world, open }) => {
  const buyer = await world.addPartner('retailer', { creditLimit: rupees(1_000) });
  await world.dispatched({ soap: 9 }, buyer);
  const shop = await open(buyer, '/catalog');
  await input(shop, 'Quantity of Soap').fill('2');
  await button(shop, 'Review order (1)').click();
  await expect(text(shop, 'Exceeds credit limit by 100.00')).toBeVisible();
  await expect(button(shop, 'Place order')).toBeDisabled();
});

test('checks 7 and 8: a part dispatch is invoiced, and its shortage needs a reason', async ({ world, open }) => {
  const order = await world.approvedOrder({ soap: 8 });
  const shop = await open(world.retailer, `/orders/${order.id}`);
  const seller = await open(world.distributor, `/orders/${order.id}`, { on: 'desk' });
  await button(seller, 'Create delivery note').click();
  await input(seller, 'Pieces of Soap to send').fill('5');
  await button(seller, 'Dispatch and invoice').click();
  await button(seller, 'Bill without it').click();
  await expect(text(shop, 'Partly dispatched')).toBeVisible();
  expect(await world.distributor.stockOf('soap')).toMatchObject({ onHand: 995 });
  expect(await world.retailer.account()).toMatchObject({ outstanding: rupees(500) });

  await button(shop, 'Receive goods').click();
  await input(shop, 'Pieces of Soap received').fill('4');
  await button(shop, 'Post GRN').click();
  await expect(text(shop, 'Give a reason for the shortage')).toBeVisible();
  await input(shop, 'Why Soap is short').fill('Torn carton');
  await button(shop, 'Post GRN').click();
  await expect(text(seller, 'Torn carton')).toBeVisible();
  await expect(text(shop, 'Received with shortage')).toBeVisible();
  expect(await world.retailer.stockOf('soap')).toMatchObject({ onHand: 4 });
});

test('check 9: falling to the reorder level raises an alert', async ({ world, open }) => {
  const { id } = await world.addProduct('oil', { stock: 4 });
  const seller = await open(world.distributor, `/stock/${id}`);
  await button(seller, 'Reorder level').click();
  await input(seller, 'Reorder level').fill('3');
  await button(seller, 'Save').click();
  await expect.poll(() => world.distributor.stockOf('oil')).toMatchObject({ reorderLevel: 3 });
  await world.dispatched({ oil: 1 });
  await expect(text(seller, /^Low$/)).toBeVisible();
  await seller.goto(`${world.url}/inbox`);
  await expect(text(seller, 'Low stock: Oil, 3 left')).toBeVisible();
});

test('check 10: a payment cannot pass the balance; then it bounces and goods come back', async ({ world, open }) => {
  const { invoiceId } = await world.delivered({ soap: 5 });
  const shop = await open(world.retailer, `/invoices/${invoiceId}`);
  const seller = await open(world.distributor, `/invoices/${invoiceId}`, { on: 'desk' });
  await button(seller, 'Record payment').click();
  await input(seller, 'Amount').fill('600');
  await button(seller, 'Save').click();
  await expect(text(seller, 'Only 500.00 is due')).toBeVisible();
  await input(seller, 'Amount').fill('500');
  await button(seller, 'Save').click();
  await expect(text(shop, /^Paid$/)).toBeVisible();
  expect(await world.retailer.account()).toMatchObject({ outstanding: 0 });

  await row(seller, 'RCT/').click();
  await button(seller, 'Reverse').click();
  await input(seller, 'Reason').fill('Cheque bounced');
  await button(seller, 'Reverse').click();
  await expect(text(shop, /^Unpaid$/)).toBeVisible();

  await row(seller, 'INV/').click();
  await row(seller, 'Take goods back').click();
  await input(seller, 'Pieces of Soap returned').fill('2');
  await button(seller, 'Issue credit note').click();
  await input(seller, 'Reason').fill('Overstocked');
  await button(seller, 'Issue credit note').click();
  await expect(text(shop, '₹300.00')).toBeVisible();
});

test('check 11: offline, orders show from the cache and cannot be placed', async ({ world, open }) => {
  await world.retailer.place({ soap: 1 });
  const shop = await open(world.retailer, '/orders');
  await expect(row(shop, 'ORD-1001')).toBeVisible();
  await shop.context().setOffline(true);
  await expect(text(shop, /last updated/i)).toBeVisible();
  await expect(row(shop, 'ORD-1001')).toBeVisible();
  await expect(button(shop, 'Place order')).toBeDisabled();
});

test('an order of 675 lines is dispatched and received on a phone', async ({ world, open }) => {
  const skus = Array.from({ length: 675 }, (_, index) => `item${index}`);
  for (let from = 0; from < skus.length; from += 45)
    await Promise.all(skus.slice(from, from + 45).map((sku) => world.addProduct(sku)));
  const goods = Object.fromEntries(skus.map((sku) => [sku, 2]));
  await world.distributor.adjust(goods);
  const order = await world.approvedOrder(goods);

  const seller = await open(world.distributor, `/orders/${order.id}`);
  await button(seller, 'Create delivery note').click();
  await button(seller, 'Dispatch and invoice').click();
  await button(seller, 'Bill without it').click();
  const shop = await open(world.retailer, `/orders/${order.id}`);
  await button(shop, 'Receive goods').click();
  await button(shop, 'Post GRN').click();
  await expect.poll(() => world.retailer.order(order)).toMatchObject({ status: 'Delivered' });
});
