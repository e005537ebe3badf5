import { addDays, sumBy, type Input } from '@dms/domain/core';
import {
  datesIn,
  lastDays,
  type Dashboard,
  type dashboardRoute,
  type DateRange,
  type TradeFigures,
} from '@dms/domain/reports';
import type { Reader } from '../../platform/commands';
import { retailersOf } from '../access';
import { balancesOf, creditOf, rewardsOf, stockAlertsOf } from './standing';
import { dailySales } from './totals';
import { waitingFor } from './waiting';

async function tradeByDay(reader: Reader, range: DateRange): Promise<Dashboard['daily']> {
  const { role, orgId } = reader.caller;
  const own = { ...range, of: [orgId] };
  const [sold, bought, secondary] = await Promise.all([
    role === 'salesRep'
      ? dailySales(reader, 'purchases', { ...range, of: retailersOf(reader.caller) })
      : role === 'retailer'
        ? []
        : dailySales(reader, 'sales', own),
    role === 'admin' || role === 'salesRep' ? [] : dailySales(reader, 'purchases', own),
    role === 'admin' ? dailySales(reader, 'network', { ...range, tiers: ['retailer'] }) : [],
  ]);
  // Each of the three is trade with one tier, so it has one row a day.
  const [sales, purchases, toShops] = [sold, bought, secondary].map(
    (days) => new Map(days.map((day) => [day.date, day])),
  );
  return datesIn(range).map((date) => ({
    date,
    sales: sales?.get(date)?.amount ?? 0,
    revenue: sales?.get(date)?.taxable ?? 0,
    purchases: purchases?.get(date)?.amount ?? 0,
    secondary: toShops?.get(date)?.amount ?? 0,
  }));
}

const summed = (days: TradeFigures[]): TradeFigures => ({
  sales: sumBy(days, (day) => day.sales),
  revenue: sumBy(days, (day) => day.revenue),
  purchases: sumBy(days, (day) => day.purchases),
  secondary: sumBy(days, (day) => day.secondary),
});

export async function readDashboard(reader: Reader, { days }: Input<typeof dashboardRoute>): Promise<Dashboard> {
  const range = lastDays(reader.today, days);
  const [trade, balances, credit, waiting, stockAlerts, rewards] = await Promise.all([
    tradeByDay(reader, { ...range, from: addDays(range.from, -days) }),
    balancesOf(reader),
    creditOf(reader),
    waitingFor(reader),
    stockAlertsOf(reader),
    rewardsOf(reader),
  ]);
  const daily = trade.slice(days);
  const previous = summed(trade.slice(0, days));
  return { ...range, ...summed(daily), daily, previous, ...balances, credit, waiting, ...stockAlerts, ...rewards };
}
