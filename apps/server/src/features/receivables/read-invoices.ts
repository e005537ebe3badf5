import { found, type Input } from '@dms/domain/core';
import { invoiceStatusOn, type InvoiceDetail, type invoiceRoutes } from '@dms/domain/receivables';
import type { Reader } from '../../platform/commands';
import { matches, pageBy, type Row } from '../../platform/database';
import { visibleTrade } from '../access';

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
  const payments = await db
    .selectFrom('payments')
    .leftJoin('reversals', 'reversals.id', 'payments.id')
    .selectAll('payments')
    .select('reversals.at as reversedAt')
    .where('payments.id', 'in', db.selectFrom('allocations').select('sourceId').where('invoiceId', '=', id))
    .orderBy('payments.id')
    .execute();
  return {
    ...invoice,
    lines: await db.selectFrom('invoiceLines').selectAll().where('invoiceId', '=', id).orderBy('position').execute(),
    creditNotes: await db.selectFrom('creditNotes').selectAll().where('invoiceId', '=', id).orderBy('id').execute(),
    payments: payments.map((payment) => ({ ...payment, reversed: payment.reversedAt !== null })),
  };
}

export async function listInvoices(reader: Reader, input: Input<typeof invoiceRoutes.list>) {
  const { orderId, direction, status, orgId, from, to, q } = input;
  const { today, caller } = reader;
  let invoices = visibleInvoices(reader)
    .innerJoin('orgs', 'orgs.id', 'buyerOrgId')
    .where(matches(q, ['number', 'orgs.name']));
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
