import type { NetTrade } from '@dms/domain/accounting';
import type { DateRange } from '@dms/domain/documents';
import { commercialReasons } from '@dms/domain/receivables';
import type { Reader } from '../../platform/commands';
import { total } from '../../platform/database';
import { documentTypes, entriesOf } from './postings';

const documentIds = (reader: Reader, side: 'sellerOrgId' | 'buyerOrgId', range: DateRange) =>
  entriesOf(reader, [side], range).select('entry.refId').where('entry.type', 'in', documentTypes);

async function netTrade(reader: Reader, ids: ReturnType<typeof documentIds>): Promise<NetTrade> {
  const sums = (table: 'invoices' | 'creditNotes') =>
    reader.db
      .selectFrom(table)
      .select((eb) => eb.fn.countAll<number>().as('documents'))
      .select([
        total('taxable').as('taxable'),
        total('cgst').as('cgst'),
        total('sgst').as('sgst'),
        total('igst').as('igst'),
      ])
      .where('id', 'in', ids);
  const billed = await sums('invoices').executeTakeFirstOrThrow();
  const credited = await sums('creditNotes').where('reason', 'not in', commercialReasons).executeTakeFirstOrThrow();
  return {
    documents: billed.documents + credited.documents,
    taxable: billed.taxable - credited.taxable,
    cgst: billed.cgst - credited.cgst,
    sgst: billed.sgst - credited.sgst,
    igst: billed.igst - credited.igst,
  };
}

export async function summarise(reader: Reader, range: DateRange) {
  const sold = documentIds(reader, 'sellerOrgId', range);
  const { productsWithoutHsn } = await reader.db
    .selectFrom('invoiceLines as line')
    .innerJoin('products', 'products.id', 'line.productId')
    .select((eb) => eb.fn.count<number>('line.productId').distinct().as('productsWithoutHsn'))
    .where('line.invoiceId', 'in', sold)
    .where('line.hsn', 'is', null)
    .where('products.hsn', 'is', null)
    .executeTakeFirstOrThrow();
  return {
    sales: await netTrade(reader, sold),
    purchases: await netTrade(reader, documentIds(reader, 'buyerOrgId', range)),
    productsWithoutHsn,
  };
}
