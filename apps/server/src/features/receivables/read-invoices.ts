import { found, type Input } from '@dms/domain/core';
import { invoiceStatusOn, type InvoiceDetail, type invoiceRoutes } from '@dms/domain/receivables';
import type { Reader } from '../../platform/commands';
import { matches, pageBy, total, type Row } from '../../platform/database';
import { findOrg, visibleTrade } from '../access';
import { findAccount } from './account';

const visibleInvoices = ({ db, caller }: Reader) =>
  db.selectFrom('invoices').selectAll('invoices').where(visibleTrade(caller, 'invoices'));

const asOf = (today: string, invoice: Row<'invoices'>) => ({
  ...invoice,
  status: invoiceStatusOn(today, invoice),
  buyerName: invoice.buyer.name,
  sellerName: invoice.seller.name,
});

export async function getInvoice(reader: Reader, { id }: { id: string }): Promise<InvoiceDetail> {
  const { db, today } = reader;
  const invoice = asOf(today, found(await visibleInvoices(reader).where('id', '=', id).executeTakeFirst()));
  const shares = db
    .selectFrom('allocations')
    .select(['sourceId', total('amount').as('settled')])
    .where('invoiceId', '=', id)
    .where('amount', '>', 0)
    .groupBy('sourceId')
    .as('share');
  const payments = await db
    .selectFrom(shares)
    .innerJoin('payments', 'payments.id', 'share.sourceId')
    .leftJoin('reversals', 'reversals.id', 'payments.id')
    .selectAll('payments')
    .select(['reversals.at as reversedAt', 'share.settled'])
    .orderBy('payments.id')
    .execute();
  const credits = await db
    .selectFrom(shares)
    .innerJoin('creditNotes', 'creditNotes.id', 'share.sourceId')
    .select(['id', 'number', 'date', 'invoiceId', 'share.settled as amount'])
    .orderBy('id')
    .execute();
  return {
    ...invoice,
    upiId: (await findOrg(db, invoice.sellerOrgId)).upiId,
    onAccount: (await findAccount(db, invoice)).onAccount,
    otherCredits: credits.filter(({ invoiceId }) => invoiceId !== id),
    lines: await db
      .selectFrom('invoiceLines')
      .innerJoin('products', 'products.id', 'productId')
      .selectAll('invoiceLines')
      .select('caseSize')
      .where('invoiceId', '=', id)
      .orderBy('position')
      .execute(),
    creditNotes: await db.selectFrom('creditNotes').selectAll().where('invoiceId', '=', id).orderBy('id').execute(),
    payments: payments.map((payment) => ({ ...payment, reversed: payment.reversedAt !== null })),
  };
}

export async function listInvoices(reader: Reader, input: Input<typeof invoiceRoutes.list>) {
  const { orderId, direction, status, orgId, productId, batchNo, from, to, q } = input;
  const { today, caller } = reader;
  let invoices = visibleInvoices(reader)
    .innerJoin('orgs as buyer', 'buyer.id', 'buyerOrgId')
    .innerJoin('orgs as seller', 'seller.id', 'sellerOrgId')
    .where(matches(q, ['number', 'buyer.name', 'seller.name']));
  if (productId)
    invoices = invoices.where(({ exists, selectFrom }) =>
      exists(
        selectFrom('deliveryLines')
          .select('noteId')
          .whereRef('noteId', '=', 'invoices.deliveryNoteId')
          .where('productId', '=', productId)
          .$if(batchNo !== undefined, (lines) => lines.where('batchNo', '=', batchNo ?? '')),
      ),
    );
  if (orderId) invoices = invoices.where('orderId', '=', orderId);
  if (direction) invoices = invoices.where(direction === 'sales' ? 'sellerOrgId' : 'buyerOrgId', '=', caller.orgId);
  if (orgId) invoices = invoices.where((eb) => eb('buyerOrgId', '=', orgId).or('sellerOrgId', '=', orgId));
  if (from) invoices = invoices.where('date', '>=', from);
  if (to) invoices = invoices.where('date', '<=', to);
  if (status) invoices = invoices.where('balance', status === 'Paid' ? '=' : '>', 0);
  if (status === 'Overdue') invoices = invoices.where('dueDate', '<', today);
  if (status === 'Unpaid' || status === 'PartlyPaid')
    invoices = invoices.where('dueDate', '>=', today).where('paid', status === 'Unpaid' ? '=' : '>', 0);
  const page = await pageBy(invoices, input, ['invoices.id']);
  return { ...page, items: page.items.map((invoice) => asOf(today, invoice)) };
}
