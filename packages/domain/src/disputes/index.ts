import * as z from 'zod';
import { field, listQuery, noInput, pageOf, phrase, refusals, route, who, type Phrase } from '../core';
import { deliveryLine } from '../deliveries';
import { partyNames } from '../receivables';
import { batchNumber } from '../stock';

/** Each decision is about the shortage: upheld, the buyer's credit stands; overturned, it is billed again. */
export const disputeStatuses = ['Open', 'Upheld', 'Overturned'] as const;
export type DisputeStatus = (typeof disputeStatuses)[number];

export const disputeStatusNames: Record<DisputeStatus, Phrase> = {
  Open: phrase('To be decided', 'फ़ैसला बाक़ी'),
  Upheld: phrase('Shortage stands', 'कमी सही मानी'),
  Overturned: phrase('Billed again', 'दोबारा बिल बना'),
};

const dispute = z.object({
  id: z.string(),
  status: z.enum(disputeStatuses),
  noteId: z.string(),
  /** The delivery note's. */
  number: z.string(),
  sellerOrgId: z.string(),
  buyerOrgId: z.string(),
  ...partyNames,
  /** What the contested pieces were credited at, tax included. */
  amount: z.int(),
  grounds: z.string(),
  openedAt: z.string(),
  decision: z.string().nullable(),
  decidedAt: z.string().nullable(),
  debitNoteId: z.string().nullable(),
});
export type Dispute = z.infer<typeof dispute>;

const disputeDetail = dispute.extend({ lines: z.array(deliveryLine.extend({ contestedQty: z.int() })) });
export type DisputeDetail = z.infer<typeof disputeDetail>;

const decision = {
  method: 'POST',
  roles: who.admin,
  ownerOnly: true,
  input: z.object({ reason: field.reason }),
  output: dispute,
} as const;

export const disputeRoutes = {
  list: route({
    method: 'GET',
    path: '/disputes',
    summary: 'Contested shortages, newest first',
    roles: who.traders,
    input: listQuery({ status: z.enum(disputeStatuses).optional() }),
    output: pageOf(dispute),
    topics: ['deliveries'],
  }),
  get: route({
    method: 'GET',
    path: '/disputes/:id',
    summary: "A contested shortage, with the buyer's reasons and photos",
    roles: who.traders,
    input: noInput,
    output: disputeDetail,
    topics: ['deliveries'],
  }),
  contest: route({
    method: 'POST',
    path: '/delivery-notes/:id/dispute',
    summary: "Contest a GRN's shortage, all of it unless lines are named, for the admin to decide",
    deed: phrase('Contested a shortage', 'कमी पर आपत्ति की'),
    roles: who.sellers,
    input: z.object({
      reason: field.reason,
      lines: field
        .lines(z.object({ productId: field.id, batchNo: batchNumber.default(''), qty: field.pieces.positive() }))
        .optional(),
    }),
    output: dispute,
  }),
  uphold: route({
    ...decision,
    path: '/disputes/:id/uphold',
    summary: 'Decide that the goods were short, so the credit stands',
    deed: phrase('Upheld a shortage', 'कमी सही मानी'),
  }),
  overturn: route({
    ...decision,
    path: '/disputes/:id/overturn',
    summary: "Decide that the goods did arrive: a debit note bills them again, and they enter the buyer's stock",
    deed: phrase('Overturned a shortage', 'कमी का दावा ख़ारिज किया'),
  }),
};

export const disputeRefusals = refusals(409, {
  nothingShort: () =>
    phrase('The buyer reported no shortage on this delivery', 'ख़रीदार ने इस डिलीवरी में कोई कमी नहीं बताई'),
  moreThanShort: (short: number) => phrase(`Only ${short} were reported short`, `केवल ${short} नग कम बताए गए थे`),
  alreadyContested: () => phrase('This shortage has already been contested', 'इस कमी पर पहले ही आपत्ति हो चुकी है'),
  alreadyDecided: () => phrase('This dispute has already been decided', 'इस विवाद का फ़ैसला हो चुका है'),
});
