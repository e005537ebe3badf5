import { incentiveRuleRoutes } from '@dms/domain/incentives';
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
  await row(later, 'Ganesh Kirana').click();
  await button(later, 'Approve').click();
  await later.getByRole('dialog').getByRole('button', { name: 'Approve' }).click();
  await button(later, 'Record payout').click();
  await input(later, 'Reference').fill('NEFT 42');
  await later.getByRole('dialog').getByRole('button', { name: 'Record payout' }).click();
  await expect(text(later, 'Paid on')).toBeVisible();
  await expect(row(await open(await world.signIn('retailer'), '/incentives'), '₹20.00')).toContainText('Paid');
});

test('the admin approves and pays a whole month at once', async ({ world, open }) => {
  const slabs = [{ from: 1, kind: 'percent' as const, value: 200 }];
  await world.admin.call(incentiveRuleRoutes.create, { name: 'Reward', orgTypes: ['retailer'], slabs });
  await world.delivered({ soap: 10 });
  await world.delivered({ soap: 5 }, await world.addPartner('retailer'));

  shiftClock(32);
  const admin = await open(await world.signIn('admin'), '/incentives', { on: 'desk' });
  await expect(text(admin, '₹30.00 for 2 partners')).toBeVisible();
  await button(admin, 'Approve all').click();
  await admin.getByRole('dialog').getByRole('button', { name: 'Approve all' }).click();
  await button(admin, 'Pay all').click();
  await input(admin, 'Reference').fill('NEFT 42');
  await admin.getByRole('dialog').getByRole('button', { name: 'Pay all' }).click();
  for (const amount of ['₹20.00', '₹10.00']) await expect(row(admin, amount)).toContainText('Paid');
});
