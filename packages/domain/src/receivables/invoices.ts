import * as z from 'zod';
import { field, listQuery, noInput, pageOf, phrase, refusals, route, who } from '../core';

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

export const invoiceRoutes = {
  list: route({
    method: 'GET',
    path: '/invoices',
    summary: 'Invoices, newest first',
    roles: who.traders,
    input: listQuery({ orderId: field.id.optional() }),
    output: pageOf(invoice),
    topics: ['receivables'],
  }),
  get: route({
    method: 'GET',
    path: '/invoices/:id',
    summary: 'An invoice',
    roles: who.traders,
    input: noInput,
    output: invoice,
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
