import { addDays } from '@dms/domain/core';
import { returnRoutes } from '@dms/domain/returns';
import { stockRoutes } from '@dms/domain/stock';
import { stockBatch } from '../apps/server/test/support/batches';
import { button, choose, expect, expectAccessible, input, row, test, text } from './support';

test('one batch, from production to recall', async ({ world, open }) => {
  const { superStockist, distributor, retailer } = world;
  const { id: productId } = await world.addProduct('ghee', { tracksBatches: true, caseSize: 12 });

  const admin = await open(world.admin, '/stock', { on: 'desk' });
  await button(admin, 'Adjust stock').click();
  await choose(admin, 'Product', 'Ghee');
  await text(admin, 'Production').click();
  await input(admin, 'Quantity coming in').fill('8 cs + 4');
  await input(admin, 'Batch number').fill('g7');
  await input(admin, 'Expiry').fill(addDays(world.today(), 300));
  await input(admin, "Batch's MRP").fill('120');
  await button(admin, 'Save').click();
  await expect(row(admin, 'Ghee')).toContainText('8 cs + 4');

  const toStockist = await world.delivered({ ghee: 60 }, superStockist, world.admin);
  const toDistributor = await world.delivered({ ghee: 36 }, distributor, superStockist);
  await world.delivered({ ghee: 12 });

  const shop = await open(retailer, '/recalls');
  await expect(text(shop, 'No recalls')).toBeVisible();
  await admin.getByRole('link', { name: 'Recalls' }).click();
  await button(admin, 'Trace a batch').click();
  await admin.getByRole('dialog').getByText('G7').click();
  await expect(row(admin, 'Ganesh Kirana')).toContainText('1 cs');
  await expectAccessible(admin);
  await button(admin, 'Recall this batch').click();
  await input(admin, 'Reason').fill('Faulty seals');
  await button(admin, 'Recall').click();
  await expect(text(admin, '5 cs still out')).toBeVisible();
  expect(await distributor.stockOf('ghee')).toMatchObject({ available: 0, unsaleable: 24 });

  await row(shop, 'Ghee').click();
  await expect(text(shop, 'Faulty seals')).toBeVisible();
  await button(shop, 'Return to the seller').click();
  await row(shop, 'Mutha Distributors').click();
  await button(shop, 'Ask to return').click();
  await input(shop, 'Reason').fill('Recalled');
  await button(shop, 'Ask to return').click();
  await expect(text(shop, 'Requested')).toBeVisible();

  const seller = await open(distributor, '/returns');
  await row(seller, 'Ganesh Kirana').click();
  await button(seller, 'Accept and credit').click();
  await seller
    .getByRole('dialog')
    .getByRole('button', { name: /credit/i })
    .click();
  await expect(row(admin, 'Mutha Distributors')).toContainText(/3 cs$/);

  await test.step('the distributor sends up what it holds, not all that it was billed', async () => {
    await distributor.call(stockRoutes.writeOff, { lines: [{ productId, batchNo: 'G7', qty: 2 }] });
    await seller.goto('/recalls');
    await row(seller, 'Ghee').click();
    await button(seller, 'Return to the seller').click();
    await row(seller, 'Deccan Stockists').click();
    await expect(input(seller, 'Pieces of Ghee G7 returned')).toHaveValue('2 cs + 10');
  });

  for (const [taker, { invoiceId }, qty] of [
    [superStockist, toDistributor, 34],
    [world.admin, toStockist, 58],
  ] as const)
    await taker.call(returnRoutes.record, {
      id: invoiceId,
      reason: 'Recall',
      lines: [{ productId, batchNo: 'G7', qty, condition: 'recalled' }],
    });
  await expect(text(admin, 'All back')).toBeVisible();
});

test('a distributor sees what is near its expiry, and writes off what is spoilt', async ({ world, open }) => {
  await world.addProduct('ghee', { tracksBatches: true, caseSize: 12 });
  await stockBatch(world, world.distributor, 'ghee', { batchNo: 'SOON', qty: 30, expiry: addDays(world.today(), 20) });
  await stockBatch(world, world.distributor, 'ghee', { batchNo: 'OLD', qty: 5, expiry: addDays(world.today(), -3) });
  const page = await open(world.distributor, '/batches');
  await expect(row(page, 'SOON')).toContainText('days left');
  await text(page, 'Unsaleable').click();
  await row(page, 'OLD').click();
  await row(page, 'Write off').click();
  await button(page, 'Write off').click();
  await expect(text(page, 'No unsaleable stock')).toBeVisible();
  await page.goto(`/stock/${world.productIds.ghee}`);
  await expect(row(page, 'Written off')).toContainText('-5');
});

test('a count of goods that have moved is tried twice, refused, and counted again', async ({ world, open }) => {
  const page = await open(world.distributor, '/stock-count');
  await input(page, 'Count of Soap').fill('990');
  await input(page, 'Count of Tea').fill('1002');
  await expect(row(page, 'Soap')).toContainText('-10');
  await expectAccessible(page);
  await world.dispatched({ soap: 100 });

  let tries = 0;
  page.on('request', (request) => request.url().endsWith('/stock/counts') && tries++);
  await button(page, 'See differences').click();
  await button(page, 'Post count').click();
  await expect(page.getByTestId('toast').first()).toContainText('Stock changed, review quantities');
  expect(tries).toBe(2);

  await expect(row(page, 'Soap')).toContainText('900');
  await input(page, 'Count of Soap').fill('890');
  await button(page, 'See differences').click();
  await button(page, 'Post count').click();
  await expect(page.getByTestId('toast').first()).toContainText('Count posted');
  expect(await world.distributor.stockOf('soap')).toMatchObject({ onHand: 890 });
  expect(await world.distributor.stockOf('tea')).toMatchObject({ onHand: 1_002 });
});

test('all of its own stock is fetched unasked, and can be searched offline', async ({ world, open }) => {
  const page = await open(world.distributor, '/more');
  const fetched = () =>
    page.evaluate(() =>
      performance
        .getEntriesByType('resource')
        .map(({ name }) => name)
        .join(' '),
    );
  await expect.poll(fetched).toContain('/stock?limit=');
  await page.getByRole('link', { name: 'Stock' }).last().click();
  await expect(row(page, 'Soap')).toBeVisible();
  await page.context().setOffline(true);
  await expect(text(page, /Last updated/)).toBeVisible();
  await page.getByRole('searchbox').fill('tea');
  await expect(row(page, 'Tea')).toBeVisible();
  await expect(row(page, 'Soap')).toBeHidden();
});

test('the network view opens down to the records behind each picture', async ({ world, open }) => {
  await world.admin.adjust({ soap: 500 });
  await world.delivered({ soap: 400 }, world.superStockist, world.admin);
  await world.delivered({ soap: 100 }, world.distributor, world.superStockist);
  await world.delivered({ soap: 20, tea: 990 });

  const admin = await open(world.admin, '/network', { on: 'desk' });
  await expect(row(admin, 'Soap')).toContainText('₹38,000');
  await expectAccessible(admin);
  await row(admin, '1 product').click();
  await expect(row(admin, 'Tea')).toContainText('0 days');
  await admin.goBack();
  await row(admin, 'Deccan Stockists').click();
  await row(admin, /Mutha Distributors.*Fill rate/).click();
  await expect(row(admin, 'Ganesh Kirana')).toContainText('Last order');

  const stockist = await open(world.superStockist, '/network');
  await row(stockist, /Mutha Distributors.*Fill rate/).click();
  await expect(text(stockist, 'Stock at Mutha Distributors')).toBeVisible();
  await expect(text(stockist, 'Ganesh Kirana')).toBeHidden();
});
