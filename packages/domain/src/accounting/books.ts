import * as z from 'zod';
import { fileOutput, route, who } from '../core';
import { dateRange } from '../documents';

export const gstr1Sections = ['b2b', 'b2cl', 'b2cs', 'cdnr', 'cdnur', 'exemp', 'hsn-b2b', 'hsn-b2c', 'docs'] as const;
export type Gstr1Section = (typeof gstr1Sections)[number];

/** Invoices and debit notes, less credit notes. */
const netTrade = z.object({ documents: z.int(), taxable: z.int(), cgst: z.int(), sgst: z.int(), igst: z.int() });
export type NetTrade = z.infer<typeof netTrade>;

export const bookRoutes = {
  summary: route({
    method: 'GET',
    path: '/exports/summary',
    summary: "The totals that the caller's exports for these days add up to",
    roles: who.traders,
    input: dateRange,
    output: z.object({ sales: netTrade, purchases: netTrade, productsWithoutHsn: z.int() }),
    topics: ['receivables', 'products'],
  }),
  tally: route({
    method: 'GET',
    path: '/exports/tally',
    summary: "The caller's ledgers and vouchers as Tally XML",
    roles: who.traders,
    input: dateRange,
    output: fileOutput,
  }),
  gstr1: route({
    method: 'GET',
    path: '/exports/gstr1',
    summary: "One section of the caller's GSTR-1 as CSV or, without `section`, all of them in a ZIP",
    roles: who.sellers,
    input: dateRange.safeExtend({ section: z.enum(gstr1Sections).optional() }),
    output: fileOutput,
  }),
};
