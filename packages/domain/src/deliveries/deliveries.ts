import * as z from 'zod';
import { productLabel } from '../catalog';
import { field, formatAmount, listQuery, noInput, pageOf, phrase, refusals, route, who, type Phrase } from '../core';
import { partyNames } from '../receivables';
import { batchLabel, batchNumber, saleableBatch } from '../stock';

export const noteStatuses = ['Dispatched', 'Received', 'ReceivedWithShortage', 'TakenBack'] as const;
export type NoteStatus = (typeof noteStatuses)[number];

export const noteStatusNames: Record<NoteStatus, Phrase> = {
  Dispatched: phrase('Dispatched', 'भेजा गया'),
  Received: phrase('Received', 'मिल गया'),
  ReceivedWithShortage: phrase('Received with shortage', 'कमी के साथ मिला'),
  TakenBack: phrase('Taken back', 'वापस लिया गया'),
};

export const deliveryNote = z.object({
  id: z.string(),
  number: z.string(),
  status: z.enum(noteStatuses),
  orderId: z.string(),
  invoiceId: z.string(),
  buyerOrgId: z.string(),
  sellerOrgId: z.string(),
  dispatchedAt: z.string(),
});
export type DeliveryNote = z.infer<typeof deliveryNote>;

const namedNote = deliveryNote.extend({
  ...partyNames,
  receivedAt: z.string().nullable(),
  /** The seller posted its GRN. */
  receivedOnBehalf: z.boolean(),
});

/** One batch of one product. */
export const deliveryLine = productLabel.extend(batchLabel.shape).extend({
  sentQty: z.int(),
  receivedQty: z.int(),
  shortQty: z.int(),
  refusedQty: z.int(),
  shortageReason: z.string().nullable(),
  photoId: z.string().nullable(),
});
export type DeliveryLine = z.infer<typeof deliveryLine>;

const deliveryDetail = namedNote.extend({
  receivedByName: z.string().nullable(),
  disputeId: z.string().nullable(),
  lines: z.array(deliveryLine),
});
export type DeliveryDetail = z.infer<typeof deliveryDetail>;

const dispatchPlan = z.object({
  number: z.string(),
  buyerName: z.string(),
  /** Whether its invoice can need an e-invoice. */
  buyerIsRegistered: z.boolean(),
  lines: z.array(
    productLabel.extend({
      left: z.int(),
      /** Those that may go at the order's price, earliest expiry first. */
      batches: z.array(saleableBatch),
    }),
  ),
});
export type DispatchPlan = z.infer<typeof dispatchPlan>;

export const deliveryRoutes = {
  list: route({
    method: 'GET',
    path: '/delivery-notes',
    summary: 'Delivery notes, newest first',
    roles: who.everyone,
    input: listQuery({
      orderId: field.id.optional(),
      status: z.enum(noteStatuses).optional(),
      direction: z.enum(['incoming', 'outgoing']).optional(),
    }),
    output: pageOf(namedNote),
    topics: ['deliveries'],
  }),
  get: route({
    method: 'GET',
    path: '/delivery-notes/:id',
    summary: 'A delivery note with what was sent and received',
    roles: who.everyone,
    input: noInput,
    output: deliveryDetail,
    topics: ['deliveries'],
  }),
  plan: route({
    method: 'GET',
    path: '/orders/:id/dispatch-plan',
    summary: 'What is left to send of an order, and the batches that it can come from',
    roles: who.sellers,
    input: noInput,
    output: dispatchPlan,
    topics: ['orders', 'stock'],
  }),
  dispatch: route({
    method: 'POST',
    path: '/orders/:id/delivery-notes',
    summary:
      'Send goods, which issues their invoice. Quantities count free pieces too. Unless batches are named, the earliest expiry goes first',
    deed: phrase('Dispatched goods', 'माल भेजा'),
    roles: who.sellers,
    input: z.object({
      lines: field.lines(
        z.object({
          productId: field.id,
          qty: field.pieces.positive(),
          batches: z
            .array(z.object({ batchNo: batchNumber, pieces: field.pieces.positive() }))
            .min(1)
            .max(200)
            .optional(),
        }),
      ),
    }),
    output: deliveryNote,
  }),
  receive: route({
    method: 'POST',
    path: '/delivery-notes/:id/grn',
    summary:
      'Post what arrived, as the buyer or as the seller on its behalf. Short and refused pieces are credited at once',
    deed: phrase('Received goods', 'माल प्राप्त किया'),
    roles: who.traders,
    input: z.object({
      lines: z
        .array(
          z.object({
            productId: field.id,
            /** Left out, the line counts all the product's batches. */
            batchNo: batchNumber.optional(),
            receivedQty: field.pieces,
            /** Pieces that came and were sent back. The rest of what was not received is short. */
            refusedQty: field.pieces.optional(),
            shortageReason: field.anyText(500).nullish(),
            /** An upload that shows the shortage. */
            photoId: field.id.nullish(),
          }),
        )
        .min(1)
        .max(10_000),
    }),
    output: deliveryNote,
  }),
  takeBack: route({
    method: 'POST',
    path: '/delivery-notes/:id/take-back',
    summary: 'Take back a refused or mistaken delivery whole, before its GRN. Its invoice is credited in full',
    deed: phrase('Took a delivery back', 'डिलीवरी वापस ली'),
    roles: who.sellers,
    ownerOnly: true,
    input: z.object({ reason: field.reason }),
    output: deliveryNote,
  }),
};

export const deliveryRefusals = {
  ...refusals(400, {
    shortageNeedsReason: () => phrase('Give a reason for the shortage', 'कमी का कारण लिखें'),
    everyLineOnce: () => phrase('Enter each product on the delivery note once', 'डिलीवरी नोट का हर उत्पाद एक बार लिखें'),
  }),
  ...refusals(409, {
    alreadyReceived: () => phrase('This delivery has already been received', 'यह डिलीवरी पहले ही मिल चुकी है'),
    alreadyTakenBack: () => phrase('This delivery was taken back', 'यह डिलीवरी वापस ली जा चुकी है'),
    moreThanSent: (sent: number) => phrase(`Only ${sent} were sent`, `केवल ${sent} नग भेजे गए थे`),
    billedAboveMrp: (name: string, mrp: number) =>
      phrase(
        `${name} would be billed above its MRP of ${formatAmount(mrp)}`,
        `${name} का बिल उसकी MRP ${formatAmount(mrp)} से ऊपर बनेगा`,
      ),
  }),
};
