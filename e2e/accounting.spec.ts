import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { gstinIn, registeredSeller, textOf } from '../apps/server/test/support/books';
import { button, choose, expect, expectAccessible, input, row, test, text } from './support';

async function downloaded(page: Page, start: () => Promise<void>) {
  const [download] = await Promise.all([page.waitForEvent('download'), start()]);
  return readFile(await download.path());
}

for (const on of ['phone', 'desk'] as const) {
  test(`a distributor hands its books to the accountant, on a ${on}`, async ({ world, open }) => {
    const { seller, addShop } = await registeredSeller(world);
    const shop = await addShop('Laxmi Stores', { gstin: gstinIn('27', 2) });
    const page = await open(seller, '/accountant', { on });
    const file = (name: string) => downloaded(page, () => button(page, name).click());
    // Without a viewer the browser saves a PDF, which lets the test read it.
    await page.evaluate('Object.defineProperty(navigator, "pdfViewerEnabled", { value: false })');

    await choose(page, 'Period', 'Other dates');
    await input(page, 'To').fill('2099-12-31');
    await input(page, 'From').fill('2020-01-01');
    await world.dispatched({ detergent: 500 }, shop, seller);
    await expect(text(page, '₹9,000.00')).toBeVisible();
    await expectAccessible(page);
    expect(String(await file('Download Tally XML'))).toContain('<PARTYLEDGERNAME>Laxmi Stores<');
    await row(page, 'One section of GSTR-1').click();
    const b2b = await downloaded(page, () => text(page, 'Invoices to buyers with a GSTIN').click());
    expect(String(b2b)).toContain('59000.00');

    await row(page, 'E-invoices and e-way bills').click();
    await row(page, 'Laxmi Stores').click();
    expect(JSON.parse(String(await file('E-invoice file')))).toMatchObject([{ ValDtls: { TotInvVal: 59_000 } }]);
    const irn = 'c4'.repeat(32);
    await button(page, 'Enter IRN').click();
    await input(page, 'IRN').fill('c4');
    await input(page, 'Signed QR code').fill('signed.by.portal'.repeat(60));
    await button(page, 'Save').click();
    await expect(text(page, /An IRN has 64 characters/)).toBeVisible();
    await input(page, 'IRN').fill(irn);
    await button(page, 'Save').click();
    await expect(button(page, 'Correct IRN')).toBeVisible();

    await button(page, 'Transport details').click();
    await input(page, 'Distance in km').fill('42');
    await input(page, 'Vehicle number').fill('mh 12 ab 1234');
    await button(page, 'Save').click();
    expect(JSON.parse(String(await file('E-way bill file'))).billLists).toMatchObject([{ vehicleNo: 'MH12AB1234' }]);
    await expectAccessible(page);
    expect(await textOf(file('Print'))).toContain(`IRN ${irn}`);
  });
}
