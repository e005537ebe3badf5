import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { productRoutes } from '@dms/domain/catalog';
import { beatRoutes } from '@dms/domain/field';
import { importLimits, importRoutes } from '@dms/domain/imports';
import { invoiceRoutes } from '@dms/domain/receivables';
import { stockRoutes } from '@dms/domain/stock';
import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { importFile } from '../src/cli/import';
import { signIn } from '../src/client';
import { readSettings } from '../src/platform/settings';
import { cellsOf, HEADERS, onlyUnchanged, fileAt, imported, previewOf, send, workbookOf } from './support/sheets';
import { openWorld, rupees, type World } from './support/world';

const productOf = async ({ admin }: World, sku: string) =>
  (await admin.all(productRoutes.list, {})).find((product) => product.sku === sku);

describe('products', () => {
  it("reads Tally's headers under a title, and changes nothing the second time", async () => {
    const world = await openWorld();
    const file = [
      'Sahyadri Foods',
      'List of Stock Items,,,',
      '',
      'GST %,Item Name,UOM,ITEM CODE,Rate,M.R.P.,Company,Category,EAN,Case Qty',
      '18%,  बादाम   तेल ,Nos,0017,"₹ 1,23,456.50",150000,Him,Oils,8901234567890,1*12',
      ',,,,',
      '5,Soap,PCS,SOAP,Rs. 10,,,,,',
      ',Grand Total,,,"1,23,466.50"',
    ].join('\r\n');
    expect(await previewOf(world.admin, 'products', file)).toMatchObject({
      headerRow: 4,
      columns: { sku: 3, taxRate: 0 },
      created: 1,
      changed: 1,
      refused: 0,
    });
    expect(await productOf(world, '0017')).toBeUndefined();

    await imported(world.admin, 'products', file);
    expect(await productOf(world, '0017')).toMatchObject({
      name: 'बादाम तेल',
      basePrice: 12345650,
      taxRateBps: 1800,
      mrp: rupees(150_000),
      brand: 'Him',
      category: 'Oils',
      barcode: '8901234567890',
      caseSize: 12,
    });
    expect(await productOf(world, 'soap')).toMatchObject({ basePrice: rupees(10), taxRateBps: 500 });
    expect(await imported(world.admin, 'products', file)).toEqual({ created: 0, changed: 0, unchanged: 2 });
  });

  it('names the row, column and reason of each refusal, and applies nothing', async () => {
    const world = await openWorld();
    const file = `${HEADERS},barcode,mrp\nA,Good,PCS,1,5\nB,Fine,PCS,1.005,5\nC,Comma,PCS,"13,75",5\nD,Code,PCS,1,5,8.9E+12\nA,Again,PCS,1,5\nE,,PCS,1,5\nF,Dear,PCS,100,5,,100\nG,Split,PCS,1,200,5,,9`;
    const { id } = await send(world.admin, 'products', file);
    const { problems } = await world.admin.call(importRoutes.preview, { id });
    expect(problems.map(({ row, column }) => `${row} ${column}`)).toEqual([
      '3 price',
      '4 price',
      '5 barcode',
      '6 sku',
      '7 name',
      '8 price',
      '9 H',
    ]);
    expect(cellsOf(await fileAt(world.admin, `/imports/${id}/problems`))).toHaveLength(8);
    await expect(world.admin.call(importRoutes.apply, { id })).rejects.toMatchObject({ code: 'rowsRefused' });
    expect(await productOf(world, 'A')).toBeUndefined();
  });

  it('reads each encoding and separator that Excel saves', async () => {
    const { admin } = await openWorld();
    const name = 'Jalapeño ½ kg – Lay’s';
    const rows = (separator: string, price: string) =>
      `${HEADERS.replaceAll(',', separator)}\r\n${['J1', name, 'PCS', price, '5'].join(separator)}\r\n`;
    for (const bytes of [
      iconv.encode(rows(',', '13.75'), 'utf8'),
      iconv.encode(rows(',', '13.75'), 'utf8', { addBOM: true }),
      iconv.encode(rows('\t', '13.75'), 'utf16le', { addBOM: true }),
      iconv.encode(rows(';', '13,75'), 'windows-1252'),
    ])
      expect((await previewOf(admin, 'products', bytes)).samples).toMatchObject([
        { values: { sku: 'J1', name, price: 1375 } },
      ]);
  });

  it.each(['xlsx', 'xls'] as const)('reads percent, padded and date cells in %s', async (format) => {
    const { admin } = await openWorld();
    const products = workbookOf(
      [HEADERS.split(','), [{ t: 'n', v: 17, z: '0000' }, 'Oil', 'PCS', 0.1 + 0.2, { t: 'n', v: 0.18, z: '0%' }]],
      format,
    );
    expect((await previewOf(admin, 'products', products)).samples).toMatchObject([
      { values: { sku: '0017', price: 30, taxRate: 1800 } },
    ]);
    const stock = workbookOf(
      [
        ['Code', 'Qty', 'Batch', 'Exp'],
        ['soap', 5, 'b1', { t: 'n', v: 46845, z: 'm/d/yy' }],
      ],
      format,
    );
    expect((await previewOf(admin, 'stock', stock)).samples).toMatchObject([
      { values: { batchNo: 'B1', expiry: '2028-04-02' } },
    ]);
  });

  it('takes corrections: a column, values for missing ones, paise, and names for codes', async () => {
    const world = await openWorld();
    const file = 'name,cost\nOnion,2100\nOnion,4000\nPotato,2900';
    expect(await previewOf(world.admin, 'products', file)).toMatchObject({
      missing: ['sku', 'unit', 'price', 'taxRate'],
      refused: 3,
    });
    const choices = { columns: { price: 1 }, values: { unit: 'KG', taxRate: '0' }, inPaise: true, makeSkus: true };
    expect(await imported(world.admin, 'products', file, choices)).toMatchObject({ created: 3 });
    expect(await productOf(world, 'P00002')).toMatchObject({ name: 'Onion', basePrice: rupees(40), unit: 'KG' });
    expect(await previewOf(world.admin, 'products', file, choices)).toMatchObject(onlyUnchanged(3));
  });

  it('refuses a file past its limits, and what is not a sheet', async () => {
    const { admin } = await openWorld();
    const bomb = zipSync({ 'xl/workbook.xml': new Uint8Array(importLimits.unpackedBytes + 1) }, { level: 1 });
    await expect(send(admin, 'products', bomb)).rejects.toMatchObject({ code: 'unpacksTooLarge' });
    const understated = Buffer.from(bomb);
    understated.writeUInt32LE(1_000, understated.lastIndexOf('PK\x01\x02', undefined, 'latin1') + 24);
    await expect(send(admin, 'products', understated)).rejects.toMatchObject({ code: 'notASheet' });
    await expect(send(admin, 'order', `sku,qty\n${'soap,1\n'.repeat(3_000)}`)).rejects.toMatchObject({
      code: 'tooManyRows',
    });
    await expect(send(admin, 'products', zipSync({ 'a.txt': new Uint8Array(9) }))).rejects.toMatchObject({
      code: 'notASheet',
    });
    await expect(send(admin, 'products', HEADERS)).rejects.toMatchObject({ code: 'emptySheet' });
    await expect(send(admin, 'products', `${HEADERS}\nA,"Open,PCS,1,5\nB,b,PCS,1,5`)).rejects.toMatchObject({
      code: 'brokenQuotes',
    });
  });
});

it("sets tiers' and buyers' prices", async () => {
  const { admin, retailer } = await openWorld();
  await imported(admin, 'prices', 'Item Code,PTD,PTR\nsoap,80,90\ntea,,95');
  await imported(admin, 'prices', 'sku,party,rate\ntea,Ganesh Kirana,92');
  expect((await retailer.quote({ soap: 1, tea: 1 })).lines.map(({ price }) => price)).toEqual([rupees(90), rupees(92)]);
});

it('issues logins to the sales reps in a sheet of partners', async () => {
  const { admin, url } = await openWorld();
  const rep = (row: string) => `Name,Type,Territory,User ID\n${row}`;
  const { passwordSheet = '' } = await imported(admin, 'partners', rep('Asha Kale,Sales Rep,PUNE,asha'));
  const { user } = await signIn(url, 'asha', /asha,(\w+)/.exec(passwordSheet)![1]!);
  expect(user).toMatchObject({ name: 'Asha Kale', role: 'salesRep', orgId: admin.orgId, territory: 'Pune' });
  expect(await previewOf(admin, 'partners', rep('Asha Kale,Salesman,pune,asha'))).toMatchObject(onlyUnchanged(1));
  for (const [row, column] of [
    ['Asha Kale,Rep,Nashik,asha', 'Territory'],
    ['Nobody,Rep,Pune,', 'User ID'],
    ['Not a rep,Rep,Pune,admin', 'User ID'],
  ] as const)
    expect((await previewOf(admin, 'partners', rep(row))).problems[0]).toMatchObject({ column });
});

it("takes each shop's visit days from a sheet of partners, and from its own export", async () => {
  const { admin, rep } = await openWorld();
  const sheet = (days: string) => `Name,Type,Seller,Beat day\nGanesh Kirana,Retailer,Mutha Distributors,${days}`;
  expect(await imported(admin, 'partners', sheet('THURS / Monday & शनिवार'))).toMatchObject({ changed: 1 });
  expect(await rep.all(beatRoutes.list, { q: 'Ganesh' })).toMatchObject([{ weekdays: ['mon', 'thu', 'sat'] }]);
  expect(await previewOf(admin, 'partners', await fileAt(admin, '/exports/lists/partners', 'hi'))).toMatchObject({
    changed: 0,
    refused: 0,
  });
  expect((await previewOf(admin, 'partners', sheet('Monthly'))).problems).toMatchObject([{ column: 'Beat day' }]);
});

it('brings in a network in any order, and gives its passwords once', async () => {
  const world = await openWorld();
  const file = `Party Name,Type,Buys from,State,Area,Mobile,Credit Limit,KYC,User ID
    Balaji Stores,Retailer,Goa Traders,Goa,pune,9000000001,"50,000",yes,Balaji1
    Balaji Stores,Retailer,Goa Traders,30,,9000000002,,no,
    Goa Traders,Distributor,Deccan Stockists,30-Goa,,,,yes,goa`;
  const { id } = await send(world.admin, 'partners', file);
  const { passwordSheet = '', created } = await world.admin.call(importRoutes.apply, { id }, { key: 'once' });
  expect(created).toBe(3);
  const password = /balaji1,(\w+)/.exec(passwordSheet)![1]!;
  expect((await signIn(world.url, 'balaji1', password)).user).toMatchObject({
    role: 'retailer',
    mustChangePassword: true,
  });
  expect(await world.admin.call(importRoutes.apply, { id }, { key: 'once' })).toEqual({
    created: 3,
    changed: 0,
    unchanged: 0,
  });
  expect(await imported(world.admin, 'partners', file)).toEqual({ created: 0, changed: 0, unchanged: 3 });

  const clash = await previewOf(
    world.admin,
    'partners',
    'name,type,seller,state,login\nNew Shop,shop,Goa Traders,Goa,retailer\nLost,shop,Deccan Stockists,Goa,',
  );
  expect(clash.problems.map(({ column }) => column)).toEqual(['login', 'seller']);
});

it("takes a seller's own opening stock, once, also after some is sold", async () => {
  const world = await openWorld();
  const { distributor } = world;
  await world.addProduct('ghee', { tracksBatches: true, caseSize: 12 });
  const file =
    'Code,Product Name,Current Stock,Batch No,Exp,M.R.P.\nghee,Ghee,3 cs + 4,G1,12/27,120\nghee,Ghee,10 nos,G2,03/04/2028,125';
  expect(await imported(distributor, 'stock', file)).toMatchObject({ created: 2 });
  expect(await distributor.all(stockRoutes.batches, { productId: world.productIds.ghee })).toMatchObject([
    { batchNo: 'G1', expiry: '2027-12-31', mrp: rupees(120), onHand: 40 },
    { batchNo: 'G2', expiry: '2028-04-03', onHand: 10 },
  ]);
  await world.dispatched({ ghee: 5 });
  expect(await previewOf(distributor, 'stock', file)).toMatchObject(onlyUnchanged(2));

  const { problems } = await previewOf(
    distributor,
    'stock',
    'sku,qty,batch,partner\nghee,99,G1,\nghee,7,,\nsoap,1,,Ganesh Kirana',
  );
  expect(problems.map(({ column }) => column)).toEqual(['qty', 'batch', 'partner']);
});

it("takes a seller's own buyers' balances as bills", async () => {
  const { distributor, superStockist, retailer } = await openWorld();
  const file = `Date,Ref. No.,Party's Name,Pending Amount,Due on\n03/04/2027,S/41,Ganesh Kirana,"1,500.00 Dr",3-May-27\n1-Mar-27,ADV,ganesh kirana,200 Cr,`;
  expect(await previewOf(superStockist, 'balances', file)).toMatchObject({ refused: 2 });
  await imported(distributor, 'balances', file);
  expect(await retailer.all(invoiceRoutes.list, {})).toMatchObject([
    { number: 'S/41', date: '2027-04-03', dueDate: '2027-05-03' },
  ]);
  expect(await retailer.account()).toMatchObject({ exposure: rupees(1_300) });
  expect(await previewOf(distributor, 'balances', file)).toMatchObject(onlyUnchanged(2));
});

it('turns an order sheet into lines for the cart, and keeps each kind and file to its own users', async () => {
  const { retailer, distributor, productIds } = await openWorld();
  const { id } = await send(retailer, 'order', 'Item,Qty\nSoap,4\nTea,\nsoap,2');
  expect((await retailer.call(importRoutes.preview, { id })).lines).toMatchObject([
    { productId: productIds.soap, qty: 6 },
  ]);
  await expect(distributor.call(importRoutes.preview, { id })).rejects.toMatchObject({ status: 403 });
  await expect(send(distributor, 'products', `${HEADERS}\nA,a,PCS,1,5`)).rejects.toMatchObject({ status: 403 });
});

it('ticks off the steps to the first order', async () => {
  const { admin, retailer } = await openWorld();
  expect((await admin.call(importRoutes.firstRun, {})).done).toEqual(['products', 'partners', 'logins', 'stock']);
  await retailer.place({ soap: 1 });
  expect((await admin.call(importRoutes.firstRun, {})).done).toContain('order');
});

it('imports from the command line beside a running server, or changes nothing', async () => {
  const world = await openWorld();
  const settings = readSettings(world.variables);
  const path = join(settings.dataDir, 'items.csv');
  const errors = vi.spyOn(console, 'error').mockReturnValue();
  vi.spyOn(console, 'log').mockReturnValue();
  onTestFinished(() => void vi.restoreAllMocks());

  await writeFile(path, 'sku,name,cost\nA1,Atta,40\nB2,Besan,"13,75"');
  const options = { column: ['price=cost'], value: ['unit=KG', 'taxRate=5'] };
  await expect(importFile(settings, 'products', path, options)).rejects.toMatchObject({ code: 'rowsRefused' });
  expect(errors).toHaveBeenCalledWith(expect.stringContaining('Row 3, cost: 13,75'));
  expect(await productOf(world, 'A1')).toBeUndefined();

  await writeFile(path, 'sku,name,cost\nA1,Atta,40');
  await importFile(settings, 'products', path, options);
  expect(await productOf(world, 'A1')).toMatchObject({ unit: 'KG', basePrice: rupees(40), taxRateBps: 500 });
});
