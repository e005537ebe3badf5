import { addDays, businessDate, periodOf } from '@dms/domain/core';
import { useFormat } from '../../platform';
import type { Filter } from '../../ui';
import { useText } from './strings';

const MONTHS_OFFERED = 14;

/** From next month, whose targets are set ahead, back through a year. */
export function useMonthFilter(): Filter {
  const t = useText();
  const f = useFormat();
  const periods = [periodOf(addDays(`${periodOf(businessDate(new Date()))}-01`, 31))];
  while (periods.length < MONTHS_OFFERED) periods.push(periodOf(addDays(`${periods.at(-1)}-01`, -1)));
  return { name: 'period', label: t('month'), options: periods.map((value) => ({ value, label: f.period(value) })) };
}
