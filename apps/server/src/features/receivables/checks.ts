import { never, sumsAgree } from '../../platform/commands';

const pair = '"sellerOrgId", "buyerOrgId"';

const gapless = (name: string, documents: string) =>
  never(
    `${name} numbers have no gap and no repeat`,
    `select "sellerOrgId", "financialYear" from ${documents} group by 1, 2
     having min(sequence) != 1 or max(sequence) != count(*) or count(distinct sequence) != count(*) or count(distinct number) != count(*)`,
  );

export const receivableChecks = [
  sumsAgree(
    'Outstanding equals the sum of unpaid balances',
    pair,
    `select ${pair}, outstanding as amount from "tradeAccounts"`,
    `select ${pair}, balance as amount from invoices`,
  ),
  sumsAgree(
    'Money on account equals the payments and credit that no bill has taken',
    pair,
    `select ${pair}, "onAccount" as amount from "tradeAccounts"`,
    `select ${pair}, unapplied as amount from payments union all select ${pair}, unapplied from "creditNotes"`,
  ),
  sumsAgree(
    'Each account equals the sum of its statement',
    pair,
    `select ${pair}, outstanding - "onAccount" as amount from "tradeAccounts"`,
    `select ${pair}, amount from "accountEntries"`,
  ),
  sumsAgree(
    "A bill's balance is its amount less what was set against it",
    'id',
    'select id, amount - balance as amount from invoices',
    'select "invoiceId" as id, amount from allocations',
  ),
  sumsAgree(
    "An invoice's amount equals the sum of its lines",
    'id',
    "select id, amount from invoices where kind != 'opening'",
    'select "invoiceId" as id, taxable + cgst + sgst + igst as amount from "invoiceLines"',
  ),
  never(
    "An invoice's credits are never more than it billed",
    "select id from invoices where kind != 'opening' and credited > amount",
  ),
  gapless('Invoice', "invoices where kind = 'sale'"),
  gapless('Debit note', "invoices where kind = 'debitNote'"),
  gapless('Credit note', `"creditNotes" where reason != 'claim'`),
];
