import { found, partnerTypes, phrase, sellerTypeOf, type Input } from '@dms/domain/core';
import { lastDayOf, schemeRoutes, termsInWords, type Scheme, type SchemeDetail } from '@dms/domain/schemes';
import { sql } from 'kysely';
import { listExport, type Reader } from '../../platform/commands';
import { anyOf, matches, pageBy, type Row } from '../../platform/database';
import { runningTermsFor } from './live-offers';

export function asScheme({ caller, now }: Reader, row: Row<'schemes'>): Scheme {
  const [first, ...higherSlabs] = row.slabs;
  const budget = caller.role === 'admin' ? row.budget : null;
  return {
    ...row,
    ...found(first),
    higherSlabs,
    status: now < row.startAt ? 'upcoming' : now < row.endAt ? 'running' : 'ended',
    budget,
    budgetUsed: budget === null ? null : row.budgetUsed,
  };
}

/** A seller also sees the schemes that it passes on to its buyers. */
async function visibleSchemes(reader: Reader) {
  const { role, orgType } = reader.caller;
  if (role === 'admin') return sql<boolean>`true`;
  const tiers = partnerTypes.filter((tier) =>
    role === 'salesRep' ? tier === 'retailer' : [tier, sellerTypeOf[tier]].includes(orgType),
  );
  const running = await Promise.all(tiers.map((tier) => runningTermsFor(reader, tier)));
  return anyOf(
    'id',
    running.flat().map(({ offer }) => offer.id),
  );
}

export async function listSchemes(reader: Reader, input: Input<typeof schemeRoutes.list>) {
  const { db, now } = reader;
  const { status, tier, q } = input;
  let schemes = db
    .selectFrom('schemes')
    .selectAll()
    .where(await visibleSchemes(reader))
    .where(matches(q, ['name']));
  if (status)
    schemes = schemes
      .where('startAt', status === 'upcoming' ? '>' : '<=', now)
      .where('endAt', status === 'ended' ? '<=' : '>', now);
  if (tier) schemes = schemes.where(sql<string>`cast("orgTypes" as text)`, 'like', `%"${tier}"%`);
  const page = await pageBy(schemes, input, ['id']);
  return { ...page, items: page.items.map((row) => asScheme(reader, row)) };
}

export async function getScheme(reader: Reader, { id }: { id: string }): Promise<SchemeDetail> {
  const wanted = reader.db
    .selectFrom('schemes')
    .selectAll()
    .where(await visibleSchemes(reader))
    .where('id', '=', id);
  const scheme = asScheme(reader, found(await wanted.executeTakeFirst()));
  const products = await reader.db
    .selectFrom('products')
    .select(['id', 'name', 'sku'])
    .where(anyOf('id', scheme.productIds))
    .orderBy('name')
    .execute();
  return { ...scheme, products };
}

export const schemesExport = listExport('schemes', schemeRoutes.list, listSchemes, [
  { header: phrase('Name', 'नाम'), kind: 'text', value: (row) => row.name },
  { header: phrase('Offer', 'ऑफ़र'), kind: 'text', value: (row) => termsInWords(row.type, [row, ...row.higherSlabs]) },
  { header: phrase('Products', 'उत्पाद'), kind: 'count', value: (row) => row.productIds.length },
  { header: phrase('Territories', 'क्षेत्र'), kind: 'text', value: (row) => row.territories?.join(', ') },
  { header: phrase('Starts', 'शुरुआत'), kind: 'instant', value: (row) => row.startAt },
  { header: phrase('Last day', 'आख़िरी दिन'), kind: 'date', value: lastDayOf },
  { header: phrase('Budget', 'बजट'), kind: 'money', value: (row) => row.budget },
  { header: phrase('Budget used', 'इस्तेमाल हुआ बजट'), kind: 'money', value: (row) => row.budgetUsed },
]);
