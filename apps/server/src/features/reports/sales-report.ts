import { formatDate, partnerTypes, sumBy, type Input, type Page } from '@dms/domain/core';
import { datesIn, type DateRange, type reportRoutes, type SalesByTier, type SalesRow } from '@dms/domain/reports';
import { sql, type RawBuilder } from 'kysely';
import type { Reader } from '../../platform/commands';
import { matches, pageFrom, readCursor } from '../../platform/database';
import { retailersOf } from '../access';
import { byTier, pageByRank, tierColumns, type TierColumns } from './ranking';
import { dailySales, salesParts } from './totals';

type Wanted = Input<typeof reportRoutes.sales>;
type Figures = { tier: string; pieces: number; taxable: number; amount: number }[];

const isRep = ({ caller }: Reader) => caller.role === 'salesRep';

function summedByTier(rows: Figures): SalesByTier {
  const entries = partnerTypes.map((tier) => {
    const own = rows.filter((row) => row.tier === tier);
    const sum = (name: 'pieces' | 'taxable' | 'amount') => sumBy(own, (row) => row[name]);
    return [tier, { pieces: sum('pieces'), taxable: sum('taxable'), amount: sum('amount') }];
  });
  return Object.fromEntries(entries) as SalesByTier;
}

export async function readTrend(reader: Reader, { from, to }: DateRange) {
  const days = await (isRep(reader)
    ? dailySales(reader, 'purchases', { from, to, of: retailersOf(reader.caller) })
    : dailySales(reader, 'network', { from, to }));
  const daily = datesIn({ from, to }).map((date) => ({
    id: date,
    name: formatDate(date, reader.language),
    detail: null,
    ...summedByTier(days.filter((day) => day.date === date)),
  }));
  return { total: summedByTier(days), daily };
}

async function salesByDay(reader: Reader, { q = '', limit, cursor, ...range }: Wanted): Promise<Page<SalesRow>> {
  const [before] = cursor ? readCursor(cursor, 1) : [];
  const days = (await readTrend(reader, range)).daily
    .filter(({ id, name }) => (!before || id < String(before)) && name.toLowerCase().includes(q.toLowerCase()))
    .reverse();
  return pageFrom(days, limit, ({ id }) => [id]);
}

/** A territory is whichever shops are in it now, so its products come from their documents and not from totals. */
function productsOfTerritory({ caller }: Reader, { from, to }: DateRange) {
  const documents = sql`d."buyerOrgId" in ${retailersOf(caller)} and d.date between ${from} and ${to}`;
  return sql`(
    select l."productId" as member, 'retailer' as tier, l.qty + l."freeQty" as pieces, l.taxable, l.taxable + l.cgst + l.sgst + l.igst as amount
    from invoices d join "invoiceLines" l on l."invoiceId" = d.id where ${documents}
    union all select l."productId", 'retailer', -l.pieces, -l.taxable, -(l.taxable + l.cgst + l.sgst + l.igst)
    from "creditNotes" d join "creditNoteLines" l on l."creditNoteId" = d.id where ${documents})`;
}

const tierBelow = { superStockist: 'distributor', distributor: 'retailer' } as const;

/** Rows of `member`, `tier` and figures, where the member is a product or a partner. */
function partsFor(reader: Reader, { by, tier, from, to }: Wanted): RawBuilder<unknown> {
  const range = { from, to };
  if (by === 'product')
    return isRep(reader) ? productsOfTerritory(reader, range) : salesParts(reader, 'products', range);
  if (isRep(reader)) {
    const bought = salesParts(reader, 'purchases', { ...range, of: retailersOf(reader.caller) });
    return sql`(select scope as member, tier, pieces, taxable, amount from ${bought} bought)`;
  }
  if (by === 'territory') return salesParts(reader, 'buyers', range);
  const bought = salesParts(reader, 'buyers', { ...range, tiers: [tier] });
  if (tier === 'retailer') return bought;
  const sold = salesParts(reader, 'sellers', { ...range, tiers: [tierBelow[tier]] });
  return sql`(select * from ${bought} bought union all select * from ${sold} sold)`;
}

type Row = TierColumns & Pick<SalesRow, 'id' | 'name' | 'detail'>;

function rowsFor(reader: Reader, wanted: Wanted): RawBuilder<Row> {
  const parts = partsFor(reader, wanted);
  if (wanted.by === 'territory') {
    const territory = sql`coalesce(territory, '')`;
    return sql`
      select ${territory} as id, ${territory} as name, null as detail, ${tierColumns}
      from ${parts} parts join orgs on orgs.id = member where ${matches(wanted.q, ['territory'])} group by 1`;
  }
  const [table, detail] = wanted.by === 'product' ? ['products', 'sku'] : ['orgs', 'territory'];
  return sql`
    select id, name, ${sql.ref(detail)} as detail, sums.*
    from (select member, ${tierColumns} from ${parts} parts group by member) sums
    join ${sql.table(table)} on id = member where ${matches(wanted.q, ['name', detail])}`;
}

export async function listSales(reader: Reader, wanted: Wanted): Promise<Page<SalesRow>> {
  if (wanted.by === 'day') return salesByDay(reader, wanted);
  const ranks = ['retailer_taxable', 'distributor_taxable', 'superStockist_taxable'] as const;
  const page = await pageByRank(reader.db, rowsFor(reader, wanted), [...ranks], wanted);
  return { ...page, items: page.items.map((row) => ({ ...row, ...byTier(row) })) };
}
