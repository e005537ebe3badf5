import { formatRupees, phrase, type Input } from '@dms/domain/core';
import { paymentRefusals, type Payment, type paymentRoutes } from '@dms/domain/receivables';
import type { Command } from '../../platform/commands';
import { newId } from '../../platform/ids';
import { actsAs, allowOnly, lockParties } from '../access';
import { notify } from '../notifications';
import { postToAccount } from './account';
import { nextNumber } from './documents';
import { findInvoice } from './invoices';

export async function payInvoice(
  tx: Command,
  { id: invoiceId, ...details }: Input<typeof paymentRoutes.payInvoice>,
): Promise<Payment> {
  const { sellerOrgId, buyerOrgId } = await findInvoice(tx.db, invoiceId);
  allowOnly(actsAs(tx.caller, sellerOrgId));
  const parties = await lockParties(tx, { sellerOrgId, buyerOrgId }, 'buyer');
  const invoice = await findInvoice(tx.db, invoiceId);
  const { amount, date } = details;
  if (date > tx.today) throw paymentRefusals.datedInFuture().at('date');
  if (amount > invoice.balance) throw paymentRefusals.moreThanDue(invoice.balance).at('amount');

  const { number } = await nextNumber(tx, parties.seller, 'receipt');
  const payment = {
    id: newId(),
    number,
    sellerOrgId,
    buyerOrgId,
    ...details,
    unapplied: 0,
    byUserId: tx.caller.userId,
    at: tx.now,
  };
  tx.append('payments', [payment]);
  tx.append('allocations', [{ invoiceId, id: newId(), source: 'payment', sourceId: payment.id, amount, date }]);
  await tx.db.updateRows(
    'invoices',
    ['id'],
    [{ id: invoiceId, paid: invoice.paid + amount, balance: invoice.balance - amount }],
  );
  await postToAccount(tx, parties, { type: 'payment', refId: payment.id, number, date }, { outstanding: -amount });

  tx.concerns({ id: payment.id, label: number, sellerOrgId, buyerOrgId });
  await notify(tx, buyerOrgId, {
    kind: 'invoice',
    refId: invoiceId,
    title: phrase('Payment recorded', 'भुगतान दर्ज हुआ'),
    body: phrase(
      `${formatRupees(amount)} received against ${invoice.number}`,
      `${invoice.number} के लिए ${formatRupees(amount)} मिले`,
    ),
  });
  return payment;
}
