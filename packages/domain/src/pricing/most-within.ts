import { piecesOf } from './apportion';
import { priceOrder, type LineToPrice } from './price-order';

/** The largest quantity, up to the line's own, whose charged and free pieces both come out of `available`. */
export function mostWithin(line: LineToPrice, available: number): number {
  for (let qty = Math.min(line.qty, available); qty > 0; qty--)
    if (priceOrder([{ ...line, qty }], false).lines.every((priced) => piecesOf(priced) <= available)) return qty;
  return 0;
}
