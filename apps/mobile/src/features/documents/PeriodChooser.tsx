import { addDays, businessDate, financialYearOf, periodOf } from '@dms/domain/core';
import { useState } from 'react';
import { useCommonText, useFormat } from '../../platform';
import { Columns, DateInput, Field, Select, Stack } from '../../ui';
import { useText } from './strings';

export interface Days {
  from: string;
  to: string;
}

const OTHER = 'other';
const MONTHS_OFFERED = 12;

function monthOf(date: string): Days {
  const from = `${periodOf(date)}-01`;
  return { from, to: addDays(`${periodOf(addDays(from, 31))}-01`, -1) };
}

export const thisMonth = () => monthOf(businessDate(new Date()));

function recentMonths(count: number, month = thisMonth()): Days[] {
  return count === 0 ? [] : [month, ...recentMonths(count - 1, monthOf(addDays(month.from, -1)))];
}

const keyOf = ({ from, to }: Days) => `${from} ${to}`;

/** A recent month, a financial year, or any two dates. */
export function PeriodChooser({ value, onChange }: { value: Days; onChange(days: Days): void }) {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const [byDates, setByDates] = useState(false);
  const thisYear = financialYearOf(thisMonth().from);
  const periods = [
    ...recentMonths(MONTHS_OFFERED).map((days) => ({ days, label: f.period(periodOf(days.from)) })),
    ...[thisYear, thisYear - 1].map((year) => ({
      days: { from: `${year}-04-01`, to: `${year + 1}-03-31` },
      label: t('financialYear', { years: `${year}–${String(year + 1).slice(2)}` }),
    })),
  ];
  const options = [
    ...periods.map(({ days, label }) => ({ value: keyOf(days), label })),
    { value: OTHER, label: t('otherDays') },
  ];

  function choose(key: string) {
    setByDates(key === OTHER);
    onChange(periods.find(({ days }) => keyOf(days) === key)?.days ?? value);
  }

  return (
    <Stack>
      <Field label={t('period')}>
        <Select label={t('period')} options={options} value={byDates ? OTHER : keyOf(value)} onChange={choose} />
      </Field>
      {byDates && (
        <Columns min={150}>
          {(['from', 'to'] as const).map((end) => (
            <Field key={end} label={common(end)}>
              <DateInput
                label={common(end)}
                value={value[end]}
                onChange={(date) => date && onChange({ ...value, [end]: date })}
              />
            </Field>
          ))}
        </Columns>
      )}
    </Stack>
  );
}
