import { formatPeriod, formatRupees, found, periodOf, phrase, type Input } from '@dms/domain/core';
import { incentiveRefusals, type incentiveRoutes } from '@dms/domain/incentives';
import type { Command } from '../../platform/commands';
import { anyOf, type Row } from '../../platform/database';
import type { Notice } from '../../platform/live/changes';
import { notify } from '../notifications';
import { addEarnings } from './earnings';
import { getIncentive, isDue } from './read-incentives';

type IncentiveRow = Row<'incentives'>;

const PART_SIZE = 200;

/** Locks the partners, whose trade changes these records, and then reads them. */
async function lockIncentives(tx: Command, ids: string[]): Promise<IncentiveRow[]> {
  const incentives = tx.db.selectFrom('incentives').selectAll().where(anyOf('id', ids));
  await tx.db.lock(
    'orgs',
    (await incentives.execute()).map(({ orgId }) => orgId),
  );
  return incentives.execute();
}

function noticeOf({ id, period, earned, status }: IncentiveRow): Notice {
  const [amount, month, mahina] = [formatRupees(earned), formatPeriod(period), formatPeriod(period, 'hi')];
  return {
    kind: 'incentive',
    refId: id,
    title:
      status === 'Paid'
        ? phrase('Incentive paid', 'प्रोत्साहन का भुगतान हुआ')
        : phrase('Incentive approved', 'प्रोत्साहन स्वीकृत हुआ'),
    body: phrase(`${amount} for ${month}`, `${mahina} के लिए ${amount}`),
  };
}

async function save(tx: Command, incentive: IncentiveRow, change: Partial<IncentiveRow>): Promise<void> {
  const saved = { ...incentive, ...change };
  await tx.db.updateRows('incentives', ['id'], [{ id: saved.id, ...change }]);
  tx.changed('incentives', ['admins', `org:${saved.orgId}`]);
  if (saved.earned > 0) await notify(tx, saved.orgId, noticeOf(saved));
}

async function approve(tx: Command, incentive: IncentiveRow): Promise<void> {
  await save(tx, incentive, { status: 'Approved', approvedAt: tx.now, earned: Math.max(0, incentive.earned) });
  // Nothing can be paid out of less than nothing, so it comes off the open month.
  if (incentive.earned < 0) await addEarnings(tx, incentive, incentive.earned);
}

const pay = (tx: Command, incentive: IncentiveRow, reference: string) =>
  save(tx, incentive, { status: 'Paid', paidAt: tx.now, reference });

const isPayable = ({ status, earned }: IncentiveRow) => status === 'Approved' && earned > 0;

async function answerWith(tx: Command, id: string) {
  const incentive = await getIncentive(tx, { id });
  tx.concerns({ id, label: `${incentive.orgName}, ${incentive.period}`, buyerOrgId: incentive.orgId });
  return incentive;
}

export async function approveIncentive(tx: Command, { id }: { id: string }) {
  const incentive = found((await lockIncentives(tx, [id]))[0]);
  if (incentive.status !== 'Earned') throw incentiveRefusals.incentiveApproved();
  if (incentive.period >= periodOf(tx.today)) throw incentiveRefusals.monthNotEnded();
  await approve(tx, incentive);
  return answerWith(tx, id);
}

export async function payIncentive(tx: Command, { id, reference }: Input<typeof incentiveRoutes.pay>) {
  const incentive = found((await lockIncentives(tx, [id]))[0]);
  if (!isPayable(incentive)) throw incentiveRefusals.nothingToPay();
  await pay(tx, incentive, reference);
  return answerWith(tx, id);
}

async function lockNextPart(tx: Command, period: string, step: 'approval' | 'payout') {
  const due = tx.db.selectFrom('incentives').where('period', '=', period).where(isDue(step, tx.today));
  const { count } = await due.select(tx.db.fn.countAll<number>().as('count')).executeTakeFirstOrThrow();
  const ids = (await due.select('id').limit(PART_SIZE).execute()).map(({ id }) => id);
  tx.concerns({ id: period, label: period });
  return { part: await lockIncentives(tx, ids), left: Math.max(0, count - ids.length) };
}

export async function approveMonth(tx: Command, { period }: { period: string }) {
  if (period >= periodOf(tx.today)) throw incentiveRefusals.monthNotEnded();
  const { part, left } = await lockNextPart(tx, period, 'approval');
  const waiting = part.filter(({ status }) => status === 'Earned');
  for (const incentive of waiting) await approve(tx, incentive);
  return { done: waiting.length, left };
}

export async function payMonth(tx: Command, { period, reference }: Input<typeof incentiveRoutes.payMonth>) {
  const { part, left } = await lockNextPart(tx, period, 'payout');
  const waiting = part.filter(isPayable);
  for (const incentive of waiting) await pay(tx, incentive, reference);
  return { done: waiting.length, left };
}
