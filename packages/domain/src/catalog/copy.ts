import * as z from 'zod';
import { field, listQuery, pageOf, partnerTypes, route, who } from '../core';
import { offer } from '../pricing';
import { catalogItem } from './catalog';
import { STOCK_BUCKETS } from './stock-digest';

// The offline catalog comes in three parts, so that a rep holds the products once and not once for each shop: the
// range of a tier, the stock of a seller, and the counter of a buyer.

export const PRODUCTS_A_SYNC = 2_000;
const MAX_SCHEMES_HELD = 5_000;

/** `price` is the tier's, and `taxRateBps` holds before all `taxChanges`. */
const rangeProduct = catalogItem.omit({ productId: true, available: true, offers: true }).extend({
  id: z.string(),
  active: z.boolean(),
  taxChanges: z.array(z.object({ from: z.string(), rateBps: z.int() })).nullable(),
});
export type RangeProduct = z.infer<typeof rangeProduct>;

const rangeScheme = z.object({
  revision: z.string(),
  offer,
  endAt: z.string(),
  territories: z.array(z.string()).nullable(),
  productIds: z.array(z.string()),
});
export type RangeScheme = z.infer<typeof rangeScheme>;

/** All that is a buyer's own in the price of an order. */
const counter = z.object({
  id: z.string(),
  name: z.string(),
  tier: z.enum(partnerTypes),
  territory: z.string().nullable(),
  sellerOrgId: z.string(),
  interState: z.boolean(),
  creditLimit: z.int(),
  exposure: z.int(),
  ownPrices: z.record(z.string(), z.int()),
});
export type Counter = z.infer<typeof counter>;

export const copyRoutes = {
  range: route({
    method: 'POST',
    path: '/catalog/range',
    summary: "A tier's products and schemes that changed since a device last asked. It changes nothing",
    roles: who.everyone,
    input: z.object({
      tier: z.enum(partnerTypes),
      /** The `position` of the last answer. */
      after: field.text(300).optional(),
      heldSchemes: z.array(field.id).max(MAX_SCHEMES_HELD).default([]),
    }),
    output: z.object({
      products: z.array(rangeProduct),
      position: z.string().optional(),
      hasMore: z.boolean(),
      /** The device is ahead of the server, as after a restore, and must drop the products that it holds. */
      startsOver: z.boolean(),
      /** The revisions now running, oldest scheme first. */
      running: z.array(z.string()),
      /** Those among them that the device lacks. */
      schemes: z.array(rangeScheme),
    }),
    topics: ['products', 'schemes'],
  }),
  stock: route({
    method: 'POST',
    path: '/catalog/stock',
    summary: "A seller's available quantities, in the buckets that differ from a device's. It changes nothing",
    roles: who.everyone,
    input: z.object({ sellerOrgId: field.id, digests: z.array(z.int()).length(STOCK_BUCKETS) }),
    output: z.object({ buckets: z.array(z.int()), available: z.record(z.string(), z.int()) }),
    topics: ['availability', 'stock'],
  }),
  counter: route({
    method: 'GET',
    path: '/catalog/counter',
    summary: "A buyer's seller, own prices and credit, for pricing its cart offline",
    roles: who.everyone,
    input: z.object({ buyerOrgId: field.id.optional() }),
    output: counter,
    topics: ['products', 'partners', 'receivables', 'orders'],
  }),
  counters: route({
    method: 'GET',
    path: '/catalog/counters',
    summary: "The same for each shop of a rep's territory",
    roles: who.rep,
    input: listQuery({}),
    output: pageOf(counter),
    topics: ['products', 'partners'],
  }),
};
