import { Banner, Button } from '../../ui';
import type { CartRow } from './cartColumns';
import { putInCart, tidyCart, type Buyer } from './drafts';
import { useText } from './strings';

/** A repeated or suggested order may hold lines that would have it refused, far down the list. */
export function Unavailable({ buyer, rows }: { buyer: Buyer; rows: CartRow[] }) {
  const t = useText();
  const gone = rows.filter(({ qty, isWithdrawn, available }) => qty > 0 && (isWithdrawn || available === 0));
  if (gone.length === 0) return null;

  function leaveOut() {
    putInCart(
      buyer,
      gone.map((row) => ({ ...row, qty: 0 })),
    );
    tidyCart(buyer.id);
  }

  return (
    <Banner
      tone="warn"
      message={t('unavailable', { count: gone.length })}
      action={<Button kind="text" label={t('leaveOut')} onPress={leaveOut} />}
    />
  );
}
