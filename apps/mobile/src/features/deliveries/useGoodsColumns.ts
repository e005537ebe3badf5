import { useCommonText } from '../../platform';
import type { Column } from '../../ui';
import { useBatchText } from '../receivables';
import { useText } from './strings';

interface Goods {
  name: string;
  batchNo: string;
  expiry?: string | null;
  mrp?: number | null;
}

/** The product and, where any line has one, its batch. */
export function useGoodsColumns<Line extends Goods>(lines: readonly Line[]): Column<Line>[] {
  const t = useText();
  const batchText = useBatchText();
  const product: Column<Line> = { title: useCommonText()('product'), cell: (line) => line.name, flex: 2 };
  if (!lines.some(({ batchNo }) => batchNo)) return [product];
  return [product, { title: t('batch'), cell: (line) => line.batchNo && batchText([line]), phone: 'below', flex: 2 }];
}
