import { priceRoutes } from '@dms/domain/catalog';
import { beatRoutes, weekdays } from '@dms/domain/field';
import { orderRoutes } from '@dms/domain/orders';
import { button, expect, expectAccessible, input, row, rupees, test, text } from './support';
import { deliverLastWeeksOrder, testWithClock } from './support/clock';

test('warehouse day', async ({ world, open }) => {
  const { distributor, retailer } = world;
  await world.addProduct('oil', { name: 'Amla Hair Oil', caseSize: 12, barcode: '8901030', stock: 100 });
  await world.addScheme('oil', { name: 'Two cases', type: 'percent', minQty: 24, value: 1_000 });
  for (let count = 0; count < 58; count++) await retailer.place({ soap: 10, tea: 5 });
  const short = await retailer.place({ soap: 500 });

  const clerk = await open(distributor, '/cart', { on: 'desk' });
  const enter = async (typed: string) => {
    await clerk.keyboard.type(typed);
    await clerk.keyboard.press('Enter');
  };
  await test.step('a phone order is entered from the keyboard alone', async () => {
    await expect(input(clerk, 'Add a product')).toBeFocused();
    await clerk.keyboard.press('F2');
    await expect(clerk.getByRole('searchbox')).toBeFocused();
    await enter('ganesh');
    await expect(button(clerk, 'Ordering for Ganesh Kirana')).toBeVisible();
    await expect(input(clerk, 'Add a product')).toBeFocused();
    for (const typed of ['8901030', '2cs', 'saop', '3']) await enter(typed);
    await expect(text(clerk, 'Two cases: ₹240.00 off')).toBeVisible();
    await clerk.keyboard.press('Control+Enter');
    await expect(text(clerk, 'Phone order, on behalf of Ganesh Kirana')).toBeVisible();
  });

  await test.step('sixty orders go in one action, and the short one does not stop the rest', async () => {
    await clerk.getByRole('link', { name: 'Billing desk' }).click();
    await clerk.getByRole('checkbox', { name: 'Select all' }).click();
    await expectAccessible(clerk);
    await button(clerk, 'Approve and dispatch (60)').click();
    await button(clerk, 'Dispatch and invoice').click();
    await button(clerk, 'Bill without it').click();
    await expect(text(clerk, '59 of 60 dispatched')).toBeVisible();
    await expect(row(clerk, short.number)).toContainText(/420.*Not done/);
  });

  await test.step("the van's papers print", async () => {
    for (const [label, paper] of [
      ['Pick list', 'pick-list'],
      ['Load sheet', 'load-sheet'],
      ['Print invoices', 'invoices'],
    ] as const) {
      const answer = clerk.waitForResponse(`**/documents/${paper}`);
      await button(clerk, label).click();
      expect((await answer).request().postDataJSON().invoiceIds).toHaveLength(59);
      expect((await answer).headers()['content-type']).toBe('application/pdf');
      await clerk.bringToFront();
    }
  });

  await test.step('the short order is lowered to what is there', async () => {
    await row(clerk, short.number).click();
    await button(clerk, 'Lower quantities').click();
    await expect(text(clerk, 'Only 417 available')).toBeVisible();
    await input(clerk, 'Approved quantity of Soap').fill('417');
    await button(clerk, 'Approve with these quantities').click();
    await expect(button(clerk, 'Create delivery note')).toBeVisible();
    expect(await distributor.stockOf('soap')).toMatchObject({ onHand: 417, available: 0 });
  });
});

testWithClock("rep's day", async ({ world, open }) => {
  const { admin, retailer, rep, productIds } = world;
  const addShop = (name: string, more = {}) => world.addPartner('retailer', { name, territory: 'Pune', ...more });
  const [laxmi, om, sai] = [
    await addShop('Laxmi Stores'),
    await addShop('Om Provision'),
    await addShop('Sai Mart', { creditLimit: rupees(500) }),
  ];
  // Every weekday, so that the test passes on any date.
  for (const { orgId } of [retailer, laxmi, om])
    await admin.call(beatRoutes.set, { id: orgId, weekdays: [...weekdays] });
  await deliverLastWeeksOrder(world, { soap: 6 });

  const office = await open(admin, '/beats', { on: 'desk' });
  await row(office, 'Sai Mart').click();
  for (const day of ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'])
    await office.getByRole('checkbox', { name: day }).click();
  await button(office, 'Save').click();
  await office.getByRole('link', { name: 'Visits and targets' }).click();
  await button(office, 'Set the target of Pune').click();
  await input(office, 'Target').fill('6000');
  await button(office, 'Save').click();

  const phone = await open(rep, '/today');
  await expect(row(phone, 'Ganesh Kirana')).toContainText(/₹600.00 due.*Last\sorder\s₹600.00.*Suggested\s1\sproduct/);
  await expect(text(phone, 'Works offline')).toBeVisible();
  await expectAccessible(phone);

  await test.step('with no signal, each visit ends in a draft or a reason', async () => {
    await phone.context().setOffline(true);
    await button(phone, 'Start the next visit').click();
    await button(phone, 'Add to cart').click();
    await expect(button(phone, 'Place order')).toBeDisabled();
    await button(phone, 'Save draft').click();

    for (const [shop, teas] of [
      ['Laxmi Stores', 3],
      ['Sai Mart', 4],
    ] as const) {
      await row(phone, shop).click();
      await button(phone, 'Take order').click();
      await input(phone, 'Quantity of Tea').fill(String(teas));
      await button(phone, 'Review order (1)').click();
      await expect(text(phone, `₹${teas}00.00 + ₹0.00 tax`)).toBeVisible();
      await button(phone, 'Save draft').click();
    }
    await button(phone, 'Start the next visit').click();
    await button(phone, 'No order').click();
    await phone.getByRole('radio', { name: 'Shop closed' }).click();
    await button(phone, 'End visit').click();
    await expect(text(phone, '4 of 4 visited')).toBeVisible();
  });

  await test.step('back online, one screen shows what changed', async () => {
    await admin.call(priceRoutes.setTiers, { id: productIds.tea!, retailer: rupees(130) });
    await phone.context().setOffline(false);
    await phone.goto('/drafts');
    await expect(row(phone, 'Ganesh Kirana')).toContainText('Ready');
    await expect(row(phone, 'Laxmi Stores')).toContainText('Tea was ₹100.00, now ₹130.00');
    await expect(row(phone, 'Sai Mart')).toContainText('Exceeds credit limit by 20.00');
  });

  await test.step('the app is killed before an answer arrives, and nothing is sent twice', async () => {
    const taken = new Promise<void>(
      (resolve) => void phone.route('**/api/v1/orders', (route) => route.fetch().then(() => resolve()), { times: 1 }),
    );
    await button(phone, 'Send all (3)').click();
    await taken;
    await phone.reload();
    await expect(row(phone, 'Ganesh Kirana')).toContainText('No answer');
    await button(phone, 'Send all (3)').click();
    await expect(phone.getByTestId('row').filter({ visible: true })).toHaveText([/Sai Mart/]);
    expect(await admin.all(orderRoutes.list, { status: 'Placed' })).toMatchObject([
      { buyerOrgId: laxmi.orgId, total: rupees(390), channel: 'rep' },
      { buyerOrgId: retailer.orgId, total: rupees(600), channel: 'rep' },
    ]);
  });

  await test.step('the blocked draft is mended, and the office sees the day', async () => {
    await row(phone, 'Sai Mart').click();
    await input(phone, 'Quantity of Tea').fill('3');
    await expect(text(phone, '₹390.00 + ₹0.00 tax')).toBeVisible();
    await button(phone, 'Place order').click();
    await expect.poll(() => sai.account()).toMatchObject({ exposure: rupees(390) });
    await phone.goto(`/today/${retailer.orgId}`);
    await row(phone, 'Note a collection').click();
    await expect(text(phone, /Ganesh Kirana/)).toBeVisible();
    await expect(input(phone, 'Amount')).toBeVisible();
    await expect(row(office, 'Pune')).toContainText(/443₹600.00.*10%/);
    await row(office, 'Pune').getByRole('button').first().click();
    await expect(row(office, 'Om Provision')).toContainText('Shop closed');
  });
});
