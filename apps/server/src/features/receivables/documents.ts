import { financialYearOf, found, sumBy } from '@dms/domain/core';
import { amountOf, type Value } from '@dms/domain/pricing';
import { documentNumber, seriesPrefixes, type Series } from '@dms/domain/receivables';
import type { Command } from '../../platform/commands';
import { prepared } from '../../platform/database';
import type { BatchOnRecord, PartyOnRecord } from '../../schema';
import type { OrgRow, Parties } from '../access';

const count = prepared((db, counter: { orgId: string; series: Series; financialYear: number }) =>
  db
    .insertInto('documentCounters')
    .values({ orgId: counter.orgId, series: counter.series, financialYear: counter.financialYear, last: 1 })
    .onConflict((conflict) =>
      conflict
        .columns(['orgId', 'series', 'financialYear'])
        .doUpdateSet((eb) => ({ last: eb('documentCounters.last', '+', 1) })),
    )
    .returning('last'),
);

/** The counter moves in the document's own transaction, so numbers have no gaps. */
export async function nextNumber(tx: Command, seller: OrgRow, series: Series) {
  const financialYear = financialYearOf(tx.today);
  const sequence = found((await count(tx.db, { orgId: seller.id, series, financialYear }))[0]).last;
  const prefix = series === 'invoice' ? seller.invoicePrefix : seriesPrefixes[series];
  return { number: documentNumber(prefix, financialYear, sequence), financialYear, sequence };
}

const onRecord = ({ name, gstin, address, stateCode, phone, fssai }: OrgRow): PartyOnRecord => ({
  name,
  gstin,
  address,
  stateCode,
  phone,
  fssai,
});

/** A document keeps the names and addresses that it was issued with. */
export const partiesOnRecord = ({ seller, buyer }: Parties) => ({
  sellerOrgId: seller.id,
  buyerOrgId: buyer.id,
  seller: onRecord(seller),
  buyer: onRecord(buyer),
});

export const totalsOf = (lines: Value[]) => ({
  taxable: sumBy(lines, (line) => line.taxable),
  cgst: sumBy(lines, (line) => line.cgst),
  sgst: sumBy(lines, (line) => line.sgst),
  igst: sumBy(lines, (line) => line.igst),
  amount: sumBy(lines, amountOf),
});

/** The batches of an invoice line as a note against it carries them: only those in `parts`, with their pieces. */
export const batchesAmong = (billed: BatchOnRecord[] | null, parts: { batchNo?: string; qty: number }[]) =>
  billed
    ?.map((batch) => ({ ...batch, pieces: sumBy(parts, ({ batchNo, qty }) => (batchNo === batch.batchNo ? qty : 0)) }))
    .filter(({ pieces }) => pieces > 0) ?? null;
