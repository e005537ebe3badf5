import { readFile } from 'node:fs/promises';
import { orgRoutes } from '@dms/domain/accounts';
import { productRoutes } from '@dms/domain/catalog';
import { orderingRoutes } from '@dms/domain/orders';
import type { Page } from '@playwright/test';
import { Network } from '../apps/server/test/support/network';
import { button, choose, expect, expectAccessible, input, row, test, text } from './support';

async function giveFile(page: Page, content: string) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await chooser).setFiles({ name: 'sheet.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}

async function apply(page: Page) {
  await button(page, 'Apply').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Apply' }).click();
  await expect(text(page, /^Imported$/)).toBeVisible();
}

async function downloadBy(page: Page, label: string) {
  const download = page.waitForEvent('download');
  await button(page, label).click();
  return download;
}

test('the admin corrects a preview, and applies it', async ({ world, open }) => {
  const page = await open(world.admin, '/import', { on: 'desk' });
  expect((await downloadBy(page, 'Template')).suggestedFilename()).toBe('products-template.xlsx');
  await giveFile(page, 'Item Code,Item Name,UOM,Rate,GST %\nA1,Atta,KG,"13,75",5');
  await expect(row(page, 'Row 2 · Rate')).toContainText('13,75 can be read in two ways');
  await expect(button(page, 'Apply')).toBeDisabled();

  await button(page, 'Another file').click();
  await giveFile(page, 'Category,name,cost\nVegetables,Onion,2100\nVegetables,आलू,2950');
  await expect(text(page, 'Columns are missing')).toBeVisible();
  await page.getByRole('checkbox', { name: /make SKUs/ }).click();
  await choose(page, 'Column for Price', 'cost');
  await page.getByRole('checkbox', { name: 'Amounts are in paise' }).click();
  await input(page, 'Unit for all rows').fill('KG');
  await input(page, 'Tax rate for all rows').fill('0');
  await expect(row(page, 'आलू')).toContainText('₹29.50');
  await expectAccessible(page);
  await apply(page);
  await button(page, 'Open the list').click();
  await expect(row(page, 'Onion')).toContainText('21.00');
});

test('partners come in, and their passwords come back as a sheet', async ({ world, open }) => {
  const page = await open(world.admin, '/import?kind=partners');
  await expect(button(page, 'Choose a file')).toBeVisible();
  await giveFile(page, 'Party Name,Type,Seller,State,User ID\nOm Stores,Retailer,Mutha Distributors,Maharashtra,om');
  await expect(text(page, '1 row is ready')).toBeVisible();
  await apply(page);
  const sheet = await downloadBy(page, 'Save the passwords');
  expect(await readFile(await sheet.path(), 'utf8')).toMatch(/Om Stores,om,\w{12}/);
});

test("a shop's order sheet fills its cart", async ({ world, open }) => {
  const page = await open(world.retailer, '/import');
  await giveFile(page, 'Item,Qty\nSoap,4\nTea,2');
  await button(page, 'Put in the cart').click();
  await expect(text(page, '₹600.00')).toBeVisible();
});

test('the checklist leads an empty company to its first order', async ({ server, open }) => {
  const admin = await new Network(server.url).signIn('admin');
  const page = await open(admin, '/');
  for (const [step, sheet] of [
    ['Bring in your products', 'sku,name,unit,price,tax rate\nA1,Atta,KG,40,5'],
    ['Bring in your partners', 'name,type,state,credit limit,kyc\nDeccan Stockists,Super stockist,Goa,10000,yes'],
    ['Enter opening stock', 'sku,qty\nA1,50'],
  ] as const) {
    await row(page, step).click();
    await giveFile(page, sheet);
    await apply(page);
    await page.goBack();
    await expect(row(page, step)).toContainText('Done');
  }

  const [buyer] = await admin.all(orgRoutes.list, {});
  const lines = (await admin.all(productRoutes.list, {})).map(({ id }) => ({ productId: id, qty: 1 }));
  await admin.call(orderingRoutes.place, { buyerOrgId: buyer?.id, lines });
  await expect(text(page, 'Get to your first order')).toBeHidden();
});
