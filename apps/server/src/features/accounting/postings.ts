import type { DateRange } from '@dms/domain/documents';
import type { Reader } from '../../platform/commands';
import type { Row } from '../../platform/database';
import { findTaxDocuments, isUnderGst, type TaxDocument } from '../documents';

export type Entry = Row<'accountEntries'>;
type Side = 'sellerOrgId' | 'buyerOrgId';

export const BOTH_SIDES: Side[] = ['sellerOrgId', 'buyerOrgId'];
const PAGE_SIZE = 100;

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

/** The same lines in the order of the day book, a page at a time. */
export async function* entryPages(reader: Reader, sides: Side[], range: DateRange): AsyncGenerator<Entry[]> {
  // The index leads with the account, so going day by day spares sorting the whole range for every page.
  const days = await entriesOf(reader, sides, range).select('entry.date').distinct().orderBy('entry.date').execute();
  for (const { date } of days) {
    const day = await entriesOf(reader, sides, { from: date, to: date }).selectAll().orderBy('entry.id').execute();
    for (let start = 0; start < day.length; start += PAGE_SIZE) yield day.slice(start, start + PAGE_SIZE);
  }
}

/** The invoices and notes that the caller issued under GST. */
export async function* outwardDocuments(reader: Reader, range: DateRange): AsyncGenerator<TaxDocument[]> {
  for await (const entries of entryPages(reader, ['sellerOrgId'], range)) {
    const ids = entries.filter(({ type }) => documentTypes.includes(type)).map(({ refId }) => refId);
    const byId = await findTaxDocuments(reader.db, ids);
    yield ids.flatMap((id) => byId.get(id) ?? []).filter(isUnderGst);
  }
}

export const documentTypes: Entry['type'][] = ['invoice', 'debitNote', 'creditNote'];

export const rangeLabel = ({ today }: Reader, { from = 'start', to = today }: DateRange) => `${from} to ${to}`;
