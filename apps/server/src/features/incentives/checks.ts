import { businessDate, periodOf } from '@dms/domain/core';
import { rewardFor } from '@dms/domain/incentives';
import { nextPeriod } from '@dms/domain/reports';
import { sumsAgree, type Check } from '../../platform/commands';
import type { Db, Row } from '../../platform/database';
import { purchasesUnder } from './recount';

async function breachesIn(db: Db, rule: Row<'incentiveRules'>, period: string) {
  const received = new Map((await purchasesUnder(db, rule, period)).map(({ orgId, purchases }) => [orgId, purchases]));
  const rows = await db
    .selectFrom('incentiveProgress')
    .selectAll()
    .where('period', '=', period)
    .where('ruleId', '=', rule.id)
    .execute();
  const stored = new Map(rows.map((row) => [row.orgId, row]));
  return [...new Set([...received.keys(), ...stored.keys()])].flatMap((orgId) => {
    const { purchases = 0, reward = 0 } = stored.get(orgId) ?? {};
    const holds = purchases === (received.get(orgId) ?? 0) && reward === rewardFor(rule.slabs, purchases);
    return holds ? [] : [{ orgId, period, ruleId: rule.id }];
  });
}

const progressMatchesReceipts: Check = {
  holds: "Each incentive rule's purchases equal goods received less credits, and earn the slab reached",
  async breaches(db) {
    const { latest } = await db
      .selectFrom('deliveryNotes')
      .select(db.fn.max('receivedAt').as('latest'))
      .executeTakeFirstOrThrow();
    const lastReceipt = latest ? periodOf(businessDate(latest)) : '';
    const breaches: object[] = [];
    for (const rule of await db.selectFrom('incentiveRules').selectAll().execute()) {
      const last = rule.lastPeriod && rule.lastPeriod < lastReceipt ? rule.lastPeriod : lastReceipt;
      for (let period = rule.firstPeriod; period <= last; period = nextPeriod(period))
        breaches.push(...(await breachesIn(db, rule, period)).slice(0, 10));
    }
    return breaches;
  },
};

export const incentiveChecks = [
  progressMatchesReceipts,
  sumsAgree(
    "An incentive equals its month's rewards, with what was carried in and out",
    '"orgId", period',
    'select "orgId", period, earned as amount from incentives',
    `select "orgId", period, reward as amount from "incentiveProgress"
     union all select "orgId", "toPeriod", amount from "incentiveCarries"
     union all select "orgId", "fromPeriod", -amount from "incentiveCarries"`,
  ),
];
