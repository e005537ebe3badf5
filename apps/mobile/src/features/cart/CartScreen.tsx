import { orderingRefusals, orderingRoutes, type Quote } from '@dms/domain/orders';
import { useEffect } from 'react';
import {
  messageOf,
  navigate,
  replace,
  useCommand,
  useCommonText,
  useFormat,
  useMe,
  useOnline,
  useRead,
} from '../../platform';
import {
  Actions,
  askReason,
  Banner,
  Board,
  Button,
  EmptyState,
  LinesList,
  Meter,
  PiecesInput,
  Section,
  Stack,
  Text,
} from '../../ui';
import { BuyerChooser, useBuyerId } from './BuyerChooser';
import { emptyCart, putInCart, tidyCart, useCartLines, type CartLine } from './drafts';
import { useText } from './strings';

function creditRefusalOf({ exceededBy, heldForOverdue }: Quote['credit']) {
  if (exceededBy > 0) return orderingRefusals.creditExceeded(exceededBy);
  return heldForOverdue ? orderingRefusals.heldForOverdue() : undefined;
}

export default function CartScreen() {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const me = useMe();
  const isOnline = useOnline();
  const buyerOrgId = useBuyerId() ?? '';
  const cart = useCartLines(buyerOrgId);
  useEffect(() => void tidyCart(buyerOrgId), [buyerOrgId]);

  const lines = cart.filter(({ qty }) => qty > 0).map(({ productId, qty }) => ({ productId, qty }));
  const query = useRead(
    orderingRoutes.quote,
    { buyerOrgId, lines },
    { enabled: lines.length > 0, keepPrevious: true, persist: false },
  );
  const quote = lines.length > 0 ? query.data : undefined;
  const priced = new Map(quote?.lines.map((line) => [line.productId, line]));
  const refusal = quote && creditRefusalOf(quote.credit);
  const mayOverride = refusal && buyerOrgId !== me.orgId && me.role !== 'salesRep' && !me.staff;
  const order = { buyerOrgId, lines, expectedTotal: quote?.total };
  const place = useCommand(orderingRoutes.place, {
    success: ({ number }) => t('placed', { number }),
    onDone: ({ id }) => {
      emptyCart(buyerOrgId);
      replace('Order', { id });
    },
  });

  function notesOn({ productId, caseSize }: CartLine) {
    const line = priced.get(productId);
    if (!line) return '';
    const { schemeName: scheme, freeQty, discount, available, qty } = line;
    return (
      <Stack gap="none">
        {scheme && (
          <Text variant="small" tone="good">
            {freeQty > 0
              ? t('free', { scheme, pieces: f.count(freeQty) })
              : t('off', { scheme, amount: f.rupees(discount) })}
          </Text>
        )}
        {qty + freeQty > available && (
          <Text variant="small" tone="warn">
            {t('onlyAvailable', { pieces: f.pieces(available, caseSize) })}
          </Text>
        )}
      </Stack>
    );
  }

  const used = quote ? quote.credit.exposure + quote.total : 0;
  return (
    <LinesList
      items={cart}
      keyOf={(line) => line.productId}
      header={
        <Stack>
          <BuyerChooser />
          {quote && (
            <Board
              label={common('total')}
              value={f.rupees(quote.total)}
              note={t('taxNote', { subtotal: f.rupees(quote.subtotal), tax: f.rupees(quote.tax) })}
            />
          )}
          {refusal && <Banner tone="bad" message={f.phrase(refusal.sentence)} />}
          {isOnline && query.error && <Banner tone="bad" message={messageOf(query.error)} />}
        </Stack>
      }
      columns={[
        { title: common('product'), cell: (line) => line.name, flex: 2 },
        { title: t('scheme'), cell: notesOn, phone: 'below', flex: 2 },
        {
          title: common('amount'),
          align: 'right',
          cell: ({ productId }) => {
            const line = priced.get(productId);
            return line ? f.rupees(line.qty * line.price - line.discount) : '';
          },
        },
        {
          title: common('quantity'),
          width: 130,
          phone: 'value',
          cell: (line) => (
            <PiecesInput
              width={110}
              align="right"
              label={t('quantityOf', { name: line.name })}
              caseSize={line.caseSize}
              value={line.qty || null}
              onChange={(qty) => putInCart(buyerOrgId, [{ ...line, qty: qty ?? 0 }])}
            />
          ),
        },
      ]}
      after={
        quote && (
          <Section>
            <Meter
              label={t('credit')}
              value={used}
              max={quote.credit.creditLimit}
              note={t('creditNote', { used: f.rupees(used), limit: f.rupees(quote.credit.creditLimit) })}
            />
          </Section>
        )
      }
      whenEmpty={
        <EmptyState
          title={t('empty')}
          message={t('emptyHint')}
          action={<Button label={t('catalog')} onPress={() => navigate('Catalog')} />}
        />
      }
      footer={
        <Actions>
          {mayOverride && (
            <Button
              label={t('override')}
              needsNetwork
              onPress={() =>
                askReason({
                  title: t('override'),
                  action: t('place'),
                  submit: (overrideReason) => place.send({ ...order, overrideReason }),
                })
              }
            />
          )}
          <Button
            kind="next"
            label={t('place')}
            needsNetwork
            loading={place.pending}
            disabled={!quote || Boolean(refusal) || query.isPlaceholderData}
            onPress={() => place.run(order)}
          />
        </Actions>
      }
    />
  );
}
