import { found, sumBy } from '@dms/domain/core';
import { creditFor } from '@dms/domain/pricing';
import type { Db, Row } from '../../platform/database';
import { batchesAmong, groupBy, indexBy, type LineToBill } from '../receivables';

/** The debit note's lines: each contested piece at its share of what the shortage was credited. */
export async function linesToBillAgain(
  db: Db,
  invoiceId: string,
  contested: Row<'disputes'>['contested'],
): Promise<LineToBill[]> {
  const credited = await db
    .selectFrom('creditNotes as note')
    .innerJoin('creditNoteLines as line', 'line.creditNoteId', 'note.id')
    .innerJoin('invoiceLines as billed', (join) =>
      join.onRef('billed.invoiceId', '=', 'note.invoiceId').onRef('billed.productId', '=', 'line.productId'),
    )
    .selectAll('line')
    .select(['billed.price', 'billed.mrp'])
    .where('note.invoiceId', '=', invoiceId)
    .where('note.reason', '=', 'shortage')
    .execute();
  const creditedOf = indexBy(credited, ({ productId }) => productId);
  return Array.from(
    groupBy(contested, ({ productId }) => productId),
    ([productId, parts]) => {
      const line = found(creditedOf.get(productId));
      const { sku, name, unit, hsn, taxRateBps, schemeId, price, mrp } = line;
      const qty = sumBy(parts, (part) => part.qty);
      const value = creditFor({ ...line, qty: line.pieces, freeQty: 0 }, 0, qty);
      // A credit spreads free pieces over the line, so here they show as a discount.
      const billed = { qty, freeQty: 0, price, discount: qty * price - value.taxable, ...value };
      return {
        productId,
        sku,
        name,
        unit,
        hsn,
        taxRateBps,
        schemeId,
        mrp,
        batches: batchesAmong(line.batches, parts),
        ...billed,
      };
    },
  );
}
