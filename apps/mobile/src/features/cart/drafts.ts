import type { ProductQty } from '@dms/domain/core';
import { createUserStore } from '../../platform';

export interface CartLine extends ProductQty {
  name: string;
  caseSize: number;
}

const useDrafts = createUserStore<Record<string, CartLine[]>>('carts', () => ({}));
const noLines: CartLine[] = [];

/** One cart for each buyer, kept on the device. */
export const useCartLines = (buyerOrgId = '') => useDrafts((drafts) => drafts[buyerOrgId] ?? noLines);

/** Sets the quantity of each product. A line set to 0 keeps its place until `tidyCart`, so that retyping does not lose it. */
export function putInCart(buyerOrgId: string, given: readonly CartLine[]): void {
  useDrafts.setState((drafts) => {
    const lines = new Map((drafts[buyerOrgId] ?? noLines).map((line) => [line.productId, line]));
    for (const { productId, name, caseSize, qty } of given)
      lines.set(productId, { productId, name, caseSize, qty: qty || 0 });
    return { [buyerOrgId]: [...lines.values()] };
  });
}

export const tidyCart = (buyerOrgId: string) =>
  useDrafts.setState((drafts) => ({ [buyerOrgId]: (drafts[buyerOrgId] ?? noLines).filter(({ qty }) => qty > 0) }));

export const emptyCart = (buyerOrgId: string) => useDrafts.setState({ [buyerOrgId]: noLines });
