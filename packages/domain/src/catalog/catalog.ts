import * as z from 'zod';
import { field, listQuery, pageOf, route, who } from '../core';
import { offer } from '../pricing';
import { productFilters, productLabel } from './products';

export const catalogItem = productLabel.extend({
  price: z.int(),
  taxRateBps: z.int(),
  mrp: z.int().nullable(),
  brand: z.string().nullable(),
  category: z.string().nullable(),
  barcode: z.string().nullable(),
  pictureId: z.string().nullable(),
  /** At the buyer's seller. */
  available: z.int(),
  offers: z.array(offer),
});
export type CatalogItem = z.infer<typeof catalogItem>;

/** A page leaves out what a product lacks, and names its schemes without repeating their terms on every row. */
const catalogRow = catalogItem.omit({ offers: true }).extend({
  mrp: z.int().optional(),
  brand: z.string().optional(),
  category: z.string().optional(),
  barcode: z.string().optional(),
  pictureId: z.string().optional(),
  schemeIds: z.array(z.string()),
});
export type CatalogRow = z.infer<typeof catalogRow>;

export const catalogRoutes = {
  list: route({
    method: 'GET',
    path: '/catalog',
    summary:
      "What a buyer can order, at its own price and with its seller's stock. `q` forgives a typo and takes a barcode",
    roles: who.everyone,
    input: listQuery({
      buyerOrgId: field.id.optional(),
      ...productFilters,
      inStock: field.flag.optional(),
      onScheme: field.flag.optional(),
    }),
    output: pageOf(catalogRow),
    topics: ['products', 'schemes', 'availability'],
  }),
};
