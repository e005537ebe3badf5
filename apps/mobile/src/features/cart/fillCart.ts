import { navigate } from '../../platform';
import { putInCart, type Buyer, type CartLine } from './drafts';

/** Opens a buyer's cart with these lines added to it. */
export function fillCart(buyer: Buyer, lines: readonly CartLine[]): void {
  putInCart(buyer, lines);
  navigate('Cart', { buyerOrgId: buyer.id });
}
