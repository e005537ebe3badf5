import type { Quote } from '@dms/domain/orders';
import { useState } from 'react';
import { messageOf, replace, toast, useOnline } from '../../platform';
import { sendDraft, type Draft } from './drafts';
import { useText } from './strings';
import { creditRefusalOf } from './usePricedCart';

export type TakenAt = 'phone' | 'counter';

export function usePlaceOrder(draft: Draft | undefined, quote: Quote | undefined, takenAt?: TakenAt) {
  const t = useText();
  const isOnline = useOnline();
  const [pending, setPending] = useState(false);
  const refusal = quote && creditRefusalOf(quote.credit);
  const isReady = isOnline && (draft?.attempt !== undefined || (quote !== undefined && !refusal));

  /** Throws on failure. */
  async function send(overrideReason?: string) {
    if (!draft) return;
    setPending(true);
    const { id, number } = await sendDraft(draft.buyer.id, {
      expectedTotal: quote?.total,
      takenAt,
      overrideReason,
    }).finally(() => setPending(false));
    toast.success(t('placed', { number }));
    replace('Order', { id });
  }

  function run() {
    if (isReady && !pending) send().catch((failure) => toast.error(messageOf(failure)));
  }

  return { send, run, pending, isReady, refusal };
}
