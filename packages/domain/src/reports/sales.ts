import * as z from 'zod';
import { because, daysBetween, field, listQuery, pageOf, phrase, route, type PartnerType, type Phrase } from '../core';

export const salesViews = ['day', 'product', 'partner', 'territory'] as const;
export type SalesView = (typeof salesViews)[number];

/** Sales are named after the tier that bought. */
export const tierSalesNames: Record<PartnerType, Phrase> = {
  superStockist: phrase('Primary: super stockists', 'प्राइमरी: सुपर स्टॉकिस्ट'),
  distributor: phrase('Primary: distributors', 'प्राइमरी: डिस्ट्रीब्यूटर'),
  retailer: phrase('Secondary', 'सेकेंडरी'),
};

const MAX_REPORT_DAYS = 731;

/** Invoices less credit notes: `amount` with tax, `taxable` without. */
const figures = z.object({ pieces: z.int(), taxable: z.int(), amount: z.int() });
export type SalesFigures = z.infer<typeof figures>;

/** The same goods pass through each tier, so these stand side by side and are never added. */
const byTier = z.object({ superStockist: figures, distributor: figures, retailer: figures });
export type SalesByTier = z.infer<typeof byTier>;

const salesRow = byTier.extend({
  /** The date, territory, or id of the product or partner. Empty for partners without a territory. */
  id: z.string(),
  name: z.string(),
  /** A product's SKU or a partner's territory. */
  detail: z.string().nullable(),
});
export type SalesRow = z.infer<typeof salesRow>;

const range = { from: field.date, to: field.date };

const inRange = <Query extends z.ZodObject<typeof range>>(query: Query) =>
  query
    .refine(({ from, to }) => from <= to, because('The end is before the start', 'अंत शुरुआत से पहले है', 'to'))
    .refine(
      ({ from, to }) => daysBetween(from, to) < MAX_REPORT_DAYS,
      because('The limit is two years', 'सीमा दो साल की है', 'to'),
    );

const readers = ['admin', 'salesRep'] as const;

export const reportRoutes = {
  trend: route({
    method: 'GET',
    path: '/reports/trend',
    summary: "Sales to each tier, in all and for each day. A rep's are those to the shops of the territory",
    roles: readers,
    input: inRange(z.object(range)),
    output: z.object({ total: byTier, daily: z.array(salesRow) }),
    topics: ['receivables'],
  }),
  sales: route({
    method: 'GET',
    path: '/reports/sales',
    summary: 'Sales by day, newest first, or by product, partner or territory, largest first',
    roles: readers,
    input: inRange(
      listQuery({
        ...range,
        by: z.enum(salesViews),
        /** Which partners to list: sellers show what they bought beside what they sold. */
        tier: z.enum(['superStockist', 'distributor', 'retailer']).default('retailer'),
      }),
    ),
    output: pageOf(salesRow),
    topics: ['receivables'],
  }),
};
