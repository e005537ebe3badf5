import { spans } from '@dms/domain/reports';
import { never } from '../../platform/commands';
import { cuts } from './cuts';

const documentLines = (pieces: string, sign: string) =>
  `select d.date, buyer.type as tier, d."sellerOrgId", d."buyerOrgId", l."productId", ${sign}(${pieces}) as pieces,
   ${sign}l.taxable as taxable, ${sign}(l.taxable + l.cgst + l.sgst + l.igst) as amount`;

/** What the documents say, less what has yet to be rolled up. */
const rolledUp = `
  ${documentLines('l.qty + l."freeQty"', '')}
  from invoices d join "invoiceLines" l on l."invoiceId" = d.id join orgs buyer on buyer.id = d."buyerOrgId"
  union all ${documentLines('l.pieces', '-')}
  from "creditNotes" d join "creditNoteLines" l on l."creditNoteId" = d.id join orgs buyer on buyer.id = d."buyerOrgId"
  union all select date, tier, "sellerOrgId", "buyerOrgId", "productId", -pieces, -taxable, -amount from "recentSales"`;

const columnOr = (name?: string) => (name ? `"${name}"` : "''");

const differences = (sides: string) =>
  `select scope, period, tier, member from (${sides}) sides group by scope, period, tier, member
   having sum(pieces) != 0 or sum(taxable) != 0 or sum(amount) != 0`;

export const reportChecks = Object.entries(cuts).map(([name, { scope, member, spans: kept }]) => {
  const stored = (where: string, period: string, sign = '') =>
    `select scope, ${period} as period, tier, member, ${sign}pieces as pieces, ${sign}taxable as taxable, ${sign}amount as amount
     from "salesTotals" where cut = '${name}' and ${where}`;
  // The finest span is held against the documents, and each coarser one against the one before it.
  const sources = kept.map((span, index) => {
    const finer = kept[index - 1];
    return finer
      ? stored(`length(period) = ${spans[finer]}`, `substr(period, 1, ${spans[span]})`, '-')
      : `select ${columnOr(scope)}, substr(date, 1, ${spans[span]}), tier, ${columnOr(member)}, -pieces, -taxable, -amount
         from (${rolledUp}) lines`;
  });
  return never(
    `The "${name}" sales totals equal the invoices less the credit notes behind them`,
    differences([stored('true', 'period'), ...sources].join(' union all ')),
  );
});
