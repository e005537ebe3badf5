import * as z from 'zod';
import { field, listQuery, noInput, pageOf, phrase, refusals, route, who, type Phrase } from '../core';

export const claimStatuses = ['Open', 'Approved', 'Settled'] as const;
export type ClaimStatus = (typeof claimStatuses)[number];

export const claimStatusNames: Record<ClaimStatus, Phrase> = {
  Open: phrase('Open', 'खुला'),
  Approved: phrase('Approved', 'स्वीकृत'),
  Settled: phrase('Settled', 'निपटाया गया'),
};

export const claimEntryKinds = ['invoice', 'credit', 'carry'] as const;
export type ClaimEntryKind = (typeof claimEntryKinds)[number];

export const claim = z.object({
  id: z.string(),
  orgId: z.string(),
  orgName: z.string(),
  period: z.string(),
  /** Discounts, and free pieces at the seller's buying price, before tax and after credits. */
  amount: z.int(),
  status: z.enum(claimStatuses),
  monthEnded: z.boolean(),
  approvedAt: z.string().nullable(),
  settledAt: z.string().nullable(),
});
export type Claim = z.infer<typeof claim>;

const claimDetail = claim.extend({
  /** Without a name, what was carried between months. */
  schemes: z.array(z.object({ schemeId: z.string().nullable(), name: z.string().nullable(), amount: z.int() })),
  /** The credit notes that settled it. A partner sees those to which it is a party. */
  creditNotes: z.array(
    z.object({
      id: z.string(),
      number: z.string(),
      sellerOrgId: z.string(),
      sellerName: z.string(),
      buyerOrgId: z.string(),
      buyerName: z.string(),
      amount: z.int(),
    }),
  ),
});
export type ClaimDetail = z.infer<typeof claimDetail>;

const claimLine = z.object({
  id: z.string(),
  kind: z.enum(claimEntryKinds),
  date: z.string(),
  amount: z.int(),
  /** The invoice's or credit note's number, or the other month of a carry. */
  reference: z.string(),
  invoiceId: z.string().nullable(),
  buyerName: z.string().nullable(),
  productName: z.string().nullable(),
  schemeName: z.string().nullable(),
  /** What the invoice line gave. */
  discount: z.int().nullable(),
  freeQty: z.int().nullable(),
});

export const claimRoutes = {
  list: route({
    method: 'GET',
    path: '/claims',
    summary: "The caller's scheme claims, or everyone's for the admin, latest month first",
    roles: who.traders,
    input: listQuery({
      period: field.period.optional(),
      status: z.enum(claimStatuses).optional(),
      /** Only those whose month has ended. */
      ended: field.flag.optional(),
    }),
    output: pageOf(claim),
    topics: ['claims'],
  }),
  get: route({
    method: 'GET',
    path: '/claims/:id',
    summary: 'A claim, by scheme, with the credit notes that settled it',
    roles: who.sellers,
    input: noInput,
    output: claimDetail,
    topics: ['claims'],
  }),
  lines: route({
    method: 'GET',
    path: '/claim-lines',
    summary: 'The invoice and credit note lines behind a claim, newest first',
    roles: who.sellers,
    input: listQuery({ claimId: field.id, schemeId: field.id.optional() }),
    output: pageOf(claimLine),
    topics: ['claims'],
  }),
  approve: route({
    method: 'POST',
    path: '/claims/:id/approve',
    summary: 'Approve and freeze a claim whose month has ended. One below zero carries into the open month',
    deed: phrase('Approved a claim', 'क्लेम स्वीकृत किया'),
    roles: who.admin,
    ownerOnly: true,
    input: noInput,
    output: claimDetail,
  }),
  settle: route({
    method: 'POST',
    path: '/claims/:id/settle',
    summary: 'Settle an approved claim down the chain, as credit notes without GST',
    deed: phrase('Settled a claim', 'क्लेम निपटाया'),
    roles: who.admin,
    ownerOnly: true,
    input: noInput,
    output: claimDetail,
  }),
};

export const claimRefusals = refusals(409, {
  claimMonthNotEnded: () =>
    phrase('A claim can be approved once its month has ended', 'क्लेम महीना ख़त्म होने पर ही स्वीकृत हो सकता है'),
  claimApproved: () => phrase('This claim is already approved', 'यह क्लेम पहले ही स्वीकृत है'),
  nothingToSettle: () =>
    phrase('Only an approved, unsettled claim can be settled', 'केवल स्वीकृत और बकाया क्लेम ही निपटाया जा सकता है'),
});
