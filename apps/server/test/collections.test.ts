import { bookRoutes } from '@dms/domain/accounting';
import { orgRoutes } from '@dms/domain/accounts';
import { listExportRoute } from '@dms/domain/core';
import { documentRoutes } from '@dms/domain/documents';
import {
  accountRoutes,
  billingRoutes,
  invoiceRoutes,
  paymentReportRoutes,
  paymentRoutes,
} from '@dms/domain/receivables';
import { describe, expect, it } from 'vitest';
import { accountBetween, noticesTitled } from './support/accounts';
import { address, gstinIn, legsOf, tallyOf, textOf } from './support/books';
import { openWorld, rupees } from './support/world';

/** The retailer owes bills of 100, 200 and 300, in that order. */
async function withThreeBills() {
  const world = await openWorld();
  const bills = [
    await world.delivered({ soap: 1 }),
    await world.delivered({ soap: 2 }),
    await world.delivered({ soap: 3 }),
  ] as const;
  const balances = () => Promise.all(bills.map(async (bill) => (await world.distributor.invoice(bill)).balance / 100));
  return { world, ...world, bills, balances, account: accountBetween(world) };
}

describe('one receipt', () => {
  it('pays the oldest bills first, and its bounce makes them owed again', async () => {
    const { account, balances, retailer } = await withThreeBills();
    const cheque = await account.receive(rupees(450));
    expect(await balances()).toEqual([0, 0, 150]);
    expect((await retailer.call(paymentRoutes.get, cheque)).bills.map(({ settled }) => settled / 100)).toEqual([
      100, 200, 150,
    ]);

    await account.bounce(cheque);
    expect(await balances()).toEqual([100, 200, 300]);
    await expect(account.bounce(cheque)).rejects.toMatchObject({ code: 'alreadyReversed' });
    expect((await account.statement()).map(({ type, balance }) => [type, balance / 100])).toEqual([
      ['reversal', 600],
      ['payment', 150],
      ['invoice', 600],
      ['invoice', 300],
      ['invoice', 100],
    ]);
    expect(await account.statement(retailer)).toEqual(await account.statement());
  });

  it('goes where the seller says, and keeps the rest on account', async () => {
    const { world, account, balances, bills } = await withThreeBills();
    const { invoiceId } = bills[2];
    const share = (amount: number) => ({ invoiceId, amount: rupees(amount) });
    await expect(account.receive(rupees(500), { bills: [share(301)] })).rejects.toMatchObject({
      code: 'moreThanDueOn',
    });
    await expect(account.receive(rupees(50), { bills: [share(60)] })).rejects.toMatchObject({
      code: 'moreThanAvailable',
    });
    await expect(account.receive(rupees(500), { bills: [share(200), share(200)] })).rejects.toMatchObject({
      code: 'billTwice',
    });
    await expect(account.receive(1, { date: '2027-04-11' })).rejects.toMatchObject({ code: 'datedInFuture' });
    const neighbour = accountBetween(world, world.distributor, await world.addPartner('retailer'));
    await expect(neighbour.receive(rupees(5), { bills: [share(5)] })).rejects.toMatchObject({ status: 403 });

    expect(await account.receive(rupees(350), { bills: [share(300)] })).toMatchObject({ unapplied: rupees(50) });
    expect(await balances()).toEqual([100, 200, 0]);
    expect(await account.read()).toMatchObject({
      outstanding: rupees(300),
      onAccount: rupees(50),
      exposure: rupees(250),
    });
  });

  it('never pays a bill twice when two arrive together', async () => {
    const { account } = await withThreeBills();
    await Promise.all([account.receive(rupees(400)), account.receive(rupees(400))]);
    expect(await account.read()).toMatchObject({ outstanding: 0, onAccount: rupees(200) });
  });
});

describe('money on account', () => {
  it('is set against later bills by a journal of its own, which the statement leaves out', async () => {
    const { account, balances, distributor } = await withThreeBills();
    await expect(account.setOff()).rejects.toMatchObject({ code: 'nothingToSetOff' });
    await account.receive(rupees(150), { bills: [] });
    await account.receive(rupees(100), { bills: [] });
    await account.setOff();
    expect(await balances()).toEqual([0, 50, 300]);
    expect(await account.statement()).toHaveLength(5);

    const references = (await tallyOf(distributor)).vouchers
      .slice(-2)
      .map((voucher) =>
        legsOf(voucher).flatMap(
          (leg) => leg['BILLALLOCATIONS.LIST']?.map(({ BILLTYPE, AMOUNT }) => `${BILLTYPE} ${AMOUNT}`) ?? [],
        ),
      );
    expect(references).toEqual([['On Account 100.00'], ['Agst Ref 100.00', 'Agst Ref 150.00', 'On Account -250.00']]);
  });

  it('is refunded, and owed back if the cheque behind it bounces', async () => {
    const { account, distributor, retailer } = await withThreeBills();
    const cheque = await account.receive(rupees(700));
    await expect(account.refund(rupees(101))).rejects.toMatchObject({ message: 'Only 100.00 is on account' });
    await account.refund(rupees(60));
    expect(await noticesTitled(retailer, 'Money refunded')).toHaveLength(1);
    await account.bounce(cheque);
    expect(await account.read()).toMatchObject({ outstanding: rupees(660), onAccount: 0 });
    expect((await distributor.all(invoiceRoutes.list, {}))[0]).toMatchObject({ kind: 'bounce', balance: rupees(60) });
    expect((await distributor.call(bookRoutes.summary, {})).sales.taxable).toBe(rupees(600));
    expect((await tallyOf(distributor)).balanceOf('Ganesh')).toBe(-rupees(660));
  });
});

it('writes off the odd paise, which staff may not', async () => {
  const { world, distributor, bills } = await withThreeBills();
  const [bill] = bills;
  await distributor.pay(bill, rupees(99.6));
  const writeOff = { id: bill.invoiceId, amount: 40, reason: 'Odd paise' };
  const clerk = await world.addUser(distributor.orgId, 'distributor', { staff: true });
  await expect(clerk.call(accountRoutes.writeOff, writeOff)).rejects.toMatchObject({ status: 403 });
  await expect(distributor.call(accountRoutes.writeOff, { ...writeOff, amount: 41 })).rejects.toMatchObject({
    code: 'moreThanDue',
  });
  await distributor.call(accountRoutes.writeOff, writeOff);
  expect(await distributor.invoice(bill)).toMatchObject({ status: 'Paid', writtenOff: 40 });
  expect((await tallyOf(distributor)).balanceOf('Balances Written Off')).toBe(-40);
});

it('reverses a write-off once, and the bill takes the credit that came meanwhile', async () => {
  const world = await openWorld();
  const { distributor, retailer } = world;
  const note = await world.dispatched({ soap: 10 });
  const bill = { id: note.invoiceId, reason: 'Wrong bill' };
  await distributor.call(accountRoutes.writeOff, { ...bill, amount: rupees(1_000) });
  await retailer.receive(note, { soap: 8 }, 'Torn carton');
  expect(await accountBetween(world).read()).toMatchObject({ outstanding: 0, onAccount: rupees(200) });

  await distributor.call(accountRoutes.reverseWriteOff, bill);
  expect(await distributor.invoice(note)).toMatchObject({ status: 'Unpaid', balance: rupees(800), writtenOff: 0 });
  expect(await accountBetween(world).read()).toMatchObject({ outstanding: rupees(800), onAccount: 0 });
  expect((await tallyOf(distributor)).balanceOf('Balances Written Off')).toBe(0);
  await expect(distributor.call(accountRoutes.reverseWriteOff, bill)).rejects.toMatchObject({
    code: 'nothingWrittenOff',
  });
});

describe('opening balances', () => {
  it('age from their own dates, and are never sales', async () => {
    const world = await openWorld();
    const { distributor, retailer, rep } = world;
    const account = accountBetween(world);
    // 30, 31, 60, 61, 90 and 91 days before 10 April.
    for (const [index, date] of ['03-11', '03-10', '02-09', '02-08', '01-10', '01-09'].entries())
      await account.opening(`OLD-${index}`, `2027-${date}`, 10 ** index);
    await account.opening('ADV-1', '2027-03-01', 7, { inBuyersFavour: true });
    await expect(account.opening('old-1', '2027-03-10', 5)).rejects.toMatchObject({ code: 'openingEnteredTwice' });

    const ageing = { upTo30: 1, upTo60: 110, upTo90: 11_000, older: 100_000, overdue: 111_110 };
    expect(await account.read(retailer)).toMatchObject({ ageing, outstanding: 111_111, onAccount: 7 });
    for (const collector of [distributor, rep]) {
      expect(await collector.all(accountRoutes.collections, { territory: 'Pune', overdue: true })).toMatchObject([
        { buyerName: 'Ganesh Kirana', ageing },
      ]);
      expect(await collector.call(accountRoutes.ageing, {})).toEqual(ageing);
    }
    expect(await distributor.all(accountRoutes.collections, { territory: 'Nashik' })).toEqual([]);
    expect((await distributor.call(bookRoutes.summary, {})).sales).toMatchObject({ documents: 0, taxable: 0 });
    expect((await tallyOf(distributor)).balanceOf('Opening Balances')).toBe(111_104);
    expect((await distributor.invoice(await world.dispatched({ soap: 1 }))).number).toBe('INV/2728/0001');

    const first = await distributor.call(accountRoutes.statement, { ...account.trade, limit: 2, to: '2027-03-10' });
    const next = await distributor.call(accountRoutes.statement, {
      ...account.trade,
      limit: 1,
      cursor: first.nextCursor!,
    });
    expect([...first.items, ...next.items].map(({ balance }) => balance)).toEqual([111_103, 111_093, 111_100]);
    expect(await distributor.all(accountRoutes.statement, { ...account.trade, q: 'old-2' })).toMatchObject([
      { balance: 111_100 },
    ]);
  });
});

describe('"I paid"', () => {
  const report = (amount: number, extra = {}) =>
    ({ amount: rupees(amount), mode: 'upi', reference: 'UTR1', date: '2027-04-10', ...extra }) as const;

  it('counts only once the seller confirms it, on the bill named first', async () => {
    const { account, balances, bills, distributor, retailer } = await withThreeBills();
    const { id } = await retailer.call(paymentReportRoutes.report, report(350, { invoiceId: bills[2].invoiceId }));
    expect(await account.read()).toMatchObject({ outstanding: rupees(600), reported: rupees(350) });
    const answers = await Promise.allSettled([1, 2].map(() => distributor.call(paymentReportRoutes.confirm, { id })));
    expect(answers.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
    expect(await balances()).toEqual([50, 200, 0]);
  });

  it("can be noted by the shop's own rep, who hears the answer", async () => {
    const { world, account, admin, distributor, retailer, rep } = await withThreeBills();
    const elsewhere = await world.addPartner('retailer', { territory: 'Nashik' });
    await expect(
      rep.call(paymentReportRoutes.report, report(1, { buyerOrgId: elsewhere.orgId })),
    ).rejects.toMatchObject({ status: 403 });
    const { id } = await rep.call(paymentReportRoutes.report, report(100, { buyerOrgId: retailer.orgId }));
    await expect(retailer.call(paymentReportRoutes.report, report(100))).rejects.toMatchObject({
      code: 'reportedTwice',
    });
    await expect(admin.call(paymentReportRoutes.confirm, { id })).rejects.toMatchObject({ status: 403 });
    await distributor.call(paymentReportRoutes.reject, { id, reason: 'Not in the bank' });
    for (const reader of [rep, retailer]) expect(await noticesTitled(reader, 'Payment not received')).toHaveLength(1);
    expect(await account.read()).toMatchObject({ outstanding: rupees(600), reported: 0 });
  });
});

describe('overdue bills', () => {
  it('are reminded of once, from the day after they are due', async () => {
    const { world, distributor, retailer, bills } = await withThreeBills();
    await distributor.pay(bills[0], rupees(100));
    for (const [day, reminders] of [
      ['10', 0],
      ['11', 1],
      ['12', 1],
    ] as const) {
      await world.travelTo(`2027-05-${day}T00:05:00+05:30`);
      await world.runJobs();
      expect(await noticesTitled(retailer, 'Payment overdue')).toHaveLength(reminders);
    }
    expect(await noticesTitled(retailer, 'Payment overdue')).toMatchObject([
      { text: '₹500.00 is overdue to Mutha Distributors on 2 bills' },
    ]);
  });

  it("hold a buyer's orders past the seller's limit, until they are paid", async () => {
    const { world, account, distributor, retailer } = await withThreeBills();
    await distributor.call(billingRoutes.update, { holdOverdueDays: 5 });
    await world.travelTo('2027-05-15T23:00:00+05:30');
    await retailer.place({ soap: 1 });
    await world.travelTo('2027-05-16T00:10:00+05:30');
    await expect(retailer.place({ soap: 1 })).rejects.toMatchObject({ code: 'heldForOverdue' });
    expect(await account.read(retailer)).toMatchObject({ heldForOverdue: true });
    await account.receive(rupees(600));
    await retailer.place({ soap: 1 });
  });
});

it("prints a seller's billing settings, and lets it fill in but not change its GSTIN", async () => {
  const { world, distributor } = await withThreeBills();
  const update = (changes: object) => distributor.call(billingRoutes.update, changes);
  for (const wrong of [{ invoicePrefix: 'CN' }, { invoicePrefix: 'A/B' }, { fssai: '123' }, { upiId: 'no bank' }])
    await expect(update(wrong)).rejects.toMatchObject({ status: 400 });
  await expect(update({ gstin: gstinIn('29', 1) })).rejects.toMatchObject({ code: 'gstinOfOtherState' });
  const bank = { name: 'State Bank, Camp', accountNumber: '12345678901', ifsc: 'sbin0001234' };
  await update({
    gstin: gstinIn('27', 1),
    address,
    invoicePrefix: 'md',
    fssai: '11522000000123',
    upiId: 'mutha@sbi',
    bank,
  });
  await expect(update({ gstin: gstinIn('27', 2) })).rejects.toMatchObject({ code: 'onlyAdminChanges' });

  const { invoiceId: id } = await world.dispatched({ soap: 1 });
  const paper = await textOf(distributor.download(documentRoutes.invoice, { id }));
  for (const words of ['MD/2728/0004', gstinIn('27', 1), '11522000000123', 'mutha@sbi', 'SBIN0001234'])
    expect(paper).toContain(words);
});

it('keeps the names that a receipt and a past statement were issued with', async () => {
  const { world, account, admin, retailer } = await withThreeBills();
  const { id } = await account.receive(rupees(100));
  await world.travelTo('2027-05-02T10:00:00+05:30');
  await admin.call(orgRoutes.update, { id: retailer.orgId, name: 'Ganesh Super Mart' });
  const statement = (to?: string) => textOf(retailer.download(documentRoutes.statement, { ...account.trade, to }));
  expect(await textOf(retailer.download(documentRoutes.receipt, { id }))).toContain('Ganesh Kirana');
  expect(await statement('2027-04-30')).toContain('Ganesh Kirana');
  expect(await statement()).toContain('Ganesh Super Mart');
});

it("finds the other party's name from either side, and exports each list", async () => {
  const { account, distributor, retailer } = await withThreeBills();
  await account.receive(rupees(50));
  await retailer.call(paymentReportRoutes.report, { amount: 1, mode: 'cash', date: '2027-04-10' });
  for (const name of ['invoices', 'deliveries', 'payments', 'payment-reports']) {
    expect(String(await retailer.download(listExportRoute, { name, format: 'csv', q: 'mutha' }))).toContain(
      'Ganesh Kirana',
    );
    expect(String(await distributor.download(listExportRoute, { name, format: 'csv', q: 'ganesh' }))).toContain(
      'Mutha',
    );
  }
  for (const name of ['statement', 'collections'])
    expect(String(await distributor.download(listExportRoute, { name, format: 'csv', ...account.trade }))).toContain(
      '550',
    );
});
