import { formatRupees, found, sumBy } from '@dms/domain/core';
import { importNotes, rowProblems, Unreadable } from '@dms/domain/imports';
import type { OrgRow } from '../../access';
import { enteredOpenings, openingKeyOf, recordOpeningBills, type OpeningBill } from '../../receivables';
import type { Entry, Planner } from '../review';
import { Directory } from './directory';

/** Each bill is owed to its buyer's present seller. Nothing posted is edited, so a bill is new, the same, or refused. */
export const planBalances: Planner<'balances'> = async (reader, review) => {
  const { db, caller, today } = reader;
  const directory = await Directory.load(reader);
  const isOurs = ({ parentOrgId }: OrgRow) =>
    parentOrgId !== null && (caller.role === 'admin' || parentOrgId === caller.orgId);

  const read: { entry: Entry<'balances'>; bill: OpeningBill }[] = [];
  for await (const entry of review.entries()) {
    if (!review.need(entry, 'buyer', 'number', 'date', 'amount')) continue;
    const { number, date, dueDate, amount } = entry.values;
    const buyer = directory.find(entry.values.buyer, isOurs);
    if (buyer instanceof Unreadable) review.refuse(entry, 'buyer', buyer.sentence);
    else if (date > today) review.refuse(entry, 'date', rowProblems.inTheFuture);
    else if (dueDate && dueDate < date) review.refuse(entry, 'dueDate', rowProblems.dueBeforeDate);
    else {
      const bill = { sellerOrgId: found(buyer.parentOrgId), buyerOrgId: buyer.id, number, date, dueDate, amount };
      if (review.isFirstWith(entry, 'number', openingKeyOf(bill))) read.push({ entry, bill });
    }
  }

  const entered = await enteredOpenings(db, [...new Set(read.map(({ bill }) => bill.buyerOrgId))]);
  const bills: OpeningBill[] = [];
  for (const { entry, bill } of read) {
    const before = entered.get(openingKeyOf(bill));
    if (bill.amount === (before ?? 0)) review.settle(entry, 'unchanged');
    else if (before !== undefined) review.refuse(entry, 'amount', rowProblems.otherAmount(formatRupees(before)));
    else {
      bills.push(bill);
      review.settle(entry, 'created');
    }
  }
  if (bills.length > 0) review.notes.add(importNotes.balancesTotal(formatRupees(sumBy(bills, ({ amount }) => amount))));
  return { apply: async (tx) => void (await recordOpeningBills(tx, bills)) };
};
