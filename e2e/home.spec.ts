import { expect, expectAccessible, row, test, text } from './support';

test('Home follows the trade live, and reads out a day on touch', async ({ world, open }) => {
  const seller = await open(world.distributor, '/home', { on: 'desk' });
  const shop = await open(world.retailer, '/home');
  await expect(text(seller, 'Nothing is waiting for you')).toBeVisible();

  await world.retailer.place({ tea: 1 });
  await world.dispatched({ soap: 5 });
  await expect(row(seller, 'Orders to approve')).toContainText('1');
  await expect(row(seller, 'Receivable')).toContainText('₹500.00');
  await expect(row(shop, 'Deliveries to receive')).toContainText('1');
  await expect(text(shop, '₹600 of ₹1 Cr')).toBeVisible();

  await seller.getByRole('tab', { name: '7 days' }).click();
  await expect(text(seller, 'Sales, last 7 days')).toBeVisible();
  await seller.getByRole('img', { name: /^Chart/ }).click({ position: { x: 60, y: 60 } });
  await expect(seller.getByTestId('reading').first()).toContainText('₹0.00');
  await expectAccessible(seller);
  await expectAccessible(shop);
});

test('the admin goes from Home to sales by product, primary beside secondary', async ({ world, open }) => {
  await world.admin.adjust({ soap: 20 });
  await world.dispatched({ soap: 20 }, world.superStockist, world.admin);
  await world.dispatched({ soap: 5 });
  const page = await open(world.admin, '/home', { on: 'desk' });
  await row(page, 'Secondary sales').click();
  await page.getByRole('tab', { name: 'Product' }).click();
  await expect(row(page, 'Soap')).toContainText(/₹2,000\.00.*₹500\.00/);
  await expectAccessible(page);
});
