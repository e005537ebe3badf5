import { bookRoutes, gstr1Sections } from '@dms/domain/accounting';
import { addDays, share, sumBy } from '@dms/domain/core';
import { documentRoutes } from '@dms/domain/documents';
import { amountOf, piecesOf } from '@dms/domain/pricing';
import { invoiceRoutes } from '@dms/domain/receivables';
import { dashboardRoute } from '@dms/domain/reports';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { gstinIn, gstr1Of, legsOf, paise, registeredSeller, tallyOf, textOf } from './support/books';
import { openWorld } from './support/world';

const skus = ['biscuit', 'detergent', 'paneer'];
const percent = fc.integer({ min: 0, max: 100 });

const sale = fc.record({
  shop: fc.nat(3),
  quantities: fc.array(fc.integer({ min: 1, max: 1_500 }), { minLength: 1, maxLength: skus.length }),
  sentPercent: percent,
  arrivedPercent: fc.oneof(fc.constant(100), percent),
  paidPercent: percent,
  /** Paying first leaves a shortage's credit on account. */
  paysFirst: fc.boolean(),
  daysOnTheRoad: fc.nat(9),
});

const trades = fc.sample(fc.array(sale, { minLength: 12, maxLength: 20 }), { seed: 20_270_401, numRuns: 5 });

async function trade(sales: (typeof trades)[number]) {
  const world = await openWorld({ at: '2027-03-01T10:00:00+05:30' });
  const { seller, addShop } = await registeredSeller(world);
  await world.addScheme('biscuit', { type: 'buyXgetY', minQty: 7, freeQty: 1 });
  await world.addScheme('detergent', { type: 'percent', value: 333 });
  const shops = [
    await addShop('Shop 0', { gstin: gstinIn('27', 2) }),
    await addShop('Shop 1', { gstin: gstinIn('29', 3), stateCode: '29' }),
    await addShop('Shop 2'),
    await addShop('Shop 3', { stateCode: '30' }),
  ];
  for (const { shop, quantities, sentPercent, arrivedPercent, paidPercent, paysFirst, daysOnTheRoad } of sales) {
    const buyer = shops[shop]!;
    const order = await world.approvedOrder(
      Object.fromEntries(quantities.map((qty, at) => [skus[at]!, qty])),
      buyer,
      seller,
    );
    const sent = order.lines.map(
      (line, at) => [skus[at]!, Math.max(1, share(piecesOf(line), sentPercent, 100))] as const,
    );
    const note = await seller.dispatch(order, Object.fromEntries(sent));
    await world.travelTo(`${addDays(world.today(), daysOnTheRoad)}T23:50:00+05:30`);
    const pay = async () => {
      const amount = share((await seller.invoice(note)).balance, paidPercent, 100);
      if (amount > 0) await seller.pay(note, amount);
    };
    if (paysFirst) await pay();
    await buyer.receive(
      note,
      Object.fromEntries(sent.map(([sku, qty]) => [sku, share(qty, arrivedPercent, 100)])),
      'Short',
    );
    if (!paysFirst) await pay();
  }
  return { seller, shops };
}

it.each(trades.map((sales) => [sales]))(
  'random trade %#: the dashboard, statements, GSTR-1 and Tally agree to the paisa',
  async (sales) => {
    const { seller, shops } = await trade(sales);
    const invoices = await seller.all(invoiceRoutes.list, {});
    expect(amountOf((await seller.call(bookRoutes.summary, {})).sales)).toBe(
      sumBy(invoices, (one) => one.amount - one.credited),
    );
    const { sales: booked } = await seller.call(bookRoutes.summary, {});
    expect(await seller.call(dashboardRoute, { days: 366 })).toMatchObject({
      sales: amountOf(booked),
      revenue: booked.taxable,
    });

    for (const range of [{}, { to: '2027-03-31' }, { from: '2027-04-01', to: '2027-04-30' }]) {
      const { sales: net } = await seller.call(bookRoutes.summary, range);
      const tally = await tallyOf(seller, range);
      expect(['Sales GST', 'Output CGST', 'Output SGST', 'Output IGST'].map(tally.balanceOf)).toEqual([
        net.taxable,
        net.cgst,
        net.sgst,
        net.igst,
      ]);
      for (const legs of tally.vouchers.map(legsOf)) {
        expect(sumBy(legs, ({ AMOUNT }) => paise(AMOUNT))).toBe(0);
        expect(sumBy(legs[0]?.['BILLALLOCATIONS.LIST'] ?? [], ({ AMOUNT }) => paise(AMOUNT))).toBe(
          paise(legs[0]?.AMOUNT),
        );
        expect(tally.ledgers.map(({ NAME }) => NAME)).toEqual(
          expect.arrayContaining(legs.map(({ LEDGERNAME }) => LEDGERNAME)),
        );
      }

      const sections = await Promise.all(
        gstr1Sections.map(async (name) => ({ name, rows: await gstr1Of(seller, name, range) })),
      );
      const sum = (names: RegExp, column: string) =>
        sumBy(
          sections.flatMap(({ name, rows }) => (names.test(name) ? rows : [])),
          (row) => paise(row[column]) * (row['Note Type'] === 'C' ? -1 : 1),
        );
      expect(sum(/^(b2|cdn)/, 'Taxable Value') + sum(/^exemp/, 'Nil Rated Supplies')).toBe(net.taxable);
      expect(
        ['Taxable Value', 'Central Tax Amount', 'State/UT Tax Amount', 'Integrated Tax Amount'].map((column) =>
          sum(/^hsn/, column),
        ),
      ).toEqual([net.taxable, net.cgst, net.sgst, net.igst]);
      expect(sum(/^docs/, 'Total Number') / 100).toBe(net.documents);
    }

    const sellersBooks = await tallyOf(seller);
    for (const [index, shop] of shops.entries()) {
      const own = invoices.filter(({ buyerOrgId }) => buyerOrgId === shop.orgId);
      const owed = sumBy(own, ({ amount, paid, credited }) => amount - paid - credited);
      const statement = await textOf(
        shop.download(documentRoutes.statement, { sellerOrgId: seller.orgId, buyerOrgId: shop.orgId }),
      );
      const [, heading, closing] = /(Balance due|In your favour) ₹([\d,.]+)/.exec(statement) ?? [];
      expect(paise(closing) * (heading === 'Balance due' ? 1 : -1)).toBe(owed);
      expect(sellersBooks.balanceOf(`Shop ${index}`) + owed).toBe(0);
      expect((await tallyOf(shop)).balanceOf('Bhosale')).toBe(owed);
    }
  },
);
