import * as z from 'zod';
import { done, field, listQuery, noInput, pageOf, phrase, route, who } from '../core';
import { product, productLabel, tierPrices } from './products';

const pricedProduct = product.extend({ tierPrices });
export type PricedProduct = z.infer<typeof pricedProduct>;

const ownPrice = productLabel.extend({ price: z.int(), tierPrice: z.int(), mrp: z.int().nullable() });
export type OwnPrice = z.infer<typeof ownPrice>;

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
  listOwn: route({
    method: 'GET',
    path: '/own-prices',
    summary: "The prices that one buyer has in place of its tier's",
    roles: who.sellers,
    input: listQuery({ buyerOrgId: field.id }),
    output: pageOf(ownPrice),
    topics: ['products'],
  }),
  setOwn: route({
    method: 'PUT',
    path: '/own-prices',
    summary: "Give a buyer its own price for a product, as its seller or the admin. Null returns it to its tier's",
    deed: phrase("Set a buyer's own price", 'ख़रीदार का अपना दाम तय किया'),
    roles: who.sellers,
    ownerOnly: true,
    input: z.object({ buyerOrgId: field.id, productId: field.id, price: field.paise.nullable() }),
    output: done,
  }),
};
