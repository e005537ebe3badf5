import type { Irn, TaxDocumentKind, Transport } from '@dms/domain/accounting';
import { found, sumBy } from '@dms/domain/core';
import type { Taxes } from '@dms/domain/pricing';
import { commercialReasons } from '@dms/domain/receivables';
import type { Reader } from '../../platform/commands';
import { anyOf, type Db, type Row } from '../../platform/database';
import type { BatchOnRecord, PartyOnRecord } from '../../schema';
import { allowOnly, visibleTrade, type Trade } from '../access';
import { groupBy, indexBy } from '../receivables';

export interface TaxValue extends Taxes {
  taxable: number;
}

export interface TaxLine extends TaxValue {
  productId: string;
  sku: string;
  name: string;
  unit: string;
  hsn: string | null;
  caseSize: number;
  taxRateBps: number;
  /** On a credit note this counts free pieces too, and there is no price. */
  qty: number;
  freeQty: number;
  price: number | null;
  discount: number;
  mrp: number | null;
  batches: BatchOnRecord[] | null;
}

/** Any numbered document that charges or credits an account, in one shape. */
export interface TaxDocument extends Trade, TaxValue {
  id: string;
  kind: TaxDocumentKind;
  number: string;
  financialYear: number;
  sequence: number;
  date: string;
  amount: number;
  seller: PartyOnRecord;
  buyer: PartyOnRecord;
  /** The invoice that a note corrects. */
  original: Row<'invoices'> | null;
  /** The row behind it: one of these two. */
  bill?: Row<'invoices'>;
  credit?: Row<'creditNotes'>;
}

export type WithLines = TaxDocument & { lines: TaxLine[] };

export const sumValues = (values: readonly TaxValue[]): TaxValue => ({
  taxable: sumBy(values, (value) => value.taxable),
  cgst: sumBy(values, (value) => value.cgst),
  sgst: sumBy(values, (value) => value.sgst),
  igst: sumBy(values, (value) => value.igst),
});

export const creditKindOf = ({ reason }: Pick<Row<'creditNotes'>, 'reason'>): TaxDocumentKind =>
  commercialReasons.includes(reason) ? 'commercialCredit' : 'creditNote';

/** Opening balances and commercial credit notes change only the account. */
export const isUnderGst = ({ kind }: Pick<TaxDocument, 'kind'>) =>
  kind === 'sale' || kind === 'debitNote' || kind === 'creditNote';

/** The number and date of the bill that a note corrects, which may be from before the move to this product. */
export const correctedBill = ({ original, credit }: TaxDocument) => original ?? credit?.earlierBill ?? null;

/** A note is taxed and reported as its invoice was, even if the buyer has since moved or registered. */
export function supplyOf({ original, ...document }: TaxDocument) {
  const { seller, buyer, cgst, igst } = original ?? document;
  return {
    placeOfSupply: buyer.stateCode,
    buyerGstin: buyer.gstin,
    interState: igst > 0 || (cgst === 0 && seller.stateCode !== buyer.stateCode),
  };
}

/** Not authorized. Ids that name neither an invoice nor a credit note are skipped. */
export async function findTaxDocuments(db: Db, ids: string[]): Promise<Map<string, TaxDocument>> {
  const bills = await db.selectFrom('invoices').selectAll().where(anyOf('id', ids)).execute();
  const credits = await db.selectFrom('creditNotes').selectAll().where(anyOf('id', ids)).execute();
  const disputedNoteIds = bills.flatMap((bill) => (bill.kind === 'debitNote' && bill.deliveryNoteId) || []);
  const disputed = await db.selectFrom('deliveryNotes').selectAll().where(anyOf('id', disputedNoteIds)).execute();
  const originalIds = [...credits, ...disputed].flatMap(({ invoiceId }) => invoiceId ?? []);
  const originals = await db.selectFrom('invoices').selectAll().where(anyOf('id', originalIds)).execute();
  const documents: TaxDocument[] = [
    ...bills.map((bill) => ({
      ...bill,
      bill,
      original:
        originals.find((one) => bill.kind === 'debitNote' && one.deliveryNoteId === bill.deliveryNoteId) ?? null,
    })),
    ...credits.map((credit) => ({
      ...credit,
      credit,
      kind: creditKindOf(credit),
      original: originals.find(({ id }) => id === credit.invoiceId) ?? null,
    })),
  ];
  return indexBy(documents, ({ id }) => id);
}

export async function withLines(db: Db, documents: readonly TaxDocument[]): Promise<WithLines[]> {
  const ids = documents.map(({ id }) => id);
  const billed = await db
    .selectFrom('invoiceLines as line')
    .innerJoin('products', 'products.id', 'line.productId')
    .selectAll('line')
    .select(['line.invoiceId as documentId', 'products.caseSize', 'products.hsn as presentHsn'])
    .where(anyOf('line.invoiceId', ids))
    .execute();
  const credited = await db
    .selectFrom('creditNoteLines as line')
    .innerJoin('products', 'products.id', 'line.productId')
    .selectAll('line')
    .select(['line.creditNoteId as documentId', 'products.caseSize', 'products.hsn as presentHsn'])
    .where(anyOf('line.creditNoteId', ids))
    .execute();
  const unpriced = { freeQty: 0, price: null, discount: 0, mrp: null };
  const lines = [...billed, ...credited.map((line) => ({ ...unpriced, ...line, qty: line.pieces }))]
    .sort((a, b) => a.position - b.position)
    // A code that was missing on the day can still be supplied, or the document could never be reported.
    .map((line) => ({ ...line, hsn: line.hsn ?? line.presentHsn }));
  const linesOf = groupBy(lines, ({ documentId }) => documentId);
  return documents.map((document) => ({ ...document, lines: linesOf.get(document.id) ?? [] }));
}

export type FullDocument = WithLines & { irn: Irn | null; transport: Transport | null };

/** Not authorized. In the order of `ids`, each of which must exist. */
export async function findFullDocuments(db: Db, ids: string[]): Promise<FullDocument[]> {
  const byId = await findTaxDocuments(db, ids);
  const documents = await withLines(
    db,
    ids.map((id) => found(byId.get(id))),
  );
  const irns = await db.selectFrom('eInvoices').selectAll().where(anyOf('documentId', ids)).execute();
  const consignments = await db.selectFrom('consignments').selectAll().where(anyOf('invoiceId', ids)).execute();
  return documents.map((document) => ({
    ...document,
    irn: irns.find(({ documentId }) => documentId === document.id) ?? null,
    transport: consignments.find(({ invoiceId }) => invoiceId === document.id)?.transport ?? null,
  }));
}

const DOCUMENTS_AT_A_TIME = 20;

/** Documents that the caller may read, a few at a time. One that it may not refuses them all. */
export async function* visibleDocuments({ db, caller }: Reader, table: 'invoices' | 'creditNotes', given: string[]) {
  const ids = [...new Set(given)];
  const visible = await db
    .selectFrom(table)
    .select('id')
    .where(anyOf('id', ids))
    .where(visibleTrade(caller, table))
    .execute();
  allowOnly(visible.length === ids.length);
  for (let start = 0; start < ids.length; start += DOCUMENTS_AT_A_TIME)
    yield* await findFullDocuments(db, ids.slice(start, start + DOCUMENTS_AT_A_TIME));
}

export async function visibleDocument(reader: Reader, table: 'invoices' | 'creditNotes', id: string) {
  const { value } = await visibleDocuments(reader, table, [id]).next();
  return found(value || null);
}
