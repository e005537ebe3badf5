import * as z from 'zod';
import { productLabel } from '../catalog';
import { because, field, limits, listQuery, pageOf, phrase, refusals, route, who } from '../core';
import { stockLevels } from './levels';

/** The batch of stock that has no batch number. */
export const UNNAMED_BATCH = '';

export const ledgerTypes = ['GRN', 'Dispatch', 'Adjust', 'Return'] as const;
export type LedgerType = (typeof ledgerTypes)[number];

export const adjustmentReasons = ['opening', 'production', 'count', 'damage', 'expiry', 'counterSale'] as const;
export type AdjustmentReason = (typeof adjustmentReasons)[number];

export const stockItem = productLabel.extend({
  onHand: z.int(),
  reserved: z.int(),
  available: z.int(),
  unsaleable: z.int(),
  reorderLevel: z.int(),
  level: z.enum(stockLevels),
});
export type StockItem = z.infer<typeof stockItem>;

const signedPieces = z
  .int()
  .min(-limits.piecesPerLine)
  .max(limits.piecesPerLine)
  .refine((qty) => qty !== 0, because('Enter a change other than 0', '0 के अलावा कोई बदलाव लिखें'));

const owner = { orgId: field.id.optional() };

const ledgerEntry = z.object({
  id: z.string(),
  qty: z.int(),
  type: z.enum(ledgerTypes),
  reason: z.enum(adjustmentReasons).nullable(),
  unsaleableQty: z.int(),
  refId: z.string(),
  at: z.string(),
  byName: z.string().nullable(),
});

export const stockRoutes = {
  get: route({
    method: 'GET',
    path: '/stock/:productId',
    summary: 'The stock of one product',
    roles: who.traders,
    input: z.object(owner),
    output: stockItem,
    topics: ['stock'],
  }),
  ledger: route({
    method: 'GET',
    path: '/stock/:productId/ledger',
    summary: "A product's movements, newest first",
    roles: who.traders,
    input: listQuery(owner),
    output: pageOf(ledgerEntry),
    topics: ['stock'],
  }),
  setReorderLevel: route({
    method: 'PATCH',
    path: '/stock/:productId',
    summary: 'Set the level at which a product counts as low',
    deed: phrase('Set a reorder level', 'रीऑर्डर स्तर तय किया'),
    roles: who.traders,
    ownerOnly: true,
    input: z.object({ ...owner, reorderLevel: field.pieces }),
    output: stockItem,
  }),
  list: route({
    method: 'GET',
    path: '/stock',
    summary: "The caller's own stock; the admin may name any partner's",
    roles: who.traders,
    input: listQuery({ orgId: field.id.optional(), level: z.enum(stockLevels).optional() }),
    output: pageOf(stockItem),
    topics: ['stock'],
  }),
  adjust: route({
    method: 'POST',
    path: '/stock/adjustments',
    summary: 'Bring stock in, or correct it',
    deed: phrase('Adjusted stock', 'स्टॉक समायोजित किया'),
    roles: who.traders,
    ownerOnly: true,
    input: z.object({
      orgId: field.id,
      reason: z.enum(adjustmentReasons),
      lines: field.lines(z.object({ productId: field.id, qty: signedPieces })),
    }),
    output: z.object({ id: z.string() }),
  }),
};

export const stockRefusals = refusals(409, {
  notEnoughStock: (name: string, available: number) =>
    phrase(`Only ${available} of ${name} available`, `${name} के केवल ${available} नग उपलब्ध हैं`),
  belowZero: (name: string, onHand: number) =>
    phrase(`Only ${onHand} of ${name} on hand`, `${name} के केवल ${onHand} नग स्टॉक में हैं`),
});
