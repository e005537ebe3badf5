import { createRequire } from 'node:module';
import { test as base, expect, type Page } from '@playwright/test';
import { stopsOf } from './tour/addresses';
import { demoCompany, emptyCompany, logins, type Company, type Login } from './tour/companies';
import { walk, type Look } from './tour/walk';

const DEMO_FILLS_WITHIN_MS = 300_000;

const shared = (start: () => Promise<Company>) =>
  [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, provide: (company: Company) => Promise<void>) => {
      const company = await start();
      await provide(company);
      await company.finish();
    },
    { scope: 'worker', timeout: DEMO_FILLS_WITHIN_MS },
  ] as const;

const test = base.extend<object, { demo: Company; empty: Company }>({
  demo: [...shared(demoCompany)],
  empty: [...shared(emptyCompany)],
});
test.describe.configure({ timeout: 300_000 });

const axe = createRequire(import.meta.url)('axe-core') as { source: string };

async function axeFaults(page: Page) {
  if (!(await page.evaluate('window.axe !== undefined'))) await page.evaluate(axe.source);
  return page.evaluate<string[]>('tour.axeFaults()');
}

/** Roles share most screens, so between them each screen is seen in each look. */
const looksOf: Record<Login, { demo: Look[]; empty: Look }> = {
  admin: { demo: ['desk', 'phone-large'], empty: 'phone-dark' },
  stockist: { demo: ['desk-dark'], empty: 'desk' },
  distributor: { demo: ['phone-dark', 'phone-hindi'], empty: 'phone' },
  retailer: { demo: ['phone-large'], empty: 'phone-hindi' },
  rep: { demo: ['phone'], empty: 'phone-dark' },
  newcomer: { demo: ['phone-dark'], empty: 'phone-large' },
};

for (const login of logins) {
  for (const look of looksOf[login].demo) {
    test(`${login}'s screens, with the demo's trade, as ${look}`, async ({ browser, demo }) => {
      expect(await walk(browser, demo.users[login], look, axeFaults)).toEqual([]);
    });
  }
  test(`${login}'s screens, in an empty company, as ${looksOf[login].empty}`, async ({ browser, empty }) => {
    expect(await walk(browser, empty.users[login], looksOf[login].empty, axeFaults)).toEqual([]);
  });
}

test('the demo has a record for each screen that shows one', async ({ demo }) => {
  const stops = (await Promise.all(logins.map((login) => stopsOf(demo.users[login])))).flat();
  const opened = new Set(stops.filter(({ address }) => address).map(({ name }) => name));
  expect(opened).toEqual(new Set(stops.map(({ name }) => name)));
  expect(opened).toContain('Order');
});
