import * as z from 'zod';
import { because, field, listQuery, noInput, pageOf, partnerTypes, phrase, route, who, WHOLE_BPS } from '../core';
import { schemeTypes } from '../pricing';

const MAX_PRODUCTS = 20_000;

export const schemeFields = z.object({
  name: field.name,
  type: z.enum(schemeTypes),
  productIds: z.array(field.id).min(1).max(MAX_PRODUCTS),
  minQty: field.pieces.positive(),
  /** Basis points for `percent`, paise for `flat`. */
  value: field.paise.optional(),
  freeQty: field.pieces.optional(),
  startAt: field.instant,
  endAt: field.instant,
  orgTypes: z.array(z.enum(partnerTypes)).min(1).max(partnerTypes.length),
  budget: field.paise.nullish(),
});

export const schemeInput = schemeFields
  .refine(
    ({ startAt, endAt }) => startAt < endAt,
    because('The end must come after the start', 'अंत शुरुआत के बाद होना चाहिए', 'endAt'),
  )
  .refine(({ type, value }) => type === 'buyXgetY' || !!value, because('Enter the discount', 'छूट लिखें', 'value'))
  .refine(
    ({ type, value = 0 }) => type !== 'percent' || value <= WHOLE_BPS,
    because('The limit is 100%', 'सीमा 100% है', 'value'),
  )
  .refine(
    ({ type, freeQty }) => type !== 'buyXgetY' || !!freeQty,
    because('Enter the free pieces', 'मुफ़्त नग लिखें', 'freeQty'),
  );

export const scheme = z.object({
  id: z.string(),
  name: z.string(),
  type: z.enum(schemeTypes),
  productIds: z.array(z.string()),
  minQty: z.int(),
  value: z.int(),
  freeQty: z.int(),
  startAt: z.string(),
  endAt: z.string(),
  orgTypes: z.array(z.enum(partnerTypes)),
});
export type Scheme = z.infer<typeof scheme>;

export const schemeRoutes = {
  list: route({
    method: 'GET',
    path: '/schemes',
    summary: "The schemes running for the caller's tier; all schemes for the admin",
    roles: who.everyone,
    input: listQuery({}),
    output: pageOf(scheme),
    topics: ['schemes'],
  }),
  get: route({
    method: 'GET',
    path: '/schemes/:id',
    summary: 'A scheme with the names of its products',
    roles: who.everyone,
    input: noInput,
    output: scheme.extend({ products: z.array(z.object({ id: z.string(), name: z.string() })) }),
    topics: ['schemes'],
  }),
  update: route({
    method: 'PATCH',
    path: '/schemes/:id',
    summary: 'Change a scheme. Orders already placed keep their terms',
    deed: phrase('Changed a scheme', 'स्कीम बदली'),
    roles: who.admin,
    ownerOnly: true,
    input: schemeFields.omit({ budget: true }).partial(),
    output: scheme,
  }),
  create: route({
    method: 'POST',
    path: '/schemes',
    summary: 'Start a scheme',
    deed: phrase('Started a scheme', 'स्कीम शुरू की'),
    roles: who.admin,
    ownerOnly: true,
    input: schemeInput,
    output: scheme,
  }),
};
