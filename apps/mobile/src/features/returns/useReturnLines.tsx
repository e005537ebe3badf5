import { returnConditions, type ReturnCondition } from '@dms/domain/returns';
import { useState } from 'react';
import { useCommonText } from '../../platform';
import { labelled, Select, type Column } from '../../ui';
import { lineName, usePieceCounts } from '../deliveries';
import { useText } from './strings';

export interface EditableLine {
  key: string;
  productId: string;
  batchNo: string;
  name: string;
  caseSize: number;
  most: number;
  qty: number | null;
  condition: ReturnCondition;
  price?: number | null;
}

export function useConditionOptions() {
  const t = useText();
  return labelled(returnConditions, t);
}

/** A count and a condition for each line, as columns and as the lines to send. */
export function useReturnLines(offered: readonly EditableLine[]) {
  const t = useText();
  const common = useCommonText();
  const options = useConditionOptions();
  const counts = usePieceCounts(offered, ({ most }) => most, { startOf: ({ qty }) => qty, keyOf: ({ key }) => key });
  const [conditions, setConditions] = useState<Record<string, ReturnCondition>>({});
  const conditionOf = (line: EditableLine) => conditions[line.key] ?? line.condition;
  const columns: Column<EditableLine>[] = [
    {
      title: common('quantity'),
      phone: 'value',
      width: 130,
      cell: (line) => counts.inputFor(line, t('piecesOf', { name: lineName(line) })),
    },
    {
      title: t('condition'),
      phone: 'below',
      width: 170,
      cell: (line) =>
        counts.countOf(line) > 0 && (
          <Select
            label={t('conditionOf', { name: lineName(line) })}
            options={options}
            value={conditionOf(line)}
            onChange={(condition) => setConditions((before) => ({ ...before, [line.key]: condition }))}
          />
        ),
    },
  ];
  const lines = offered
    .filter((line) => counts.countOf(line) > 0)
    .map((line) => ({
      productId: line.productId,
      batchNo: line.batchNo,
      qty: counts.countOf(line),
      condition: conditionOf(line),
      price: line.price ?? undefined,
    }));
  return { ...counts, columns, lines };
}
