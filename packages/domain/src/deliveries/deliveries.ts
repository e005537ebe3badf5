import * as z from 'zod';
import { productLabel } from '../catalog';
import { field, listQuery, noInput, pageOf, phrase, refusals, route, who } from '../core';

export const noteStatuses = ['Dispatched', 'Received', 'ReceivedWithShortage'] as const;
export type NoteStatus = (typeof noteStatuses)[number];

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
  buyerName: z.string(),
  sellerName: z.string(),
  receivedAt: z.string().nullable(),
});

const deliveryDetail = namedNote.extend({
  lines: z.array(
    productLabel.extend({
      sentQty: z.int(),
      receivedQty: z.int(),
      shortageReason: z.string().nullable(),
      photoId: z.string().nullable(),
    }),
  ),
});
export type DeliveryDetail = z.infer<typeof deliveryDetail>;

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
  dispatch: route({
    method: 'POST',
    path: '/orders/:id/delivery-notes',
    summary: 'Send goods, which issues their invoice. Quantities count free pieces too',
    deed: phrase('Dispatched goods', 'माल भेजा'),
    roles: who.sellers,
    input: z.object({ lines: field.productLines }),
    output: deliveryNote,
  }),
  receive: route({
    method: 'POST',
    path: '/delivery-notes/:id/grn',
    summary: 'Post what arrived. A shortage is credited at once',
    deed: phrase('Received goods', 'माल प्राप्त किया'),
    roles: who.traders,
    input: z.object({
      lines: field.lines(
        z.object({
          productId: field.id,
          receivedQty: field.pieces,
          shortageReason: field.anyText(500).nullish() /** An upload that shows the shortage. */,
          photoId: field.id.nullish(),
        }),
      ),
    }),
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
    moreThanSent: (sent: number) => phrase(`Only ${sent} were sent`, `केवल ${sent} नग भेजे गए थे`),
  }),
};
