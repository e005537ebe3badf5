import type { Address } from '@dms/domain/core';
import type {
  CreditNoteReason,
  EntryType,
  InvoiceKind,
  PaymentMode,
  PaymentReportStatus,
  Series,
} from '@dms/domain/receivables';
import {
  date,
  idOf,
  initially,
  instant,
  int,
  json,
  nullable,
  oneOf,
  table,
  text,
  type Index,
} from '../../platform/database/table';

/** A party as a document was issued to or by it. */
export interface PartyOnRecord {
  name: string;
  gstin: string | null;
  address: Address | null;
  stateCode: string | null;
  phone: string | null;
  fssai: string | null;
}

export interface BatchOnRecord {
  batchNo: string;
  expiry: string | null;
  mrp: number | null;
  pieces: number;
}

const trade = { sellerOrgId: text, buyerOrgId: text };
const numbered = { number: text, financialYear: int, sequence: int };
const value = { taxable: int, cgst: int, sgst: int, igst: int };
const parties = { seller: json<PartyOnRecord>(), buyer: json<PartyOnRecord>() };
const goods = {
  productId: text,
  position: int,
  sku: text,
  name: text,
  unit: text,
  hsn: nullable(text),
  taxRateBps: int,
};
const scheme = { schemeId: nullable(text), schemeCost: int };
const onAccount: Index<'buyerOrgId' | 'sellerOrgId'> = { on: ['buyerOrgId', 'sellerOrgId'], where: 'unapplied > 0' };
/** Each party's documents in the order of its list, with what a search reads. */
const byParty = <Name extends string>(...searched: Name[]): Index<keyof typeof trade | 'date' | 'id' | Name>[] => [
  { on: ['sellerOrgId', 'date', 'id', 'buyerOrgId', ...searched] },
  { on: ['buyerOrgId', 'date', 'id', 'sellerOrgId', ...searched] },
];
const paid = { amount: int, mode: oneOf<PaymentMode>(), reference: text, date };
const zero = initially<number>(0, int);

export const receivableTables = {
  tradeAccounts: table(
    {
      buyerOrgId: idOf('orgs'),
      sellerOrgId: idOf('orgs'),
      creditLimit: int,
      creditDays: int,
      outstanding: zero,
      onAccount: zero,
      openOrders: zero,
    },
    {
      key: ['buyerOrgId', 'sellerOrgId'],
      indexes: [{ on: ['sellerOrgId', 'buyerOrgId'] }],
      checks: ['outstanding >= 0', '"onAccount" >= 0', '"openOrders" >= 0'],
    },
  ),
  /** The statement. Its amounts add up to outstanding less money on account. */
  accountEntries: table(
    {
      id: text,
      ...trade,
      type: oneOf<EntryType>(),
      refId: text,
      number: text,
      /** Positive when the buyer owes more. */
      amount: int,
      date,
    },
    { key: ['buyerOrgId', 'sellerOrgId', 'date', 'id'] },
  ),
  documentCounters: table(
    { orgId: text, series: oneOf<Series>(), financialYear: int, last: int },
    { key: ['orgId', 'series', 'financialYear'] },
  ),
  invoices: table(
    {
      id: text,
      kind: oneOf<InvoiceKind>(),
      ...numbered,
      ...trade,
      /** The seller's own seller on the day, along which a scheme claim settles. */
      viaOrgId: nullable(text),
      orderId: nullable(idOf('orders')),
      deliveryNoteId: nullable(text),
      date,
      dueDate: date,
      ...value,
      amount: int,
      paid: int,
      credited: int,
      writtenOff: int,
      balance: int,
      remindedOn: nullable(date),
      ...parties,
    },
    {
      indexes: [
        { on: ['date', 'id', 'number'] },
        ...byParty('number'),
        { on: ['buyerOrgId', 'sellerOrgId', 'dueDate', 'balance', 'date', 'paid', 'id'], where: 'balance > 0' },
      ],
      checks: ['balance between 0 and amount', 'paid >= 0'],
      wide: true,
    },
  ),
  invoiceLines: table(
    {
      invoiceId: text,
      ...goods,
      qty: int,
      freeQty: int,
      price: int,
      discount: int,
      ...value,
      ...scheme,
      mrp: nullable(int),
      /** Null when all of it came from the unnamed batch. */
      batches: nullable(json<BatchOnRecord[]>()),
      creditedPieces: int,
    },
    { key: ['invoiceId', 'productId'], checks: ['"creditedPieces" between 0 and qty + "freeQty"'] },
  ),
  creditNotes: table(
    {
      id: text,
      reason: oneOf<CreditNoteReason>(),
      ...numbered,
      ...trade,
      invoiceId: nullable(idOf('invoices')),
      /** The bill of goods that were sold before the move to this product. */
      earlierBill: nullable(json<{ number: string; date: string }>()),
      date,
      ...value,
      amount: int,
      /** The part that is still on account. */
      unapplied: int,
      note: text,
      ...parties,
    },
    {
      indexes: [{ on: ['invoiceId'] }, ...byParty('number'), onAccount],
      checks: ['unapplied between 0 and amount'],
      wide: true,
    },
  ),
  creditNoteLines: table(
    { creditNoteId: text, ...goods, pieces: int, ...value, ...scheme, batches: nullable(json<BatchOnRecord[]>()) },
    { key: ['creditNoteId', 'productId'] },
  ),
  payments: table(
    {
      id: text,
      number: text,
      ...trade,
      ...paid,
      unapplied: int,
      byUserId: text,
      at: instant,
      ...parties,
    },
    {
      indexes: [{ on: ['date', 'id', 'number', 'reference'] }, ...byParty('number', 'reference', 'mode'), onAccount],
      checks: ['unapplied between 0 and amount'],
      wide: true,
    },
  ),
  /** A buyer's or a rep's word that money was paid. It moves nothing until the seller confirms it. */
  paymentReports: table(
    {
      id: text,
      status: oneOf<PaymentReportStatus>(),
      ...trade,
      invoiceId: nullable(idOf('invoices')),
      ...paid,
      byUserId: text,
      at: instant,
      reason: nullable(text),
      paymentId: nullable(text),
    },
    { indexes: [{ on: ['sellerOrgId', 'id'] }, { on: ['sellerOrgId', 'status', 'id'] }, { on: ['buyerOrgId', 'id'] }] },
  ),
  accountAdjustments: table({
    id: text,
    type: oneOf<'refund' | 'writeOff' | 'writeOffReversal' | 'setOff'>(),
    number: text,
    ...trade,
    ...paid,
    /** Only a refund has one. */
    mode: nullable(oneOf<PaymentMode>()),
    byUserId: text,
    at: instant,
  }),
  /** Which payment or credit note each refund paid back. */
  refundParts: table({ sourceId: text, refundId: text, amount: int }, { key: ['sourceId', 'refundId'] }),
  /** A reversal has its payment's id. */
  reversals: table({ id: idOf('payments'), reason: text, byUserId: text, at: instant }),
  /** Which money settled which bill. A bill's balance is its amount less these. */
  allocations: table(
    {
      invoiceId: text,
      id: text,
      source: oneOf<'payment' | 'creditNote' | 'writeOff'>(),
      sourceId: text,
      /** The line of the statement that made it. */ entryId: text,
      amount: int,
      date,
    },
    {
      key: ['invoiceId', 'id'],
      indexes: [{ on: ['sourceId'] }, { on: ['entryId'], where: '"entryId" != "sourceId"' }],
    },
  ),
};
