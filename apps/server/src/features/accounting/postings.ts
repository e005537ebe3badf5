import type { DateRange } from '@dms/domain/documents';
import type { Reader } from '../../platform/commands';
import type { Row } from '../../platform/database';
import { findTaxDocuments, isUnderGst, withLines, type WithLines } from '../documents';

export type Entry = Row<'accountEntries'>;
type Side = 'sellerOrgId' | 'buyerOrgId';

export const BOTH_SIDES: Side[] = ['sellerOrgId', 'buyerOrgId'];
const PAGE_SIZE = 200;
/** A month of a large distributor's statement lines. */
const MOST_HELD = 6_000;

/** The caller's own statement lines. Every export starts from them, so none can differ from the accounts. */
export function entriesOf({ db, caller }: Reader, sides: Side[], { from = '', to = '9999' }: DateRange) {
  const accounts = db
    .selectFrom('tradeAccounts')
    .where((eb) => eb.or(sides.map((side) => eb(side, '=', caller.orgId))));
  return db
    .selectFrom('accountEntries as entry')
    .where((eb) =>
      eb(
        eb.refTuple('entry.buyerOrgId', 'entry.sellerOrgId'),
        'in',
        accounts.select(['buyerOrgId', 'sellerOrgId']).$asTuple('buyerOrgId', 'sellerOrgId'),
      ),
    )
    .where('entry.date', '>=', from)
    .where('entry.date', '<=', to);
}

/** The range in runs of days, each with few enough lines to hold at once. */
async function runsOfDays(reader: Reader, sides: Side[], range: DateRange) {
  const days = await entriesOf(reader, sides, range)
    .select((eb) => ['entry.date', eb.fn.countAll<number>().as('lines')])
    .groupBy('entry.date')
    .orderBy('entry.date')
    .execute();
  const runs: { from: string; to: string; lines: number }[] = [];
  for (const { date, lines } of days) {
    const last = runs.at(-1);
    if (last && last.lines + lines <= MOST_HELD) Object.assign(last, { to: date, lines: last.lines + lines });
    else runs.push({ from: date, to: date, lines });
  }
  return runs;
}

/** The same lines in the order of the day book, a page at a time. */
export async function* entryPages(reader: Reader, sides: Side[], range: DateRange): AsyncGenerator<Entry[]> {
  // The index leads with the account, so each query visits every account and sorts what it finds.
  for (const days of await runsOfDays(reader, sides, range)) {
    const run = await entriesOf(reader, sides, days).selectAll().orderBy('entry.date').orderBy('entry.id').execute();
    for (let start = 0; start < run.length; start += PAGE_SIZE) yield run.slice(start, start + PAGE_SIZE);
  }
}

/** For pages that an export goes through more than once. It keeps them if they are few, and otherwise reads again. */
export function rereadable<Item>(read: () => AsyncIterable<Item[]>): AsyncIterable<Item[]> {
  let kept: Item[][] | undefined;
  return {
    async *[Symbol.asyncIterator]() {
      if (kept) return yield* kept;
      const pages: Item[][] = [];
      let count = 0;
      for await (const page of read()) {
        count += page.length;
        if (count <= MOST_HELD) pages.push(page);
        else pages.length = 0;
        yield page;
      }
      if (count <= MOST_HELD) kept = pages;
    },
  };
}

/** The invoices and notes that the caller issued under GST. */
export async function* outwardDocuments(reader: Reader, range: DateRange): AsyncGenerator<WithLines[]> {
  for await (const entries of entryPages(reader, ['sellerOrgId'], range)) {
    const ids = entries.filter(({ type }) => documentTypes.includes(type)).map(({ refId }) => refId);
    const byId = await findTaxDocuments(reader.db, ids);
    yield await withLines(reader.db, ids.flatMap((id) => byId.get(id) ?? []).filter(isUnderGst));
  }
}

export const documentTypes: Entry['type'][] = ['invoice', 'debitNote', 'creditNote'];

export const rangeLabel = ({ today }: Reader, { from = 'start', to = today }: DateRange) => `${from} to ${to}`;
