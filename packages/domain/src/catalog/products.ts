import * as z from 'zod';
import { because, field, formatAmount, listQuery, noInput, pageOf, phrase, refusals, route, who } from '../core';

/** Null means the base price. */
export const tierPrices = z.object({
  superStockist: field.paise.nullish(),
  distributor: field.paise.nullish(),
  retailer: field.paise.nullish(),
});
export type TierPrices = z.infer<typeof tierPrices>;

export const productFilters = { brand: field.text(60).optional(), category: field.text(60).optional() };

export const productFields = z.object({
  sku: field.text(40),
  name: field.text(200),
  unit: field.text(20),
  basePrice: field.paise,
  taxRateBps: field.rateBps,
  hsn: z
    .string()
    .trim()
    .refine(
      (hsn) => /^(\d\d){2,4}$/.test(hsn),
      because('An HSN code has 4, 6 or 8 digits', 'HSN कोड 4, 6 या 8 अंकों का होता है'),
    )
    .nullish(),
  /** Pieces in a case. */
  caseSize: z.int().min(1).max(10_000).optional(),
  mrp: field.paise.nullish(),
  brand: field.text(60).nullish(),
  category: field.text(60).nullish(),
  barcode: field.text(40).nullish(),
  /** An upload's id. */
  pictureId: field.id.nullish(),
  tracksBatches: z.boolean().optional(),
  active: z.boolean().optional(),
  /** Replaces them all. */
  tierPrices: tierPrices.optional(),
});

/** SKUs are unique whatever their case. */
export const skuKeyOf = (sku: string): string => sku.toUpperCase();

/** How a line of any document names its product. */
export const productLabel = z.object({
  productId: z.string(),
  sku: z.string(),
  name: z.string(),
  unit: z.string(),
  caseSize: z.int(),
});

export const product = productLabel.omit({ productId: true }).extend({
  id: z.string(),
  basePrice: z.int(),
  /** The rate in force today. */
  taxRateBps: z.int(),
  hsn: z.string().nullable(),
  mrp: z.int().nullable(),
  brand: z.string().nullable(),
  category: z.string().nullable(),
  barcode: z.string().nullable(),
  pictureId: z.string().nullable(),
  tracksBatches: z.boolean(),
  active: z.boolean(),
});
export type Product = z.infer<typeof product>;

export const productRoutes = {
  create: route({
    method: 'POST',
    path: '/products',
    summary: 'Add a product',
    deed: phrase('Added a product', 'उत्पाद जोड़ा'),
    roles: who.admin,
    ownerOnly: true,
    input: productFields,
    output: product,
  }),
  update: route({
    method: 'PATCH',
    path: '/products/:id',
    summary: 'Change a product',
    deed: phrase('Changed a product', 'उत्पाद बदला'),
    roles: who.admin,
    ownerOnly: true,
    input: productFields.partial().extend({
      /** The first day of a new `taxRateBps`; today unless given. */
      taxRateFrom: field.date.optional(),
    }),
    output: product,
  }),
  list: route({
    method: 'GET',
    path: '/products',
    summary: "Products, by name. A partner is given its tier's price as the base price",
    roles: who.traders,
    input: listQuery({ ...productFilters, active: field.flag.optional() }),
    output: pageOf(product),
    topics: ['products'],
  }),
  groups: route({
    method: 'GET',
    path: '/product-groups',
    summary: 'The brands and categories in use',
    roles: who.traders,
    input: noInput,
    output: z.object({ brands: z.array(z.string()), categories: z.array(z.string()) }),
    topics: ['products'],
  }),
};

export const productRefusals = refusals(409, {
  skuTaken: (sku: string) => phrase(`Another product has the SKU ${sku}`, `SKU ${sku} किसी और उत्पाद का है`),
  barcodeTaken: (name: string) => phrase(`${name} has this barcode`, `यह बारकोड ${name} का है`),
  aboveMrp: (mrp: number) =>
    phrase(`With GST this is above the MRP of ${formatAmount(mrp)}`, `GST के साथ यह MRP ${formatAmount(mrp)} से ज़्यादा है`),
  ownPriceAboveMrp: (buyer: string) =>
    phrase(
      `The own price of ${buyer} would be above the MRP. Lower it first`,
      `${buyer} का अपना दाम MRP से ज़्यादा हो जाएगा। पहले उसे घटाएँ`,
    ),
});
