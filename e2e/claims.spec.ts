import { expect, row, test } from './support';

test('a distributor opens its claim down to the invoice line', async ({ world, open }) => {
  await world.addScheme('soap', { type: 'percent', value: 1_000 });
  await world.dispatched({ soap: 10 });
  const page = await open(world.distributor, '/claims');
  await row(page, '₹100.00').click();
  await expect(row(page, 'Ganesh Kirana')).toContainText('₹100.00');
});
