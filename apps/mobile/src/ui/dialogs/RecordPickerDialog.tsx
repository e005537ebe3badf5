import type { Request } from '@dms/domain/core';
import { useState } from 'react';
import { View } from 'react-native';
import {
  call,
  messageOf,
  requestWith,
  toast,
  useCommonText,
  usePages,
  type ItemOf,
  type ListRoute,
} from '../../platform';
import { Button } from '../Button';
import type { Option } from '../choices';
import { EmptyState } from '../EmptyState';
import { SearchField, useDebounced } from '../inputs/SearchField';
import { VirtualList } from '../lists/VirtualList';
import { Loaded } from '../Loaded';
import { Actions } from '../Screen';
import { useKitText } from '../strings';
import { space, useIsWide } from '../theme';
import { Dialog } from './Dialog';
import { OptionRow } from './OptionsDialog';

export interface RecordSource<R extends ListRoute> {
  route: R;
  request?: Request<R>;
  optionOf(item: ItemOf<R>): Option;
}

interface Props<R extends ListRoute> extends RecordSource<R> {
  title: string;
  selected?: readonly string[];
  multiple?: boolean;
  /** Offers to choose all that a search finds. */
  onPickAll?: (items: ItemOf<R>[]) => void;
  onPick(item: ItemOf<R>): void;
  onClose(): void;
}

/** Searches any list route for a record. */
export function RecordPickerDialog<R extends ListRoute>({
  title,
  route,
  request,
  optionOf,
  selected = [],
  multiple,
  onPick,
  onPickAll,
  onClose,
}: Props<R>) {
  const t = useKitText();
  const common = useCommonText();
  const isWide = useIsWide();
  const [search, setSearch] = useState('');
  const q = useDebounced(search.trim());
  const pages = usePages(route, requestWith(request, { q }), { keepPrevious: true });

  function pick(item: ItemOf<R>) {
    if (!multiple) onClose();
    onPick(item);
  }

  /** Enter may come before the list has caught up with the typing, so it asks for itself. */
  async function pickFirst(typed: string) {
    if (!typed.trim()) return;
    const page = await call(route, requestWith(request, { q: typed.trim(), limit: 1 })).catch(() => undefined);
    const [first] = page?.items ?? [];
    if (first) pick(first);
  }

  async function pickAll() {
    let loaded: Awaited<ReturnType<typeof pages.fetchNextPage>> = pages;
    while (loaded.hasNextPage && !loaded.isError) loaded = await pages.fetchNextPage();
    if (loaded.error) toast.error(messageOf(loaded.error));
    else onPickAll?.(loaded.data?.pages.flatMap((page): ItemOf<R>[] => page.items) ?? []);
  }

  return (
    <Dialog
      tall
      title={title}
      onClose={onClose}
      footer={
        multiple && (
          <Actions>
            {onPickAll && pages.items.length > 1 && (
              <Button label={t('chooseAll')} loading={pages.isFetchingNextPage} onPress={pickAll} />
            )}
            <Button kind="next" label={common('done')} onPress={onClose} />
          </Actions>
        )
      }
    >
      <View style={{ paddingHorizontal: space.lg, paddingBottom: space.sm }}>
        <SearchField value={search} onChange={setSearch} onSubmit={pickFirst} autoFocus={isWide} />
      </View>
      <VirtualList
        data={pages.items}
        keyExtractor={(item) => optionOf(item).value}
        onEndReached={pages.loadMore}
        ListEmptyComponent={
          <Loaded query={pages}>{() => <EmptyState title={t(q ? 'noMatches' : 'nothingYet')} />}</Loaded>
        }
        renderItem={({ item }) => {
          const option = optionOf(item);
          return (
            <OptionRow
              option={option}
              multiple={multiple}
              selected={selected.includes(option.value)}
              onPress={() => pick(item)}
            />
          );
        }}
      />
    </Dialog>
  );
}
