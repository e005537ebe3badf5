import * as z from 'zod';
import { field, formatAmount, phrase, refusals, route, who } from '../core';

export const paymentModes = ['cash', 'bank', 'cheque', 'upi'] as const;
export type PaymentMode = (typeof paymentModes)[number];

export const paymentFields = z.object({
  amount: field.positivePaise,
  mode: z.enum(paymentModes),
  reference: field.anyText(60).default(''),
  date: field.date,
});

export const payment = z.object({
  id: z.string(),
  number: z.string(),
  sellerOrgId: z.string(),
  buyerOrgId: z.string(),
  amount: z.int(),
  mode: z.enum(paymentModes),
  reference: z.string(),
  date: z.string(),
});
export type Payment = z.infer<typeof payment>;

export const paymentRoutes = {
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

export const paymentRefusals = refusals(409, {
  moreThanDue: (balance: number) =>
    phrase(`Only ${formatAmount(balance)} is due`, `केवल ${formatAmount(balance)} बाक़ी है`),
  alreadyReversed: () => phrase('This payment has already been reversed', 'यह भुगतान पहले ही वापस लिया जा चुका है'),
  datedInFuture: () => phrase('The date cannot be in the future', 'तारीख़ आगे की नहीं हो सकती'),
});
