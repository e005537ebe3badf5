import { formatAmount, formatDate, formatRupees, sumBy, type Input } from '@dms/domain/core';
import type { documentRoutes } from '@dms/domain/documents';
import { ageBands, entryNames, type PaymentMode } from '@dms/domain/receivables';
import type { Reader } from '../../../platform/commands';
import { total } from '../../../platform/database';
import { findParties, type Parties } from '../../access';
import { getAccount, getPayment } from '../../receivables';
import { pdfOf, type Sheet } from '../pdf/sheet';
import { drawTable } from '../pdf/table';
import * as part from './parts';

const modeNames: Record<PaymentMode, string> = { cash: 'Cash', bank: 'Bank transfer', cheque: 'Cheque', upi: 'UPI' };

export async function receipt(reader: Reader, { id }: { id: string }) {
  const { seller, buyer, bills, ...payment } = await getPayment(reader, { id });
  const isReversed = payment.reversalReason !== null;
  const settled = sumBy(bills, (bill) => bill.settled);

  const draw = (sheet: Sheet) => {
    part.drawHead(sheet, {
      issuer: seller,
      title: 'Receipt',
      subtitle: isReversed ? 'Reversed' : undefined,
      to: ['Received with thanks from', buyer],
      facts: [
        ['Number', payment.number, 'strong'],
        ['Date', formatDate(payment.date)],
        ['Paid by', modeNames[payment.mode]],
        ['Reference', payment.reference],
      ],
    });
    drawTable(sheet, bills, [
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
        part.aside(
          isReversed
            ? `Reversed: ${payment.reversalReason}`
            : payment.mode === 'cheque' && 'Subject to the cheque clearing.',
        ),
      ]),
      part.facts(sheet, [
        ['Set against bills', settled < payment.amount && part.amountUnlessZero(settled)],
        ['Kept on account', part.amountUnlessZero(payment.unapplied)],
        ['Refunded', part.amountUnlessZero(payment.refunded)],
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

/** A past period's statement names the parties as the last bill of its time did. */
async function namedAsOf({ db, today }: Reader, parties: Parties, lastDay: string) {
  if (lastDay >= today) return parties;
  const lastBill = await db
    .selectFrom('invoices')
    .select(['seller', 'buyer'])
    .where('buyerOrgId', '=', parties.buyerOrgId)
    .where('sellerOrgId', '=', parties.sellerOrgId)
    .where('date', '<=', lastDay)
    .orderBy('date', 'desc')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return lastBill ?? parties;
}

export async function statement(reader: Reader, input: Input<typeof documentRoutes.statement>) {
  const { db, today } = reader;
  const { sellerOrgId, buyerOrgId, from = '', to = today } = input;
  const { ageing, outstanding, onAccount } = await getAccount(reader, { sellerOrgId, buyerOrgId });
  const parties = await findParties(db, input);
  const { seller, buyer } = await namedAsOf(reader, parties, to);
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
    .where('type', '!=', 'setOff')
    .where('date', '>=', from)
    .where('date', '<=', to)
    .orderBy('date')
    .orderBy('id')
    .execute();
  const firstDay = from || (entries[0]?.date ?? to);
  let closing = opening;
  const rows = [
    { date: firstDay, what: 'Brought forward', number: '', amount: 0, balance: opening },
    ...entries.map((entry) => ({ ...entry, what: entryNames[entry.type].en, balance: (closing += entry.amount) })),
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
    // A past period's balance may have been paid since.
    const isCurrent = to >= today;
    if (isCurrent && outstanding > 0) {
      sheet.skip(part.GAP);
      drawTable(
        sheet,
        [ageing],
        [
          { title: 'By age of bill', fills: true, cell: () => 'Unpaid bills' },
          ...ageBands.map(({ key, name }) => ({ title: name.en, cell: () => formatAmount(ageing[key]) })),
          { title: 'Of which overdue', cell: ({ overdue }) => formatAmount(overdue) },
          { title: 'Less on account', cell: () => part.amountUnlessZero(onAccount) },
        ],
      );
    }
    sheet.skip(2 * part.GAP);
    const payable = isCurrent ? closing : 0;
    sheet.band(...part.howToPay(sheet, parties.seller, payable, `STMT-${today}`), part.signedFor(sheet, seller));
  };
  return pdfOf(`Statement ${firstDay} to ${to}`, [{ caption: part.joined(['Statement', period, buyer.name]), draw }]);
}
