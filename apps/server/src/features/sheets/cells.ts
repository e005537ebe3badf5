import { businessDate, DAY_MS, formatDecimal, startOfDate, WHOLE_BPS, type SheetFormat } from '@dms/domain/core';
import type { ExportColumn } from '../../platform/commands';

export type Cell = string | number | null;

export interface SheetColumn {
  header: string;
  kind: ExportColumn<never>['kind'];
}

const EXCEL_EPOCH_MS = Date.UTC(1899, 11, 30);

/** A date, or an instant as the clock in India shows it. Sheets know no time zones. */
function wallClockMs(value: string): number {
  if (!value.includes('T')) return Date.parse(value);
  const date = businessDate(value);
  return Date.parse(date) + Date.parse(value) - Date.parse(startOfDate(date));
}

/** A value as a sheet holds it: rupees, percents, and dates that sort and subtract. */
export function cellOf(value: Cell, { kind }: SheetColumn, format: SheetFormat): Cell {
  if (value === null || value === '' || kind === 'text' || kind === 'count') return value;
  if (kind === 'date' || kind === 'instant') {
    const ms = wallClockMs(String(value));
    if (format === 'xlsx') return (ms - EXCEL_EPOCH_MS) / DAY_MS;
    return new Date(ms)
      .toISOString()
      .slice(0, kind === 'date' ? 10 : 16)
      .replace('T', ' ');
  }
  return kind === 'percent' && format === 'xlsx' ? Number(value) / WHOLE_BPS : Number(formatDecimal(Number(value)));
}
