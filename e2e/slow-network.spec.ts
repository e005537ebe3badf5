import { button, expect, row, test, text } from './support';
import { bytesFetched, newWindow } from './support/window';

test("a read that takes over 15 s says Couldn't load, and can be tried again", async ({ world, open }) => {
  await world.dispatched({ soap: 1 });
  const page = await open(world.retailer, '/');
  await expect(text(page, 'You owe')).toBeVisible();
  await page.clock.install();
  const asked = page.waitForRequest(/\/api\/v1\/invoices/);
  await page.route(/\/api\/v1\/invoices/, () => undefined);
  await page.getByRole('link', { name: 'Invoices' }).click();
  await asked;
  await page.clock.fastForward(15_000);
  await expect(text(page, "Couldn't load")).toBeVisible();

  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expect(row(page, 'INV/')).toBeVisible();
});

test('Sign in shows after at most 600 kB of script', async ({ browser, server }) => {
  const page = await newWindow(browser, server.url, null);
  const bytes = await bytesFetched(page, /\.js$/, async () => {
    await page.goto('/');
    await expect(button(page, 'Sign in')).toBeVisible();
  });
  await page.context().close();
  expect(bytes).toBeGreaterThan(100_000);
  expect(bytes).toBeLessThanOrEqual(600_000);
});

test('a browser may keep the scripts but not the page', async ({ world, open }) => {
  const page = await open(world.retailer, '/profile');
  const [html, script] = await Promise.all([page.reload(), page.waitForResponse(/index-\w+\.js$/)]);
  expect(await html?.headerValue('cache-control')).toBe('no-cache');
  expect(script.headers()['cache-control']).toContain('immutable');
});
