import * as z from 'zod';
import { productLabel } from '../catalog';
import { field, listQuery, noInput, pageOf, phrase, refusals, route, who, type Phrase } from '../core';
import { offer } from '../pricing';
import { orderStatuses } from './status';

export const orderKinds = ['primary', 'secondary'] as const;
export type OrderKind = (typeof orderKinds)[number];

/** Who entered an order: the buyer itself, its rep, or its seller from a call or at the counter. */
export const orderChannels = ['app', 'rep', 'phone', 'counter'] as const;
export type OrderChannel = (typeof orderChannels)[number];

export const orderChannelNames: Record<OrderChannel, Phrase> = {
  app: phrase('By the buyer', 'ख़रीदार ने ख़ुद'),
  rep: phrase('By the rep', 'प्रतिनिधि ने'),
  phone: phrase('Phone order', 'फ़ोन ऑर्डर'),
  counter: phrase('Counter order', 'काउंटर ऑर्डर'),
};

export const totals = z.object({ subtotal: z.int(), tax: z.int(), total: z.int() });

export const pricedLine = z.object({
  productId: z.string(),
  qty: z.int(),
  freeQty: z.int(),
  price: z.int(),
  discount: z.int(),
  tax: z.int(),
});

const orderHead = totals.extend({
  id: z.string(),
  number: z.string(),
  kind: z.enum(orderKinds),
  status: z.enum(orderStatuses),
  buyerOrgId: z.string(),
  sellerOrgId: z.string(),
  placedByUserId: z.string(),
  channel: z.enum(orderChannels),
  createdAt: z.string(),
});

export const order = orderHead.extend({ lines: z.array(pricedLine) });
export type Order = z.infer<typeof order>;

const namedHead = orderHead.extend({ buyerName: z.string(), sellerName: z.string(), shortOfStock: z.boolean() });

export const orderSummary = namedHead.extend(order.shape);
export type OrderSummary = z.infer<typeof orderSummary>;

export const orderDetail = namedHead.extend({
  lines: z.array(
    pricedLine.extend(productLabel.shape).extend({
      sentPieces: z.int(),
      taxRateBps: z.int(),
      /** What the buyer asked for, where the seller lowered it. */
      askedQty: z.int().nullable(),
      schemeId: z.string().nullable(),
      /** As they stood when it was placed. */
      offers: z.array(offer),
    }),
  ),
  interState: z.boolean(),
  timeline: z.array(
    z.object({
      status: z.enum(orderStatuses),
      at: z.string(),
      byName: z.string().nullable(),
      note: z.string().nullable(),
    }),
  ),
});
export type OrderDetail = z.infer<typeof orderDetail>;

export const MAX_DETAILS_AT_ONCE = 25;

const withReason = z.object({ reason: field.reason });

export const orderRoutes = {
  list: route({
    method: 'GET',
    path: '/orders',
    summary: 'Orders, newest first',
    roles: who.everyone,
    input: listQuery({
      kind: z.enum(orderKinds).optional(),
      direction: z.enum(['incoming', 'outgoing']).optional(),
      status: z.enum(orderStatuses).optional(),
      buyerOrgId: field.id.optional(),
      /** Only those with something left to approve or send. */
      open: field.flag.optional(),
      /** False leaves each order's `lines` empty. */
      withLines: field.flag.default(true),
    }),
    output: pageOf(orderSummary),
    topics: ['orders'],
  }),
  get: route({
    method: 'GET',
    path: '/orders/:id',
    summary: 'An order with its lines and timeline',
    roles: who.everyone,
    input: noInput,
    output: orderDetail,
    topics: ['orders'],
  }),
  details: route({
    method: 'POST',
    path: '/orders/details',
    summary: 'Several orders with their lines and timelines, for reading offline. It changes nothing',
    roles: who.everyone,
    input: z.object({ ids: z.array(field.id).min(1).max(MAX_DETAILS_AT_ONCE) }),
    output: z.object({ orders: z.array(orderDetail) }),
    topics: ['orders'],
  }),
  approve: route({
    method: 'POST',
    path: '/orders/:id/approve',
    summary: 'Approve an order, which reserves its stock. `lines` lowers quantities first, and 0 drops a line',
    deed: phrase('Approved an order', 'ऑर्डर स्वीकृत किया'),
    roles: who.sellers,
    input: z.object({ lines: field.lines(z.object({ productId: field.id, qty: field.pieces })).optional() }),
    output: order,
  }),
  reject: route({
    method: 'POST',
    path: '/orders/:id/reject',
    summary: 'Reject a placed order',
    deed: phrase('Rejected an order', 'ऑर्डर अस्वीकार किया'),
    roles: who.sellers,
    input: withReason,
    output: order,
  }),
  cancel: route({
    method: 'POST',
    path: '/orders/:id/cancel',
    summary: 'Cancel an order: the buyer while it is placed, the seller until something is sent',
    deed: phrase('Cancelled an order', 'ऑर्डर रद्द किया'),
    roles: who.everyone,
    input: withReason,
    output: order,
  }),
  close: route({
    method: 'POST',
    path: '/orders/:id/close',
    summary: 'Close the unsent rest of an order, freeing its stock and credit',
    deed: phrase('Closed an order short', 'ऑर्डर अधूरा बंद किया'),
    roles: who.sellers,
    input: withReason,
    output: order,
  }),
};

export const orderRefusals = refusals(409, {
  notOnOrder: () => phrase('This product is not on the order', 'यह उत्पाद ऑर्डर में नहीं है'),
  moreThanAsked: (asked: number) => phrase(`Only ${asked} were ordered`, `केवल ${asked} का ऑर्डर है`),
  nothingLeft: () => phrase('Keep at least one line, or reject the order', 'कम से कम एक पंक्ति रखें, या ऑर्डर अस्वीकार करें'),
  moreThanOrdered: (left: number) => phrase(`Only ${left} left to send`, `भेजने को केवल ${left} बाक़ी हैं`),
});
