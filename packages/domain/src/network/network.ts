import * as z from 'zod';
import { field, listQuery, noInput, orgTypes, pageOf, route } from '../core';

const selling = z.object({
  buyers: z.int(),
  /** Before tax, over the network's window. */
  sales: z.int(),
  /** On hand, at base prices. */
  stockValue: z.int(),
  daysOfCover: z.int().nullable(),
  /** Pieces sent, of those ordered, over orders that the seller has finished with. */
  fillRateBps: z.int().nullable(),
  /** The mean time from placing to receiving. */
  deliveryHours: z.int().nullable(),
  overdueFromBuyers: z.int(),
});
export type Selling = z.infer<typeof selling>;

const partner = z.object({
  id: z.string(),
  name: z.string(),
  type: z.enum(orgTypes),
  parentOrgId: z.string().nullable(),
  territory: z.string().nullable(),
  /** What it owes past the due date: to the caller, unless that is the admin or the partner itself. */
  overdue: z.int(),
  /** Null for a shop. */
  selling: selling.nullable(),
  /** A shop is judged by what it bought, before tax, over the network's window. Null for a seller. */
  buying: z.object({ purchases: z.int(), lastOrderAt: z.string().nullable() }).nullable(),
});
export type NetworkPartner = z.infer<typeof partner>;

const product = { id: z.string(), name: z.string(), sku: z.string(), caseSize: z.int() };

/** Pieces sold to each tier. Within a branch, nothing is sold to super stockists. */
const productFlow = z.object({
  ...product,
  superStockist: z.int(),
  distributor: z.int(),
  retailer: z.int(),
  /** How many more pieces went into the channel than came out of it. */
  piledUp: z.int(),
  /** The same at base price. */
  piledUpValue: z.int(),
});
export type ProductFlow = z.infer<typeof productFlow>;

const sellerCount = z.object({ id: z.string(), name: z.string(), type: z.enum(orgTypes), count: z.int() });
export type SellerCount = z.infer<typeof sellerCount>;

/** The admin reads the whole network and any part of it; a super stockist its own branch. */
const view = { method: 'GET', roles: ['admin', 'superStockist'] } as const;

/** The caller's own organisation unless given. */
const ofOrg = listQuery({ orgId: field.id.optional() });

export const networkRoutes = {
  partner: route({
    ...view,
    path: '/network/partners/:id',
    summary: "One organisation's stock, service and overdue money",
    input: noInput,
    output: partner.extend({ from: z.string() }),
    topics: ['partners'],
  }),
  buyers: route({
    ...view,
    path: '/network/partners',
    summary: "The same for each of an organisation's buyers, by name",
    input: ofOrg,
    output: pageOf(partner),
    topics: ['partners'],
  }),
  flow: route({
    ...view,
    path: '/network/products',
    summary: 'Primary against secondary sales below an organisation, with the largest pile-up first',
    input: ofOrg,
    output: pageOf(productFlow),
  }),
  runningOut: route({
    ...view,
    path: '/network/running-out',
    summary: 'Sellers in a branch, by how many of their products have under a week of cover',
    input: ofOrg,
    output: pageOf(sellerCount).extend({ countedHourly: z.boolean() }),
  }),
  cover: route({
    ...view,
    path: '/network/cover',
    summary: "Days of cover for each product that a seller sells, shortest first. A super stockist's is its own",
    input: ofOrg,
    output: pageOf(z.object({ ...product, available: z.int(), sold: z.int(), daysOfCover: z.int() })),
    topics: ['stock'],
  }),
  lapsedBySeller: route({
    ...view,
    path: '/network/lapsed',
    summary: 'Distributors in a branch, by how many of their shops have stopped ordering',
    input: ofOrg,
    output: pageOf(sellerCount),
  }),
  lapsedShops: route({
    ...view,
    roles: ['admin'],
    path: '/network/lapsed-shops',
    summary: 'The shops in a branch that have stopped ordering, by name',
    input: ofOrg,
    output: pageOf(
      z.object({
        id: z.string(),
        name: z.string(),
        territory: z.string().nullable(),
        phone: z.string().nullable(),
        sellerName: z.string(),
        lastOrderAt: z.string(),
      }),
    ),
  }),
};
