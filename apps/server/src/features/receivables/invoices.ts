import { found, type Input } from '@dms/domain/core';
import { invoiceStatusOn, type invoiceRoutes } from '@dms/domain/receivables';
import type { Reader } from '../../platform/commands';
import { matches, pageBy, prepared, type Db, type Row } from '../../platform/database';
import { visibleTrade } from '../access';

const invoiceWithId = prepared((db, { id }: { id: string }) =>
  db.selectFrom('invoices').selectAll().where('id', '=', id),
);

/** Not authorized: for commands, which check the caller's part themselves. */
export const findInvoice = async (db: Db, id: string): Promise<Row<'invoices'>> =>
  found((await invoiceWithId(db, { id }))[0]);

const visibleInvoices = ({ db, caller }: Reader) =>
  db.selectFrom('invoices').selectAll().where(visibleTrade(caller, 'invoices'));

const asOf = (today: string, invoice: Row<'invoices'>) => ({ ...invoice, status: invoiceStatusOn(today, invoice) });

export async function getInvoice(reader: Reader, { id }: { id: string }) {
  return asOf(reader.today, found(await visibleInvoices(reader).where('id', '=', id).executeTakeFirst()));
}

export async function listInvoices(reader: Reader, input: Input<typeof invoiceRoutes.list>) {
  let invoices = visibleInvoices(reader).where(matches(input.q, ['number']));
  if (input.orderId) invoices = invoices.where('orderId', '=', input.orderId);
  const page = await pageBy(invoices, input, ['id']);
  return { ...page, items: page.items.map((invoice) => asOf(reader.today, invoice)) };
}
