import { found, periodOf, sumBy, type Input, type Output } from '@dms/domain/core';
import type { IncentiveDetail, incentiveRoutes, RuleProgress } from '@dms/domain/incentives';
import { sql, type SqlBool } from 'kysely';
import type { Reader } from '../../platform/commands';
import { matches, pageBy, total, type Db } from '../../platform/database';
import type { PartnerMonth } from './earnings';
import { progressOf, rulesFor } from './progress';

const isVisible = ({ caller }: Reader) =>
  caller.role === 'admin' ? sql<SqlBool>`true` : sql<SqlBool>`"orgId" = ${caller.orgId}`;

const visibleIncentives = (reader: Reader) =>
  reader.db
    .selectFrom('incentives')
    .innerJoin('orgs', 'orgs.id', 'orgId')
    .selectAll('incentives')
    .select(['orgs.name as orgName', 'orgs.type as tier'])
    .where(isVisible(reader));

/** The incentives that wait for the admin. */
export const isDue = (step: 'approval' | 'payout', today: string) =>
  step === 'approval'
    ? sql<SqlBool>`status = 'Earned' and period < ${periodOf(today)}`
    : sql<SqlBool>`status = 'Approved' and earned > 0`;

export async function listIncentives(reader: Reader, input: Input<typeof incentiveRoutes.list>) {
  let incentives = visibleIncentives(reader).where(matches(input.q, ['orgs.name', 'reference']));
  if (input.period) incentives = incentives.where('period', '=', input.period);
  if (input.status) incentives = incentives.where('status', '=', input.status);
  if (input.due) incentives = incentives.where(isDue(input.due, reader.today));
  const page = await pageBy(incentives, input, ['period', 'incentives.id']);
  return { ...page, items: page.items.map((item) => ({ ...item, monthEnded: item.period < periodOf(reader.today) })) };
}

async function progressByRule(db: Db, tier: string, month: PartnerMonth): Promise<RuleProgress[]> {
  const progress = await progressOf(db, month);
  return (await rulesFor(db, tier, month.period)).map((rule) => ({
    ...rule,
    ruleId: rule.id,
    purchases: 0,
    reward: 0,
    ...progress.find(({ ruleId }) => ruleId === rule.id),
  }));
}

export async function getIncentive(reader: Reader, { id }: { id: string }): Promise<IncentiveDetail> {
  const incentive = found(await visibleIncentives(reader).where('incentives.id', '=', id).executeTakeFirst());
  const { orgId, period, tier } = incentive;
  const carries = await reader.db
    .selectFrom('incentiveCarries')
    .select(['fromPeriod', 'toPeriod', total('amount').as('amount')])
    .where('orgId', '=', orgId)
    .where((eb) => eb.or([eb('fromPeriod', '=', period), eb('toPeriod', '=', period)]))
    .groupBy(['fromPeriod', 'toPeriod'])
    .orderBy('fromPeriod')
    .orderBy('toPeriod')
    .execute();
  return {
    ...incentive,
    monthEnded: period < periodOf(reader.today),
    rules: await progressByRule(reader.db, tier, { orgId, period }),
    carries: carries.map(({ fromPeriod, toPeriod, amount }) =>
      toPeriod === period ? { period: fromPeriod, amount } : { period: toPeriod, amount: -amount },
    ),
  };
}

export async function summariseIncentives(reader: Reader): Promise<Output<typeof incentiveRoutes.summary>> {
  const { db, caller, today } = reader;
  const period = periodOf(today);
  const monthsWith = (condition: ReturnType<typeof isDue>) =>
    db
      .selectFrom('incentives')
      .select(['period', 'status', db.fn.countAll<number>().as('count'), total('earned').as('amount')])
      .where(isVisible(reader))
      .where(condition)
      .groupBy(['status', 'period'])
      .orderBy('period')
      .execute();
  const open = await monthsWith(sql<SqlBool>`status = 'Earned'`);
  const thisMonth = open.filter((month) => month.period === period);
  return {
    period,
    earned: sumBy(thisMonth, ({ amount }) => amount),
    rules: await progressByRule(db, caller.orgType, { orgId: caller.orgId, period }),
    unpaid: [...open.filter((month) => month.period < period), ...(await monthsWith(isDue('payout', today)))],
  };
}
