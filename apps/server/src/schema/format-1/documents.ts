import type { Transport } from '@dms/domain/accounting';
import { date, idOf, json, nullable, table, text } from '../../platform/database/table';

export const documentTables = {
  /** What the e-invoice portal answered for an invoice or a credit note. */
  eInvoices: table(
    { documentId: text, irn: text, signedQr: text, ackNo: nullable(text), ackDate: nullable(date) },
    { key: ['documentId'], indexes: [{ on: ['irn'], unique: true }], wide: true },
  ),
  consignments: table({ invoiceId: idOf('invoices'), transport: json<Transport>() }, { key: ['invoiceId'] }),
};
