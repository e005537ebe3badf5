import type { Request } from '@dms/domain/core';
import { mdiMagnify } from '@mdi/js';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { requestWith, usePages, type ItemOf, type ListRoute, type ReadState } from '../../platform';
import { Button, type ButtonProps } from '../Button';
import { EmptyState, type EmptyStateProps } from '../EmptyState';
import { ScanButton } from '../inputs/ScanButton';
import { useDebounced } from '../inputs/SearchField';
import { hasAnswer, NoAnswer, Spinner } from '../Loaded';
import { Actions, InPaneContext } from '../Screen';
import { useKitText } from '../strings';
import { TARGET, useColors, useIsWide } from '../theme';
import { ExportButton } from './ExportButton';
import { LinesList, type LinesListProps } from './LinesList';
import { ListSearch, type ListSearchHandle } from './ListSearch';
import { ChipBar, ListToolbar } from './ListToolbar';
import { useFilters, type Filter, type FilterValues } from './useFilters';

interface Common<Item> extends Pick<
  LinesListProps<Item>,
  'columns' | 'title' | 'header' | 'footer' | 'onOpen' | 'selection' | 'reusesRows'
> {
  /** What its filters are remembered under. */
  name: string;
  /** The item's `id` unless set. */
  keyOf?: (item: Item) => string;
  filters?: readonly Filter[];
  /** The search field's placeholder, or false for none. */
  search?: string | false;
  /** Adds the barcode scanner, which fills the search. */
  scan?: boolean;
  empty?: EmptyStateProps;
  /** In the toolbar on a desk, and under the list on a phone. */
  actions?: readonly (ButtonProps | false | undefined)[];
  exportAs?: string;
  /** On a desk, shows the chosen record beside the list in place of `onOpen`. */
  detail?: (item: Item) => ReactNode;
}

interface FromRoute<R extends ListRoute> extends Common<ItemOf<R>> {
  route: R;
  request?: Request<R>;
  /** For filters that are not the route's own inputs. */
  toRequest?: (values: FilterValues) => Partial<Request<R>>;
}

interface FromItems<Item> extends Common<Item> {
  /** A function does its own searching and filtering. */
  items: readonly Item[] | ((search: string, values: FilterValues) => readonly Item[]) | undefined;
  /** What an export takes besides the search and the filters. */
  request?: object;
  query?: ReadState;
  /** The search comes in lower case. Without this, it is looked for in the text of the cells. */
  matches?: (item: Item, search: string, values: FilterValues) => boolean;
}

function useNarrowing({ name, filters = [] }: Common<never>) {
  const [typed, setTyped] = useState('');
  return { ...useFilters(name, filters), typed, setTyped };
}

type Narrowing = ReturnType<typeof useNarrowing> & { q: string };

/** A whole list screen: search, remembered filters, paging, every state, and a table on a desk. */
export function RecordList<R extends ListRoute>({ route, request, toRequest, ...list }: FromRoute<R>) {
  const typing = useNarrowing(list);
  const narrowing = { ...typing, q: useDebounced(typing.typed.trim()) };
  const chosen = Object.entries(toRequest?.(narrowing.values) ?? narrowing.values).filter(
    ([, value]) => value !== undefined,
  );
  const wanted = requestWith(request, { ...Object.fromEntries(chosen), q: narrowing.q });
  const pages = usePages(route, wanted, { keepPrevious: narrowing.q !== '' });
  return (
    <ListFrame
      {...list}
      narrowing={narrowing}
      items={pages.items}
      query={pages}
      wanted={wanted}
      onEndReached={pages.loadMore}
      after={pages.isFetchingNextPage && <Spinner />}
    />
  );
}

const TYPING_PAUSE_MS = 500;
const COMPACT_ROW = 90;
/** The header, the toolbar and the footer. */
const BARS = 240;

/** The same screen over items that are already on the device. While the user types, it draws only those in view. */
export function ItemList<Item>({ items = [], matches, request, ...list }: FromItems<Item>) {
  const typing = useNarrowing(list);
  const narrowing = { ...typing, q: typing.typed.trim() };
  const isTyping = useDebounced(typing.typed, TYPING_PAUSE_MS) !== typing.typed;
  const screenful = Math.ceil((useWindowDimensions().height - BARS) / (useIsWide() ? TARGET : COMPACT_ROW));
  const { values, q } = narrowing;
  const search = q.toLowerCase();
  const inCells = (item: Item) =>
    list.columns.some(({ cell }) => {
      const shown = cell(item);
      return typeof shown === 'string' && shown.toLowerCase().includes(search);
    });
  const shown =
    typeof items === 'function'
      ? items(search, values)
      : items.filter((item) => (matches ? matches(item, search, values) : !search || inCells(item)));
  return (
    <ListFrame
      {...list}
      narrowing={narrowing}
      items={isTyping ? shown.slice(0, screenful) : shown}
      wanted={{ ...request, ...values, q }}
    />
  );
}

interface FrameProps<Item>
  extends Common<Item>, Pick<LinesListProps<Item>, 'items' | 'query' | 'after' | 'onEndReached'> {
  narrowing: Narrowing;
  wanted: object;
}

const idOf = (item: unknown) => (item as { id: string }).id;

function ListFrame<Item>(props: FrameProps<Item>) {
  const { narrowing, query, search, scan, exportAs, detail, footer, filters = [], keyOf = idOf } = props;
  const t = useKitText();
  const colors = useColors();
  const wide = useIsWide();
  const searchField = useRef<ListSearchHandle>(null);
  const searchFor = (text: string) => searchField.current?.type(text);
  const [opened, setOpened] = useState<Item>();
  const items = query && !hasAnswer(query) ? [] : props.items;
  const buttons = props.actions?.flatMap((action) => (action ? [<Button key={action.label} {...action} />] : [])) ?? [];
  const hasPane = wide && detail !== undefined;
  const openKey = hasPane && opened ? keyOf(opened) : undefined;
  // The record stays open when an action on it takes it out of the list.
  const inPane = openKey === undefined ? undefined : (items.find((item) => keyOf(item) === openKey) ?? opened);

  const choices = { filters, values: narrowing.values, onChange: narrowing.change };
  const withChips = wide || search === false;

  function clearAll() {
    searchFor('');
    narrowing.clear();
  }

  function whenEmpty() {
    if (query && !hasAnswer(query)) return <NoAnswer query={query} />;
    if (!narrowing.q && !narrowing.narrowed) return <EmptyState title={t('nothingYet')} {...props.empty} />;
    return (
      <EmptyState
        icon={mdiMagnify}
        title={t('noMatches')}
        message={t('noMatchesHint')}
        action={<Button label={t('clearFilters')} onPress={clearAll} />}
      />
    );
  }

  return (
    <View style={styles.fill}>
      <ListToolbar
        {...choices}
        withChips={withChips}
        search={search !== false && <ListSearch ref={searchField} onChange={narrowing.setTyped} placeholder={search} />}
        tools={
          (scan || exportAs) && (
            <>
              {scan && <ScanButton onScan={searchFor} />}
              {exportAs ? <ExportButton name={exportAs} request={props.wanted} /> : null}
            </>
          )
        }
        actions={wide && buttons.length > 0 && buttons}
      />
      <View style={styles.panes}>
        <LinesList
          {...props}
          {...{ items, keyOf, openKey }}
          lead={!withChips && <ChipBar {...choices} />}
          whenEmpty={whenEmpty()}
          onOpen={hasPane ? (item) => setOpened(keyOf(item) === openKey ? undefined : item) : props.onOpen}
          footer={
            !wide && buttons.length > 0 ? (
              <>
                {footer}
                <Actions>{buttons}</Actions>
              </>
            ) : (
              footer
            )
          }
        />
        {inPane !== undefined && (
          <View
            key={openKey}
            testID="pane"
            style={[styles.pane, { borderColor: colors.line, backgroundColor: colors.ground }]}
          >
            <InPaneContext value>{detail?.(inPane)}</InPaneContext>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1.6, borderLeftWidth: StyleSheet.hairlineWidth },
});
