import { formatRupees, found, phrase } from '@dms/domain/core';
import { paymentRefusals, type Payment } from '@dms/domain/receivables';
import type { Command } from '../../platform/commands';
import { newId } from '../../platform/ids';
import { actsAs, allowOnly, lockParties } from '../access';
import { notify } from '../notifications';
import { postToAccount } from './account';
import { allocate } from './bills';
import { billWithoutLines } from './opening-balances';
import { billsSettledBy, refundedOf } from './read-payments';
import { spareCreditFor } from './spare-credit';

/** Takes a payment off its bills. Credit that a paid bill could not take comes back to it, and is given as `creditTaken`. */
async function reopenBills(tx: Command, sourceId: string, entryId: string) {
  const bills = await billsSettledBy(tx.db, sourceId);
  const credit = await spareCreditFor(
    tx,
    bills.map(({ id, settled }) => ({ id, reopened: settled })),
  );
  allocate(
    tx,
    entryId,
    bills.map(({ id, settled }) => ({ invoiceId: id, source: 'payment', sourceId, amount: -settled })),
  );
  await credit.take(entryId);
  await tx.db.updateRows(
    'invoices',
    ['id'],
    bills.map(({ id, paid, balance, settled }) => ({
      id,
      paid: paid - settled,
      balance: balance + settled - credit.on(id),
    })),
  );
  return { creditTaken: credit.total };
}

export async function reversePayment(tx: Command, { id, reason }: { id: string; reason: string }): Promise<Payment> {
  const findPayment = async () =>
    found(await tx.db.selectFrom('payments').selectAll().where('id', '=', id).executeTakeFirst());
  const { sellerOrgId, buyerOrgId } = await findPayment();
  allowOnly(actsAs(tx.caller, sellerOrgId));
  const parties = await lockParties(tx, { sellerOrgId, buyerOrgId }, 'buyer');
  if (await tx.db.selectFrom('reversals').select('id').where('id', '=', id).executeTakeFirst())
    throw paymentRefusals.alreadyReversed();
  const payment = await findPayment();
  const { number, amount, unapplied } = payment;
  tx.append('reversals', [{ id, reason, byUserId: tx.caller.userId, at: tx.now }]);

  const entryId = newId();
  const { creditTaken } = await reopenBills(tx, id, entryId);
  await tx.db.updateRows('payments', ['id'], [{ id, unapplied: 0 }]);
  // Money that was handed back out of a payment that never came is owed again, and only a bill can be owed.
  const refunded = await refundedOf(tx.db, id);
  if (refunded > 0)
    tx.append('invoices', [
      billWithoutLines(parties, 'bounce', { number, date: tx.today, dueDate: tx.today, amount: refunded }),
    ]);
  await postToAccount(
    tx,
    parties,
    { id: entryId, type: 'reversal', refId: id, number, date: tx.today },
    { outstanding: amount - unapplied - creditTaken, onAccount: -unapplied - creditTaken },
  );
  tx.concerns({ id, label: number, sellerOrgId, buyerOrgId });
  await notify(tx, buyerOrgId, {
    kind: 'payment',
    refId: id,
    title: phrase('Payment reversed', 'भुगतान वापस लिया गया'),
    body: phrase(
      `${number} of ${formatRupees(amount)} was reversed: ${reason}`,
      `${number} (${formatRupees(amount)}) वापस लिया गया: ${reason}`,
    ),
  });
  return { ...payment, unapplied: 0 };
}
