import type { Quote } from '@dms/domain/orders';
import { nextStepOf, type Offer } from '@dms/domain/pricing';
import { useMemo } from 'react';
import { useCommonText, useFormat } from '../../platform';
import { Button, Inline, Stack, Text, type Column } from '../../ui';
import type { Shopfront } from '../pricing';
import { putInCart, type Buyer, type CartLine } from './drafts';
import { QuantityInput } from './QuantityInput';
import { useText } from './strings';

/** Flat, so that the list can tell that a row has not changed. */
export interface CartRow
  extends CartLine, Partial<Pick<Quote['lines'][number], 'freeQty' | 'discount' | 'available' | 'schemeName'>> {
  offers?: readonly Offer[];
  isWithdrawn: boolean;
}

export function rowsOf(
  lines: readonly CartLine[],
  quote: Quote | undefined,
  shopfront: Shopfront | undefined,
): CartRow[] {
  const priced = new Map(quote?.lines.map((line) => [line.productId, line]));
  return lines.map(({ productId, name, caseSize, qty }) => {
    const item = shopfront?.find(productId);
    const { price = item?.price, freeQty, discount, available, schemeName } = priced.get(productId) ?? {};
    const isWithdrawn = shopfront !== undefined && !item && !priced.has(productId);
    return {
      productId,
      name,
      caseSize,
      qty,
      price,
      freeQty,
      discount,
      available,
      schemeName,
      offers: item?.offers,
      isWithdrawn,
    };
  });
}

function Notes({ row, buyer }: { row: CartRow; buyer: Buyer }) {
  const t = useText();
  const f = useFormat();
  const {
    qty,
    caseSize,
    price = 0,
    freeQty = 0,
    discount = 0,
    available = Infinity,
    schemeName: scheme,
    offers = [],
  } = row;
  const step = nextStepOf(offers, qty, price);
  return (
    <Stack gap="none">
      {scheme ? (
        <Text variant="small" tone="good">
          {freeQty > 0
            ? t('free', { scheme, pieces: f.count(freeQty) })
            : t('off', { scheme, amount: f.rupees(discount) })}
        </Text>
      ) : null}
      {(row.isWithdrawn || available === 0) && (
        <Text variant="small" tone="bad">
          {t(row.isWithdrawn ? 'withdrawn' : 'out')}
        </Text>
      )}
      {available > 0 && qty + freeQty > available && (
        <Text variant="small" tone="warn">
          {t('onlyAvailable', { pieces: f.pieces(available, caseSize) })}
        </Text>
      )}
      {step && qty + step.more + freeQty + step.freeQty <= available && (
        <Inline>
          <Button
            kind="text"
            flush
            label={
              step.freeQty > 0
                ? t('moreForFree', { more: step.more, free: step.freeQty })
                : t('moreForOff', { more: step.more, amount: f.rupees(step.discount) })
            }
            onPress={() => putInCart(buyer, [{ ...row, qty: qty + step.more }])}
          />
        </Inline>
      )}
    </Stack>
  );
}

const hasNotes = ({ offers, schemeName, isWithdrawn, qty, freeQty = 0, available = Infinity }: CartRow) =>
  qty > 0 && (Boolean(offers?.length || schemeName) || isWithdrawn || qty + freeQty > available);

export function useCartColumns(id: string, name: string): Column<CartRow>[] {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  return useMemo(() => {
    const buyer = { id, name };
    return [
      { title: common('product'), cell: (row) => row.name, flex: 2 },
      {
        title: t('scheme'),
        cell: (row) => hasNotes(row) && <Notes row={row} buyer={buyer} />,
        phone: 'below',
        flex: 2,
      },
      { title: t('price'), cell: ({ price }) => price !== undefined && f.rupees(price), align: 'right' },
      {
        title: common('amount'),
        cell: ({ qty, price, discount }) =>
          price !== undefined && discount !== undefined && f.rupees(qty * price - discount),
        phone: 'fact',
        align: 'right',
      },
      {
        title: common('quantity'),
        cell: (row) => <QuantityInput buyer={buyer} product={row} />,
        phone: 'value',
        width: 112,
        align: 'right',
      },
    ];
  }, [t, common, f, id, name]);
}
