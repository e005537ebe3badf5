import * as z from 'zod';
import {
  because,
  done,
  field,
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
import { rewardKinds } from './slabs';

export const MAX_INCENTIVE_SLABS = 10;
const MAX_PRODUCTS = 20_000;

const slabInput = z
  .object({ from: field.paise, kind: z.enum(rewardKinds), value: field.positivePaise })
  .refine(
    ({ kind, value }) => kind !== 'percent' || value <= WHOLE_BPS,
    because('The limit is 100%', 'सीमा 100% है', 'value'),
  );

const ruleInput = z.object({
  name: field.name,
  orgTypes: z.array(z.enum(partnerTypes)).min(1).max(partnerTypes.length),
  /** All products when empty or absent. */
  productIds: z.array(field.id).max(MAX_PRODUCTS).nullish(),
  slabs: z
    .array(slabInput)
    .min(1)
    .max(MAX_INCENTIVE_SLABS)
    .refine(
      (slabs) => new Set(slabs.map(({ from }) => from)).size === slabs.length,
      because('Two slabs start at the same amount', 'दो स्लैब एक ही राशि से शुरू होते हैं'),
    ),
  /** This month unless given. */
  firstPeriod: field.period.optional(),
  lastPeriod: field.period.nullish(),
});

export const incentiveSlab = z.object({ from: z.int(), kind: z.enum(rewardKinds), value: z.int() });

export const incentiveRule = z.object({
  id: z.string(),
  name: z.string(),
  orgTypes: z.array(z.enum(partnerTypes)),
  allProducts: z.boolean(),
  slabs: z.array(incentiveSlab),
  firstPeriod: z.string(),
  lastPeriod: z.string().nullable(),
  state: z.enum(['upcoming', 'running', 'ended']),
});
export type IncentiveRule = z.infer<typeof incentiveRule>;

const ruleDetail = incentiveRule.extend({
  products: z.array(z.object({ id: z.string(), sku: z.string(), name: z.string() })),
  /** The earliest month that a change can apply to. */
  openPeriod: z.string(),
});
export type IncentiveRuleDetail = z.infer<typeof ruleDetail>;

export const incentiveRuleRoutes = {
  list: route({
    method: 'GET',
    path: '/incentive-rules',
    summary: 'Incentive rules, newest first',
    roles: who.admin,
    input: listQuery({ state: incentiveRule.shape.state.optional() }),
    output: pageOf(incentiveRule),
    topics: ['incentives'],
  }),
  get: route({
    method: 'GET',
    path: '/incentive-rules/:id',
    summary: "An incentive rule with its products. A partner reads its own tier's",
    roles: who.traders,
    input: noInput,
    output: ruleDetail,
    topics: ['incentives'],
  }),
  create: route({
    method: 'POST',
    path: '/incentive-rules',
    summary: 'Start an incentive rule. It counts all that was received in its first month',
    deed: phrase('Started an incentive rule', 'प्रोत्साहन नियम शुरू किया'),
    roles: who.admin,
    ownerOnly: true,
    input: ruleInput,
    output: incentiveRule,
  }),
  replace: route({
    method: 'PUT',
    path: '/incentive-rules/:id',
    summary: 'Change a rule from this month on. Earlier months keep its old terms, under its old id',
    deed: phrase('Changed an incentive rule', 'प्रोत्साहन नियम बदला'),
    roles: who.admin,
    ownerOnly: true,
    input: ruleInput,
    output: incentiveRule,
  }),
  withdraw: route({
    method: 'POST',
    path: '/incentive-rules/:id/withdraw',
    summary: 'Withdraw a rule from this month on. Earlier months keep it',
    deed: phrase('Withdrew an incentive rule', 'प्रोत्साहन नियम वापस लिया'),
    roles: who.admin,
    ownerOnly: true,
    input: noInput,
    output: done,
  }),
};

export const incentiveRuleRefusals = refusals(409, {
  ruleInPast: () => phrase('A rule cannot start in a month that has ended', 'नियम बीते हुए महीने से शुरू नहीं हो सकता'),
  ruleEndsTooEarly: () => phrase('The last month is before the first', 'आख़िरी महीना पहले महीने से पहले है'),
  ruleEnded: () => phrase('This rule has ended and cannot change', 'यह नियम समाप्त हो चुका है और बदल नहीं सकता'),
});
