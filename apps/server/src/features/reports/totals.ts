import type { PartnerType } from '@dms/domain/core';
import { coverOf, spans, type DateRange, type SalesFigures } from '@dms/domain/reports';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Reader } from '../../platform/commands';
import { anyOf, total } from '../../platform/database';
import { cuts, type CutName } from './cuts';

export interface SalesPart extends SalesFigures {
  scope: string;
  period: string;
  tier: PartnerType;
  member: string;
}

interface Wanted extends DateRange {
  /** For a cut with a scope: the organisations, as ids or a query for them. */
  of?: string[] | Expression<unknown>;
  tiers?: readonly PartnerType[];
}

const columnOr = (name?: string) => (name ? sql.ref(name) : sql`''`);

/**
 * Rows that add up to a cut's sales in a range, from the totals and from what has yet to join them. It is one
 * statement, so a roll-up that commits meanwhile is counted once. A cut kept by month takes whole months.
 */
export function salesParts({ today }: Reader, name: CutName, { from, to, of, tiers }: Wanted): RawBuilder<SalesPart> {
  const cut = cuts[name];
  const among = (column: string) => (Array.isArray(of) ? anyOf(column, of) : sql`${sql.ref(column)} in ${of}`);
  const ofTier = tiers ? sql`tier in (${sql.join(tiers.map(sql.lit))})` : sql`true`;
  const stored = (sign: '' | '-', periods: Expression<unknown>) => sql`
    select scope, period, tier, member, ${sql.raw(`${sign}pieces as pieces, ${sign}taxable as taxable, ${sign}amount as amount`)}
    from "salesTotals"
    where cut = ${sql.lit(name)} and ${cut.scope ? among('scope') : sql`scope = ''`} and ${periods} and ${ofTier}`;
  const recent = sql`
    select ${columnOr(cut.scope)}, date, tier, ${columnOr(cut.member)}, pieces, taxable, amount
    from "recentSales"
    where date between ${from} and ${to} and ${cut.scope ? among(cut.scope) : sql`true`} and ${ofTier}`;

  const [span = 'day', ...coarser] = cut.spans;
  if (coarser.length === 0) {
    const between = sql`period between ${from.slice(0, spans[span])} and ${to.slice(0, spans[span])}`;
    return sql`(${stored('', between)} union all ${recent})`;
  }
  const { added, removed } = coverOf({ from, to }, today);
  return sql`(${stored('', anyOf('period', added))} union all ${stored('-', anyOf('period', removed))} union all ${recent})`;
}

export const summedFigures = [
  total('pieces').as('pieces'),
  total('taxable').as('taxable'),
  total('amount').as('amount'),
] as const;

/** One row for each day and tier that had trade. */
export const dailySales = (reader: Reader, name: 'network' | 'sales' | 'purchases', wanted: Wanted) =>
  reader.db
    .selectFrom(salesParts(reader, name, wanted).as('parts'))
    .select(['period as date', 'tier', ...summedFigures])
    .groupBy(['period', 'tier'])
    .execute();
