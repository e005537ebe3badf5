import { bookRoutes, portalRoutes } from '@dms/domain/accounting';
import { documentRoutes } from '@dms/domain/documents';
import { unzipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { lockParties } from '../src/features/access';
import { voucherFor } from '../src/features/accounting/tally/vouchers';
import { issueInvoice } from '../src/features/receivables';
import { system, transact } from '../src/platform/commands';
import { gstinIn, gstr1Of, legsOf, registeredSeller, tallyOf, textOf } from './support/books';
import { openWorld, rupees } from './support/world';

async function openBooks() {
  const world = await openWorld();
  return { world, ...(await registeredSeller(world)) };
}

describe('Tally', () => {
  it("gets a sale, its shortage and its receipt, mirrored in the buyer's books", async () => {
    const { world, seller, addShop } = await openBooks();
    const shop = await addShop('Laxmi Stores');
    const note = await world.dispatched({ detergent: 10 }, shop, seller);
    await shop.receive(note, { detergent: 8 }, 'Torn');
    await seller.pay(note, rupees(500), { mode: 'upi' });

    const sold = await tallyOf(seller);
    expect(
      sold.vouchers.map((one) => [one.VOUCHERTYPENAME, ...legsOf(one).map((leg) => `${leg.LEDGERNAME} ${leg.AMOUNT}`)]),
    ).toEqual([
      ['Sales', 'Laxmi Stores -1180.00', 'Output CGST 90.00', 'Output SGST 90.00', 'Sales GST 18% 1000.00'],
      ['Credit Note', 'Laxmi Stores 236.00', 'Output CGST -18.00', 'Output SGST -18.00', 'Sales GST 18% -200.00'],
      ['Receipt', 'Laxmi Stores 500.00', 'Bank -500.00'],
    ]);
    expect(sold.vouchers.flatMap((one) => legsOf(one)[0]?.['BILLALLOCATIONS.LIST'])).toMatchObject(
      ['New Ref', 'Agst Ref', 'Agst Ref'].map((BILLTYPE) => ({ BILLTYPE, NAME: 'INV/2728/0001' })),
    );
    const bought = await tallyOf(shop);
    expect(bought.vouchers.map((one) => one.VOUCHERTYPENAME)).toEqual(['Purchase', 'Debit Note', 'Payment']);
    expect(bought.balanceOf('Bhosale Agencies')).toBe(rupees(444));

    const shortPieces = ({ vouchers }: typeof sold) => vouchers[1]?.['ALLINVENTORYENTRIES.LIST']?.[0]?.ACTUALQTY;
    expect([shortPieces(sold), shortPieces(bought)]).toEqual([undefined, '2 PAC']);
    expect((await tallyOf(world.admin)).vouchers).toEqual([]);
  });

  it('keeps namesakes apart in every export, and names as text', async () => {
    const { world, seller, addShop } = await openBooks();
    const names = ['Om Mart', 'OM  MART', 'Cash', `<B>&nbsp;"गणेश" & 'Sons'`];
    for (const [index, name] of names.entries()) {
      await world.travelTo(`2027-04-1${index + 1}T10:00:00+05:30`);
      await seller.pay(await world.dispatched({ paneer: 1 }, await addShop(name), seller), 1);
    }
    const debtors = async (range = {}) =>
      (await tallyOf(seller, range)).ledgers
        .filter(({ PARENT }) => PARENT === 'Sundry Debtors')
        .map(({ NAME }) => NAME);

    const all = await debtors();
    expect(all).toEqual([
      'Om Mart',
      expect.stringMatching(/^OM MART \(\w+\)$/),
      expect.stringMatching(/^Cash \(/),
      names[3],
    ]);
    expect(await debtors({ from: '2027-04-12', to: '2027-04-12' })).toEqual([all[1]]);
  });

  it.each([
    ['reversal', 500, 'Payment', '-5.00', 'Bank'],
    ['refund', 500, 'Payment', '-5.00', 'Bank'],
    ['writeOff', -500, 'Journal', '5.00', 'Balances Written Off'],
    ['opening', 500, 'Journal', '-5.00', 'Opening Balances'],
  ] as const)('gets a %s', (type, amount, VOUCHERTYPENAME, AMOUNT, LEDGERNAME) => {
    const entry = {
      id: '1',
      sellerOrgId: 's',
      buyerOrgId: 'b',
      refId: 'r',
      number: 'N1',
      date: '2027-04-10',
      type,
      amount,
    };
    expect(voucherFor({ entry, book: 'sales', partyLedger: 'Shop', settles: [] })).toMatchObject({
      VOUCHERTYPENAME,
      'ALLLEDGERENTRIES.LIST': [{ LEDGERNAME: 'Shop', AMOUNT }, { LEDGERNAME }],
    });
  });
});

describe('GSTR-1', () => {
  it('puts each sale and note in its section', async () => {
    const { world, seller, addShop } = await openBooks();
    const registered = await addShop('=HYPERLINK("x")', { gstin: gstinIn('27', 2) });
    const faraway = await addShop('Hubli Stores', { stateCode: '29' });
    await registered.receive(
      await world.dispatched({ detergent: 10, paneer: 1 }, registered, seller),
      { detergent: 9, paneer: 1 },
      'Torn',
    );
    await faraway.receive(await world.dispatched({ detergent: 900 }, faraway, seller), { detergent: 890 }, 'Wet');
    const small = await world.dispatched({ detergent: 5 }, faraway, seller);
    await world.travelTo('2027-05-01T00:10:00+05:30');
    await faraway.receive(small, { detergent: 4 }, 'Lost');
    const rows = async (section: Parameters<typeof gstr1Of>[1], range = { from: '2027-04-01', to: '2027-04-30' }) =>
      (await gstr1Of(seller, section, range)).map((row) => Object.values(row).join('|'));

    const buyer = `${gstinIn('27', 2)}|'=HYPERLINK("x")`;
    expect(await rows('b2b')).toEqual([
      `${buyer}|INV/2728/0001|10-Apr-2027|1260.00|27-Maharashtra|N||Regular B2B||18|1000.00|0.00`,
    ]);
    expect(await rows('cdnr')).toEqual([
      `${buyer}|CN/2728/0001|10-Apr-2027|C|27-Maharashtra|N|Regular B2B|118.00||18|100.00|0.00`,
    ]);
    expect(await rows('b2cl')).toEqual(['INV/2728/0002|10-Apr-2027|106200.00|29-Karnataka||18|90000.00|0.00|']);
    expect(await rows('cdnur')).toEqual(['B2CL|CN/2728/0002|10-Apr-2027|C|29-Karnataka|1180.00||18|1000.00|0.00']);
    expect(await rows('b2cs')).toEqual(['OE|29-Karnataka||18|500.00|0.00|']);
    expect(await rows('b2cs', { from: '2027-05-01', to: '2027-05-31' })).toEqual(['OE|29-Karnataka||18|-100.00|0.00|']);
    expect(await rows('exemp')).toEqual(['Intra-State supplies to registered persons|80.00|0.00|0.00']);
    expect(await rows('hsn-b2b')).toEqual([
      '0406||PCS-PIECES|1|80.00|0|80.00|0.00|0.00|0.00|0.00',
      '3402||PAC-PACKS|9|1062.00|18|900.00|0.00|81.00|81.00|0.00',
    ]);
    expect(await rows('docs')).toEqual([
      'Invoices for outward supply|INV/2728/0001|INV/2728/0003|3|0',
      'Credit Note|CN/2728/0001|CN/2728/0002|2|0',
    ]);

    const zip = unzipSync(await seller.download(bookRoutes.gstr1, {}));
    expect(Object.keys(zip)).toHaveLength(9);
    expect(Buffer.from(zip['b2b.csv']!)).toEqual(await seller.download(bookRoutes.gstr1, { section: 'b2b' }));
  });

  it('refuses days in the wrong order', async () => {
    const { distributor } = await openWorld();
    await expect(
      distributor.download(bookRoutes.gstr1, { from: '2027-05-01', to: '2027-04-01' }),
    ).rejects.toMatchObject({
      status: 400,
      fields: [{ field: 'to' }],
    });
  });
});

it('names its invoice on a debit note, on paper and in every export', async () => {
  const { world, seller, addShop } = await openBooks();
  const shop = await addShop('Laxmi Stores', { gstin: gstinIn('27', 2) });
  const note = await world.dispatched({ detergent: 2 }, shop, seller);
  await shop.receive(note, { detergent: 0 }, 'Never came');
  const { id } = await transact(world.services, system, async (tx) => {
    const billed = await tx.db.selectFrom('invoiceLines').selectAll().where('invoiceId', '=', note.invoiceId).execute();
    const lines = billed.map(({ invoiceId, creditedPieces, ...line }) => line);
    return issueInvoice(tx, await lockParties(tx, note), {
      kind: 'debitNote',
      orderId: note.orderId,
      deliveryNoteId: note.id,
      lines,
    });
  });

  expect(await textOf(shop.download(documentRoutes.invoice, { id }))).toMatch(
    /Debit note.*Against invoice INV\/2728\/0001/,
  );
  expect(await gstr1Of(seller, 'cdnr')).toMatchObject([
    { 'Note Type': 'C' },
    { 'Note Type': 'D', 'Note Value': '236.00' },
  ]);
  expect((await tallyOf(seller)).vouchers[2]).toMatchObject({
    VOUCHERTYPENAME: 'Debit Note',
    REFERENCE: 'INV/2728/0001',
  });
  expect(JSON.parse(String(await seller.download(portalRoutes.eInvoice, { id })))).toMatchObject([
    { DocDtls: { Typ: 'DBN' }, RefDtls: { PrecDocDtls: [{ InvNo: 'INV/2728/0001' }] } },
  ]);
});
