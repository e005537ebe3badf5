import { userRoutes } from '@dms/domain/accounts';
import type { Page } from '@playwright/test';
import { gstinIn, MEGABYTE, pdfOf, png, submitKyc, uploadAs } from '../apps/server/test/support/papers';
import { button, choose, expect, expectAccessible, input, PASSWORD, row, test, text } from './support';

async function attach(page: Page, name: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose file').click();
  await (await chooser).setFiles({ name, mimeType: 'application/pdf', buffer });
}

const inDialog = (page: Page, name: string) => page.getByRole('dialog').getByRole('button', { name, exact: true });

test('checks 2 and 3: KYC is submitted, rejected live, corrected and approved', async ({ world, open }) => {
  const shop = await open(await world.addPartner('retailer', { name: 'Laxmi Stores', kycVerified: false }));
  await expect(text(shop, 'Draft')).toBeVisible();
  await input(shop, 'GSTIN or PAN').fill(gstinIn('27'));
  await input(shop, 'Address').fill('12 Market Yard');
  await input(shop, 'City').fill('Pune');
  await input(shop, 'PIN code').fill('411037');
  await button(shop, 'Submit').click();
  await expect(text(shop, 'Attach at least one document')).toBeVisible();
  await attach(shop, 'scan.pdf', pdfOf(6 * MEGABYTE));
  await expect(text(shop, 'The limit is 5 MB')).toBeVisible();
  await attach(shop, 'certificate.pdf', pdfOf(MEGABYTE));
  await expect(text(shop, 'Not sent yet')).toBeVisible();
  await expectAccessible(shop);
  await button(shop, 'Submit').click();
  await expect(text(shop, /^Submitted$/)).toBeVisible();

  const admin = await open(world.admin, '/kyc-review', { on: 'desk' });
  await row(admin, 'Laxmi Stores').click();
  await admin.getByRole('checkbox', { name: 'Ask for this to be replaced' }).click();
  await button(admin, 'Reject').click();
  await inDialog(admin, 'Reject').click();
  await expect(admin.getByRole('dialog').getByRole('alert')).toBeVisible();
  await input(admin, 'Reason').fill('The scan is blank');
  await inDialog(admin, 'Reject').click();
  await expect(text(shop, /^Rejected$/)).toBeVisible();
  await expect(text(shop, 'The scan is blank')).toBeVisible();

  await button(shop, 'Remove certificate.pdf').click();
  await attach(shop, 'photo.png', png);
  await expect(text(shop, 'Not sent yet')).toBeVisible();
  await button(shop, 'Submit').click();
  await expect(admin.getByRole('img', { name: 'photo.png' }).first()).toBeVisible();
  await button(admin, 'Approve').click();
  await text(admin, 'Documents match the details').click();
  await inDialog(admin, 'Approve').click();
  await expect(button(shop, /^Notifications/)).toBeVisible();
});

test('a resubmission does not slip in under the reviewer', async ({ world, open }) => {
  const shop = await world.addPartner('retailer', { kycVerified: false });
  await submitKyc(shop, { docs: [{ type: 'panCard', uploadId: (await uploadAs(shop, png)).id }] });
  const admin = await open(world.admin, '/inbox');
  await expect(button(admin, 'Notifications, 1 unread')).toBeVisible();
  await expectAccessible(admin);
  await row(admin, 'KYC to review').click();
  await expect(button(admin, 'Approve')).toBeVisible();
  await expect(button(admin, 'Notifications')).toBeVisible();

  await submitKyc(shop, { businessName: 'Another Name' });
  await expect(text(admin, 'This KYC changed after you opened it')).toBeVisible();
  await expect(button(admin, 'Approve')).toBeHidden();
  await button(admin, 'Show the latest').click();
  await expect(text(admin, /Business name: .* → Another Name/)).toBeVisible();
});

test('the admin adds a shop, issues its login, and moves it', async ({ world, open }) => {
  await world.addPartner('distributor', { name: 'Kothari Agencies' });
  const admin = await open(world.admin, '/partners', { on: 'desk' });
  await row(admin, 'Ganesh Kirana').click();
  await expect(text(admin, 'Credit used')).toBeVisible();
  await expectAccessible(admin);
  await button(admin, 'Add partner').click();
  await admin.getByRole('radio', { name: 'Retailer' }).click();
  await inDialog(admin, 'Seller').click();
  await admin.getByRole('dialog').last().getByText('Mutha Distributors').click();
  await input(admin, 'Name').fill('Om Provisions');
  await input(admin, 'GSTIN').fill(gstinIn('29'));
  await input(admin, 'Credit limit').fill('5000');
  await button(admin, 'Add').click();
  await expect(text(admin, 'This GSTIN is from Karnataka, not Maharashtra')).toBeVisible();
  await input(admin, 'GSTIN').fill('');
  await button(admin, 'Add').click();

  await expect(text(admin, 'No one can sign in here yet')).toBeVisible();
  await button(admin, 'Issue login').click();
  await input(admin, 'Name').fill('Om Shinde');
  await input(admin, 'User ID').fill('9822012345');
  await inDialog(admin, 'Issue login').click();
  await world.signIn('9822012345', await admin.getByTestId('password').innerText());
  await button(admin, 'Done').click();

  await row(admin, 'Move to another seller').click();
  await choose(admin, 'New seller', 'Kothari Agencies');
  await button(admin, 'Move').click();
  await expect(text(admin, 'Owed to Kothari Agencies')).toBeVisible();
  await button(admin, 'Edit details').click();
  await input(admin, 'Phone').fill('020 2445 1100');
  await button(admin, 'Save').click();
  await expect(admin.getByRole('dialog')).toBeHidden();
  await expect(text(admin, '020 2445 1100')).toBeVisible();
});

test('a rep proposes a shop, and its seller sets the limit and reads that in the log', async ({ world, open }) => {
  const rep = await open(world.rep, '/partners');
  await button(rep, 'Propose a shop').click();
  await input(rep, 'Name').fill('Sai Traders');
  await button(rep, 'Send for approval').click();
  await expect(text(rep, 'Waiting')).toBeVisible();

  const admin = await open(world.admin, '/proposals');
  await row(admin, 'Sai Traders').click();
  await expect(button(admin, 'Approve')).toBeVisible();
  await button(admin, 'Approve').click();
  await input(admin, 'Credit limit').fill('2000');
  await inDialog(admin, 'Approve').click();
  await expect(button(rep, 'Open partner')).toBeVisible();
  await expect(text(admin, 'Credit used')).toBeVisible();

  const seller = await open(world.distributor, '/partners', { dark: true });
  await expect(row(seller, 'Sai Traders')).toBeVisible();
  await row(seller, 'Sai Traders').click();
  await button(seller, 'Edit credit terms').click();
  await input(seller, 'Credit limit').fill('3500');
  await button(seller, 'Save').click();
  await expect(text(seller, '₹3,500.00')).toBeVisible();
  await seller.goto('/audit');
  await expect(row(seller, 'Set credit terms')).toBeVisible();
  await seller.getByRole('searchbox').fill('credit sai');
  await expect(row(seller, 'Signed in')).toBeHidden();
  await row(seller, 'Set credit terms').click();
  await expect(seller.getByRole('dialog')).toContainText('₹3,500.00');
});

test('a reset password is shown once and ends the open session', async ({ world, open }) => {
  const rep = await open(world.rep, '/profile');
  await rep.getByRole('radio', { name: 'हिंदी' }).click();
  await expect(text(rep, 'पासवर्ड बदलें')).toBeVisible();
  await rep.getByRole('radio', { name: 'English' }).click();

  const admin = await open(world.admin, '/users');
  await expect(row(admin, 'Sales rep')).toBeVisible();
  await button(admin, 'Issue login').click();
  await admin.getByRole('radio', { name: 'Retailer' }).click();
  await input(admin, 'Name').fill('Counter');
  await input(admin, 'User ID').fill('counter');
  await inDialog(admin, 'Issue login').click();
  await expect(text(admin, 'This is required')).toBeVisible();
  await choose(admin, 'Partner', 'Ganesh Kirana');
  await inDialog(admin, 'Issue login').click();
  await button(admin, 'Done').click();

  await row(admin, 'Sales rep').click();
  await button(admin, 'Edit').click();
  await input(admin, 'Territory').fill('Nashik');
  await button(admin, 'Save').click();
  await expect(text(rep, 'Nashik')).toBeVisible();
  await button(admin, 'Reset password').click();
  await inDialog(admin, 'Reset password').click();
  await world.signIn('rep', await admin.getByTestId('password').innerText());
  await expect(button(rep, 'Sign in')).toBeVisible();
});

test('a deletion request closes the account and ends in erasure', async ({ world, open }) => {
  await world.admin.call(userRoutes.update, { id: world.retailer.userId, name: 'Sunita Pawar' });
  const shop = await open(world.retailer, '/profile');
  await expect(text(shop, 'Sunita Pawar')).toBeVisible();
  await expectAccessible(shop);
  await button(shop, 'Delete my data').click();
  await inDialog(shop, 'Delete my data').click();
  await expect(button(shop, 'Sign in')).toBeVisible();
  await expect(text(shop, 'Request sent')).toBeVisible();
  await expect(world.signIn('retailer', PASSWORD)).rejects.toThrow('Account not found');

  const admin = await open(world.admin, '/inbox', { on: 'desk', dark: true });
  await expect(row(admin, 'Deletion request')).toBeVisible();
  await row(admin, 'Deletion request').click();
  await expect(button(admin, 'Erase')).toBeVisible();
  await button(admin, 'Erase').click();
  await inDialog(admin, 'Erase').click();
  await expect(text(admin, 'Erased user')).toBeVisible();
});
