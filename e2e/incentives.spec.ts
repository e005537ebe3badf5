import { button, expect, input, row, test, text } from './support';

test('the admin starts a rule, and a shop watches its way to the slab', async ({ world, open }) => {
  const admin = await open(world.admin, '/incentive-rules', { on: 'desk' });
  await button(admin, 'Add rule').click();
  await input(admin, 'Name').fill('Monthly target');
  await input(admin, 'Monthly purchases from').fill('1000');
  await input(admin, 'Reward').fill('2');
  await button(admin, 'Save').click();
  await expect(row(admin, 'Monthly target')).toContainText('2% from ₹1,000.00');

  const shop = await open(world.retailer, '/incentives');
  await expect(text(shop, '₹1,000.00 more for 2%')).toBeVisible();
  await world.delivered({ soap: 10 });
  await row(shop, '₹20.00').click();
  await expect(text(shop, 'Ganesh Kirana')).toBeVisible();
  await expect(text(shop, 'Top slab reached')).toBeVisible();
});
