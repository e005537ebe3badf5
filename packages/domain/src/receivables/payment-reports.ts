import * as z from 'zod';
import { field, listQuery, noInput, pageOf, phrase, refusals, route, who, type Phrase } from '../core';
import { partyNames, paymentFields, paymentModes } from './payments';

export const paymentReportStatuses = ['Reported', 'Confirmed', 'Rejected'] as const;
export type PaymentReportStatus = (typeof paymentReportStatuses)[number];

export const paymentReportStatusNames: Record<PaymentReportStatus, Phrase> = {
  Reported: phrase('To be confirmed', 'पुष्टि बाक़ी'),
  Confirmed: phrase('Confirmed', 'पुष्टि हो गई'),
  Rejected: phrase('Not received', 'नहीं मिला'),
};

const paymentReport = z.object({
  id: z.string(),
  status: z.enum(paymentReportStatuses),
  sellerOrgId: z.string(),
  buyerOrgId: z.string(),
  ...partyNames,
  invoiceId: z.string().nullable(),
  invoiceNumber: z.string().nullable(),
  amount: z.int(),
  mode: z.enum(paymentModes),
  reference: z.string(),
  date: z.string(),
  reportedByName: z.string(),
  /** Why the seller rejected it. */
  reason: z.string().nullable(),
  paymentId: z.string().nullable(),
});
export type PaymentReport = z.infer<typeof paymentReport>;

export const paymentReportRoutes = {
  list: route({
    method: 'GET',
    path: '/payment-reports',
    summary: 'Payments that buyers and reps have reported, newest first',
    roles: who.everyone,
    input: listQuery({
      status: z.enum(paymentReportStatuses).optional(),
      direction: z.enum(['received', 'made']).optional(),
      buyerOrgId: field.id.optional(),
    }),
    output: pageOf(paymentReport),
    topics: ['receivables'],
  }),
  get: route({
    method: 'GET',
    path: '/payment-reports/:id',
    summary: 'A reported payment',
    roles: who.everyone,
    input: noInput,
    output: paymentReport,
    topics: ['receivables'],
  }),
  report: route({
    method: 'POST',
    path: '/payment-reports',
    summary: 'Say that a buyer has paid, as the buyer or its rep. It counts once the seller confirms it',
    deed: phrase('Reported a payment', 'भुगतान की सूचना दी'),
    roles: [...who.partners, ...who.rep],
    input: paymentFields.extend({
      buyerOrgId: field.id.optional(),
      /** The buyer's present seller unless set. */
      sellerOrgId: field.id.optional(),
      invoiceId: field.id.optional(),
    }),
    output: paymentReport,
  }),
  confirm: route({
    method: 'POST',
    path: '/payment-reports/:id/confirm',
    summary: 'Confirm that the money came, which records its receipt: on the bill named first, then on the oldest',
    deed: phrase('Confirmed a reported payment', 'सूचित भुगतान की पुष्टि की'),
    roles: who.sellers,
    input: noInput,
    output: paymentReport,
  }),
  reject: route({
    method: 'POST',
    path: '/payment-reports/:id/reject',
    summary: 'Say that the money did not come',
    deed: phrase('Rejected a reported payment', 'सूचित भुगतान अस्वीकार किया'),
    roles: who.sellers,
    input: z.object({ reason: field.reason }),
    output: paymentReport,
  }),
};

export const paymentReportRefusals = refusals(409, {
  reportedTwice: () => phrase('This payment has already been reported', 'इस भुगतान की सूचना पहले ही दी जा चुकी है'),
  reportAlreadyAnswered: () => phrase('This report has already been answered', 'इस सूचना का जवाब दिया जा चुका है'),
});
