import * as z from 'zod';
import { field, formatAmount, listQuery, noInput, pageOf, phrase, refusals, route, who, type Phrase } from '../core';

export const paymentModes = ['cash', 'bank', 'cheque', 'upi'] as const;
export type PaymentMode = (typeof paymentModes)[number];

export const paymentModeNames: Record<PaymentMode, Phrase> = {
  cash: phrase('Cash', 'नक़द'),
  bank: phrase('Bank', 'बैंक'),
  cheque: phrase('Cheque', 'चेक'),
  upi: phrase('UPI', 'UPI'),
};

export const paymentFields = z.object({
  amount: field.positivePaise,
  mode: z.enum(paymentModes),
  reference: field.anyText(60).default(''),
  date: field.date,
});
export type PaymentFields = z.infer<typeof paymentFields>;

export const MAX_BILLS_A_RECEIPT = 2_000;

/** How much goes to each bill. Left out, the oldest bills are paid first. */
export const billShares = z
  .array(z.object({ invoiceId: field.id, amount: field.positivePaise }))
  .max(MAX_BILLS_A_RECEIPT)
  .optional();
export type BillShare = NonNullable<z.infer<typeof billShares>>[number];

export const partyNames = { buyerName: z.string(), sellerName: z.string() };

export const payment = z.object({
  id: z.string(),
  number: z.string(),
  sellerOrgId: z.string(),
  buyerOrgId: z.string(),
  amount: z.int(),
  /** The part that is still on account. */
  unapplied: z.int(),
  mode: z.enum(paymentModes),
  reference: z.string(),
  date: z.string(),
});
export type Payment = z.infer<typeof payment>;

const namedPayment = payment.extend({ ...partyNames, reversalReason: z.string().nullable() });

const paymentDetail = namedPayment.extend({
  bills: z.array(z.object({ id: z.string(), number: z.string(), date: z.string(), settled: z.int() })),
  refunded: z.int(),
});

export const paymentRoutes = {
  list: route({
    method: 'GET',
    path: '/payments',
    summary: 'Payments received and made, newest first',
    roles: who.traders,
    input: listQuery({
      direction: z.enum(['received', 'made']).optional(),
      mode: z.enum(paymentModes).optional(),
      from: field.date.optional(),
      to: field.date.optional(),
    }),
    output: pageOf(namedPayment),
    topics: ['receivables'],
  }),
  get: route({
    method: 'GET',
    path: '/payments/:id',
    summary: 'A payment, with the bills that it settled',
    roles: who.traders,
    input: noInput,
    output: paymentDetail,
    topics: ['receivables'],
  }),
  receive: route({
    method: 'POST',
    path: '/payments',
    summary: "Record one receipt over a buyer's bills. What they do not take stays on account as an advance",
    deed: phrase('Recorded a payment', 'भुगतान दर्ज किया'),
    roles: who.sellers,
    input: paymentFields.extend({ buyerOrgId: field.id, bills: billShares }),
    output: payment,
  }),
  reverse: route({
    method: 'POST',
    path: '/payments/:id/reverse',
    summary: 'Undo a wrong or bounced payment',
    deed: phrase('Reversed a payment', 'भुगतान पलटा'),
    roles: who.sellers,
    ownerOnly: true,
    input: z.object({ reason: field.reason }),
    output: payment,
  }),
  payInvoice: route({
    method: 'POST',
    path: '/invoices/:id/payments',
    summary: 'Record a payment against one invoice',
    deed: phrase('Recorded a payment', 'भुगतान दर्ज किया'),
    roles: who.sellers,
    input: paymentFields,
    output: payment,
  }),
};

export const paymentRefusals = {
  ...refusals(400, { billTwice: () => phrase('Name each bill once', 'हर बिल एक ही बार लिखें') }),
  ...refusals(409, {
    moreThanDue: (balance: number) =>
      phrase(`Only ${formatAmount(balance)} is due`, `केवल ${formatAmount(balance)} बाक़ी है`),
    moreThanDueOn: (number: string, balance: number) =>
      phrase(`Only ${formatAmount(balance)} is due on ${number}`, `${number} पर केवल ${formatAmount(balance)} बाक़ी है`),
    moreThanAvailable: (available: number) =>
      phrase(
        `The bills take more than the ${formatAmount(available)} that there is`,
        `बिलों पर लगाई राशि ${formatAmount(available)} से ज़्यादा है`,
      ),
    moreThanOnAccount: (onAccount: number) =>
      phrase(`Only ${formatAmount(onAccount)} is on account`, `खाते में केवल ${formatAmount(onAccount)} जमा है`),
    nothingToSetOff: () =>
      phrase('This needs both money on account and an unpaid bill', 'इसके लिए खाते में जमा राशि और बकाया बिल, दोनों चाहिए'),
    alreadyReversed: () => phrase('This payment has already been reversed', 'यह भुगतान पहले ही वापस लिया जा चुका है'),
    datedInFuture: () => phrase('The date cannot be in the future', 'तारीख़ आगे की नहीं हो सकती'),
  }),
};
