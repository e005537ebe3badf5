import type { PartnerType } from '@dms/domain/core';
import type { IncentiveSlab, IncentiveStatus } from '@dms/domain/incentives';
import { bool, idOf, instant, int, json, nullable, oneOf, table, text } from '../../platform/database/table';

export const incentiveTables = {
  /** A rule's terms never change for a month that has ended: an edit ends it and starts another. */
  incentiveRules: table({
    id: text,
    name: text,
    orgTypes: json<PartnerType[]>(),
    allProducts: bool,
    slabs: json<IncentiveSlab[]>(),
    firstPeriod: text,
    lastPeriod: nullable(text),
  }),
  incentiveProducts: table({ ruleId: text, productId: idOf('products') }, { key: ['ruleId', 'productId'] }),
  /** Goods received in a month under one rule, after every credit so far, and what the rule gives for them. */
  incentiveProgress: table(
    { orgId: text, period: text, ruleId: text, purchases: int, reward: int },
    { key: ['period', 'orgId', 'ruleId'] },
  ),
  /** `earned` is the month's rewards, plus what was carried into it, less what was carried out. */
  incentives: table(
    {
      id: text,
      orgId: idOf('orgs'),
      period: text,
      earned: int,
      status: oneOf<IncentiveStatus>(),
      approvedAt: nullable(instant),
      paidAt: nullable(instant),
      reference: nullable(text),
    },
    {
      key: ['period', 'id'],
      indexes: [
        { on: ['id'], unique: true },
        { on: ['orgId', 'period'], unique: true },
        { on: ['status', 'period', 'id', 'earned'] },
      ],
      checks: ["status = 'Earned' or earned >= 0"],
    },
  ),
  incentiveCarries: table(
    { orgId: text, id: text, fromPeriod: text, toPeriod: text, amount: int, at: instant },
    { key: ['orgId', 'id'] },
  ),
};
