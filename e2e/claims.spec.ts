import { button, expect, input, row, text } from './support';
import { shiftClock, testWithClock as test } from './support/clock';

test('one scheme, from its creation to the settled claim', async ({ world, open }) => {
  const company = await open(world.admin, '/schemes', { on: 'desk' });
  await button(company, 'Add scheme').click();
  await input(company, 'Name').fill('Soap deal');
  await input(company, 'Minimum quantity').fill('10');
  await input(company, 'Free for each minimum').fill('1');
  await button(company, /^Products/).click();
  await company.getByText('Soap', { exact: true }).last().click();
  await button(company, 'Done').click();
  await button(company, 'Save').click();
  await expect(text(company, 'Buy 10 get 1 free')).toBeVisible();

  const seller = await open(world.distributor, '/claims');
  await world.delivered({ soap: 20 });
  await row(seller, '₹200.00').click();
  await expect(row(seller, 'Ganesh Kirana')).toContainText('₹200.00');

  shiftClock(32);
  const admin = await open(await world.signIn('admin'), '/claims', { on: 'desk' });
  await row(admin, 'Mutha Distributors').click();
  for (const move of ['Approve claim', 'Settle claim']) {
    await button(admin, move).click();
    await admin
      .getByRole('dialog')
      .getByRole('button', { name: /^(Approve|Settle)$/ })
      .click();
  }
  await expect(text(admin, /Sahyadri Foods → Deccan Stockists/)).toBeVisible();
  await expect(text(admin, /Deccan Stockists → Mutha Distributors/)).toBeVisible();

  const claimant = await open(await world.signIn('distributor'), '/account');
  await expect(text(claimant, '₹200.00 on account')).toBeVisible();
  await expect(row(claimant, 'Credit note')).toContainText('-₹200.00');
});
