import { found } from '@dms/domain/core';
import type { DateRange } from '@dms/domain/documents';
import { XMLBuilder } from 'fast-xml-parser';
import { Download, type Reader } from '../../../platform/commands';
import { anyOf, total, type Db } from '../../../platform/database';
import { findOrg } from '../../access';
import { findTaxDocuments, withLines } from '../../documents';
import { groupBy, indexBy } from '../../receivables';
import { BOTH_SIDES, entriesOf, entryPages, rangeLabel, rereadable, type Entry } from '../postings';
import { partyLedgerNames } from './ledgers';
import { mastersFor } from './masters';
import { voucherFor, type Posting } from './vouchers';

const otherParty = ({ caller }: Reader, { sellerOrgId, buyerOrgId }: Pick<Entry, 'sellerOrgId' | 'buyerOrgId'>) =>
  sellerOrgId === caller.orgId ? buyerOrgId : sellerOrgId;

/** Everyone whom the caller has ever traded with, in the order in which they first did. */
async function partiesOf(reader: Reader) {
  const accounts = await entriesOf(reader, BOTH_SIDES, {})
    .select(['entry.buyerOrgId', 'entry.sellerOrgId'])
    .groupBy(['entry.buyerOrgId', 'entry.sellerOrgId'])
    .orderBy((eb) => eb.fn.min('entry.id'))
    .execute();
  const ids = accounts.map((account) => otherParty(reader, account));
  const orgs = indexBy(
    await reader.db.selectFrom('orgs').selectAll().where(anyOf('id', ids)).execute(),
    ({ id }) => id,
  );
  const names = partyLedgerNames(ids.map((id) => found(orgs.get(id))));
  return (entry: Posting['entry']) => {
    const id = otherParty(reader, entry);
    return { org: found(orgs.get(id)), ledger: found(names.get(id)) };
  };
}

type PartyOf = Awaited<ReturnType<typeof partiesOf>>;

/** How much each entry moved each bill, when it was posted: a later set-off is a voucher of its own. */
function billsMovedBy(db: Db, entries: Entry[]) {
  const ids = entries.map(({ id }) => id);
  return (
    db
      .selectFrom('allocations')
      .innerJoin('invoices', 'invoices.id', 'allocations.invoiceId')
      .select(['entryId', 'invoices.number', total('allocations.amount').as('amount')])
      // Spelled so that each half has an index.
      .where((eb) =>
        eb.or([
          eb.and([anyOf('sourceId', ids), eb('entryId', '=', eb.ref('sourceId'))]),
          eb.and([anyOf('entryId', ids), eb('entryId', '!=', eb.ref('sourceId'))]),
        ]),
      )
      .groupBy(['entryId', 'invoices.id'])
      .orderBy('invoices.id')
      .execute()
  );
}

async function* postingPages(reader: Reader, range: DateRange, partyOf: PartyOf): AsyncGenerator<Posting[]> {
  const { db, caller } = reader;
  for await (const entries of entryPages(reader, BOTH_SIDES, range)) {
    const ids = entries.map(({ refId }) => refId);
    const documents = indexBy(await withLines(db, [...(await findTaxDocuments(db, ids)).values()]), ({ id }) => id);
    const paidIn = (table: 'payments' | 'accountAdjustments') =>
      db.selectFrom(table).select(['id', 'mode', 'reference']).where(anyOf('id', ids)).execute();
    const payments = indexBy([...(await paidIn('payments')), ...(await paidIn('accountAdjustments'))], ({ id }) => id);
    const settled = groupBy(await billsMovedBy(db, entries), ({ entryId }) => entryId);
    yield entries.map((entry) => ({
      entry,
      book: entry.sellerOrgId === caller.orgId ? 'sales' : 'purchases',
      partyLedger: partyOf(entry).ledger,
      document: documents.get(entry.refId),
      payment: payments.get(entry.refId),
      settles: settled.get(entry.id) ?? [],
    }));
  }
}

const builder = new XMLBuilder({ ignoreAttributes: false, attributeNamePrefix: '@' });
const xmlOf = (tree: object): string => builder.build(tree);

const message = (content: object) => `${xmlOf({ TALLYMESSAGE: { '@xmlns:UDF': 'TallyUDF', ...content } })}\n`;

async function* tallyXml(reader: Reader, range: DateRange) {
  const { name } = await findOrg(reader.db, reader.caller.orgId);
  const partyOf = await partiesOf(reader);
  yield '<?xml version="1.0" encoding="UTF-8"?>\n<ENVELOPE>\n';
  yield `${xmlOf({ HEADER: { TALLYREQUEST: 'Import Data' } })}\n<BODY><IMPORTDATA>\n`;
  yield xmlOf({ REQUESTDESC: { REPORTNAME: 'All Masters', STATICVARIABLES: { SVCURRENTCOMPANY: name } } });
  yield '\n<REQUESTDATA>\n';

  // Tally needs every master before the vouchers, so the days are gone through twice.
  const pages = rereadable(() => postingPages(reader, range, partyOf));
  const written = new Set<string>();
  for await (const postings of pages)
    for (const posting of postings)
      for (const [key, make] of mastersFor(posting, partyOf(posting.entry).org)) {
        if (!written.has(key)) yield message(make());
        written.add(key);
      }
  for await (const postings of pages)
    yield postings.map((posting) => message({ VOUCHER: voucherFor(posting) })).join('');
  yield '</REQUESTDATA>\n</IMPORTDATA></BODY>\n</ENVELOPE>\n';
}

export const exportTally = async (reader: Reader, range: DateRange) =>
  new Download(`Tally ${rangeLabel(reader, range)}.xml`, 'application/xml; charset=utf-8', tallyXml(reader, range));
