import * as z from 'zod';
import { productLabel } from '../catalog';
import { field, listQuery, noInput, pageOf, phrase, refusals, route, who } from '../core';
import { orderStatuses } from './status';

export const orderKinds = ['primary', 'secondary'] as const;
export type OrderKind = (typeof orderKinds)[number];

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
  createdAt: z.string(),
});

export const order = orderHead.extend({ lines: z.array(pricedLine) });
export type Order = z.infer<typeof order>;

const namedHead = orderHead.extend({ buyerName: z.string(), sellerName: z.string(), shortOfStock: z.boolean() });

export const orderSummary = namedHead.extend(order.shape);

export const orderDetail = namedHead.extend({
  lines: z.array(pricedLine.extend(productLabel.shape).extend({ sentPieces: z.int(), taxRateBps: z.int() })),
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
  approve: route({
    method: 'POST',
    path: '/orders/:id/approve',
    summary: 'Approve an order, which reserves its stock',
    deed: phrase('Approved an order', 'ऑर्डर स्वीकृत किया'),
    roles: who.sellers,
    input: noInput,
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
  moreThanOrdered: (left: number) => phrase(`Only ${left} left to send`, `भेजने को केवल ${left} बाक़ी हैं`),
});
