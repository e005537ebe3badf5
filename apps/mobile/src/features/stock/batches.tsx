import { businessDate, daysBetween } from '@dms/domain/core';
import { NEAR_EXPIRY_DAYS, type StockBatch } from '@dms/domain/stock';
import { useCommonText, useFormat } from '../../platform';
import { Shield, type Column } from '../../ui';
import { useText } from './strings';

export const batchKeyOf = ({ productId, batchNo }: Pick<StockBatch, 'productId' | 'batchNo'>) =>
  `${productId} ${batchNo}`;

function BatchShield({ batch: { expiry, recalled } }: { batch: StockBatch }) {
  const t = useText();
  if (recalled) return <Shield tone="bad" label={t('recalled')} />;
  const count = expiry ? daysBetween(businessDate(new Date()), expiry) : Infinity;
  if (count < 0) return <Shield tone="bad" label={t('expired')} />;
  return count <= NEAR_EXPIRY_DAYS ? (
    <Shield tone="warn" label={count === 0 ? t('lastDay') : t('daysLeft', { count })} />
  ) : null;
}

/** `headline` is the figure that a phone's row shows large. */
export function useBatchColumns(headline: 'onHand' | 'unsaleable' = 'onHand'): Column<StockBatch>[] {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const figure = (name: typeof headline): Column<StockBatch> => ({
    title: t(name),
    cell: (batch) => (batch[name] > 0 || name === headline ? f.pieces(batch[name], batch.caseSize) : ''),
    phone: name === headline ? 'value' : 'fact',
    align: 'right',
  });
  return [
    { title: t('batch'), cell: ({ batchNo }) => batchNo || t('noBatch') },
    { title: t('expiry'), cell: ({ expiry }) => (expiry ? f.date(expiry) : ''), phone: 'fact' },
    { title: t('mrp'), cell: ({ mrp }) => (mrp ? f.rupees(mrp) : ''), phone: 'fact', align: 'right' },
    figure('onHand'),
    figure('unsaleable'),
    { title: common('status'), cell: (batch) => <BatchShield batch={batch} />, phone: 'status', width: 150 },
  ];
}
