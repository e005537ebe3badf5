import { bookRoutes, gstr1Sections } from '@dms/domain/accounting';
import { addDays, share, sumBy } from '@dms/domain/core';
import { deliveryRoutes } from '@dms/domain/deliveries';
import { disputeRoutes } from '@dms/domain/disputes';
import { documentRoutes } from '@dms/domain/documents';
import { amountOf, piecesOf } from '@dms/domain/pricing';
import { accountRoutes, ageBands, invoiceRoutes, type Ageing } from '@dms/domain/receivables';
import { dashboardRoute } from '@dms/domain/reports';
import { returnRoutes } from '@dms/domain/returns';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { accountBetween } from './support/accounts';
import { gstinIn, gstr1Of, legsOf, paise, registeredSeller, tallyOf, textOf } from './support/books';
import { openWorld } from './support/world';

const skus = ['biscuit', 'detergent', 'paneer'];
const percent = fc.integer({ min: 0, max: 100 });

const sequels = [
  'return',
  'earlierReturn',
  'overturn',
  'receipt',
  'advance',
  'bounce',
  'setOff',
  'refund',
  'writeOff',
  'writeOffReversal',
] as const;

const sale = fc.record({
  shop: fc.nat(3),
  quantities: fc.array(fc.integer({ min: 1, max: 1_500 }), { minLength: 1, maxLength: skus.length }),
  sentPercent: percent,
  arrivedPercent: fc.oneof(fc.constant(100), percent),
  paidPercent: percent,
  /** Paying first leaves a shortage's credit on account. */
  paysFirst: fc.boolean(),
  daysOnTheRoad: fc.nat(9),
  /** What else happens on the shop's account, each to some percent of what it could. */
  then: fc.array(fc.tuple(fc.constantFrom(...sequels), fc.integer({ min: 1, max: 100 })), {
    minLength: 1,
    maxLength: 5,
  }),
});

const trades = fc.sample(fc.array(sale, { minLength: 12, maxLength: 20 }), { seed: 20_270_401, numRuns: 5 });

const OPENING = 1_234_56;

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
  // Money alone, counted here as it changes hands: what each shop has paid or been let off, less what it got back.
  const tills = shops.map(() => ({ settled: 0, cheques: [] as { id: string; amount: number }[] }));
  const totals = { writtenOff: 0, creditedOnEarlierBills: 0 };
  for (const [index, shop] of shops.entries()) {
    await accountBetween(world, seller, shop).opening('OLD-1', '2027-01-15', OPENING, { inBuyersFavour: index === 3 });
    tills[index]!.settled += index === 3 ? OPENING : 0;
  }
  const happened = new Set<string>();

  for (const { shop, quantities, sentPercent, arrivedPercent, paidPercent, paysFirst, daysOnTheRoad, then } of sales) {
    const [buyer, till] = [shops[shop]!, tills[shop]!];
    const account = accountBetween(world, seller, buyer);
    const bank = (payment: { id: string; amount: number }) => {
      till.cheques.push(payment);
      till.settled += payment.amount;
    };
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
      if (amount > 0) bank(await seller.pay(note, amount));
    };
    if (paysFirst) await pay();
    await buyer.receive(
      note,
      Object.fromEntries(sent.map(([sku, qty]) => [sku, share(qty, arrivedPercent, 100)])),
      'Short',
    );
    if (!paysFirst) await pay();

    for (const [sequel, part] of then) {
      const some = (whole: number) => Math.max(1, share(whole, part, 100));
      const { outstanding, onAccount, openBills } = await account.read();
      const [line] = (await seller.call(returnRoutes.returnable, { id: note.invoiceId })).lines;
      const { disputeId, status } = await seller.call(deliveryRoutes.get, { id: note.id });
      const [cheque, bill] = [till.cheques[some(till.cheques.length) - 1], openBills[0]];
      if (sequel === 'return' && line) {
        const lines = [{ productId: line.productId, qty: some(line.left), condition: 'damaged' as const }];
        await seller.call(returnRoutes.record, { id: note.invoiceId, reason: 'Crushed', lines });
      } else if (sequel === 'earlierReturn') {
        const lines = world
          .lines({ detergent: part })
          .map((goods) => ({ ...goods, price: 33_33, condition: 'expired' as const }));
        const earlierBill = { number: 'OLD-2', date: '2027-01-10' };
        const { amount } = await seller.call(returnRoutes.recordEarlier, {
          buyerOrgId: buyer.orgId,
          earlierBill,
          reason: 'Old',
          lines,
        });
        totals.creditedOnEarlierBills += amount;
        till.settled += amount;
      } else if (sequel === 'overturn' && status === 'ReceivedWithShortage' && !disputeId) {
        const { id } = await seller.call(disputeRoutes.contest, { id: note.id, reason: 'Signed for' });
        await world.admin.call(disputeRoutes.overturn, { id, reason: 'Signed for' });
      } else if (sequel === 'receipt') bank(await account.receive(some(2 * outstanding)));
      else if (sequel === 'advance') bank(await account.receive(some(5_000_00), { bills: [] }));
      else if (sequel === 'bounce' && cheque) {
        till.cheques = till.cheques.filter((other) => other !== cheque);
        till.settled -= (await account.bounce(cheque)).amount;
      } else if (sequel === 'setOff' && onAccount > 0 && bill) await account.setOff();
      else if (sequel === 'refund' && onAccount > 0) till.settled -= (await account.refund(some(onAccount))).amount;
      else if (sequel === 'writeOff' && bill) {
        const { amount } = await seller.call(accountRoutes.writeOff, {
          id: bill.id,
          amount: some(bill.balance),
          reason: 'Let off',
        });
        totals.writtenOff += amount;
        till.settled += amount;
      } else if (sequel === 'writeOffReversal') {
        const letOff = (await seller.all(invoiceRoutes.list, { orgId: buyer.orgId })).find(
          ({ writtenOff }) => writtenOff > 0,
        );
        if (!letOff) continue;
        const { amount } = await seller.call(accountRoutes.reverseWriteOff, { id: letOff.id, reason: 'Paying' });
        totals.writtenOff -= amount;
        till.settled -= amount;
      } else continue;
      happened.add(sequel);
    }
  }
  expect(happened.size).toBeGreaterThan(sequels.length / 2);
  return { world, seller, shops, tills, ...totals };
}

const aged = (ageing: Ageing) => sumBy(ageBands, ({ key }) => ageing[key]);

it.each(trades.map((sales) => [sales]))(
  'random trade %#: the dashboard, statements, ageing, GSTR-1 and Tally agree to the paisa',
  async (sales) => {
    const { world, seller, shops, tills, writtenOff, creditedOnEarlierBills } = await trade(sales);
    // A bill for a bounced refund restates money, and sells nothing.
    const invoices = (await seller.all(invoiceRoutes.list, {})).filter(({ kind }) => kind !== 'bounce');
    expect(amountOf((await seller.call(bookRoutes.summary, {})).sales)).toBe(
      sumBy(invoices, (one) => (one.kind === 'opening' ? 0 : one.amount - one.credited)) - creditedOnEarlierBills,
    );
    const { sales: booked } = await seller.call(bookRoutes.summary, {});
    expect(await seller.call(dashboardRoute, { days: 366 })).toMatchObject({
      sales: amountOf(booked),
      revenue: booked.taxable,
      receivable: aged(await seller.call(accountRoutes.ageing, {})),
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
    expect(sellersBooks.balanceOf('Balances Written Off') + writtenOff).toBe(0);
    for (const [index, shop] of shops.entries()) {
      const own = invoices.filter(({ buyerOrgId }) => buyerOrgId === shop.orgId);
      const owed = sumBy(own, ({ amount, credited }) => amount - credited) - tills[index]!.settled;
      const account = accountBetween(world, seller, shop);
      const { ageing, onAccount } = await account.read(shop);
      expect(aged(ageing) - onAccount).toBe(owed);
      expect((await account.statement())[0]?.balance).toBe(owed);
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
