import { PiecesInput } from '../../ui';
import { putInCart, useDrafts, type Buyer, type CartLine } from './drafts';
import { useText } from './strings';

/** Writes straight into the buyer's cart. It watches its own line alone, so that a key redraws no other row. */
export function QuantityInput({ buyer, product }: { buyer: Buyer; product: Omit<CartLine, 'qty'> }) {
  const t = useText();
  const qty = useDrafts(
    (drafts) => drafts[buyer.id]?.lines.find(({ productId }) => productId === product.productId)?.qty,
  );
  return (
    <PiecesInput
      width={112}
      align="right"
      label={t('quantityOf', { name: product.name })}
      placeholder={product.caseSize > 1 ? t('caseOf', { pieces: product.caseSize }) : t('qty')}
      caseSize={product.caseSize}
      value={qty || null}
      onChange={(typed) => putInCart(buyer, [{ ...product, qty: typed ?? 0 }])}
    />
  );
}
