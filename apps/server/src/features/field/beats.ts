import { found, type Input } from '@dms/domain/core';
import { weekdays, type beatRoutes, type ShopBeats } from '@dms/domain/field';
import type { Command, Reader } from '../../platform/commands';
import { anyOf, matches, pageBy, type Db } from '../../platform/database';

/** A rep's shops, or all for the admin. No territory means no shops. */
export function visibleShops({ db, caller }: Reader) {
  const shops = db.selectFrom('orgs').where('orgs.type', '=', 'retailer');
  return caller.role === 'admin' ? shops : shops.where('orgs.territory', '=', caller.territory);
}

export const announceVisits = (tx: Command, territory: string | null) =>
  tx.changed('visits', territory ? ['admins', `territory:${territory}`] : ['admins']);

/** Gives a look-up of each of these shops' days. */
export async function findBeats(db: Db, shopIds: string[]) {
  const beats = await db.selectFrom('beats').selectAll().where(anyOf('shopOrgId', shopIds)).execute();
  const planned = new Set(beats.map((beat) => beat.shopOrgId + beat.weekday));
  return (shopId: string) => weekdays.filter((day) => planned.has(shopId + day));
}

export async function listBeats(reader: Reader, input: Input<typeof beatRoutes.list>) {
  const { weekday, territory, q } = input;
  let shops = visibleShops(reader)
    .select(['id', 'name', 'territory'])
    .where(matches(q, ['name']));
  if (territory) shops = shops.where('territory', '=', territory);
  if (weekday)
    shops = shops.where(({ exists, selectFrom }) =>
      exists(
        selectFrom('beats').select('weekday').whereRef('shopOrgId', '=', 'orgs.id').where('weekday', '=', weekday),
      ),
    );
  const page = await pageBy(shops, input, ['name', 'id'], 'asc');
  const daysOf = await findBeats(
    reader.db,
    page.items.map(({ id }) => id),
  );
  return { ...page, items: page.items.map((shop) => ({ ...shop, weekdays: daysOf(shop.id) })) };
}

/** Replaces the days of these shops, which must be locked. */
export async function replaceBeats({ db }: Command, shops: Pick<ShopBeats, 'id' | 'weekdays'>[]): Promise<void> {
  await db
    .deleteFrom('beats')
    .where(
      anyOf(
        'shopOrgId',
        shops.map(({ id }) => id),
      ),
    )
    .execute();
  await db.insertRows(
    'beats',
    shops.flatMap(({ id, weekdays: days }) => days.map((weekday) => ({ shopOrgId: id, weekday }))),
  );
}

export async function setBeat(tx: Command, { id, weekdays: wanted }: Input<typeof beatRoutes.set>): Promise<ShopBeats> {
  await tx.db.lock('orgs', [id]);
  const shop = found(
    await visibleShops(tx).select(['id', 'name', 'territory']).where('id', '=', id).executeTakeFirst(),
  );
  const days = weekdays.filter((day) => wanted.includes(day));
  await replaceBeats(tx, [{ id, weekdays: days }]);
  tx.concerns({ id, label: shop.name });
  announceVisits(tx, shop.territory);
  return { ...shop, weekdays: days };
}
