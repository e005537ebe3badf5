import {
  fieldsOf,
  importRoutes,
  outcomes,
  type CellType,
  type ImportKind,
  type ImportPreview,
  type Outcome,
} from '@dms/domain/imports';
import { useState } from 'react';
import { useCommonText, useDownload, useFormat } from '../../platform';
import { Button, Fact, Row, Section, Shield } from '../../ui';
import { useText } from './strings';

export function OutcomeCounts({ counts }: { counts: Record<Outcome, number> }) {
  const t = useText();
  const f = useFormat();
  return outcomes.map((outcome) => <Fact key={outcome} label={t(outcome)} value={f.count(counts[outcome])} />);
}

const PROBLEMS_AT_FIRST = 10;

export function Problems({ id, problems }: { id: string; problems: ImportPreview['problems'] }) {
  const t = useText();
  const sheet = useDownload(importRoutes.problems);
  const [shown, setShown] = useState(PROBLEMS_AT_FIRST);
  if (problems.length === 0) return null;
  return (
    <Section
      flush
      title={t('problems')}
      action={
        <Button
          kind="text"
          label={t('downloadAll')}
          needsNetwork
          loading={sheet.pending}
          onPress={() => sheet.run({ id })}
        />
      }
    >
      {problems.slice(0, shown).map(({ row, column, reason }, index) => (
        <Row key={index} title={reason} subtitle={t('rowAndColumn', { row, column })} />
      ))}
      {shown < problems.length && <Button kind="text" label={t('showMore')} onPress={() => setShown(shown * 5)} />}
    </Section>
  );
}

const tones = { created: 'good', changed: 'info', unchanged: 'muted' } as const;

/** Values as the product will hold them, so that a misread shows before it is applied. */
export function Samples({ kind, samples }: { kind: ImportKind; samples: ImportPreview['samples'] }) {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  if (samples.length === 0) return null;

  function spelt(type: CellType, value: string | number | boolean): string {
    if (typeof value === 'boolean') return common(value ? 'yes' : 'no');
    if (typeof value === 'string') return type === 'date' || type === 'expiry' ? f.date(value) : value;
    return type === 'money' ? f.rupees(value) : type === 'percent' ? f.percent(value) : f.count(value);
  }

  return (
    <Section flush title={t('samples')}>
      {samples.map(({ row, outcome, values }) => {
        const naming = ['name', 'sku', 'barcode', 'buyer'].find((name) => name in values) ?? '';
        const facts = Object.entries(fieldsOf(kind)).flatMap(([name, { label, type }]) =>
          values[name] === undefined || name === naming || name === 'id'
            ? []
            : `${f.phrase(label)} ${spelt(type, values[name])}`,
        );
        return (
          <Row
            key={row}
            title={String(values[naming] ?? '')}
            subtitle={[`${t('row')} ${row}`, ...facts].join(' · ')}
            status={<Shield tone={tones[outcome]} label={t(outcome)} />}
          />
        );
      })}
    </Section>
  );
}
