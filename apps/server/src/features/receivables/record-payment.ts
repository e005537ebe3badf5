import { formatRupees, phrase, type Input } from '@dms/domain/core';
import { paymentRefusals, type Payment, type PaymentFields, type paymentRoutes } from '@dms/domain/receivables';
import type { Command } from '../../platform/commands';
import { newId } from '../../platform/ids';
import { actsAs, allowOnly, lockParties, type Parties } from '../access';
import { notify } from '../notifications';
import { lockOwnAccount, postToAccount } from './account';
import { allocate, payBills, shareAmongBills, totalOf, type Share } from './bills';
import { nextNumber, partiesOnRecord } from './documents';
import { findInvoice } from './invoices';

export function refuseFuture({ today }: Command, date: string): void {
  if (date > today) throw paymentRefusals.datedInFuture().at('date');
}

function noticeOf({ id, number, amount }: Payment, shares: Share[]) {
  const title = phrase('Payment recorded', 'भुगतान दर्ज हुआ');
  const rupees = formatRupees(amount);
  const bill = shares[0]?.part === amount && shares[0].place;
  if (!bill) {
    const body = phrase(`${rupees} received on ${number}`, `${number} से ${rupees} मिले`);
    return { kind: 'payment', refId: id, title, body } as const;
  }
  const body = phrase(`${rupees} received against ${bill.number}`, `${bill.number} के लिए ${rupees} मिले`);
  return { kind: 'invoice', refId: bill.id, title, body } as const;
}

/** What the shares leave over stays on account. The buyer must be locked. */
export async function recordPayment(
  tx: Command,
  parties: Parties,
  details: PaymentFields,
  shares: Share[],
): Promise<Payment> {
  const { amount, mode, reference, date } = details;
  const { sellerOrgId, buyerOrgId } = parties;
  const id = newId();
  const { number } = await nextNumber(tx, parties.seller, 'receipt');
  const settled = totalOf(shares);
  const payment = {
    id,
    number,
    ...partiesOnRecord(parties),
    amount,
    mode,
    reference,
    date,
    unapplied: amount - settled,
    byUserId: tx.caller.userId,
    at: tx.now,
  };
  tx.append('payments', [payment]);
  allocate(
    tx,
    id,
    shares.map(({ place, part }) => ({ invoiceId: place.id, source: 'payment', sourceId: id, amount: part })),
    date,
  );
  await payBills(tx, shares);
  const balances = { outstanding: -settled, onAccount: payment.unapplied };
  await postToAccount(tx, parties, { type: 'payment', refId: id, number, date }, balances);
  tx.concerns({ id, label: number, sellerOrgId, buyerOrgId });
  await notify(tx, buyerOrgId, noticeOf(payment, shares));
  return payment;
}

export async function payInvoice(tx: Command, { id, ...details }: Input<typeof paymentRoutes.payInvoice>) {
  const { sellerOrgId, buyerOrgId } = await findInvoice(tx.db, id);
  allowOnly(actsAs(tx.caller, sellerOrgId));
  const parties = await lockParties(tx, { sellerOrgId, buyerOrgId }, 'buyer');
  const invoice = await findInvoice(tx.db, id);
  refuseFuture(tx, details.date);
  if (details.amount > invoice.balance) throw paymentRefusals.moreThanDue(invoice.balance).at('amount');
  return recordPayment(tx, parties, details, [{ place: invoice, part: details.amount }]);
}

export async function receivePayment(
  tx: Command,
  { buyerOrgId, bills, ...details }: Input<typeof paymentRoutes.receive>,
) {
  const { parties } = await lockOwnAccount(tx, buyerOrgId);
  refuseFuture(tx, details.date);
  return recordPayment(tx, parties, details, await shareAmongBills(tx.db, parties, details.amount, bills));
}
