import { portalRoutes } from '@dms/domain/accounting';
import { productRoutes } from '@dms/domain/catalog';
import { documentRoutes, upiLink } from '@dms/domain/documents';
import { describe, expect, it } from 'vitest';
import type { Row } from '../src/platform/database';
import { gstinIn, pagesOf, registeredSeller, textOf } from './support/books';
import { openWorld, rupees } from './support/world';

async function openShop(details = {}) {
  const world = await openWorld();
  const { seller, addShop } = await registeredSeller(world);
  const shop = await addShop('Laxmi Stores', { gstin: gstinIn('27', 2), ...details });
  const printed = ({ invoiceId }: { invoiceId: string }, reader = seller) =>
    textOf(reader.download(documentRoutes.invoice, { id: invoiceId }));
  const changeOrg = (id: string, changes: Partial<Row<'orgs'>>) =>
    world.services.database.write((db) => db.updateRows('orgs', ['id'], [{ id, ...changes }]));
  return { world, seller, shop, addShop, printed, changeOrg };
}

describe('an invoice', () => {
  it('shows what rule 46 asks, to both parties alike', async () => {
    const { world, seller, shop, printed, changeOrg } = await openShop();
    const bank = { name: 'Bank of Maharashtra', accountNumber: '60012345678', ifsc: 'MAHB0000123' };
    await changeOrg(seller.orgId, { fssai: '11521999000123', upiId: 'bhosale@upi', bank });
    await world.addScheme('biscuit', { type: 'buyXgetY', minQty: 10, freeQty: 1 });
    const note = await world.dispatched({ biscuit: 40, detergent: 1_000 }, shop, seller);
    await seller.pay(note, rupees(424.2));

    const text = await printed(note);
    for (const fact of [
      'Tax invoice',
      `GSTIN ${gstinIn('27', 1)}`,
      `GSTIN ${gstinIn('27', 2)}`,
      '14 Market Yard, Pune 411037',
      'Number INV/2728/0001 Date 10 Apr 2027',
      'Place of supply Maharashtra (27) Reverse charge No',
      '19053100 40 PCS 3 cs + 4 4 10.10 404.00 5% 424.20',
      '3402 1,00,000.00 9% 9,000.00 9% 9,000.00 18,000.00',
      'Total ₹1,18,424.20',
      'One Lakh Eighteen Thousand Four Hundred Twenty Four Rupees And Twenty Paise Only',
      'FSSAI licence 11521999000123',
      'IFSC MAHB0000123',
      'SCAN TO PAY ₹1,18,000.00',
    ])
      expect(text).toContain(fact);
    expect(await printed(note, shop)).toBe(text);
  });

  it.each([
    ['29', 'IGST 18.00', 'Karnataka (29)'],
    ['27', 'CGST 9.00 SGST 9.00', 'Maharashtra (27)'],
  ])('to state %s charges %s', async (stateCode, taxes, place) => {
    const { world, seller, shop, printed } = await openShop({ stateCode, gstin: null });
    const text = await printed(await world.dispatched({ detergent: 1 }, shop, seller));
    expect(text).toContain(taxes);
    expect(text).toContain(`Place of supply ${place}`);
  });

  it('is a bill of supply only when all its goods are exempt', async () => {
    const { world, seller, shop, printed } = await openShop();
    const exempt = await printed(await world.dispatched({ paneer: 2 }, shop, seller));
    expect(exempt).toContain('Bill of supply');
    expect(exempt).not.toMatch(/Tax invoice|CGST/);
    expect(await printed(await world.dispatched({ paneer: 2, biscuit: 1 }, shop, seller))).toContain('Tax invoice');
  });

  it('keeps the names that it was issued with', async () => {
    const { world, seller, shop, printed, changeOrg } = await openShop();
    const note = await world.dispatched({ biscuit: 1 }, shop, seller);
    const asIssued = await printed(note);
    await changeOrg(shop.orgId, { name: 'New Owner', address: null });
    await world.admin.call(productRoutes.update, { id: world.productIds.biscuit!, name: 'Cookie' });
    expect(await printed(note)).toBe(asIssued);
  });

  it('prints its IRN and transport once they are entered', async () => {
    const { world, seller, shop, printed } = await openShop();
    const note = await world.dispatched({ biscuit: 1 }, shop, seller);
    const irn = 'a1'.repeat(32);
    await seller.call(portalRoutes.saveIrn, { id: note.invoiceId, irn, signedQr: 'q'.repeat(2_000) });
    await seller.call(portalRoutes.saveTransport, {
      id: note.invoiceId,
      mode: 'road',
      distanceKm: 9,
      vehicleNo: 'mh 12-ab 1234',
    });
    expect(await printed(note, shop)).toMatch(new RegExp(`Vehicle MH12AB1234.*IRN ${irn}`));
  });

  it('of 675 lines has every line once, and headings and a count on each page', async () => {
    const { world, seller, shop } = await openShop();
    const skus = Array.from({ length: 675 }, (_, index) => `item${1_000 + index}`);
    await Promise.all(skus.map((sku) => world.addProduct(sku, { taxRateBps: 500, hsn: '1905' })));
    const goods = Object.fromEntries(skus.map((sku) => [sku, 1]));
    await seller.adjust(goods);
    const { invoiceId } = await world.dispatched(goods, shop, seller);

    const pages = await pagesOf(seller.download(documentRoutes.invoice, { id: invoiceId }));
    expect(pages.join(' ').match(/item\d+/g)).toEqual(skus);
    pages.forEach((page, index) => expect(page).toContain(`Page ${index + 1} of ${pages.length}`));
    for (const page of pages.filter((one) => /item\d/.test(one))) expect(page).toContain('Item HSN Qty');
  });
});

it('prints the credit note, delivery note, receipt and statement of one sale, for its parties only', async () => {
  const { world, seller, shop } = await openShop();
  await world.addScheme('detergent', { type: 'percent', value: 1_000 });
  const note = await world.dispatched({ detergent: 10 }, shop, seller);
  await shop.receive(note, { detergent: 8 }, 'Torn');
  await world.travelTo('2027-05-02T10:00:00+05:30');
  const payment = await seller.pay(note, rupees(500), { mode: 'cheque', reference: '004512' });
  const [credit] = await seller.all(portalRoutes.list, { book: 'creditNotes' });
  const account = { sellerOrgId: seller.orgId, buyerOrgId: shop.orgId };
  const papers = [
    [documentRoutes.invoice, { id: note.invoiceId }, /Balance due ₹349.60/],
    [documentRoutes.creditNote, { id: credit!.id }, /Against invoice INV\/2728\/0001 of 10 Apr 2027.*credited ₹212.40/],
    [documentRoutes.deliveryNote, { id: note.id }, /DN\/2728\/0001.*Detergent detergent 10/],
    [documentRoutes.receipt, { id: payment.id }, /004512.*INV\/2728\/0001.*Five Hundred Rupees Only/],
    [
      documentRoutes.statement,
      { ...account, from: '2027-05-01' },
      /forward 849.60 Dr.*RCT\/2728\/0001 500.00 349.60 Dr/,
    ],
    [documentRoutes.invoices, { invoiceIds: [note.invoiceId] }, /Tax invoice/],
  ] as const;
  for (const [route, request, facts] of papers) {
    expect(await textOf(shop.download(route, request))).toMatch(facts);
    for (const stranger of [world.distributor, world.superStockist, world.retailer, world.rep])
      await expect(stranger.download(route, request)).rejects.toMatchObject({ status: 403 });
  }
  await expect(seller.download(documentRoutes.invoice, { id: credit!.id })).rejects.toMatchObject({ status: 403 });
});

it("prints a van's invoices, pick list and load sheet", async () => {
  const { world, seller, shop, addShop } = await openShop();
  const other = await addShop('श्री गणेश किराणा');
  const invoiceIds = [];
  for (const [buyer, biscuit] of [
    [shop, 20],
    [other, 7],
    [shop, 13],
  ] as const)
    invoiceIds.push((await world.dispatched({ biscuit, paneer: 1 }, buyer, seller)).invoiceId);

  const pages = await pagesOf(seller.download(documentRoutes.invoices, { invoiceIds, copies: 2 }));
  expect(pages.map((page) => /(ORIGINAL|DUPLICATE).*?INV\/2728\/000(\d)/.exec(page)?.slice(1).join(' '))).toEqual(
    [1, 2, 3].flatMap((number) => [`ORIGINAL ${number}`, `DUPLICATE ${number}`]),
  );
  expect(await textOf(seller.download(documentRoutes.pickList, { invoiceIds }))).toContain(
    '1 Biscuit biscuit 3 cs + 4 40 2 Paneer paneer 3 Total 43',
  );
  expect(await textOf(seller.download(documentRoutes.loadSheet, { invoiceIds }))).toMatch(
    /Laxmi Stores.*INV\/2728\/0001 INV\/2728\/0003 2 11 35 509.96/,
  );
  await expect(
    seller.download(documentRoutes.invoices, { invoiceIds: [...invoiceIds, 'missing'] }),
  ).rejects.toMatchObject({
    status: 403,
  });
});

it('keeps a name inside its own field of a UPI link', () => {
  expect(upiLink({ upiId: 'shop@upi', payeeName: 'A & B&am=1', amount: 123_450, reference: 'INV/1' })).toBe(
    'upi://pay?pa=shop@upi&pn=A%20%26%20B%26am%3D1&am=1234.50&cu=INR&tr=INV%2F1&tn=INV%2F1',
  );
});
