import { button, expect, input, row, text } from './support';
import { shiftClock, testWithClock as test } from './support/clock';

test('the admin starts a rule, a shop watches its way to the slab, and is paid', async ({ world, open }) => {
  const admin = await open(world.admin, '/incentive-rules', { on: 'desk' });
  await button(admin, 'Add rule').click();
  await input(admin, 'Name').fill('Monthly target');
  await input(admin, 'Monthly purchases from').fill('1000');
  await input(admin, 'Reward').fill('1');
  await button(admin, 'Save').click();
  await button(admin, 'Edit').click();
  await input(admin, 'Reward').fill('2');
  await button(admin, 'Save').click();
  await expect(row(admin, 'Monthly target')).toContainText('2% from ₹1,000.00');

  const shop = await open(world.retailer, '/incentives');
  await expect(text(shop, '₹1,000.00 more for 2%')).toBeVisible();
  await world.delivered({ soap: 10 });
  await row(shop, '₹20.00').click();
  await expect(text(shop, 'Ganesh Kirana')).toBeVisible();
  await expect(text(shop, 'Top slab reached')).toBeVisible();

  shiftClock(32);
  const later = await open(await world.signIn('admin'), '/', { on: 'desk' });
  await text(later, 'Incentives to approve').click();
  await row(later, '₹20.00').click();
  await button(later, 'Approve').click();
  await later.getByRole('dialog').getByRole('button', { name: 'Approve' }).click();
  await button(later, 'Record payout').click();
  await input(later, 'Reference').fill('NEFT 42');
  await later.getByRole('dialog').getByRole('button', { name: 'Record payout' }).click();
  await expect(text(later, 'Paid on')).toBeVisible();
  await expect(row(await open(await world.signIn('retailer'), '/incentives'), '₹20.00')).toContainText('Paid');
});
