import * as z from 'zod';
import { field, listQuery, noInput, pageOf, phrase, refusals, route, who } from '../core';
import { payment } from './payments';

/** An opening balance is a bill without lines; a debit note bills an overturned shortage again. */
export const invoiceKinds = ['sale', 'opening', 'debitNote'] as const;
export type InvoiceKind = (typeof invoiceKinds)[number];

export const invoiceStatuses = ['Unpaid', 'PartlyPaid', 'Paid', 'Overdue'] as const;
export type InvoiceStatus = (typeof invoiceStatuses)[number];

export function invoiceStatusOn(
  today: string,
  bill: { balance: number; paid: number; dueDate: string },
): InvoiceStatus {
  if (bill.balance === 0) return 'Paid';
  if (today > bill.dueDate) return 'Overdue';
  return bill.paid > 0 ? 'PartlyPaid' : 'Unpaid';
}

export const invoice = z.object({
  id: z.string(),
  number: z.string(),
  kind: z.enum(invoiceKinds),
  orderId: z.string().nullable(),
  sellerOrgId: z.string(),
  buyerOrgId: z.string(),
  date: z.string(),
  dueDate: z.string(),
  taxable: z.int(),
  cgst: z.int(),
  sgst: z.int(),
  igst: z.int(),
  amount: z.int(),
  paid: z.int(),
  credited: z.int(),
  balance: z.int(),
  status: z.enum(invoiceStatuses),
});
export type Invoice = z.infer<typeof invoice>;

const namedInvoice = invoice.extend({ buyerName: z.string(), sellerName: z.string() });

export const creditNote = z.object({ id: z.string(), number: z.string(), date: z.string(), amount: z.int() });

const invoiceDetail = namedInvoice.extend({
  lines: z.array(
    z.object({
      productId: z.string(),
      name: z.string(),
      qty: z.int(),
      freeQty: z.int(),
      price: z.int(),
      discount: z.int(),
      taxable: z.int(),
      taxRateBps: z.int(),
      creditedPieces: z.int(),
    }),
  ),
  payments: z.array(payment.extend({ reversed: z.boolean() })),
  creditNotes: z.array(creditNote),
});
export type InvoiceDetail = z.infer<typeof invoiceDetail>;

export const invoiceRoutes = {
  list: route({
    method: 'GET',
    path: '/invoices',
    summary: 'Invoices, newest first',
    roles: who.traders,
    input: listQuery({
      orderId: field.id.optional(),
      direction: z.enum(['sales', 'purchases']).optional(),
      status: z.enum([...invoiceStatuses, 'open']).optional(),
      orgId: field.id.optional(),
      from: field.date.optional(),
      to: field.date.optional(),
    }),
    output: pageOf(namedInvoice),
    topics: ['receivables'],
  }),
  get: route({
    method: 'GET',
    path: '/invoices/:id',
    summary: 'An invoice',
    roles: who.traders,
    input: noInput,
    output: invoiceDetail,
    topics: ['receivables'],
  }),
};

export const creditNoteReasons = ['shortage', 'refused', 'return', 'claim'] as const;
export type CreditNoteReason = (typeof creditNoteReasons)[number];

export const invoiceRefusals = refusals(409, {
  notOnInvoice: () => phrase('This product is not on the invoice', 'यह उत्पाद बिल में नहीं है'),
  alreadyCredited: (name: string, left: number) =>
    phrase(`At most ${left} of ${name} can still be credited`, `${name} के अधिकतम ${left} नग ही अब क्रेडिट हो सकते हैं`),
});
