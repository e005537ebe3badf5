import * as z from 'zod';
import { productLabel } from '../catalog';
import { because, field, limits, listQuery, pageOf, phrase, route, who, type Phrase } from '../core';
import { batchLabel, batchNumber, UNNAMED_BATCH } from './batches';
import { stockLevels } from './levels';

export const ledgerTypes = ['GRN', 'Dispatch', 'Adjust', 'Return'] as const;
export type LedgerType = (typeof ledgerTypes)[number];

export const adjustmentReasons = ['opening', 'production', 'count', 'damage', 'expiry', 'counterSale'] as const;

export const ledgerReasons = [...adjustmentReasons, 'recall', 'writeOff'] as const;
export type LedgerReason = (typeof ledgerReasons)[number];

export const ledgerWords: Record<LedgerType | LedgerReason, Phrase> = {
  GRN: phrase('Goods received', 'माल मिला'),
  Dispatch: phrase('Dispatched', 'भेजा गया'),
  Adjust: phrase('Adjusted', 'सुधारा गया'),
  Return: phrase('Returned', 'वापसी'),
  opening: phrase('Opening stock', 'शुरुआती स्टॉक'),
  production: phrase('Production', 'उत्पादन'),
  count: phrase('Stock count', 'गिनती'),
  damage: phrase('Damage', 'टूट-फूट'),
  expiry: phrase('Expiry', 'एक्सपायरी'),
  counterSale: phrase('Counter sale', 'काउंटर बिक्री'),
  recall: phrase('Recalled', 'वापस मँगाया'),
  writeOff: phrase('Written off', 'बट्टे खाते में'),
};

export const stockItem = productLabel.extend({
  onHand: z.int(),
  reserved: z.int(),
  available: z.int(),
  unsaleable: z.int(),
  reorderLevel: z.int(),
  level: z.enum(stockLevels),
  tracksBatches: z.boolean(),
});
export type StockItem = z.infer<typeof stockItem>;

export const stockBatch = productLabel.extend({
  ...batchLabel.shape,
  recalled: z.boolean(),
  onHand: z.int(),
  unsaleable: z.int(),
});
export type StockBatch = z.infer<typeof stockBatch>;

export const batchViews = ['held', 'nearExpiry', 'unsaleable', 'countable'] as const;

const signedPieces = z
  .int()
  .min(-limits.piecesPerLine)
  .max(limits.piecesPerLine)
  .refine((qty) => qty !== 0, because('Enter a change other than 0', '0 के अलावा कोई बदलाव लिखें'));

const owner = { orgId: field.id.optional() };

const inBatch = { productId: field.id, batchNo: batchNumber.default(UNNAMED_BATCH) };
const printedOnPack = { expiry: field.date.nullish(), mrp: field.positivePaise.nullish() };
const posted = z.object({ id: z.string() });

const ledgerEntry = z.object({
  id: z.string(),
  batchNo: z.string(),
  qty: z.int(),
  type: z.enum(ledgerTypes),
  reason: z.enum(ledgerReasons).nullable(),
  unsaleableQty: z.int(),
  refId: z.string(),
  /** Set for goods that came back against no invoice. Any other return's `refId` is its invoice. */
  returnId: z.string().nullable(),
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
      lines: field.lines(
        z.object({ productId: field.id, qty: signedPieces, batchNo: batchNumber.optional(), ...printedOnPack }),
      ),
    }),
    output: posted,
  }),
  batches: route({
    method: 'GET',
    path: '/stock/batches',
    summary: 'Stock by batch: all that is held, what is near its expiry, what is unsaleable, or a sheet to count',
    roles: who.traders,
    input: listQuery({ ...owner, productId: field.id.optional(), view: z.enum(batchViews).optional() }),
    output: pageOf(stockBatch),
    topics: ['stock'],
  }),
  count: route({
    method: 'POST',
    path: '/stock/counts',
    summary: 'Post the differences of a stock count. It is refused if the books no longer show what was `expected`',
    deed: phrase('Posted a stock count', 'स्टॉक की गिनती दर्ज की'),
    roles: who.traders,
    ownerOnly: true,
    input: z.object({
      ...owner,
      lines: field.lines(z.object({ ...inBatch, expected: z.int().nonnegative(), counted: z.int().min(0).max(1e9) })),
    }),
    output: posted.extend({ differences: z.int() }),
  }),
  writeOff: route({
    method: 'POST',
    path: '/stock/write-offs',
    summary: 'Take unsaleable stock off the books',
    deed: phrase('Wrote off stock', 'स्टॉक बट्टे खाते में डाला'),
    roles: who.traders,
    ownerOnly: true,
    input: z.object({ ...owner, lines: field.lines(z.object({ ...inBatch, qty: field.pieces.positive() })) }),
    output: posted,
  }),
  correctBatch: route({
    method: 'PATCH',
    path: '/products/:productId/batch',
    summary: "Correct a batch's expiry or MRP, at every tier",
    deed: phrase('Corrected a batch', 'बैच सुधारा'),
    roles: who.admin,
    ownerOnly: true,
    input: z.object({ batchNo: batchNumber.min(1), ...printedOnPack }),
    output: batchLabel,
  }),
};
