import { useCommonText, useFormat } from '../../platform';

/** "2 cs (48) + 5 free". Prices are for a piece, so cases come with their pieces. */
export function useBilledQuantity() {
  const common = useCommonText();
  const f = useFormat();
  return ({ qty, freeQty, caseSize }: { qty: number; freeQty: number; caseSize: number }) => {
    const charged = caseSize > 1 && qty >= caseSize ? `${f.pieces(qty, caseSize)} (${f.count(qty)})` : f.count(qty);
    return freeQty > 0 ? common('plusFree', { qty: charged, free: f.count(freeQty) }) : charged;
  };
}
