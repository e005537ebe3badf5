import { orderChannelNames } from '@dms/domain/orders';
import { mdiCartOutline } from '@mdi/js';
import { StackActions, useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue, useEffect, useRef, useState } from 'react';
import { messageOf, navigate, replace, toast, useCommonText, useFormat, useMe, useOnline } from '../../platform';
import {
  Actions,
  askReason,
  Banner,
  Board,
  Button,
  Chip,
  confirm,
  EmptyState,
  Inline,
  LinesList,
  Meter,
  Stack,
  useIsWide,
} from '../../ui';
import { useShopfront } from '../pricing';
import { BuyerChooser, NoBuyerYet, useBuyerId } from './BuyerChooser';
import { rowsOf, useCartColumns, type CartRow } from './cartColumns';
import { agreeTotal, emptyCart, tidyCart, useDraft, type Draft } from './drafts';
import { QuickEntry } from './QuickEntry';
import { useText } from './strings';
import { Unavailable } from './Unavailable';
import { usePlaceOrder, type TakenAt } from './usePlaceOrder';
import { usePricedCart } from './usePricedCart';

const keyOf = (row: CartRow) => row.productId;

const Cart = memo(function Cart({ buyerOrgId, draft }: { buyerOrgId: string; draft: Draft | undefined }) {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const navigation = useNavigation();
  const me = useMe();
  const isWide = useIsWide();
  const isOnline = useOnline();
  const isRep = me.role === 'salesRep';
  const isSeller = !isRep && buyerOrgId !== me.orgId;
  const [takenAt, setTakenAt] = useState<TakenAt>('phone');
  const chooser = useRef<{ open(): void }>(null);
  const catalog = useShopfront(buyerOrgId);
  const shopfront = catalog.data;
  const name = shopfront?.counter.name ?? draft?.buyer.name;
  const { quote, problem } = usePricedCart(buyerOrgId, draft, shopfront);
  const place = usePlaceOrder(draft, quote, isSeller ? takenAt : undefined);
  const columns = useCartColumns(buyerOrgId, name ?? '');
  const rows = rowsOf(draft?.lines ?? [], quote, shopfront);
  useEffect(() => tidyCart(buyerOrgId), [buyerOrgId]);

  function keepAsDraft() {
    agreeTotal(buyerOrgId, quote?.total);
    toast.success(t('draftSaved'));
    if (navigation.canGoBack()) navigation.dispatch(StackActions.popToTop());
    else replace('Today');
  }

  async function empty() {
    if (await confirm({ title: t('emptyQuestion'), action: t('emptyCart'), danger: true })) emptyCart(buyerOrgId);
  }

  const used = quote ? quote.credit.exposure + quote.total : 0;
  const toCatalog = () => navigate('Catalog', { buyerOrgId });
  const keepsDraft = isRep && !isOnline;
  return (
    <>
      {isWide && shopfront && (
        <QuickEntry
          shopfront={shopfront}
          onPlace={place.run}
          onChooseBuyer={me.role === 'retailer' ? undefined : () => chooser.current?.open()}
        />
      )}
      <LinesList
        query={catalog}
        // Under the entry bar, the line that was just added comes first.
        items={isWide ? [...rows].reverse() : rows}
        keyOf={keyOf}
        columns={columns}
        header={
          <Stack>
            {me.role !== 'retailer' && (
              <Inline wrap spread>
                <BuyerChooser name={name} opener={chooser} />
                {isSeller && (
                  <Inline role="radiogroup" aria-label={t('takenAt')}>
                    {(['phone', 'counter'] as const).map((way) => (
                      <Chip
                        key={way}
                        role="radio"
                        label={f.phrase(orderChannelNames[way])}
                        selected={way === takenAt}
                        onPress={() => setTakenAt(way)}
                      />
                    ))}
                  </Inline>
                )}
              </Inline>
            )}
            {rows.length > 0 && (
              <Board
                label={common('total')}
                value={quote ? f.rupees(quote.total) : '–'}
                note={quote && common('taxNote', { subtotal: f.rupees(quote.subtotal), tax: f.rupees(quote.tax) })}
              >
                {quote && (
                  <Meter
                    label={t('credit')}
                    value={used}
                    max={quote.credit.creditLimit}
                    note={t('creditNote', { used: f.rupees(used), limit: f.rupees(quote.credit.creditLimit) })}
                  />
                )}
              </Board>
            )}
            {draft?.attempt && !place.pending ? (
              <Banner tone="warn" message={t('unanswered')} />
            ) : (
              place.refusal && <Banner tone="bad" message={f.phrase(place.refusal.sentence)} />
            )}
            {draft && !draft.attempt && <Unavailable buyer={draft.buyer} rows={rows} />}
            {problem ? <Banner tone="bad" message={messageOf(problem)} /> : null}
          </Stack>
        }
        after={
          rows.length > 0 &&
          !draft?.attempt && (
            <Inline wrap spread>
              <Button label={t('addMore')} onPress={toCatalog} />
              <Button kind="text" danger label={t('emptyCart')} onPress={empty} />
            </Inline>
          )
        }
        whenEmpty={
          <EmptyState
            icon={mdiCartOutline}
            title={t('empty')}
            message={t('emptyHint')}
            action={
              <>
                <Button label={t('catalog')} onPress={toCatalog} />
                <Button label={t('suggested')} onPress={() => navigate('Suggested', { buyerOrgId })} />
              </>
            }
          />
        }
        footer={
          <Actions>
            {place.refusal && isSeller && !me.staff && (
              <Button
                label={t('override')}
                needsNetwork
                onPress={() => askReason({ title: t('override'), action: t('place'), submit: place.send })}
              />
            )}
            {isRep && (
              <Button
                kind={keepsDraft ? 'next' : 'outlined'}
                label={t('saveDraft')}
                disabled={rows.length === 0}
                onPress={keepAsDraft}
              />
            )}
            <Button
              kind={keepsDraft ? 'outlined' : 'next'}
              label={t('place')}
              loading={place.pending}
              disabled={!place.isReady}
              onPress={place.run}
            />
          </Actions>
        }
      />
    </>
  );
});

export default function CartScreen() {
  const buyerOrgId = useBuyerId();
  // A key shows in its own input first, and the totals follow.
  const draft = useDeferredValue(useDraft(buyerOrgId));
  const own = draft?.buyer.id === buyerOrgId ? draft : undefined;
  return buyerOrgId ? <Cart key={buyerOrgId} buyerOrgId={buyerOrgId} draft={own} /> : <NoBuyerYet />;
}
