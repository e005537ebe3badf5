import * as z from 'zod';
import { field, listQuery, noInput, pageOf, phrase, refusals, route, who, type Phrase } from '../core';
import { incentiveSlab } from './rules';

export const incentiveStatuses = ['Earned', 'Approved', 'Paid'] as const;
export type IncentiveStatus = (typeof incentiveStatuses)[number];

export const incentiveStatusNames: Record<IncentiveStatus, Phrase> = {
  Earned: phrase('Earned', 'अर्जित'),
  Approved: phrase('Approved', 'स्वीकृत'),
  Paid: phrase('Paid', 'भुगतान हुआ'),
};

export const incentive = z.object({
  id: z.string(),
  orgId: z.string(),
  orgName: z.string(),
  period: z.string(),
  earned: z.int(),
  status: z.enum(incentiveStatuses),
  monthEnded: z.boolean(),
  approvedAt: z.string().nullable(),
  paidAt: z.string().nullable(),
  reference: z.string().nullable(),
});
export type Incentive = z.infer<typeof incentive>;

const progress = z.object({
  ruleId: z.string(),
  name: z.string(),
  allProducts: z.boolean(),
  slabs: z.array(incentiveSlab),
  /** Goods received, before tax and after credits. */
  purchases: z.int(),
  reward: z.int(),
});
export type RuleProgress = z.infer<typeof progress>;

const incentiveDetail = incentive.extend({
  rules: z.array(progress),
  /** What later credits moved between this month and another. `amount` is the effect on this month. */
  carries: z.array(z.object({ period: z.string(), amount: z.int() })),
});
export type IncentiveDetail = z.infer<typeof incentiveDetail>;

/** A month can hold a record for every shop, so it is worked through in parts: call again until none is left. */
const partDone = z.object({ done: z.int(), left: z.int() });

const payout = z.object({ reference: field.text(100) });

const byAdmin = { method: 'POST', roles: who.admin, ownerOnly: true } as const;

export const incentiveRoutes = {
  list: route({
    method: 'GET',
    path: '/incentives',
    summary: "A partner's incentives, or everyone's for the admin, latest month first",
    roles: who.traders,
    input: listQuery({
      period: field.period.optional(),
      status: z.enum(incentiveStatuses).optional(),
      /** Only those that wait for the admin. */
      due: z.enum(['approval', 'payout']).optional(),
    }),
    output: pageOf(incentive),
    topics: ['incentives'],
  }),
  summary: route({
    method: 'GET',
    path: '/incentive-summary',
    summary: "This month's earnings and progress, and the earlier months that are not yet paid",
    roles: who.traders,
    input: noInput,
    output: z.object({
      period: z.string(),
      earned: z.int(),
      /** A partner's progress under each rule that is running for it. */
      rules: z.array(progress),
      unpaid: z.array(
        z.object({ period: z.string(), status: z.enum(incentiveStatuses), count: z.int(), amount: z.int() }),
      ),
    }),
    topics: ['incentives'],
  }),
  get: route({
    method: 'GET',
    path: '/incentives/:id',
    summary: "One partner's month, rule by rule",
    roles: who.traders,
    input: noInput,
    output: incentiveDetail,
    topics: ['incentives'],
  }),
  approve: route({
    ...byAdmin,
    path: '/incentives/:id/approve',
    deed: phrase('Approved an incentive', 'प्रोत्साहन स्वीकृत किया'),
    summary: 'Approve and freeze an incentive whose month has ended. One below zero carries into the open month',
    input: noInput,
    output: incentiveDetail,
  }),
  pay: route({
    ...byAdmin,
    path: '/incentives/:id/pay',
    deed: phrase('Paid an incentive', 'प्रोत्साहन का भुगतान किया'),
    summary: 'Record the payout of an approved incentive',
    input: payout,
    output: incentiveDetail,
  }),
  approveMonth: route({
    ...byAdmin,
    path: '/incentive-approvals',
    deed: phrase("Approved a month's incentives", 'महीने के प्रोत्साहन स्वीकृत किए'),
    summary: "Approve the next part of a month's incentives",
    input: z.object({ period: field.period }),
    output: partDone,
  }),
  payMonth: route({
    ...byAdmin,
    path: '/incentive-payouts',
    deed: phrase("Paid a month's incentives", 'महीने के प्रोत्साहनों का भुगतान किया'),
    summary: "Record the payout of the next part of a month's approved incentives, under one reference",
    input: payout.extend({ period: field.period }),
    output: partDone,
  }),
};

export const incentiveRefusals = refusals(409, {
  monthNotEnded: () => phrase('This can be approved once the month has ended', 'यह महीना ख़त्म होने पर स्वीकृत हो सकेगा'),
  incentiveApproved: () => phrase('This incentive is already approved', 'यह प्रोत्साहन पहले ही स्वीकृत है'),
  nothingToPay: () =>
    phrase('Only an approved, unpaid incentive can be paid', 'केवल स्वीकृत और बकाया प्रोत्साहन का भुगतान हो सकता है'),
});
