import { formatRupees, found, phrase, type Input } from '@dms/domain/core';
import { paymentRefusals } from '@dms/domain/receivables';
import type { returnRoutes } from '@dms/domain/returns';
import type { Command } from '../../platform/commands';
import { newId } from '../../platform/ids';
import { actsAs, allowOnly, announce, lockParties, type Parties, type Trade } from '../access';
import { notify } from '../notifications';
import { findAccount, findInvoice } from '../receivables';
import { findReturn } from './read-returns';
import { saveReturn, takeBack, type ReturnRow } from './take-back';
import { valueAgainstInvoice, valueEarlierBill, type ReturnLine } from './valuation';

interface Bill extends Trade {
  /** Absent for a bill from before the move to this product. */
  id?: string;
  number: string;
  date: string;
}

/** A return of the caller's that is not saved yet, with its parties locked. */
async function begin(tx: Command, side: keyof Trade, bill: Bill, reason: string) {
  const { sellerOrgId, buyerOrgId } = bill;
  allowOnly(actsAs(tx.caller, bill[side]));
  await findAccount(tx.db, bill);
  if (bill.date > tx.today) throw paymentRefusals.datedInFuture().at('earlierBill.date');
  const parties = await lockParties(tx, bill);
  const draft: ReturnRow = {
    id: newId(),
    number: `RET-${await tx.db.nextSerial()}`,
    status: 'Requested',
    sellerOrgId,
    buyerOrgId,
    invoiceId: bill.id ?? null,
    billNumber: bill.number,
    billDate: bill.date,
    reason,
    amount: 0,
    answer: null,
    creditNoteId: null,
    at: tx.now,
  };
  tx.concerns({ id: draft.id, label: draft.number, sellerOrgId, buyerOrgId });
  return { parties, draft };
}

export async function recordReturn(tx: Command, { id, reason, lines }: Input<typeof returnRoutes.record>) {
  const { parties, draft } = await begin(tx, 'sellerOrgId', await findInvoice(tx.db, id), reason);
  return { ...(await takeBack(tx, parties, draft, lines)), returnId: draft.id };
}

export async function recordEarlierReturn(
  tx: Command,
  { buyerOrgId, earlierBill, reason, lines }: Input<typeof returnRoutes.recordEarlier>,
) {
  const { parties, draft } = await begin(
    tx,
    'sellerOrgId',
    { sellerOrgId: tx.caller.orgId, buyerOrgId, ...earlierBill },
    reason,
  );
  await takeBack(tx, parties, draft, lines);
  return findReturn(tx, draft.id);
}

async function ask(
  tx: Command,
  parties: Parties,
  draft: ReturnRow,
  { lines, amount }: { lines: ReturnLine[]; amount: number },
) {
  await saveReturn(tx, { ...draft, amount }, lines);
  announce(tx, 'receivables', parties);
  const [{ name }, value] = [parties.buyer, formatRupees(amount)];
  await notify(tx, parties.sellerOrgId, {
    kind: 'return',
    refId: draft.id,
    title: phrase('A return to accept', 'वापसी का अनुरोध'),
    body: phrase(`${name} asks to return goods worth ${value}`, `${name} ${value} का माल लौटाना चाहता है`),
  });
  return findReturn(tx, draft.id);
}

export async function requestReturn(tx: Command, { id, reason, lines }: Input<typeof returnRoutes.request>) {
  const invoice = await findInvoice(tx.db, id);
  const { parties, draft } = await begin(tx, 'buyerOrgId', invoice, reason);
  return ask(tx, parties, draft, await valueAgainstInvoice(tx.db, invoice, lines));
}

export async function requestEarlierReturn(
  tx: Command,
  { earlierBill, reason, lines }: Input<typeof returnRoutes.requestEarlier>,
) {
  const bill = { sellerOrgId: found(tx.caller.parentOrgId), buyerOrgId: tx.caller.orgId, ...earlierBill };
  const { parties, draft } = await begin(tx, 'buyerOrgId', bill, reason);
  return ask(tx, parties, draft, await valueEarlierBill(tx.db, parties, bill.date, lines));
}
