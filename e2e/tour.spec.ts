import { createRequire } from 'node:module';
import { test as base, expect, type Page } from '@playwright/test';
import { Client } from '../apps/server/src/client';
import { stopsOf } from './tour/addresses';
import { demoCompany, emptyCompany, logins, type Company, type Login } from './tour/companies';
import { startAt, walk, type Look } from './tour/walk';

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

test('Sign in, with large text and in the dark', async ({ browser, empty }) => {
  for (const look of ['phone-large', 'desk-dark'] as const) {
    const page = await startAt(browser, new Client(empty.users.admin.url), look, '/');
    expect([...(await page.evaluate<string[]>('tour.layoutFaults()')), ...(await axeFaults(page))]).toEqual([]);
    await page.context().close();
  }
});

test('the tour notices faults that are planted in a screen', async ({ browser, empty }) => {
  const page = await startAt(browser, empty.users.retailer, 'phone', '/profile');
  await page.addStyleTag({
    content:
      'h1 { min-width: 900px } h2 { color: #ddd !important } [role=radio] { height: 20px; min-height: 0 !important }',
  });
  const faults = [...(await page.evaluate<string[]>('tour.layoutFaults()')), ...(await axeFaults(page))].join('\n');
  await page.context().close();
  for (const kind of ['overflows: Profile', 'too small to tap: English', 'color-contrast'])
    expect(faults).toContain(kind);
});
