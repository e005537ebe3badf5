import { periodOf } from '@dms/domain/core';
import { nextPeriod } from '@dms/domain/reports';
import type { Command } from '../../platform/commands';
import { prepared } from '../../platform/database';
import { newId } from '../../platform/ids';

export interface PartnerMonth {
  orgId: string;
  period: string;
}

const addUnlessFrozen = prepared((db, { id, orgId, period, earned }: PartnerMonth & { id: string; earned: number }) =>
  db
    .insertInto('incentives')
    .values({ id, orgId, period, earned, status: 'Earned' })
    .onConflict((conflict) =>
      conflict
        .columns(['orgId', 'period'])
        .doUpdateSet((eb) => ({ earned: eb('incentives.earned', '+', eb.ref('excluded.earned')) }))
        .where('incentives.status', '=', 'Earned'),
    )
    .returning('id'),
);

/** Adds to a partner's month or, once that is frozen, carries the amount into the open one. The partner is locked. */
export async function addEarnings(tx: Command, { orgId, period }: PartnerMonth, earned: number): Promise<void> {
  const isTakenBy = async (month: string) =>
    (await addUnlessFrozen(tx.db, { id: newId(), orgId, period: month, earned })).length > 0;
  tx.changed('incentives', ['admins', `org:${orgId}`]);
  if ((await isTakenBy(period)) || earned === 0) return;

  // A command that began just before midnight may find its own month approved.
  let open = periodOf(tx.today);
  while (!(await isTakenBy(open))) open = nextPeriod(open);
  const carry = { orgId, id: newId(), fromPeriod: period, toPeriod: open, amount: earned, at: tx.now };
  await tx.db.insertRows('incentiveCarries', [carry]);
}
