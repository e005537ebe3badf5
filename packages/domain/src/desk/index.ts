import * as z from 'zod';
import { field, limits, noInput, phrase, route, who } from '../core';

export const MAX_ORDERS_A_RUN = limits.pageSize;

const sent = z.object({ noteId: z.string(), invoiceId: z.string() });

const deskResult = z.object({
  orderId: z.string(),
  /** Null for an order that is not the caller's, as is `buyerName`. */
  number: z.string().nullable(),
  buyerName: z.string().nullable(),
  /** Null unless it was dispatched, as is `noteId`. */
  invoiceId: z.string().nullable(),
  noteId: z.string().nullable(),
  /** Why it was left as it was. */
  problem: z.object({ code: z.string(), message: z.string() }).nullable(),
});
export type DeskResult = z.infer<typeof deskResult>;

export const deskRoutes = {
  send: route({
    method: 'POST',
    path: '/orders/:id/send',
    summary: 'Approve an order if it is still placed, and dispatch all that is left of it, or do neither',
    deed: phrase('Sent an order from the billing desk', 'बिलिंग डेस्क से ऑर्डर भेजा'),
    roles: who.sellers,
    input: noInput,
    output: sent,
  }),
  run: route({
    method: 'POST',
    path: '/desk/runs',
    summary: 'Approve, or approve and dispatch, many orders, oldest first. One that is refused does not stop the rest',
    roles: who.sellers,
    input: z.object({
      orderIds: z.array(field.id).min(1).max(MAX_ORDERS_A_RUN),
      upTo: z.enum(['approve', 'dispatch']).default('dispatch'),
    }),
    output: z.object({ results: z.array(deskResult) }),
  }),
};
