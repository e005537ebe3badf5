import * as z from 'zod';
import { field, listQuery, noInput, pageOf, phrase, refusals, route, who, type Phrase } from '../core';
import { partyNames, payment } from './payments';

/**
 * A debit note bills an overturned shortage again. Two kinds have no lines: an opening balance, and what a buyer owes
 * back when a payment bounces after part of it was refunded.
 */
export const invoiceKinds = ['sale', 'opening', 'debitNote', 'bounce'] as const;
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
  writtenOff: z.int(),
  balance: z.int(),
  status: z.enum(invoiceStatuses),
});
export type Invoice = z.infer<typeof invoice>;

const namedInvoice = invoice.extend(partyNames);

export const creditNote = z.object({ id: z.string(), number: z.string(), date: z.string(), amount: z.int() });

export const batchOnRecord = z.object({
  batchNo: z.string(),
  expiry: z.string().nullable(),
  mrp: z.int().nullable(),
  pieces: z.int(),
});

const invoiceDetail = namedInvoice.extend({
  deliveryNoteId: z.string().nullable(),
  /** The seller's. */
  upiId: z.string().nullable(),
  /** What the buyer has on account with this seller. */
  onAccount: z.int(),
  lines: z.array(
    z.object({
      productId: z.string(),
      name: z.string(),
      caseSize: z.int(),
      batches: z.array(batchOnRecord).nullable(),
      qty: z.int(),
      freeQty: z.int(),
      price: z.int(),
      discount: z.int(),
      taxable: z.int(),
      taxRateBps: z.int(),
      creditedPieces: z.int(),
    }),
  ),
  payments: z.array(payment.extend({ reversed: z.boolean(), /** The part set against this bill. */ settled: z.int() })),
  creditNotes: z.array(creditNote),
  /** Credit from other bills and from claims, as much as was set against this one. */
  otherCredits: z.array(creditNote),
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
      /** Bills that delivered this product, or this batch of it. */
      productId: field.id.optional(),
      batchNo: field.text(60).optional(),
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

export const creditNoteReasons = ['shortage', 'refused', 'return', 'claim', 'opening'] as const;
export type CreditNoteReason = (typeof creditNoteReasons)[number];

/** These change only the account: they carry no goods and no GST. */
export const commercialReasons: readonly CreditNoteReason[] = ['claim', 'opening'];

export const creditNoteReasonNames: Record<CreditNoteReason, Phrase> = {
  shortage: phrase('Short on delivery', 'डिलीवरी में कमी'),
  refused: phrase('Refused at delivery', 'डिलीवरी पर लौटाया'),
  return: phrase('Goods returned', 'माल वापसी'),
  claim: phrase('Scheme claim', 'स्कीम क्लेम'),
  opening: phrase('Opening balance', 'पिछला जमा'),
};

export const invoiceStatusNames: Record<InvoiceStatus, Phrase> = {
  Unpaid: phrase('Unpaid', 'बाक़ी'),
  PartlyPaid: phrase('Partly paid', 'कुछ चुकाया'),
  Paid: phrase('Paid', 'चुकाया'),
  Overdue: phrase('Overdue', 'समय बीत गया'),
};

export const invoiceRefusals = refusals(409, {
  billedHere: () => phrase('This bill is in the app. Return the goods against it', 'यह बिल ऐप में है। माल उसी पर लौटाएँ'),
  notOnInvoice: () => phrase('This product is not on the invoice', 'यह उत्पाद बिल में नहीं है'),
  alreadyCredited: (name: string, left: number) =>
    phrase(`At most ${left} of ${name} can still be credited`, `${name} के अधिकतम ${left} नग ही अब क्रेडिट हो सकते हैं`),
});
