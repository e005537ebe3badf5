import { formatRupees, found, phrase } from '@dms/domain/core';
import { paymentRefusals, spread, type Payment } from '@dms/domain/receivables';
import type { Command } from '../../platform/commands';
import { anyOf } from '../../platform/database';
import { newId } from '../../platform/ids';
import { actsAs, allowOnly, lockParties } from '../access';
import { notify } from '../notifications';
import { postToAccount } from './account';
import { allocate, totalOf } from './bills';
import { billWithoutLines } from './opening-balances';
import { billsSettledBy, refundedOf } from './read-payments';

/** Takes a payment off its bills. Credit that a paid bill could not take comes back to it, and is given as `creditTaken`. */
async function reopenBills(tx: Command, sourceId: string, entryId: string) {
  const bills = await billsSettledBy(tx.db, sourceId);
  const spareCredit = await tx.db
    .selectFrom('creditNotes')
    .select(['id', 'invoiceId', 'unapplied'])
    .where(
      anyOf(
        'invoiceId',
        bills.map(({ id }) => id),
      ),
    )
    .orderBy('id')
    .execute();
  const moves = bills.map((bill) => {
    const own = spareCredit.filter(({ invoiceId }) => invoiceId === bill.id);
    return { ...bill, credits: spread(bill.settled, own, ({ unapplied }) => unapplied) };
  });
  for (const { id: invoiceId, settled, credits } of moves)
    allocate(tx, entryId, [
      { invoiceId, source: 'payment', sourceId, amount: -settled },
      ...credits.map(({ place, part }) => ({
        invoiceId,
        source: 'creditNote' as const,
        sourceId: place.id,
        amount: part,
      })),
    ]);
  const taken = moves.flatMap(({ credits }) => credits);
  await tx.db.updateRows(
    'creditNotes',
    ['id'],
    taken.map(({ place: { id, unapplied }, part }) => ({ id, unapplied: unapplied - part })),
  );
  await tx.db.updateRows(
    'invoices',
    ['id'],
    moves.map(({ id, paid, balance, settled, credits }) => ({
      id,
      paid: paid - settled,
      balance: balance + settled - totalOf(credits),
    })),
  );
  return { creditTaken: totalOf(taken) };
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
