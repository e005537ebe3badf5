import { bookRoutes, portalRoutes } from '@dms/domain/accounting';
import { phrase } from '@dms/domain/core';
import { command, download, listExport, never, query, type Feature } from '../../platform/commands';
import {
  exportEInvoice,
  exportEWayBill,
  getPortalState,
  listTaxDocuments,
  saveIrn,
  saveTransport,
} from './portals/filings';
import { summarise } from './summary';

const eInvoiceStates = {
  none: null,
  pending: phrase('No IRN yet', 'IRN बाक़ी'),
  registered: phrase('IRN entered', 'IRN दर्ज'),
};

export const accounting: Feature = {
  endpoints: [
    query(bookRoutes.summary, summarise),
    // These load their XML, CSV and ZIP libraries on first use.
    download(bookRoutes.tally, async (...call) => (await import('./tally')).exportTally(...call)),
    download(bookRoutes.gstr1, async (...call) => (await import('./gstr1')).exportGstr1(...call)),
    query(portalRoutes.list, listTaxDocuments),
    query(portalRoutes.get, getPortalState),
    download(portalRoutes.eInvoice, exportEInvoice),
    download(portalRoutes.eWayBill, exportEWayBill),
    command(portalRoutes.saveIrn, saveIrn),
    command(portalRoutes.saveTransport, saveTransport),
  ],
  checks: [
    never(
      'Every IRN belongs to an invoice or a credit note',
      `select "documentId" from "eInvoices"
       where not exists (select 1 from invoices where id = "documentId")
         and not exists (select 1 from "creditNotes" where id = "documentId")`,
    ),
  ],
  listExports: [
    listExport('taxDocuments', portalRoutes.list, listTaxDocuments, [
      { header: phrase('Number', 'नंबर'), kind: 'text', value: ({ number }) => number },
      { header: phrase('Date', 'तारीख़'), kind: 'date', value: ({ date }) => date },
      { header: phrase('Buyer', 'ख़रीदार'), kind: 'text', value: ({ buyerName }) => buyerName },
      { header: phrase('Amount', 'राशि'), kind: 'money', value: ({ amount }) => amount },
      { header: phrase('E-invoice', 'ई-इनवॉइस'), kind: 'text', value: ({ eInvoice }) => eInvoiceStates[eInvoice] },
    ]),
  ],
};
