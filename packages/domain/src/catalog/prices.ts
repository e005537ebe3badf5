import * as z from 'zod';
import { field, noInput, phrase, route, who } from '../core';
import { product } from './products';

/** Null means the base price. */
const tierPrices = z.object({
  superStockist: field.paise.nullish(),
  distributor: field.paise.nullish(),
  retailer: field.paise.nullish(),
});

const pricedProduct = product.extend({ tierPrices });
export type PricedProduct = z.infer<typeof pricedProduct>;

export const priceRoutes = {
  get: route({
    method: 'GET',
    path: '/products/:id',
    summary: 'A product with the price of each tier',
    roles: who.admin,
    input: noInput,
    output: pricedProduct,
    topics: ['products'],
  }),
  setTiers: route({
    method: 'PUT',
    path: '/products/:id/prices',
    summary: "Set a product's tier prices. A tier left out pays the base price",
    deed: phrase('Set tier prices', 'स्तर के दाम तय किए'),
    roles: who.admin,
    ownerOnly: true,
    input: tierPrices,
    output: pricedProduct,
  }),
};
