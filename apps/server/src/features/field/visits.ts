import { daysBetween, found, type Input } from '@dms/domain/core';
import { MAX_DAYS_LATE, visitRefusals, type visitRoutes } from '@dms/domain/field';
import type { Command, Reader } from '../../platform/commands';
import { matches, pageBy, type Row } from '../../platform/database';
import { newId } from '../../platform/ids';
import { orderPlaced } from '../orders';
import { announceVisits, visibleShops } from './beats';

const isInTime = (date: string, today: string) => date <= today && daysBetween(date, today) <= MAX_DAYS_LATE;

/** A later call on the same day replaces the outcome, but nothing replaces an order. */
async function recordVisit(
  tx: Command,
  visit: Pick<Row<'visits'>, 'shopOrgId' | 'date' | 'outcome' | 'note' | 'orderId'>,
) {
  const { outcome, note, orderId } = visit;
  const territory = found(tx.caller.territory);
  await tx.db
    .insertInto('visits')
    .values({ ...visit, id: newId(), repUserId: tx.caller.userId, territory })
    .onConflict((conflict) =>
      conflict
        .columns(['shopOrgId', 'date', 'repUserId'])
        .doUpdateSet({ outcome, note, orderId })
        .where('visits.outcome', '!=', 'ordered'),
    )
    .execute();
  announceVisits(tx, territory);
}

export const recordOrderVisit = orderPlaced.on(async (tx, { order, writtenOn }) => {
  if (order.channel !== 'rep') return;
  // A phone's wrong clock must not cost the shop its order.
  const date = writtenOn && isInTime(writtenOn, tx.today) ? writtenOn : tx.today;
  await recordVisit(tx, { shopOrgId: order.buyerOrgId, date, outcome: 'ordered', note: null, orderId: order.id });
});

export async function endWithoutOrder(tx: Command, input: Input<typeof visitRoutes.endWithoutOrder>) {
  const { shopOrgId, reason, note = null, date = tx.today } = input;
  const shop = found(await visibleShops(tx).select('name').where('id', '=', shopOrgId).executeTakeFirst());
  if (!isInTime(date, tx.today)) throw visitRefusals.visitOutOfTime().at('date');
  await recordVisit(tx, { shopOrgId, date, outcome: reason, note, orderId: null });
  tx.concerns({ id: shopOrgId, label: shop.name });
  return {};
}

export const daysOf = (period: string) => ({ from: `${period}-01`, to: `${period}-31` });

export function listVisits({ db, caller }: Reader, input: Input<typeof visitRoutes.list>) {
  const { territory, period, outcome, q } = input;
  let visits = db
    .selectFrom('visits')
    .innerJoin('orgs', 'orgs.id', 'shopOrgId')
    .innerJoin('users', 'users.id', 'repUserId')
    .selectAll('visits')
    .select(['orgs.name as shopName', 'users.name as repName'])
    .where(matches(q, ['orgs.name', 'users.name']));
  if (caller.role !== 'admin') visits = visits.where('visits.territory', '=', caller.territory);
  if (territory) visits = visits.where('visits.territory', '=', territory);
  if (period) visits = visits.where('date', '>=', daysOf(period).from).where('date', '<=', daysOf(period).to);
  if (outcome) visits = visits.where('outcome', '=', outcome);
  return pageBy(visits, input, ['visits.date', 'visits.id']);
}
