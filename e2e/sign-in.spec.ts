import { sessionRoutes, userRoutes } from '@dms/domain/accounts';
import type { Page } from '@playwright/test';
import { button, choose, expect, expectAccessible, input, PASSWORD, test, text } from './support';

async function signIn(page: Page, login: string, password = PASSWORD) {
  await input(page, 'E-mail or user ID').fill(login);
  await input(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

const menu = (page: Page) => page.getByRole('navigation');

test('check 1: an unknown ID is told that its account was not found', async ({ open }) => {
  const page = await open(null);
  await signIn(page, 'nobody');
  await expect(text(page, 'Account not found — contact your company admin')).toBeVisible();
  await expect(text(page, 'Check your ID and password.')).toBeVisible();
  await expectAccessible(page);
});

test('sign-in says so when the server cannot be reached', async ({ open, server }) => {
  const page = await open(null);
  await expect(button(page, 'Sign in')).toBeVisible();
  await server.stop();
  await signIn(page, 'admin');
  await expect(text(page, 'Sign-in unavailable, retry')).toBeVisible();
});

test('the language is chosen before signing in, and kept', async ({ open }) => {
  const page = await open(null);
  await button(page, 'हिंदी').click();
  await page.reload();
  await button(page, 'साइन इन करें').click();
  await expect(text(page, 'यह ज़रूरी है')).toBeVisible();
});

test('an issued password must be changed, and the link that was opened survives', async ({ open, world }) => {
  const issued = { orgId: world.retailer.orgId, name: 'Meena', login: 'meena', password: 'issued-password' };
  await world.admin.call(userRoutes.create, { ...issued, role: 'retailer' });
  const page = await open(null, '/more');
  await signIn(page, 'meena', issued.password);

  await input(page, 'Current password').fill('not-that-one');
  await input(page, 'New password').fill('my-own-password');
  await button(page, 'Change password').click();
  await expect(text(page, 'This is not your current password')).toBeVisible();
  await input(page, 'Current password').fill(issued.password);
  await button(page, 'Change password').click();

  await expect(page.getByRole('heading', { name: 'More', level: 1 })).toBeVisible();
  await page.reload();
  await expect(text(page, 'Meena')).toBeVisible();
  await expectAccessible(page);
});

test('a session that ends elsewhere returns to Sign in', async ({ open, world }) => {
  const page = await open(world.retailer);
  await expect(menu(page)).toBeVisible();
  const other = await world.signIn('retailer');
  await other.call(sessionRoutes.changePassword, { current: PASSWORD, next: 'another-password' });
  await expect(text(page, 'Your session has ended')).toBeVisible();
});

test.describe('a new installation', () => {
  test.use({ settings: { DMS_COMPANY_NAME: '', DMS_COMPANY_STATE: '' } });

  test('asks its admin for the company', async ({ open }) => {
    const page = await open(null, '/', { on: 'desk' });
    await signIn(page, 'admin');
    await input(page, 'Company name').fill('Konkan Agro');
    await button(page, 'Save and start').click();
    await expect(text(page, 'This is required')).toBeVisible();
    await expectAccessible(page);

    await choose(page, 'State', 'Goa');
    await button(page, 'Save and start').click();
    await expect(menu(page)).toContainText('Konkan Agro');
  });
});
