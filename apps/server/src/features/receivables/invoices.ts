import { found } from '@dms/domain/core';
import { prepared, type Db, type Row } from '../../platform/database';

const invoiceWithId = prepared((db, { id }: { id: string }) =>
  db.selectFrom('invoices').selectAll().where('id', '=', id),
);

/** Not authorized: for commands, which check the caller's part themselves. */
export const findInvoice = async (db: Db, id: string): Promise<Row<'invoices'>> =>
  found((await invoiceWithId(db, { id }))[0]);
