import type { Span } from '@dms/domain/reports';

type Dimension = 'sellerOrgId' | 'buyerOrgId' | 'productId';

export interface Cut {
  /** Whose totals they are. Without it, the whole network's. */
  scope?: Dimension;
  /** What they are split by. */
  member?: Dimension;
  spans: Span[];
}

const everySpan: Span[] = ['day', 'month', 'year'];

const definitions = {
  network: { spans: ['day'] },
  sales: { scope: 'sellerOrgId', spans: ['day'] },
  purchases: { scope: 'buyerOrgId', spans: ['day'] },
  products: { member: 'productId', spans: everySpan },
  buyers: { member: 'buyerOrgId', spans: everySpan },
  sellers: { member: 'sellerOrgId', spans: everySpan },
  productsOfSeller: { scope: 'sellerOrgId', member: 'productId', spans: ['month'] },
} satisfies Record<string, Cut>;

export type CutName = keyof typeof definitions;

/** The ways in which sales are kept summed. Writing, reading and checking the totals all follow this table. */
export const cuts: Record<CutName, Cut> = definitions;
