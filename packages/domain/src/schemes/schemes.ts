import * as z from 'zod';
import {
  because,
  businessDate,
  field,
  formatAmount,
  listQuery,
  noInput,
  pageOf,
  partnerTypes,
  phrase,
  refusals,
  route,
  who,
  WHOLE_BPS,
} from '../core';
import { schemeTypes } from '../pricing';

const MAX_PRODUCTS = 20_000;
const MAX_TERRITORIES = 1_000;
export const MAX_HIGHER_SLABS = 9;

const slabFields = z.object({
  minQty: field.pieces.positive(),
  /** Basis points for `percent`, paise for `flat`. */
  value: field.paise.optional(),
  freeQty: field.pieces.optional(),
});

export const schemeFields = slabFields.extend({
  name: field.name,
  type: z.enum(schemeTypes),
  productIds: z.array(field.id).min(1).max(MAX_PRODUCTS),
  /** More for more, each with a larger `minQty` than the one before. */
  higherSlabs: z.array(slabFields).max(MAX_HIGHER_SLABS).optional(),
  startAt: field.instant,
  endAt: field.instant,
  orgTypes: z.array(z.enum(partnerTypes)).min(1).max(partnerTypes.length),
  /** None means everywhere. */
  territories: z.array(field.text(60)).max(MAX_TERRITORIES).nullish(),
  /** The most that it may cost, over the orders placed while it has a budget. */
  budget: field.paise.nullish(),
});

type Slabs = Pick<z.infer<typeof schemeFields>, 'type' | 'minQty' | 'value' | 'freeQty' | 'higherSlabs'>;

/** A refinement that the server and the form share. */
export function slabsMakeSense({ type, higherSlabs = [], ...first }: Slabs, context: z.RefinementCtx): void {
  let below = 0;
  for (const [index, { minQty, value = 0, freeQty }] of [first, ...higherSlabs].entries()) {
    const refuseAt = (name: string, en: string, hi: string) =>
      context.addIssue({
        code: 'custom',
        ...because(en, hi),
        path: index === 0 ? [name] : ['higherSlabs', index - 1, name],
      });
    if (minQty <= below) refuseAt('minQty', `Must be more than ${below}`, `${below} से ज़्यादा होना चाहिए`);
    if (type === 'buyXgetY' && !freeQty) refuseAt('freeQty', 'Enter the free pieces', 'मुफ़्त नग लिखें');
    if (type !== 'buyXgetY' && !value) refuseAt('value', 'Enter the discount', 'छूट लिखें');
    if (type === 'percent' && value > WHOLE_BPS) refuseAt('value', 'The limit is 100%', 'सीमा 100% है');
    below = minQty;
  }
}

export const schemeInput = schemeFields
  .refine(
    ({ startAt, endAt }) => startAt < endAt,
    because('The end must come after the start', 'अंत शुरुआत के बाद होना चाहिए', 'endAt'),
  )
  .superRefine(slabsMakeSense);

export const schemeStatuses = ['upcoming', 'running', 'ended'] as const;

const slab = z.object({ minQty: z.int(), value: z.int(), freeQty: z.int() });

export const scheme = slab.extend({
  id: z.string(),
  name: z.string(),
  type: z.enum(schemeTypes),
  status: z.enum(schemeStatuses),
  productIds: z.array(z.string()),
  higherSlabs: z.array(slab),
  startAt: z.string(),
  endAt: z.string(),
  orgTypes: z.array(z.enum(partnerTypes)),
  territories: z.array(z.string()).nullable(),
  /** Null but for the admin, as is `budgetUsed`. */
  budget: z.int().nullable(),
  budgetUsed: z.int().nullable(),
});
export type Scheme = z.infer<typeof scheme>;

/** A scheme's end is not included, so its last day is that of the instant before. */
export const lastDayOf = ({ endAt }: { endAt: string }): string => businessDate(new Date(Date.parse(endAt) - 1));

const schemeDetail = scheme.extend({
  products: z.array(z.object({ id: z.string(), name: z.string(), sku: z.string() })),
});
export type SchemeDetail = z.infer<typeof schemeDetail>;

const days = z.object({ from: z.string(), to: z.string() });

const schemeResults = z.object({
  /** Discounts and free pieces billed, less what was credited back. */
  cost: z.int(),
  buyersReached: z.int(),
  /** Its days so far. Null before it starts, as is `before`. */
  during: days.nullable(),
  /** As many days, up to its start. */
  before: days.nullable(),
  /** Of its products and in its territories, without tax. */
  sales: z.array(z.object({ tier: z.enum(partnerTypes), during: z.int(), before: z.int() })),
});
export type SchemeResults = z.infer<typeof schemeResults>;

export const schemeRoutes = {
  list: route({
    method: 'GET',
    path: '/schemes',
    summary: 'The schemes running for the caller, or for the buyers that it sells to; all schemes for the admin',
    roles: who.everyone,
    input: listQuery({ status: z.enum(schemeStatuses).optional(), tier: z.enum(partnerTypes).optional() }),
    output: pageOf(scheme),
    topics: ['schemes'],
  }),
  get: route({
    method: 'GET',
    path: '/schemes/:id',
    summary: 'A scheme with the names of its products',
    roles: who.everyone,
    input: noInput,
    output: schemeDetail,
    topics: ['schemes', 'orders'],
  }),
  results: route({
    method: 'GET',
    path: '/schemes/:id/results',
    summary: "A scheme's cost, the buyers that it reached, and sales beside the equal period before it",
    roles: who.admin,
    input: noInput,
    output: schemeResults,
    topics: ['schemes', 'receivables'],
  }),
  update: route({
    method: 'PATCH',
    path: '/schemes/:id',
    summary: 'Change a scheme. Orders already placed keep their terms',
    deed: phrase('Changed a scheme', 'स्कीम बदली'),
    roles: who.admin,
    ownerOnly: true,
    input: schemeFields.partial(),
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

export const schemeRefusals = refusals(409, {
  budgetAlreadyUsed: (used: number) =>
    phrase(`Orders have already taken ${formatAmount(used)}`, `ऑर्डर पहले ही ${formatAmount(used)} ले चुके हैं`),
});
