import * as z from 'zod';
import { done, field, listQuery, pageOf, phrase, route, who } from '../core';

const territoryMonth = z.object({
  territory: z.string(),
  period: z.string(),
  shops: z.int(),
  visits: z.int(),
  /** Those that ended in an order. */
  productiveVisits: z.int(),
  /** To its shops: invoices less credit notes, without tax. */
  sales: z.int(),
  target: z.int().nullable(),
});
export type TerritoryMonth = z.infer<typeof territoryMonth>;

export const targetRoutes = {
  report: route({
    method: 'GET',
    path: '/reports/field',
    summary: "A month's visits, productive visits and sales against target: a rep's territory, or each for the admin",
    roles: [...who.admin, ...who.rep],
    input: listQuery({ period: field.period.optional() }),
    output: pageOf(territoryMonth),
    topics: ['visits', 'receivables'],
  }),
  set: route({
    method: 'PUT',
    path: '/targets',
    summary: "Set a territory's sales target for a month. Null removes it",
    deed: phrase('Set a target', 'लक्ष्य तय किया'),
    roles: who.admin,
    ownerOnly: true,
    input: z.object({ territory: field.text(60), period: field.period, amount: field.positivePaise.nullable() }),
    output: done,
  }),
};
