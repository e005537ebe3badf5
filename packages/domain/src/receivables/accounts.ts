import * as z from 'zod';
import { because, field, listQuery, noInput, pageOf, phrase, refusals, route, who, type Phrase } from '../core';
import { billShares, partyNames, paymentFields } from './payments';

export const entryTypes = [
  'invoice',
  'opening',
  'debitNote',
  'creditNote',
  'payment',
  'reversal',
  'refund',
  'writeOff',
  'writeOffReversal',
  /** Money on account set against bills. The account's total does not move, so statements leave it out. */
  'setOff',
] as const;
export type EntryType = (typeof entryTypes)[number];

/** What a line of an account is called on screen, on paper and in the books. */
export const entryNames: Record<EntryType, Phrase> = {
  invoice: phrase('Invoice', 'बिल'),
  opening: phrase('Opening balance', 'पिछला बकाया'),
  debitNote: phrase('Debit note', 'डेबिट नोट'),
  creditNote: phrase('Credit note', 'क्रेडिट नोट'),
  payment: phrase('Receipt', 'रसीद'),
  reversal: phrase('Reversal of receipt', 'रसीद पलटी गई'),
  refund: phrase('Refund', 'पैसा लौटाया'),
  writeOff: phrase('Write-off', 'बट्टे खाते'),
  writeOffReversal: phrase('Reversal of write-off', 'बट्टा वापस लिया'),
  setOff: phrase('Set against bills', 'बिलों पर लगाया'),
};

/** Unpaid balances by the days since each bill's date. */
export const ageBands = [
  { key: 'upTo30', lastDay: 30, name: phrase('0–30 days', '0–30 दिन') },
  { key: 'upTo60', lastDay: 60, name: phrase('31–60 days', '31–60 दिन') },
  { key: 'upTo90', lastDay: 90, name: phrase('61–90 days', '61–90 दिन') },
  { key: 'older', lastDay: null, name: phrase('Older', 'और पुराना') },
] as const;

const ageing = z.object({ upTo30: z.int(), upTo60: z.int(), upTo90: z.int(), older: z.int(), overdue: z.int() });
export type Ageing = z.infer<typeof ageing>;

const accountLine = z.object({
  sellerOrgId: z.string(),
  buyerOrgId: z.string(),
  ...partyNames,
  territory: z.string().nullable(),
  phone: z.string().nullable(),
  outstanding: z.int(),
  onAccount: z.int(),
  ageing,
});

const openBill = z.object({
  id: z.string(),
  number: z.string(),
  date: z.string(),
  dueDate: z.string(),
  balance: z.int(),
});
export type OpenBill = z.infer<typeof openBill>;

const account = accountLine.extend({
  creditLimit: z.int(),
  creditDays: z.int(),
  exposure: z.int(),
  heldForOverdue: z.boolean(),
  /** The seller's. */
  upiId: z.string().nullable(),
  /** Reported payments that the seller has yet to answer. */
  reported: z.int(),
  /** Oldest first, as many as one receipt can take. */
  openBills: z.array(openBill),
});
export type Account = z.infer<typeof account>;

const statementLine = z.object({
  id: z.string(),
  date: z.string(),
  type: z.enum(entryTypes),
  refId: z.string(),
  number: z.string(),
  /** Positive when the buyer owes more. */
  amount: z.int(),
  /** What the buyer owed after it. */
  balance: z.int(),
});
export type StatementLine = z.infer<typeof statementLine>;

const adjustment = z.object({ id: z.string(), number: z.string(), amount: z.int(), date: z.string() });

const pair = { sellerOrgId: field.id, buyerOrgId: field.id };
const collectionFilters = {
  territory: field.text(60).optional(),
  /** For the admin, another seller's buyers. */
  sellerOrgId: field.id.optional(),
};

export const openingBalance = z
  .object({
    buyerOrgId: field.id,
    number: field.text(40),
    date: field.date,
    /** The buyer's credit days after the date, unless set. */
    dueDate: field.date.optional(),
    amount: field.positivePaise,
    /** The seller owes it to the buyer, as an advance or unused credit. */
    inBuyersFavour: z.boolean().default(false),
  })
  .refine(
    ({ date, dueDate }) => !dueDate || dueDate >= date,
    because('The due date cannot be before the date', 'देय तारीख़ बिल की तारीख़ से पहले नहीं हो सकती', 'dueDate'),
  );

export const accountRoutes = {
  get: route({
    method: 'GET',
    path: '/accounts/:sellerOrgId/:buyerOrgId',
    summary: "An account's balances, ageing and unpaid bills, the same for both parties",
    roles: who.traders,
    input: noInput,
    output: account,
    topics: ['receivables', 'orders', 'partners'],
  }),
  statement: route({
    method: 'GET',
    path: '/statement',
    summary: "An account's entries with the running balance, newest first",
    roles: who.traders,
    input: listQuery({ ...pair, from: field.date.optional(), to: field.date.optional() }),
    output: pageOf(statementLine),
    topics: ['receivables'],
  }),
  collections: route({
    method: 'GET',
    path: '/collections',
    summary:
      "Buyers with dues or money on account, by name and with their ageing: a seller's own, or a rep's retailers",
    roles: [...who.sellers, ...who.rep],
    input: listQuery({ ...collectionFilters, overdue: field.flag.optional() }),
    output: pageOf(accountLine),
    topics: ['receivables'],
  }),
  ageing: route({
    method: 'GET',
    path: '/collections/ageing',
    summary: 'The ageing of the whole collection list',
    roles: [...who.sellers, ...who.rep],
    input: z.object(collectionFilters),
    output: ageing,
    topics: ['receivables'],
  }),
  setOff: route({
    method: 'POST',
    path: '/set-offs',
    summary: "Set a buyer's money on account against its bills",
    deed: phrase('Set money on account against bills', 'जमा राशि बिलों पर लगाई'),
    roles: who.sellers,
    input: z.object({ buyerOrgId: field.id, bills: billShares }),
    output: adjustment,
  }),
  refund: route({
    method: 'POST',
    path: '/refunds',
    summary: 'Record money on account as paid back to the buyer',
    deed: phrase('Refunded money on account', 'जमा राशि लौटाई'),
    roles: who.sellers,
    ownerOnly: true,
    input: paymentFields.extend({ buyerOrgId: field.id }),
    output: adjustment,
  }),
  writeOff: route({
    method: 'POST',
    path: '/invoices/:id/write-off',
    summary: "Give up some or all of a bill's balance. Its sale and GST stand",
    deed: phrase('Wrote off a balance', 'बकाया बट्टे खाते डाला'),
    roles: who.sellers,
    ownerOnly: true,
    input: z.object({ amount: field.positivePaise, reason: field.reason }),
    output: adjustment,
  }),
  reverseWriteOff: route({
    method: 'POST',
    path: '/invoices/:id/write-off/reverse',
    summary: 'Make all that was written off a bill owed again',
    deed: phrase('Reversed a write-off', 'बट्टा वापस लिया'),
    roles: who.sellers,
    ownerOnly: true,
    input: z.object({ reason: field.reason }),
    output: adjustment,
  }),
  openingBalance: route({
    method: 'POST',
    path: '/opening-balances',
    summary: 'Enter a bill, or an advance, from before the move to this product, as its seller or the admin',
    deed: phrase('Entered an opening balance', 'पिछला बकाया दर्ज किया'),
    roles: who.sellers,
    ownerOnly: true,
    input: openingBalance.safeExtend({ sellerOrgId: field.id.optional() }),
    output: adjustment,
  }),
};

export const accountRefusals = refusals(409, {
  nothingWrittenOff: () => phrase('Nothing is written off this bill', 'इस बिल का कुछ भी बट्टे खाते में नहीं है'),
  openingEnteredTwice: (number: string) => phrase(`${number} is already on this account`, `${number} इस खाते में पहले से है`),
});
