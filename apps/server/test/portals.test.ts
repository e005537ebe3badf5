import { portalRoutes } from '@dms/domain/accounting';
import { productRoutes } from '@dms/domain/catalog';
import { describe, expect, it } from 'vitest';
import { gstinIn, registeredSeller } from './support/books';
import { openWorld } from './support/world';

async function openShop(details = {}) {
  const world = await openWorld();
  const { seller, addShop } = await registeredSeller(world);
  const shop = await addShop('Laxmi "Best" Stores', { gstin: gstinIn('27', 2), ...details });
  const file = async (name: 'eInvoice' | 'eWayBill', id: string) =>
    JSON.parse(String(await seller.download(portalRoutes[name], { id })));
  return { world, seller, shop, file };
}

const byRoad = { mode: 'road', distanceKm: 240, vehicleNo: 'MH12AB1234' } as const;

describe('an e-invoice', () => {
  it('carries an invoice, and a credit note that names it', async () => {
    const { world, seller, shop, file } = await openShop();
    await world.addScheme('detergent', { type: 'percent', value: 1_000 });
    await world.addScheme('biscuit', { type: 'buyXgetY', minQty: 10, freeQty: 1 });
    const note = await world.dispatched({ detergent: 10, biscuit: 20 }, shop, seller);
    await shop.receive(note, { detergent: 8, biscuit: 22 }, 'Torn');
    const [credit] = await seller.all(portalRoutes.list, { book: 'creditNotes' });

    expect(await file('eInvoice', note.invoiceId)).toMatchObject([
      {
        DocDtls: { Typ: 'INV', No: 'INV/2728/0001', Dt: '10/04/2027' },
        SellerDtls: { Gstin: gstinIn('27', 1), Pin: 411037, Stcd: '27' },
        BuyerDtls: { LglNm: "Laxmi 'Best' Stores", Pos: '27' },
        ItemList: [
          {
            Unit: 'PAC',
            Qty: 10,
            UnitPrice: 100,
            TotAmt: 1_000,
            Discount: 100,
            AssAmt: 900,
            CgstAmt: 81,
            TotItemVal: 1_062,
          },
          { HsnCd: '19053100', Qty: 20, FreeQty: 2, GstRt: 5, AssAmt: 202, SgstAmt: 5.05 },
        ],
        ValDtls: { AssVal: 1_102, CgstVal: 86.05, SgstVal: 86.05, IgstVal: 0, TotInvVal: 1_274.1 },
      },
    ]);
    expect(await file('eInvoice', credit!.id)).toMatchObject([
      {
        DocDtls: { Typ: 'CRN' },
        ItemList: [{ Qty: 2, UnitPrice: 90, AssAmt: 180, TotItemVal: 212.4 }],
        RefDtls: { PrecDocDtls: [{ InvNo: 'INV/2728/0001', InvDt: '10/04/2027' }] },
      },
    ]);
  });

  it('names all that is missing, and takes an HSN code given later', async () => {
    const { world, seller, shop, file } = await openShop();
    const { id } = await world.addProduct('ghee', { taxRateBps: 500, stock: 5 });
    const bare = await world.addPartner('retailer', { name: 'Om Mart', gstin: gstinIn('27', 3) });
    const { invoiceId } = await world.dispatched({ ghee: 1 }, bare);
    await expect(world.distributor.download(portalRoutes.eInvoice, { id: invoiceId })).rejects.toMatchObject({
      status: 409,
      message:
        'The portal needs your GSTIN, the address of Mutha Distributors, the address of Om Mart, the HSN code of Ghee',
    });

    await seller.adjust({ ghee: 1 });
    const note = await world.dispatched({ ghee: 1 }, shop, seller);
    await world.admin.call(productRoutes.update, { id, hsn: '0405' });
    expect(await file('eInvoice', note.invoiceId)).toMatchObject([{ ItemList: [{ HsnCd: '0405' }] }]);
  });

  it.each([
    ['buyerUnregistered', { gstin: null }, 'biscuit'],
    ['carriesNoGst', {}, 'paneer'],
  ])('is refused as %s', async (code, details, sku) => {
    const { world, seller, shop, file } = await openShop(details);
    const { invoiceId } = await world.dispatched({ [sku]: 1 }, shop, seller);
    await expect(file('eInvoice', invoiceId)).rejects.toMatchObject({ code });
    expect(await seller.all(portalRoutes.list, {})).toMatchObject([{ eInvoice: 'none' }]);
  });

  it("takes an IRN from the seller alone, and never another document's", async () => {
    const { world, seller, shop } = await openShop();
    const { invoiceId: first } = await world.dispatched({ biscuit: 1 }, shop, seller);
    const { invoiceId: second } = await world.dispatched({ biscuit: 1 }, shop, seller);
    const irn = 'ab'.repeat(32);
    const claims = JSON.stringify({ data: JSON.stringify({ DocNo: 'INV/2728/0001', Irn: irn }) });
    const answer = { irn, signedQr: `head.${Buffer.from(claims).toString('base64url')}.signature` };
    const save = (id: string, changes = {}, actor = seller) =>
      actor.call(portalRoutes.saveIrn, { id, ...answer, ...changes });

    await expect(save(first, {}, world.admin)).rejects.toMatchObject({ status: 403 });
    await expect(save(first, { irn: 'short' })).rejects.toMatchObject({ status: 400 });
    await expect(save(second)).rejects.toMatchObject({ code: 'qrOfAnother' });
    expect(await save(first)).toMatchObject({ eInvoice: 'registered', irn: answer });
    await expect(save(second, { signedQr: 'other' })).rejects.toMatchObject({ code: 'irnTaken' });
    expect(await seller.all(portalRoutes.list, { q: 'laxmi' })).toMatchObject([
      { eInvoice: 'pending' },
      { eInvoice: 'registered' },
    ]);
  });
});

describe('an e-way bill', () => {
  it('is needed above ₹50,000 of taxed goods, and waits for the transport details', async () => {
    const { world, seller, shop, file } = await openShop({ stateCode: '29', gstin: null });
    const small = await world.dispatched({ detergent: 423, paneer: 900 }, shop, seller);
    expect(await seller.call(portalRoutes.get, { id: small.invoiceId })).toMatchObject({ eWayBill: 'optional' });
    const { invoiceId: id } = await world.dispatched({ biscuit: 1, detergent: 424 }, shop, seller);
    expect(await seller.call(portalRoutes.get, { id })).toMatchObject({
      eWayBill: 'needed',
      eWayBillProblem: 'The portal needs the transport details',
    });
    await expect(seller.call(portalRoutes.saveTransport, { id, ...byRoad, vehicleNo: null })).rejects.toMatchObject({
      fields: [{ field: 'vehicleNo' }],
    });

    await seller.call(portalRoutes.saveTransport, { id, ...byRoad });
    expect((await file('eWayBill', id)).billLists).toMatchObject([
      {
        ...{
          toGstin: 'URP',
          fromStateCode: 27,
          toStateCode: 29,
          transMode: 1,
          transDistance: 240,
          vehicleNo: 'MH12AB1234',
        },
        ...{ totalValue: 42_410.1, igstValue: 7_632.51, totInvValue: 50_042.61, mainHsnCode: '3402' },
        itemList: [{ igstRate: 5 }, { quantity: 424, igstRate: 18, cgstRate: 0 }],
      },
    ]);
  });

  it('sums by HSN code an invoice that is too long for an e-invoice', async () => {
    const { world, seller, shop, file } = await openShop();
    const skus = Array.from({ length: 1_001 }, (_, index) => `item${index}`);
    for (let start = 0; start < skus.length; start += 100)
      await Promise.all(
        skus.slice(start, start + 100).map((sku) => world.addProduct(sku, { taxRateBps: 500, hsn: '1905' })),
      );
    const goods = Object.fromEntries(skus.map((sku) => [sku, 1]));
    await seller.adjust(goods);
    const { invoiceId: id } = await world.dispatched(goods, shop, seller);
    await seller.call(portalRoutes.saveTransport, { id, ...byRoad });

    await expect(file('eInvoice', id)).rejects.toMatchObject({ code: 'tooManyLines' });
    expect((await file('eWayBill', id)).billLists[0].itemList).toMatchObject([
      { quantity: 1_001, taxableAmount: 100_100 },
    ]);
  });
});
