import { sumBy, type Input } from '@dms/domain/core';
import { deliveryRefusals, type deliveryRoutes } from '@dms/domain/deliveries';
import type { Row } from '../../platform/database';
import { groupBy } from '../receivables';

export type NoteLine = Row<'deliveryLines'>;
type Counted = Input<typeof deliveryRoutes.receive>['lines'];

/** A note's lines with what became of each. Every batch of every product must be counted once. */
export function countAgainst(sentLines: NoteLine[], counted: Counted): NoteLine[] {
  const byProduct = groupBy(sentLines, ({ productId }) => productId);
  const uncounted = new Set(sentLines);

  const lines = counted.flatMap((count, index) => {
    const { productId, batchNo, shortageReason = null, photoId = null } = count;
    let { receivedQty: received, refusedQty: refused = 0 } = count;
    const batches = (byProduct.get(productId) ?? []).filter(
      (line) => batchNo === undefined || line.batchNo === batchNo,
    );
    if (batches.length === 0 || !batches.every((batch) => uncounted.delete(batch)))
      throw deliveryRefusals.everyLineOnce().at(`lines.${index}.productId`);
    const sentQty = sumBy(batches, (batch) => batch.sentQty);
    if (received + refused > sentQty) throw deliveryRefusals.moreThanSent(sentQty).at(`lines.${index}.receivedQty`);
    if (received < sentQty && !shortageReason)
      throw deliveryRefusals.shortageNeedsReason().at(`lines.${index}.shortageReason`);

    return batches.map((batch) => {
      const receivedQty = Math.min(received, batch.sentQty);
      const refusedQty = Math.min(refused, batch.sentQty - receivedQty);
      received -= receivedQty;
      refused -= refusedQty;
      const shortQty = batch.sentQty - receivedQty - refusedQty;
      return {
        ...batch,
        receivedQty,
        refusedQty,
        shortQty,
        ...(receivedQty < batch.sentQty && { shortageReason, photoId }),
      };
    });
  });
  if (uncounted.size > 0) throw deliveryRefusals.everyLineOnce().at('lines');
  return lines;
}
