import { addDays, businessDate, daysBetween, found, type PartnerType } from '@dms/domain/core';
import type { DateRange } from '@dms/domain/reports';
import { lastDayOf, type SchemeResults } from '@dms/domain/schemes';
import { sql } from 'kysely';
import type { Reader } from '../../platform/commands';
import { anyOf, total, type Row } from '../../platform/database';
import { salesParts } from '../reports';

type SchemeRow = Row<'schemes'>;

/** No totals are kept by territory and product, so these come from the documents of the territories' buyers. */
async function salesInTerritories({ db }: Reader, scheme: SchemeRow, tier: PartnerType, { from, to }: DateRange) {
  const buyers = db
    .selectFrom('orgs')
    .select('orgs.id')
    .where('type', '=', tier)
    .where(anyOf('territory', scheme.territories ?? []));
  const counts = sql<boolean>`"buyerOrgId" in ${buyers} and date between ${from} and ${to} and ${anyOf('productId', scheme.productIds)}`;
  const billed = await db
    .selectFrom('invoices')
    .innerJoin('invoiceLines', 'invoiceId', 'invoices.id')
    .select(total('invoiceLines.taxable').as('taxable'))
    .where(counts)
    .executeTakeFirstOrThrow();
  const credited = await db
    .selectFrom('creditNotes')
    .innerJoin('creditNoteLines', 'creditNoteId', 'creditNotes.id')
    .select(total('creditNoteLines.taxable').as('taxable'))
    .where(counts)
    .executeTakeFirstOrThrow();
  return billed.taxable - credited.taxable;
}

async function salesOf(reader: Reader, scheme: SchemeRow, tier: PartnerType, days: DateRange): Promise<number> {
  if (scheme.territories) return salesInTerritories(reader, scheme, tier, days);
  const { taxable } = await reader.db
    .selectFrom(salesParts(reader, 'products', { ...days, tiers: [tier] }).as('parts'))
    .select(total('taxable').as('taxable'))
    .where(anyOf('member', scheme.productIds))
    .executeTakeFirstOrThrow();
  return taxable;
}

export async function readResults(reader: Reader, { id }: { id: string }): Promise<SchemeResults> {
  const { db, now, today } = reader;
  const scheme = found(await db.selectFrom('schemes').selectAll().where('id', '=', id).executeTakeFirst());
  const given = await db
    .selectFrom('schemeCosts')
    .select([total('cost').as('cost'), sql<number>`count(*)`.as('buyersReached')])
    .where('schemeId', '=', id)
    .where('cost', '>', 0)
    .executeTakeFirstOrThrow();
  if (now < scheme.startAt) return { ...given, during: null, before: null, sales: [] };

  const during = { from: businessDate(scheme.startAt), to: now < scheme.endAt ? today : lastDayOf(scheme) };
  const before = { from: addDays(during.from, -daysBetween(during.from, during.to) - 1), to: addDays(during.from, -1) };
  const sales: SchemeResults['sales'] = [];
  for (const tier of scheme.orgTypes)
    sales.push({
      tier,
      during: await salesOf(reader, scheme, tier, during),
      before: await salesOf(reader, scheme, tier, before),
    });
  return { ...given, during, before, sales };
}
