import { button, choose, expect, row, test, text } from './support';

test('a list keeps its filter through Back and a reload, and a link brings its own', async ({ world, open }) => {
  const approved = await world.approvedOrder({ soap: 1 });
  const placed = await world.retailer.place({ tea: 1 });
  const page = await open(world.retailer, '/orders');
  await choose(page, 'Status', 'Approved');
  await expect(row(page, placed.number)).toBeHidden();

  await row(page, approved.number).click();
  await expect(page).toHaveURL(`/orders/${approved.id}`);
  await expect(text(page, 'Mutha Distributors to dispatch')).toBeVisible();
  await page.goBack();
  await page.reload();
  await expect(button(page, 'Status: Approved')).toBeVisible();
  await expect(row(page, approved.number)).toBeVisible();

  await page.goto('/orders?status=Placed');
  await expect(row(page, placed.number)).toBeVisible();
  await expect(row(page, approved.number)).toBeHidden();
});

test('a list says when nothing matches, and how old it is when offline', async ({ world, open }) => {
  await world.dispatched({ soap: 1 });
  const page = await open(world.retailer, '/invoices');
  await page.getByRole('searchbox').fill('nothing like it');
  await expect(text(page, 'Nothing matches')).toBeVisible();
  await button(page, 'Clear filters').click();
  await expect(row(page, 'INV/')).toBeVisible();

  await page.context().setOffline(true);
  await expect(text(page, /^Last updated/)).toBeVisible();
  await expect(row(page, 'INV/')).toBeVisible();
});
