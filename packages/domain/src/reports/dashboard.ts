import * as z from 'zod';
import { route, who } from '../core';

export const dashboardSpans = [7, 30, 90] as const;
const MAX_DAYS = 366;

const trade = z.object({
  /** Invoices less credit notes, with tax. A rep's are those to the shops of the territory. */
  sales: z.int(),
  purchases: z.int(),
  /** Sales without tax. */
  revenue: z.int(),
  /** For the admin: what all distributors sold to shops, with tax. */
  secondary: z.int(),
});
export type TradeFigures = z.infer<typeof trade>;

const waitingCount = z.int().default(0);

/** How many records wait for the caller's next move. */
export const waiting = z.object({
  ordersToApprove: waitingCount,
  ordersToDispatch: waitingCount,
  deliveriesToReceive: waitingCount,
  /** Placed by or for the caller, and not yet answered by the seller. */
  ordersWithSeller: waitingCount,
  paymentsToConfirm: waitingCount,
  returnsToAnswer: waitingCount,
  nearExpiry: waitingCount,
  recalledBatches: waitingCount,
  proposalsToReview: waitingCount,
  disputesToDecide: waitingCount,
  kycToReview: waitingCount,
  incentivesToApprove: waitingCount,
  incentivesToPay: waitingCount,
  claimsToApprove: waitingCount,
  claimsToSettle: waitingCount,
});
export type Waiting = z.infer<typeof waiting>;

export const dashboard = trade.extend({
  from: z.string(),
  to: z.string(),
  daily: z.array(trade.extend({ date: z.string() })),
  /** The equal period before. */
  previous: trade,
  /** What the caller owes its sellers, past and present. */
  outstanding: z.int(),
  overdue: z.int(),
  /** What its buyers owe it. A rep's is what the shops of the territory owe. */
  receivable: z.int(),
  overdueReceivable: z.int(),
  /** At its present seller. */
  credit: z.object({ sellerOrgId: z.string(), sellerName: z.string(), limit: z.int(), exposure: z.int() }).nullable(),
  waiting,
  lowStock: z.int(),
  outOfStock: z.int(),
  /** This month's. The admin's is the sum over all partners. */
  incentiveEarned: z.int(),
  /** Scheme claims not yet settled. The admin's is the sum over all sellers. */
  claimsDue: z.int(),
});
export type Dashboard = z.infer<typeof dashboard>;

export const dashboardRoute = route({
  method: 'GET',
  path: '/dashboard',
  summary: "The caller's figures for the last days, today included, and the work that is waiting",
  roles: who.everyone,
  input: z.object({ days: z.coerce.number().int().min(1).max(MAX_DAYS).default(30) }),
  output: dashboard,
  topics: ['orders', 'deliveries', 'receivables', 'stock', 'partners', 'kyc', 'incentives', 'claims', 'recalls'],
});
