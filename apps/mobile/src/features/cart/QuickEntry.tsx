import type { CatalogItem } from '@dms/domain/catalog';
import { useRef, useState } from 'react';
import { Pressable, StyleSheet, type TextInput, type TextInputKeyPressEvent, View } from 'react-native';
import { useCommonText, useFormat } from '../../platform';
import { Button, Inline, Input, PiecesInput, space, Stack, Text, useColors } from '../../ui';
import type { Shopfront } from '../pricing';
import { putInCart, useDrafts } from './drafts';
import { useText } from './strings';

const MATCHES_SHOWN = 6;

interface Props {
  shopfront: Shopfront;
  onPlace(): void;
  onChooseBuyer?: () => void;
}

/** Order entry from the keyboard or a desk's scanner: product, Enter, quantity, Enter, and so on. */
export function QuickEntry({ shopfront, onPlace, onChooseBuyer }: Props) {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const colors = useColors();
  const searchInput = useRef<TextInput>(null);
  const quantityInput = useRef<TextInput>(null);
  const [typed, setTyped] = useState('');
  const [lit, setLit] = useState(0);
  const [picked, setPicked] = useState<CatalogItem>();
  const [qty, setQty] = useState<number | null>(null);
  const isSearching = typed.trim() !== '' && !picked;
  const matches = isSearching
    ? shopfront
        .search(typed)
        .slice(0, MATCHES_SHOWN)
        .map((product) => shopfront.itemOf(product))
    : [];

  function search(text: string) {
    setTyped(text);
    setLit(0);
    setPicked(undefined);
  }

  function pick(item: CatalogItem | undefined) {
    if (!item || item.available === 0) return;
    const inCart = useDrafts
      .getState()
      [shopfront.counter.id]?.lines.find(({ productId }) => productId === item.productId);
    setPicked(item);
    setTyped(item.name);
    setQty(inCart?.qty ?? null);
    // After the quantity is drawn, so that typing replaces it.
    queueMicrotask(() => quantityInput.current?.focus());
  }

  function startOver() {
    search('');
    setQty(null);
    searchInput.current?.focus();
  }

  function add() {
    if (!picked || qty === null || Number.isNaN(qty)) return;
    putInCart(shopfront.counter, [{ ...picked, qty }]);
    startOver();
  }

  function onKeyPress(event: TextInputKeyPressEvent) {
    const { key, ctrlKey, metaKey } = event.nativeEvent as KeyboardEvent & typeof event.nativeEvent;
    const step = { ArrowDown: 1, ArrowUp: -1 }[key];
    if (step) setLit(Math.max(0, Math.min(lit + step, matches.length - 1)));
    else if (key === 'Escape') startOver();
    else if (key === 'F2') onChooseBuyer?.();
    else if (key === 'Enter' && (ctrlKey || metaKey) && typed === '') onPlace();
    else return;
    event.preventDefault();
  }

  return (
    <View style={[styles.entry, { backgroundColor: colors.surface, borderColor: colors.line }]}>
      <Inline>
        <Stack grow>
          <Input
            ref={searchInput}
            autoFocus
            label={t('addProduct')}
            placeholder={t('addProductHint')}
            value={typed}
            onChangeText={search}
            onKeyPress={onKeyPress}
            onSubmitEditing={() => pick(picked ?? matches[lit])}
            blurOnSubmit={false}
            autoCorrect={false}
            autoComplete="off"
            maxLength={100}
          />
        </Stack>
        <PiecesInput
          ref={quantityInput}
          width={130}
          align="right"
          label={t('quantityToAdd')}
          placeholder={common('quantity')}
          caseSize={picked?.caseSize}
          value={qty}
          onChange={setQty}
          onKeyPress={onKeyPress}
          onSubmitEditing={add}
          blurOnSubmit={false}
        />
        <Button label={common('add')} disabled={!picked || !qty} onPress={add} />
      </Inline>
      <View aria-live="polite">
        {matches.map((item, index) => (
          <Pressable
            key={item.productId}
            role="button"
            tabIndex={-1}
            onPress={() => pick(item)}
            style={[styles.match, index === lit && { backgroundColor: colors.selected }]}
          >
            <Text variant={index === lit ? 'strong' : 'body'}>{item.name}</Text>
            <Text variant="small" tone={item.available === 0 ? 'bad' : 'muted'}>
              {[
                item.sku,
                f.rupees(item.price),
                item.available === 0 ? t('out') : t('available', { pieces: f.pieces(item.available, item.caseSize) }),
              ].join(' · ')}
            </Text>
          </Pressable>
        ))}
        {matches.length === 0 && (
          <Text variant="small">
            {isSearching ? t('noSuchProduct') : onChooseBuyer ? `${t('buyerKey')} · ${t('keys')}` : t('keys')}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  match: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.md,
    minHeight: 44,
    paddingHorizontal: space.md,
  },
});
