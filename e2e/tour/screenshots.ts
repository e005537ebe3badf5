import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { chromium, type Browser, type Page } from '@playwright/test';
import { program } from 'commander';
import playwright from '../../playwright.config';
import { demoCompany, emptyCompany, logins, type Company, type Login } from './companies';
import { looks, startAt, walk, type Look } from './walk';

type Shot = [login: Login, look: Look, address: string, then?: (page: Page) => Promise<unknown>];

const openFirstRow = (page: Page) => page.getByTestId('row').first().click();
const openPlacedOrder = (page: Page) => page.getByTestId('row').filter({ hasText: 'Placed' }).first().click();
const tickAll = (page: Page) => page.getByRole('checkbox', { name: 'Select all' }).click();
const orderAgain = (page: Page) => page.getByRole('button', { name: 'Order again' }).click();

/** Each picture in the docs is these screens, side by side. */
const pictures: Record<string, Shot[]> = {
  home: [
    ['distributor', 'desk', '/orders', openPlacedOrder],
    ['retailer', 'phone', '/home'],
  ],
  admin: [['admin', 'desk', '/home']],
  seller: [['distributor', 'desk', '/desk', tickAll]],
  retailer: [
    ['retailer', 'phone', '/catalog'],
    ['retailer', 'phone', '/home', orderAgain],
    ['retailer', 'phone-hindi', '/account'],
  ],
  rep: [
    ['rep', 'phone', '/today'],
    ['rep', 'phone', '/today', openFirstRow],
    ['rep', 'phone-dark', '/home'],
  ],
};

async function take(browser: Browser, { users }: Company, [login, look, address, then]: Shot) {
  const page = await startAt(browser, users[login], look, address);
  await then?.(page);
  await page.mouse.move(0, 0);
  await page.evaluate('tour.settle()');
  const png = await page.screenshot({ animations: 'disabled' });
  await page.context().close();
  return `<img src="data:image/png;base64,${png.toString('base64')}" style="border: 6px solid #14201B; border-radius: 16px">`;
}

async function forTheDocs(browser: Browser, demo: Company) {
  for (const [name, shots] of Object.entries(pictures)) {
    const images = await Promise.all(shots.map((shot) => take(browser, demo, shot)));
    const sheet = await browser.newPage({ viewport: { width: 2000, height: 1000 } });
    await sheet.setContent(`<main style="display: inline-flex; gap: 32px; align-items: end">${images.join('')}</main>`);
    const path = fileURLToPath(new URL(`../../docs/pictures/${name}.png`, import.meta.url));
    await sheet.locator('main').screenshot({ path, omitBackground: true });
    await sheet.close();
    console.log(path);
  }
}

async function everyScreen(browser: Browser, { users }: Company, folder: string) {
  for (const look of Object.keys(looks) as Look[]) {
    await mkdir(join(folder, look), { recursive: true });
    for (const login of logins) {
      const faults = await walk(browser, users[login], look, async (page, screen) => {
        await page.screenshot({ path: join(folder, look, `${screen}-${login}.png`) });
      });
      for (const fault of faults) console.log(`${look}, ${login}, ${fault}`);
    }
    console.log(join(folder, look));
  }
}

const { all } = program
  .name('npm run screenshots --')
  .description("Takes the docs' pictures")
  .option('--all <folder>', 'take every screen of every role instead, in each look, with trade and without')
  .parse()
  .opts<{ all?: string }>();

async function withCompany(start: () => Promise<Company>, work: (browser: Browser, company: Company) => Promise<void>) {
  const [company, browser] = await Promise.all([start(), chromium.launch(playwright.use?.launchOptions)]);
  await work(browser, company).finally(() => Promise.all([browser.close(), company.finish()]));
}

if (all) {
  await withCompany(demoCompany, (browser, demo) => everyScreen(browser, demo, join(all, 'demo')));
  await withCompany(emptyCompany, (browser, empty) => everyScreen(browser, empty, join(all, 'empty')));
} else {
  await withCompany(demoCompany, forTheDocs);
}
