import { deliveryRoutes } from '@dms/domain/deliveries';
import { accountRoutes, billingRoutes } from '@dms/domain/receivables';
import { stockRoutes } from '@dms/domain/stock';
import { address, gstinIn } from '../apps/server/test/support/books';
import { png } from '../apps/server/test/support/papers';
import { button, choose, expect, expectAccessible, input, row, rupees, test, text } from './support';

test("a distributor's month: bill, shortage, return, one cheque over three bills, its bounce, an advance, statement", async ({
  world,
  open,
}) => {
  const { distributor, retailer } = world;
  const order = await world.approvedOrder({ soap: 10 });
  await distributor.call(billingRoutes.update, { invoicePrefix: 'MD' });
  const seller = await open(distributor, `/orders/${order.id}/dispatch`, { on: 'desk' });

  await test.step('the first bill asks for the GSTIN and address', async () => {
    await button(seller, 'Dispatch and invoice').click();
    await expect(text(seller, 'Add your GSTIN and address before you bill')).toBeVisible();
    await input(seller, 'GSTIN').fill(gstinIn('27', 1));
    await input(seller, /^Address/).fill(address.line);
    await input(seller, /^(City|Town)/).fill(address.city);
    await input(seller, /^PIN/).fill(address.pin);
    await button(seller, 'Save and bill').click();
    await expect(button(seller, 'Record delivery')).toBeVisible();
  });

  const shop = await open(retailer, `/orders/${order.id}`);
  await test.step('two pieces arrive short', async () => {
    await button(shop, 'Receive goods').click();
    await input(shop, 'Pieces of Soap received').fill('8');
    await input(shop, 'Why Soap is short').fill('Torn carton');
    await button(shop, 'Post GRN').click();
    await expect(text(seller, '2 short')).toBeVisible();
  });

  await test.step('the shop asks to return three, and the seller accepts the two that came', async () => {
    await row(shop, /^Invoice$/).click();
    await expect(row(shop, 'Return goods')).toBeVisible();
    await row(shop, 'Return goods').click();
    await input(shop, 'Pieces of Soap returned').fill('3');
    await choose(shop, 'Condition of Soap', 'Damaged');
    await button(shop, 'Ask to return').click();
    await input(shop, 'Reason').fill('Wet packs');
    await button(shop, 'Ask to return').click();
    await seller.getByRole('link', { name: 'Returns' }).click();
    await row(seller, 'Ganesh Kirana').click();
    await input(seller, 'Pieces of Soap returned').fill('2');
    await button(seller, 'Accept and credit').click();
    await button(seller, 'Issue credit note').click();
    await expect(text(shop, /^Credited$/)).toBeVisible();
    expect(await distributor.stockOf('soap')).toMatchObject({ onHand: 990, unsaleable: 2 });
  });

  await world.delivered({ tea: 3 });
  await world.delivered({ tea: 5 });
  await shop.goto('/account');

  await test.step('one cheque pays three bills, oldest first', async () => {
    await seller.getByRole('link', { name: 'Collections' }).click();
    await expect(row(seller, 'Ganesh Kirana')).toContainText('₹1,400.00');
    await row(seller, 'Ganesh Kirana').click();
    await button(seller, 'Record payment').click();
    await input(seller, 'Amount').fill('1000');
    await seller.getByRole('radio', { name: 'Cheque' }).click();
    await expect(input(seller, /^Amount for MD.*0003$/)).toHaveValue(/^100(\.00)?$/);
    await input(seller, /^Amount for MD.*0003$/).fill('200');
    await expect(button(seller, 'Record payment')).toBeDisabled();
    await input(seller, /^Amount for MD.*0002$/).fill('200');
    await expectAccessible(seller);
    await button(seller, 'Record payment').click();
    await expect(row(shop, /^Receipt/)).toContainText('₹400.00');
  });

  await test.step('it bounces', async () => {
    await button(seller, 'Reverse').click();
    await text(seller, 'Cheque bounced').click();
    await button(seller, 'Reverse').click();
    await expect(row(shop, 'Reversal of receipt')).toContainText('₹1,400.00');
  });

  await test.step('an advance is partly refunded, and the rest set against the bills', async () => {
    await row(seller, /^Statement$/).click();
    await button(seller, 'Record payment').click();
    await input(seller, 'Amount').fill('900');
    await button(seller, 'Keep all as advance').click();
    await button(seller, 'Record payment').click();
    await expect(text(shop, '₹900.00 on account')).toBeVisible();
    await row(seller, /^Statement$/).click();
    await button(seller, 'Refund').click();
    await input(seller, 'Amount').fill('200');
    await button(seller, 'Refund').click();
    await expect(text(seller, '₹700.00 on account')).toBeVisible();
    await button(seller, 'Set against bills').click();
    await expect(input(seller, /^Amount for MD.*0001$/)).toHaveValue(/^600(\.00)?$/);
    await button(seller, 'Set against bills').click();
    await expect(text(shop, /on account/)).toBeHidden();
  });

  await test.step('the statement shows it all, and prints', async () => {
    await expect(row(shop, 'Refund')).toContainText('₹700.00');
    expect(await retailer.account()).toMatchObject({ outstanding: rupees(700), onAccount: 0 });
    await expectAccessible(shop);
    const printed = shop.waitForResponse(/documents\/statement/);
    await button(shop, 'Print').click();
    expect((await printed).headers()['content-type']).toBe('application/pdf');
  });
});

test("a shortage's photo reaches the seller, who contests it, and the admin bills it again", async ({
  world,
  open,
}) => {
  const { id } = await world.dispatched({ soap: 10 });
  const shop = await open(world.retailer, `/deliveries/${id}/grn`);
  await input(shop, 'Pieces of Soap received').fill('7');
  await input(shop, 'Why Soap is short').fill('Carton was open');
  await input(shop, 'Pieces of Soap sent back').fill('1');
  const chooser = shop.waitForEvent('filechooser');
  await button(shop, 'Choose picture').click();
  await (await chooser).setFiles({ name: 'carton.png', mimeType: 'image/png', buffer: png });
  await expect(button(shop, 'Open Photo')).toBeVisible();
  await button(shop, 'Post GRN').click();
  await expect(text(shop, '2 short · 1 sent back')).toBeVisible();

  const seller = await open(world.distributor, `/deliveries/${id}`);
  await expect(button(seller, 'Open Soap').locator('img')).toHaveJSProperty('naturalWidth', 1);
  await row(seller, 'Contest the shortage').click();
  await button(seller, 'Contest the shortage').click();
  await input(seller, 'Why you say they arrived').fill('The shop signed for a sealed carton');
  await button(seller, 'Send to the admin').click();

  const admin = await open(world.admin, '/disputes', { on: 'desk' });
  await row(admin, 'Ganesh Kirana').click();
  await expect(button(admin, 'Open Soap').locator('img')).toHaveJSProperty('naturalWidth', 1);
  await button(admin, 'Goods arrived').click();
  await input(admin, 'Reason').fill('The signed note agrees');
  await button(admin, 'Goods arrived').click();
  await expect(text(seller, 'Billed again')).toBeVisible();
  expect(await world.retailer.stockOf('soap')).toMatchObject({ onHand: 9 });
  expect(await world.retailer.account()).toMatchObject({ outstanding: rupees(900) });
});

test('a shop pays by UPI and a rep notes cash, and only what the seller confirms counts', async ({ world, open }) => {
  const seller = await open(world.distributor, '/billing-settings', { on: 'desk' });
  await input(seller, 'UPI ID').fill('mutha@nobank');
  await input(seller, 'Hold orders after days overdue').fill('7');
  await button(seller, 'Save').click();
  await expect
    .poll(() => world.distributor.call(billingRoutes.get, {}))
    .toMatchObject({ holdOverdueDays: 7, gstin: null });
  const { invoiceId } = await world.delivered({ soap: 5 });
  const shop = await open(world.retailer, `/invoices/${invoiceId}`);
  await shop.evaluate(() => (window.open = (url) => ((document.body.dataset.opened = String(url)), null)));
  await button(shop, 'Pay by UPI').click();
  await input(shop, 'Amount').fill('499.60');
  await button(shop, 'Open a UPI app').click();
  await expect(shop.locator('body')).toHaveAttribute('data-opened', /^upi:\/\/pay\?pa=mutha@nobank&.*am=499\.60/);
  await button(shop, 'I paid').click();

  const rep = await open(world.rep, '/collections');
  await expect(row(rep, 'Ganesh Kirana')).toBeVisible();
  await row(rep, 'Ganesh Kirana').click();
  await input(rep, 'Amount').fill('50');
  await button(rep, 'Note collection').click();

  await seller.goto('/reported-payments');
  await row(seller, '₹50.00').click();
  await button(seller, 'Not received').click();
  await input(seller, 'Reason').fill('No cash was handed in');
  await button(seller, 'Not received').click();
  await row(seller, '₹499.60').click();
  await expect(button(seller, 'Money received')).toBeVisible();
  await button(seller, 'Money received').click();
  await expect(text(shop, 'Partly paid')).toBeVisible();

  await seller.goto(`/invoices/${invoiceId}`);
  await row(seller, 'Write off').click();
  await button(seller, 'Write off').click();
  await expect(text(shop, /^Paid$/)).toBeVisible();
  await row(seller, 'E-invoice and e-way bill').click();
  await expect(button(seller, /three|3 copies/i)).toBeVisible();
});

test('a seller picks batches, records a delivery for the shop, and takes another back', async ({ world, open }) => {
  const { distributor } = world;
  const { id: productId } = await world.addProduct('jam', { tracksBatches: true, caseSize: 6 });
  const lines = [
    ['LATE', '2091-01-01'],
    ['SOON', '2090-01-01'],
  ].map(([batchNo, expiry]) => ({ productId, qty: 12, batchNo, expiry }));
  await distributor.call(stockRoutes.adjust, { orgId: distributor.orgId, reason: 'opening', lines });
  const order = await world.approvedOrder({ jam: 14, soap: 2 });

  const seller = await open(distributor, `/orders/${order.id}/dispatch`);
  await expect(row(seller, 'Jam')).toContainText(/SOON.*2 cs\s+LATE.*2/);
  await button(seller, 'Change the batches of Jam').click();
  await input(seller, 'Pieces of Jam SOON to send').fill('1 cs');
  await input(seller, 'Pieces of Jam LATE to send').fill('1 cs + 2');
  await button(seller, 'Done').click();
  await button(seller, 'Dispatch and invoice').click();
  await button(seller, 'Bill without it').click();
  await expect(row(seller, 'LATE')).toContainText('1 cs + 2');
  await button(seller, 'Record delivery').click();
  await button(seller, 'Post GRN').click();
  await expect(text(seller, 'Recorded on behalf of Ganesh Kirana')).toBeVisible();

  const { id } = await world.dispatched({ tea: 4 });
  await seller.goto(`/deliveries/${id}`);
  await row(seller, 'Take the delivery back').click();
  await text(seller, 'Shop was closed').click();
  await button(seller, 'Take the delivery back').click();
  await expect.poll(() => distributor.call(deliveryRoutes.get, { id })).toMatchObject({ status: 'TakenBack' });
});

test('an old bill is entered as an opening balance, and its goods come back', async ({ world, open }) => {
  const trade = { sellerOrgId: world.distributor.orgId, buyerOrgId: world.retailer.orgId };
  const seller = await open(world.distributor, '/collections');
  await button(seller, 'Find any buyer').click();
  await text(seller, 'Ganesh Kirana').click();
  await button(seller, 'Add an opening balance').click();
  await input(seller, 'Bill number').fill('S-881');
  await input(seller, 'Unpaid amount').fill('750');
  await input(seller, 'Date').fill('2024-03-02');
  await button(seller, 'Add').click();
  await expect(text(seller, '₹750.00 overdue')).toBeVisible();

  await seller.goto('/returns/new');
  await button(seller, 'Billed before this app').click();
  await choose(seller, 'Buyer', 'Ganesh Kirana');
  await input(seller, 'Bill number').fill('S-881');
  await input(seller, 'Bill date').fill('2024-03-02');
  await input(seller, 'Reason').fill('Old stock');
  await choose(seller, 'Product', 'Soap');
  await input(seller, 'Quantity').fill('3');
  await input(seller, 'Price a piece').fill('90');
  await button(seller, 'Issue credit note').click();
  await expect(text(seller, /^Credited$/)).toBeVisible();
  expect(await world.retailer.call(accountRoutes.get, trade)).toMatchObject({ ageing: { older: rupees(480) } });
});

test('a bill too long for an e-invoice is split at dispatch', async ({ world, open }) => {
  const skus = Array.from({ length: 1_001 }, (_, index) => `item${index}`);
  for (let from = 0; from < skus.length; from += 91)
    await Promise.all(skus.slice(from, from + 91).map((sku) => world.addProduct(sku)));
  const goods = Object.fromEntries(skus.map((sku) => [sku, 1]));
  await world.distributor.adjust(goods);
  const order = await world.approvedOrder(goods, await world.addPartner('retailer', { gstin: gstinIn('27', 2) }));

  const seller = await open(world.distributor, `/orders/${order.id}/dispatch`);
  await expect(text(seller, 'An e-invoice takes at most 1,000 lines, and this bill has 1,001')).toBeVisible();
  await button(seller, 'Send the first 1,000').click();
  await button(seller, 'Dispatch and invoice').click();
  await button(seller, 'Bill without it').click();
  await expect
    .poll(async () => (await world.distributor.call(deliveryRoutes.plan, { id: order.id })).lines.length)
    .toBe(1);
});
