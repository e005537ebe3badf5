import { formatAmount, formatDate, formatRupees, found, sumBy, type Input } from '@dms/domain/core';
import type { documentRoutes } from '@dms/domain/documents';
import type { PaymentMode } from '@dms/domain/receivables';
import type { Reader } from '../../../platform/commands';
import { total } from '../../../platform/database';
import { actsAs, allowOnly, findParties, visibleTrade } from '../../access';
import { findAccount } from '../../receivables';
import { entryNames } from '../entries';
import { pdfOf, type Sheet } from '../pdf/sheet';
import { drawTable } from '../pdf/table';
import * as part from './parts';

const modeNames: Record<PaymentMode, string> = { cash: 'Cash', bank: 'Bank transfer', cheque: 'Cheque', upi: 'UPI' };

export async function receipt({ db, caller }: Reader, { id }: { id: string }) {
  const payment = found(
    await db
      .selectFrom('payments')
      .selectAll()
      .where('id', '=', id)
      .where(visibleTrade(caller, 'payments'))
      .executeTakeFirst(),
  );
  const { seller, buyer } = await findParties(db, payment);
  const bills = await db
    .selectFrom('allocations')
    .innerJoin('invoices', 'invoices.id', 'allocations.invoiceId')
    .select(['invoices.number', 'invoices.date', 'invoices.amount', 'invoices.balance'])
    .select(total('allocations.amount').as('settled'))
    .where('allocations.sourceId', '=', id)
    .groupBy('invoices.id')
    .orderBy('invoices.date')
    .orderBy('invoices.id')
    .execute();
  const settledBills = bills.filter(({ settled }) => settled > 0);
  const settled = sumBy(settledBills, (bill) => bill.settled);
  const takenBack = payment.amount - settled - payment.unapplied;

  const draw = (sheet: Sheet) => {
    part.drawHead(sheet, {
      issuer: seller,
      title: 'Receipt',
      subtitle: takenBack === payment.amount ? 'Reversed or refunded' : undefined,
      to: ['Received with thanks from', buyer],
      facts: [
        ['Number', payment.number, 'strong'],
        ['Date', formatDate(payment.date)],
        ['Paid by', modeNames[payment.mode]],
        ['Reference', payment.reference],
      ],
    });
    drawTable(sheet, settledBills, [
      { title: 'Set against', fills: true, cell: ({ number }) => number },
      { title: 'Bill date', cell: ({ date }) => formatDate(date) },
      { title: 'Bill amount', cell: ({ amount }) => formatAmount(amount) },
      { title: 'Still due', cell: ({ balance }) => formatAmount(balance) },
      { title: 'Paid ₹', cell: (bill) => formatAmount(bill.settled) },
    ]);
    sheet.skip(part.GAP);
    sheet.band(
      part.words(sheet, [
        ...part.inWords(payment.amount),
        part.aside(payment.mode === 'cheque' && 'Subject to the cheque clearing.'),
      ]),
      part.facts(sheet, [
        ['Set against bills', settled < payment.amount && part.amountUnlessZero(settled)],
        ['Kept on account', part.amountUnlessZero(payment.unapplied)],
        ['Reversed or refunded', part.amountUnlessZero(takenBack)],
        ['Received', formatRupees(payment.amount), 'strong'],
      ]),
    );
    sheet.skip(2 * part.GAP);
    sheet.band(part.signedFor(sheet, seller));
  };
  return pdfOf(payment.number, [{ caption: part.joined([`Receipt ${payment.number}`, buyer.name]), draw }]);
}

const asBalance = (paise: number) =>
  paise === 0 ? '0.00' : `${formatAmount(Math.abs(paise))} ${paise > 0 ? 'Dr' : 'Cr'}`;

export async function statement({ db, caller, today }: Reader, input: Input<typeof documentRoutes.statement>) {
  const { sellerOrgId, buyerOrgId, from = '', to = today } = input;
  allowOnly(actsAs(caller, sellerOrgId) || actsAs(caller, buyerOrgId) || caller.role === 'admin');
  await findAccount(db, { sellerOrgId, buyerOrgId });
  const { seller, buyer } = await findParties(db, input);
  const account = db
    .selectFrom('accountEntries')
    .where('buyerOrgId', '=', buyerOrgId)
    .where('sellerOrgId', '=', sellerOrgId);
  const { opening } = await account
    .select(total('amount').as('opening'))
    .where('date', '<', from)
    .executeTakeFirstOrThrow();
  const entries = await account
    .select(['date', 'type', 'number', 'amount'])
    .where('date', '>=', from)
    .where('date', '<=', to)
    .orderBy('date')
    .orderBy('id')
    .execute();
  const firstDay = from || (entries[0]?.date ?? to);
  let closing = opening;
  const rows = [
    { date: firstDay, what: 'Brought forward', number: '', amount: 0, balance: opening },
    ...entries.map((entry) => ({ ...entry, what: entryNames[entry.type], balance: (closing += entry.amount) })),
  ];
  const debits = sumBy(entries, ({ amount }) => Math.max(0, amount));
  const credits = sumBy(entries, ({ amount }) => Math.max(0, -amount));
  const period = `${formatDate(firstDay)} to ${formatDate(to)}`;

  const draw = (sheet: Sheet) => {
    part.drawHead(sheet, {
      issuer: seller,
      title: 'Statement',
      subtitle: period,
      to: ['Account of', buyer],
      facts: [
        ['Brought forward', asBalance(opening)],
        ['Debits', formatAmount(debits)],
        ['Credits', formatAmount(credits)],
        [closing < 0 ? 'In your favour' : 'Balance due', formatRupees(Math.abs(closing)), 'strong'],
      ],
    });
    drawTable(sheet, rows, [
      { title: 'Date', align: 'left', cell: ({ date }) => formatDate(date) },
      {
        title: 'Particulars',
        fills: true,
        cell: ({ what, number }) => part.joined([what, number], ' '),
        total: 'Carried forward',
      },
      { title: 'Debit ₹', cell: ({ amount }) => amount > 0 && formatAmount(amount), total: formatAmount(debits) },
      { title: 'Credit ₹', cell: ({ amount }) => amount < 0 && formatAmount(-amount), total: formatAmount(credits) },
      { title: 'Balance ₹', cell: ({ balance }) => asBalance(balance), total: asBalance(closing) },
    ]);
    sheet.skip(2 * part.GAP);
    // A past period's balance may have been paid since.
    const payable = to >= today ? closing : 0;
    sheet.band(...part.howToPay(sheet, seller, payable, `STMT-${today}`), part.signedFor(sheet, seller));
  };
  return pdfOf(`Statement ${firstDay} to ${to}`, [{ caption: part.joined(['Statement', period, buyer.name]), draw }]);
}
