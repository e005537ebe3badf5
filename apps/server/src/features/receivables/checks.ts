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
    "select id, amount from invoices where kind in ('sale', 'debitNote')",
    'select "invoiceId" as id, taxable + cgst + sgst + igst as amount from "invoiceLines"',
  ),
  never("An invoice's credits are never more than it billed", 'select id from invoices where credited > amount'),
  sumsAgree(
    'A payment or credit note equals what it settled, what was refunded of it and what is still on account',
    'id',
    `select id, amount - unapplied as amount from payments where id not in (select id from reversals)
     union all select id, amount - unapplied from "creditNotes"`,
    `select "sourceId" as id, amount from allocations where source != 'writeOff'
     union all select "sourceId", amount from "refundParts" where "sourceId" not in (select id from reversals)`,
  ),
  sumsAgree(
    'Each refund, write-off and set-off equals the sum of its parts',
    'id',
    `select id, case when type = 'writeOffReversal' then -amount else amount end as amount from "accountAdjustments"`,
    `select "refundId" as id, amount from "refundParts"
     union all select "entryId", l.amount from allocations l join "accountAdjustments" a on a.id = l."entryId"
     where a.type = 'setOff' or l.source = 'writeOff'`,
  ),
  sumsAgree(
    "A bill's written-off amount equals its write-offs",
    'id',
    'select id, "writtenOff" as amount from invoices where "writtenOff" != 0',
    `select "invoiceId" as id, amount from allocations where source = 'writeOff'`,
  ),
  sumsAgree(
    'Each receipt, reversal, refund and write-off is on the statement',
    'id',
    `select id, -amount as amount from payments where id not in (select id from reversals)
     union all select id, amount from "accountAdjustments" where type in ('refund', 'writeOffReversal')
     union all select id, -amount from "accountAdjustments" where type = 'writeOff'`,
    `select "refId" as id, amount from "accountEntries"
     where type in ('payment', 'reversal', 'refund', 'writeOff', 'writeOffReversal')`,
  ),
  never(
    'A confirmed report, and no other, has a receipt of its amount',
    `select r.id from "paymentReports" r left join payments p on p.id = r."paymentId"
     where coalesce(p.amount, 0) != case when r.status = 'Confirmed' then r.amount else 0 end`,
  ),
  gapless('Invoice', "invoices where kind = 'sale'"),
  gapless('Debit note', "invoices where kind = 'debitNote'"),
  gapless('Credit note', `"creditNotes" where reason not in ('claim', 'opening')`),
];
