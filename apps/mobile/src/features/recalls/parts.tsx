import { partnerTypes, sumBy } from '@dms/domain/core';
import { recallRoutes, type BatchHolder, type BatchTrace, type Recall } from '@dms/domain/recalls';
import type { ReactNode } from 'react';
import { navigate, useCommonText, useFormat, useMe } from '../../platform';
import { labelled, Meter, RecordList, Section, Shield, Text, type Column } from '../../ui';
import { useText } from './strings';

export function RecallShield({ recall: { progress, held } }: { recall: Recall }) {
  const t = useText();
  if (progress)
    return progress.outNow > 0 ? (
      <Shield tone="warn" label={t('open')} />
    ) : (
      <Shield tone="good" label={t('complete')} />
    );
  return held > 0 ? <Shield tone="bad" label={t('toReturn')} /> : <Shield tone="good" label={t('nothingHeld')} />;
}

export const piecesIn = ({ tiers, inTransit }: BatchTrace) => sumBy(tiers, ({ held }) => held) + inTransit;

export function Whereabouts({ trace }: { trace: BatchTrace }) {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const bar = (label: string, pieces: number, tone: 'good' | 'info' | 'warn') => (
    <Meter
      key={label}
      label={label}
      value={pieces}
      max={piecesIn(trace)}
      note={f.pieces(pieces, trace.caseSize)}
      tone={tone}
    />
  );
  return (
    <Section title={t('whereItIs')}>
      {trace.tiers.map(({ type, holders, held }) =>
        type === 'company'
          ? bar(common(type), held, 'good')
          : bar(t('tierHolders', { tier: common(type), count: holders }), held, trace.recallId ? 'warn' : 'good'),
      )}
      {bar(t('onTheWay'), trace.inTransit, 'info')}
    </Section>
  );
}

interface HoldersProps {
  batch: Pick<Recall, 'productId' | 'batchNo' | 'caseSize'>;
  header: ReactNode;
  footer?: ReactNode;
}

/** A whole screen: the batch's headline, above everyone whom it reached. */
export function Holders({ batch: { productId, batchNo, caseSize }, header, footer }: HoldersProps) {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const me = useMe();
  const figure = (title: string, name: 'received' | 'inTransit' | 'returned'): Column<BatchHolder> => ({
    title,
    cell: (holder) => (holder[name] > 0 ? f.pieces(holder[name], caseSize) : ''),
    phone: 'fact',
    align: 'right',
  });
  return (
    <RecordList
      name="holders"
      exportAs="batch-holders"
      title={t('batchNamed', { batchNo })}
      route={recallRoutes.holders}
      request={{ productId, batchNo }}
      filters={[
        { name: 'type', label: t('tier'), options: labelled(partnerTypes, common) },
        { name: 'holding', label: t('holdingOnly'), kind: 'toggle' },
      ]}
      header={
        <>
          {header}
          <Text variant="heading" role="heading" aria-level={2}>
            {t('whoHasIt')}
          </Text>
        </>
      }
      columns={[
        { title: common('name'), cell: (holder) => holder.name },
        { title: t('tier'), cell: (holder) => common(holder.type) },
        { title: t('phone'), cell: (holder) => holder.phone ?? '', phone: 'hidden' },
        figure(t('received'), 'received'),
        figure(t('onTheWay'), 'inTransit'),
        figure(t('returned'), 'returned'),
        { title: t('holds'), cell: (holder) => f.pieces(holder.held, caseSize), phone: 'value', align: 'right' },
      ]}
      onOpen={({ id }) =>
        me.role === 'admin' || id === me.orgId
          ? navigate('StockItem', { productId, orgId: id })
          : navigate('Partner', { id })
      }
      footer={footer}
    />
  );
}
