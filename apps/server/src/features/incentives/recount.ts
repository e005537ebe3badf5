import { addDays, periodOf, startOfDate } from '@dms/domain/core';
import { rewardFor } from '@dms/domain/incentives';
import { lastDateOf } from '@dms/domain/reports';
import { sql } from 'kysely';
import type { Command } from '../../platform/commands';
import { total, unindexed, type Db, type Row } from '../../platform/database';
import { newId } from '../../platform/ids';

type Rule = Row<'incentiveRules'>;

/** From the documents: what each partner received under a rule in a month, before tax and after credits. */
export function purchasesUnder(db: Db, rule: Rule, period: string) {
  const counted = rule.allProducts
    ? sql`true`
    : sql`l."productId" in (select "productId" from "incentiveProducts" where "ruleId" = ${rule.id})`;
  const creditedOn = sql`(
    select coalesce(sum(l.taxable), 0) from "creditNotes" c join "creditNoteLines" l on l."creditNoteId" = c.id
    where c."invoiceId" = invoices.id and ${counted})`;
  const billedOn = sql`(select coalesce(sum(l.taxable), 0) from "invoiceLines" l where l."invoiceId" = invoices.id and ${counted})`;
  const notes = db
    .selectFrom('deliveryNotes as note')
    .innerJoin('orgs', (join) => join.on('orgs.id', '=', unindexed('note.buyerOrgId')))
    .where('orgs.type', 'in', rule.orgTypes)
    .where('receivedAt', '>=', startOfDate(`${period}-01`))
    .where('receivedAt', '<', startOfDate(addDays(lastDateOf(period), 1)));
  const net = ['note.buyerOrgId as orgId', sql<number>`${billedOn} - ${creditedOn}`.as('taxable')] as const;
  const sales = notes.innerJoin('invoices', 'invoices.id', 'note.invoiceId').select(net);
  const debitNotes = notes
    .innerJoin('disputes', 'disputes.noteId', 'note.id')
    .innerJoin('invoices', 'invoices.id', 'disputes.debitNoteId')
    .select(net);
  return db
    .selectFrom(sales.unionAll(debitNotes).as('bills'))
    .select(['orgId', total('taxable').as('purchases')])
    .groupBy('orgId')
    .execute();
}

/** Goods receipts wait on these locks, so each is counted either by the recount or under the new terms. */
export async function lockPartners(tx: Command): Promise<void> {
  const orgs = await tx.db.selectFrom('orgs').select('id').execute();
  await tx.db.lock(
    'orgs',
    orgs.map(({ id }) => id),
  );
}

function addRewards(tx: Command, progress: Row<'incentiveProgress'>[], sign: 1 | -1) {
  return tx.db.upsertRows(
    'incentives',
    progress.map(({ orgId, period, reward }) => ({
      id: newId(),
      orgId,
      period,
      earned: sign * reward,
      status: 'Earned',
    })),
    { key: ['orgId', 'period'], add: ['earned'] },
  );
}

/** Takes back what a rule has given this month. */
export async function uncount(tx: Command, ruleId: string): Promise<void> {
  const progress = await tx.db
    .deleteFrom('incentiveProgress')
    .where('period', '=', periodOf(tx.today))
    .where('ruleId', '=', ruleId)
    .returningAll()
    .execute();
  await addRewards(tx, progress, -1);
}

/** Gives what a rule earns on all that this month has seen so far. */
export async function countSoFar(tx: Command, rule: Rule): Promise<void> {
  const period = periodOf(tx.today);
  if (rule.firstPeriod > period) return;
  const progress = (await purchasesUnder(tx.db, rule, period))
    .filter(({ purchases }) => purchases > 0)
    .map(({ orgId, purchases }) => ({
      orgId,
      period,
      ruleId: rule.id,
      purchases,
      reward: rewardFor(rule.slabs, purchases),
    }));
  await tx.db.insertRows('incentiveProgress', progress);
  await addRewards(tx, progress, 1);
}
