import { found, periodOf, type Input, type Page } from '@dms/domain/core';
import type { targetRoutes, TerritoryMonth } from '@dms/domain/field';
import { sql } from 'kysely';
import type { Command, Reader } from '../../platform/commands';
import { anyOf, matches, pageBy, total } from '../../platform/database';
import { salesParts } from '../reports';
import { announceVisits, visibleShops } from './beats';
import { daysOf } from './visits';

export async function setTarget(tx: Command, { territory, period, amount }: Input<typeof targetRoutes.set>) {
  found(await visibleShops(tx).select('id').where('territory', '=', territory).limit(1).executeTakeFirst());
  if (amount === null)
    await tx.db.deleteFrom('targets').where('period', '=', period).where('territory', '=', territory).execute();
  else
    await tx.db.upsertRows('targets', [{ territory, period, amount }], {
      key: ['period', 'territory'],
      set: ['amount'],
    });
  tx.concerns({ id: territory, label: `${territory} ${period}` });
  announceVisits(tx, territory);
  return {};
}

const byTerritory = <Item extends { territory: string | null }>(rows: Item[]) =>
  new Map(rows.map((row) => [row.territory, row]));

export async function reportTerritories(
  reader: Reader,
  input: Input<typeof targetRoutes.report>,
): Promise<Page<TerritoryMonth>> {
  const { db, today } = reader;
  const { period = periodOf(today), q } = input;
  const days = daysOf(period);
  const territories = visibleShops(reader)
    .select(['territory', sql<number>`count(*)`.as('shops')])
    .where('territory', 'is not', null)
    .where(matches(q, ['territory']))
    .groupBy('territory')
    .$narrowType<{ territory: string }>();
  const page = await pageBy(territories, input, ['territory'], 'asc');
  if (page.items.length === 0) return { ...page, items: [] };
  const onPage = anyOf(
    'territory',
    page.items.map(({ territory }) => territory),
  );

  const shopIds = visibleShops(reader).select('orgs.id').where(onPage);
  const sales = await db
    .selectFrom(salesParts(reader, 'purchases', { ...days, of: shopIds }).as('parts'))
    .innerJoin('orgs', 'orgs.id', 'parts.scope')
    .select(['territory', total('taxable').as('sales')])
    .groupBy('territory')
    .execute()
    .then(byTerritory);
  const visits = await db
    .selectFrom('visits')
    .select([
      'territory',
      sql<number>`count(*)`.as('all'),
      total(sql`case when outcome = 'ordered' then 1 else 0 end`).as('productive'),
    ])
    .where(onPage)
    .where('date', '>=', days.from)
    .where('date', '<=', days.to)
    .groupBy('territory')
    .execute()
    .then(byTerritory);
  const targets = byTerritory(
    await db.selectFrom('targets').selectAll().where('period', '=', period).where(onPage).execute(),
  );

  const items = page.items.map(({ territory, shops }) => ({
    territory,
    period,
    shops,
    visits: visits.get(territory)?.all ?? 0,
    productiveVisits: visits.get(territory)?.productive ?? 0,
    sales: sales.get(territory)?.sales ?? 0,
    target: targets.get(territory)?.amount ?? null,
  }));
  return { ...page, items };
}
