import type { PartnerType } from '@dms/domain/core';
import { date, int, oneOf, table, text } from '../../platform/database/table';

/** Invoices less credit notes. `pieces` include free ones, and `amount` includes tax. */
const figures = { pieces: int, taxable: int, amount: int };

/** The buyer's tier. Sales to different tiers are the same goods passing by, so they are never added. */
const tier = oneOf<PartnerType>();

export const reportTables = {
  /** Lines that have yet to be added to `salesTotals`. Trade only appends here, so sellers share no row. */
  recentSales: table({ id: text, date, tier, sellerOrgId: text, buyerOrgId: text, productId: text, ...figures }),
  /** Sums by each of the cuts in `features/reports/cuts.ts`. A figure is its row here plus its `recentSales`. */
  salesTotals: table(
    {
      cut: text,
      /** The organisation whose total it is, or empty for the whole network's. */
      scope: text,
      /** `YYYY`, `YYYY-MM` or `YYYY-MM-DD` */
      period: text,
      tier,
      /** The product or organisation that it sums, or empty for all. */
      member: text,
      ...figures,
    },
    { key: ['cut', 'scope', 'period', 'tier', 'member'] },
  ),
};
