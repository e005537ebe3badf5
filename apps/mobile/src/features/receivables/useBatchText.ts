import { defineStrings, useFormat } from '../../platform';

const useText = defineStrings('batchText', {
  unnamed: ['No batch', 'बिना बैच'],
  expires: ['exp. {{date}}', 'एक्सपायरी {{date}}'],
  mrp: ['MRP {{mrp}}', 'MRP {{mrp}}'],
});

interface Batch {
  batchNo: string;
  expiry?: string | null;
  mrp?: number | null;
  pieces?: number;
}

/** A line's batches in words, one to a row: "B-12 · exp. 3 Apr 2027", with the pieces of each when there are several. */
export function useBatchText() {
  const t = useText();
  const f = useFormat();
  return (batches: readonly Batch[] | null, caseSize = 1) =>
    (batches ?? [])
      .map(({ batchNo, expiry, mrp, pieces }, _, all) =>
        [
          batchNo || t('unnamed'),
          expiry && t('expires', { date: f.date(expiry) }),
          mrp && t('mrp', { mrp: f.rupees(mrp) }),
          all.length > 1 && pieces && f.pieces(pieces, caseSize),
        ]
          .filter(Boolean)
          .join(' · '),
      )
      .join('\n');
}
