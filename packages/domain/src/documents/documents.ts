import * as z from 'zod';
import { because, field, fileOutput, noInput, route, who } from '../core';

export const MAX_INVOICES_A_PRINT = 500;

/** Days from `from` to `to`, both included. An end that is left out is open. */
export const dateRange = z
  .object({ from: field.date.optional(), to: field.date.optional() })
  .refine(
    ({ from, to }) => !from || !to || from <= to,
    because('The last day cannot be before the first', 'आख़िरी दिन पहले दिन से पहले नहीं हो सकता', 'to'),
  );
export type DateRange = z.infer<typeof dateRange>;

/** The original, then the transporter's duplicate, then the supplier's triplicate. */
const copies = z.coerce.number().int().min(1).max(3).default(1);

const vanLoad = z.object({ invoiceIds: z.array(field.id).min(1).max(MAX_INVOICES_A_PRINT) });

const pdf = { method: 'GET', roles: who.traders, output: fileOutput } as const;

export const documentRoutes = {
  invoice: route({
    ...pdf,
    path: '/invoices/:id/pdf',
    summary: 'A tax invoice, bill of supply or debit note as a PDF',
    input: z.object({ copies }),
  }),
  creditNote: route({ ...pdf, path: '/credit-notes/:id/pdf', summary: 'A credit note as a PDF', input: noInput }),
  deliveryNote: route({ ...pdf, path: '/delivery-notes/:id/pdf', summary: 'A delivery note as a PDF', input: noInput }),
  receipt: route({ ...pdf, path: '/payments/:id/pdf', summary: "A payment's receipt as a PDF", input: noInput }),
  statement: route({
    ...pdf,
    path: '/documents/statement',
    summary: "An account's statement as a PDF, the same for both parties",
    input: dateRange.safeExtend({ sellerOrgId: field.id, buyerOrgId: field.id }),
  }),
  // These three only read. They are POSTs because hundreds of ids do not fit in an address.
  invoices: route({
    ...pdf,
    method: 'POST',
    path: '/documents/invoices',
    summary: 'Many invoices in one PDF, in the order given',
    input: vanLoad.extend({ copies }),
  }),
  pickList: route({
    ...pdf,
    method: 'POST',
    path: '/documents/pick-list',
    summary: 'The goods on these invoices, summed by product and batch',
    roles: who.sellers,
    input: vanLoad,
  }),
  loadSheet: route({
    ...pdf,
    method: 'POST',
    path: '/documents/load-sheet',
    summary: 'The goods on these invoices, by shop',
    roles: who.sellers,
    input: vanLoad,
  }),
};
