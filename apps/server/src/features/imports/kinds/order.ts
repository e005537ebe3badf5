import { rowProblems, type ImportPreview } from '@dms/domain/imports';
import { currentRange } from '../../catalog';
import type { Planner } from '../review';
import { piecesIn } from './pieces';
import { productFinder } from './range';

/** An order sheet is often the whole price list, so rows without a quantity are left alone. */
export const planOrder: Planner<'order'> = async ({ db }, review) => {
  const findProduct = productFinder(await currentRange(db), review);
  const lines = new Map<string, ImportPreview['lines'][number]>();

  for await (const entry of review.entries()) {
    if (!review.has('qty')) review.need(entry, 'qty');
    else if ((entry.values.qty ?? '0') === '0') review.settle(entry, 'unchanged');
    else {
      const found = findProduct(entry);
      const qty = found && piecesIn(review, entry, found.product);
      if (!found || qty === undefined) continue;
      const { id: productId, name, caseSize, active } = found.product;
      if (qty === 0) review.settle(entry, 'unchanged');
      else if (!active) review.refuse(entry, found.field, rowProblems.notOnSale(name));
      else {
        lines.set(productId, { productId, name, caseSize, qty: qty + (lines.get(productId)?.qty ?? 0) });
        review.settle(entry, 'created');
      }
    }
  }
  return { lines: [...lines.values()] };
};
