import * as z from 'zod';
import { productLabel } from '../catalog';
import { field, listQuery, noInput, orgTypes, pageOf, phrase, refusals, route, who } from '../core';
import { batchLabel, batchNumber } from '../stock';

const batch = productLabel.extend({ ...batchLabel.shape, recallId: z.string().nullable() });

/** Where a batch's pieces are, by the tier that holds them. */
const tierStock = z.object({ type: z.enum(orgTypes), holders: z.int(), held: z.int() });

const trace = batch.extend({ tiers: z.array(tierStock), inTransit: z.int() });
export type BatchTrace = z.infer<typeof trace>;

const holder = z.object({
  id: z.string(),
  name: z.string(),
  type: z.enum(orgTypes),
  phone: z.string().nullable(),
  sellerName: z.string().nullable(),
  /** Saleable or not. A shop's figure ignores what it has sold without recording it. */
  held: z.int(),
  inTransit: z.int(),
  received: z.int(),
  /** Sent back up the chain. */
  returned: z.int(),
});
export type BatchHolder = z.infer<typeof holder>;

const recall = batch.omit({ recallId: true }).extend({
  id: z.string(),
  reason: z.string(),
  at: z.string(),
  /** What the caller's own organisation holds. */
  held: z.int(),
  /** Pieces with partners or on the road, when recalled and now. Only the admin sees the whole network's. */
  progress: z.object({ outAtStart: z.int(), outNow: z.int() }).nullable(),
});
export type Recall = z.infer<typeof recall>;

const whichBatch = { productId: field.id, batchNo: batchNumber.min(1) };

export const recallRoutes = {
  batches: route({
    method: 'GET',
    path: '/batches',
    summary: 'Find a batch by its number or product',
    roles: who.admin,
    input: listQuery({}),
    output: pageOf(batch),
    topics: ['stock', 'recalls'],
  }),
  trace: route({
    method: 'GET',
    path: '/batches/trace',
    summary: 'How much of a batch each tier holds',
    roles: who.admin,
    input: z.object(whichBatch),
    output: trace,
    topics: ['stock', 'recalls'],
  }),
  holders: route({
    method: 'GET',
    path: '/batches/holders',
    summary: 'Who holds or has received a batch, down to each shop. A seller sees itself, and what it sent its buyers',
    roles: who.sellers,
    input: listQuery({ ...whichBatch, type: z.enum(orgTypes).optional(), holding: field.flag.optional() }),
    output: pageOf(holder),
    topics: ['stock', 'deliveries', 'recalls'],
  }),
  start: route({
    method: 'POST',
    path: '/recalls',
    summary: 'Block a batch from sale at every tier, and tell all who hold it',
    deed: phrase('Recalled a batch', 'बैच वापस मँगाया'),
    roles: who.admin,
    ownerOnly: true,
    input: z.object({ ...whichBatch, reason: field.reason }),
    output: recall,
  }),
  list: route({
    method: 'GET',
    path: '/recalls',
    summary: 'Recalls, newest first: all for the admin, and for a partner those of batches that reached it',
    roles: who.traders,
    input: listQuery({}),
    output: pageOf(recall),
    topics: ['stock', 'recalls'],
  }),
  get: route({
    method: 'GET',
    path: '/recalls/:id',
    summary: 'A recall, and how much has come back',
    roles: who.traders,
    input: noInput,
    output: recall,
    topics: ['stock', 'recalls'],
  }),
};

export const recallRefusals = refusals(409, {
  alreadyRecalled: (batchNo: string) =>
    phrase(`Batch ${batchNo} is already recalled`, `बैच ${batchNo} पहले ही वापस मँगाया जा चुका है`),
});
