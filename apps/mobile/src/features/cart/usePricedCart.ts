import { Refusal, type ProductQty } from '@dms/domain/core';
import { orderingRefusals, orderingRoutes, type Quote } from '@dms/domain/orders';
import { priceOrder } from '@dms/domain/pricing';
import { useMemo } from 'react';
import { useOnline, useRead } from '../../platform';
import { useDebounced } from '../../ui';
import type { Shopfront } from '../pricing';
import { linesToOrder, type Draft } from './drafts';

const QUOTE_AFTER_MS = 400;

/** The server's own rules over the copy on the device. It knows nothing of budgets or of a hold for overdue bills. */
export function quoteOnDevice(shopfront: Shopfront, wanted: ProductQty[]): Quote {
  const { interState, creditLimit, exposure } = shopfront.counter;
  const onSale = wanted.flatMap(({ productId, qty }) => {
    const item = shopfront.find(productId);
    if (!item) return [];
    const { name, price, taxRateBps, available, offers } = item;
    return [{ productId, qty, name, price, taxRateBps, available, offers }];
  });
  const { lines, ...totals } = priceOrder(onSale, interState);
  return {
    ...totals,
    lines: lines.map((line) =>
      Object.assign(line, { schemeName: line.offers.find(({ id }) => id === line.schemeId)?.name ?? null }),
    ),
    credit: {
      creditLimit,
      exposure,
      exceededBy: Math.max(0, exposure + totals.total - creditLimit),
      heldForOverdue: false,
    },
  };
}

export function creditRefusalOf({ exceededBy, heldForOverdue }: Quote['credit']): Refusal | undefined {
  if (exceededBy > 0) return orderingRefusals.creditExceeded(exceededBy);
  return heldForOverdue ? orderingRefusals.heldForOverdue() : undefined;
}

/** Priced on the device at each key, and by the server once the typing pauses. */
export function usePricedCart(buyerOrgId: string, draft: Draft | undefined, shopfront: Shopfront | undefined) {
  const isOnline = useOnline();
  const lines = useMemo(() => linesToOrder(draft), [draft]);
  const settled = useDebounced(lines, QUOTE_AFTER_MS);
  const server = useRead(
    orderingRoutes.quote,
    { buyerOrgId, lines: settled },
    { enabled: settled.length > 0, persist: false },
  );
  const onDevice = useMemo((): { quote?: Quote; problem?: unknown } => {
    try {
      return { quote: shopfront && quoteOnDevice(shopfront, lines) };
    } catch (problem) {
      if (problem instanceof Refusal) return { problem };
      throw problem;
    }
  }, [shopfront, lines]);

  if (lines.length === 0) return {};
  if (!isOnline || settled !== lines) return onDevice;
  return server.error ? { ...onDevice, problem: server.error } : server.data ? { quote: server.data } : onDevice;
}
