import { formatRupees, found, phrase } from '@dms/domain/core';
import { paymentRefusals, type Payment } from '@dms/domain/receivables';
import type { Command } from '../../platform/commands';
import { newId } from '../../platform/ids';
import { actsAs, allowOnly, lockParties } from '../access';
import { notify } from '../notifications';
import { postToAccount } from './account';
import { findInvoice } from './invoices';

/** Credit that a paid bill could not take comes back to it once it is owed again. Gives the amount taken. */
async function takeOwnCredit(tx: Command, invoiceId: string, owed: number): Promise<number> {
  const notes = await tx.db
    .selectFrom('creditNotes')
    .select(['id', 'unapplied'])
    .where('invoiceId', '=', invoiceId)
    .orderBy('id')
    .execute();
  let taken = 0;
  for (const { id, unapplied } of notes) {
    const amount = Math.min(unapplied, owed - taken);
    if (amount === 0) continue;
    taken += amount;
    await tx.db.updateRows('creditNotes', ['id'], [{ id, unapplied: unapplied - amount }]);
    tx.append('allocations', [{ invoiceId, id: newId(), source: 'creditNote', sourceId: id, amount, date: tx.today }]);
  }
  return taken;
}

export async function reversePayment(tx: Command, { id, reason }: { id: string; reason: string }): Promise<Payment> {
  const payment = found(await tx.db.selectFrom('payments').selectAll().where('id', '=', id).executeTakeFirst());
  const { sellerOrgId, buyerOrgId, number } = payment;
  allowOnly(actsAs(tx.caller, sellerOrgId));
  const parties = await lockParties(tx, payment, 'buyer');
  if (await tx.db.selectFrom('reversals').select('id').where('id', '=', id).executeTakeFirst())
    throw paymentRefusals.alreadyReversed();
  tx.append('reversals', [{ id, reason, byUserId: tx.caller.userId, at: tx.now }]);

  let creditTaken = 0;
  for (const { invoiceId, amount } of await tx.db
    .selectFrom('allocations')
    .selectAll()
    .where('sourceId', '=', id)
    .execute()) {
    const { paid, balance } = await findInvoice(tx.db, invoiceId);
    tx.append('allocations', [
      { invoiceId, id: newId(), source: 'payment', sourceId: id, amount: -amount, date: tx.today },
    ]);
    const taken = await takeOwnCredit(tx, invoiceId, balance + amount);
    creditTaken += taken;
    await tx.db.updateRows(
      'invoices',
      ['id'],
      [{ id: invoiceId, paid: paid - amount, balance: balance + amount - taken }],
    );
    await notify(tx, buyerOrgId, {
      kind: 'invoice',
      refId: invoiceId,
      title: phrase('Payment reversed', 'भुगतान वापस लिया गया'),
      body: phrase(
        `${number} of ${formatRupees(amount)} was reversed: ${reason}`,
        `${number} (${formatRupees(amount)}) वापस लिया गया: ${reason}`,
      ),
    });
  }
  const balances = { outstanding: payment.amount - creditTaken, onAccount: -creditTaken };
  await postToAccount(tx, parties, { type: 'reversal', refId: id, number, date: tx.today }, balances);
  tx.concerns({ id, label: number, sellerOrgId, buyerOrgId });
  return payment;
}
