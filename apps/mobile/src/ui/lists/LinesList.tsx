import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ReadState } from '../../platform';
import { Checkbox } from '../choices';
import { Stack } from '../layout';
import { StaleNotice, useIsStale } from '../Loaded';
import { Footer, usePullToRefresh, useTitle } from '../Screen';
import { useKitText } from '../strings';
import { space, useColors } from '../theme';
import { useFitsTable, type Column } from './columns';
import { RecordRow, TableHead } from './RecordRow';
import { VirtualList } from './VirtualList';

export interface Selection<Item> {
  selected: readonly string[];
  onChange(keys: string[]): void;
  canSelect?: (item: Item) => boolean;
}

export interface LinesListProps<Item> {
  items: readonly Item[];
  columns: readonly Column<Item>[];
  keyOf(item: Item): string;
  title?: string;
  query?: ReadState;
  /** Scrolls with the lines, from edge to edge, before anything else. */
  lead?: ReactNode;
  /** Scrolls with the lines, above them. */
  header?: ReactNode;
  /** Scrolls with the lines, below them. */
  after?: ReactNode;
  /** Stays in view. */
  footer?: ReactNode;
  whenEmpty?: ReactNode;
  onOpen?: (item: Item) => void;
  openKey?: string;
  selection?: Selection<Item>;
  onEndReached?: () => void;
  /** Rewrites rows in place when the items change, which is faster. A cell that has state then needs a `key`. */
  reusesRows?: boolean;
}

/**
 * A whole screen of lines, of which only those in view are drawn. A row is unmounted once it scrolls away, so whatever
 * is typed into it must be kept by the caller.
 */
export function LinesList<Item>(props: LinesListProps<Item>) {
  const { items, columns, keyOf, query, header, after, onOpen, selection } = props;
  const t = useKitText();
  const colors = useColors();
  const { asTable, onLayout } = useFitsTable(columns);
  const stale = useIsStale(query);
  const refreshControl = usePullToRefresh(query);
  useTitle(props.title);

  function checkboxFor(item: Item) {
    if (!selection) return undefined;
    const { selected, onChange, canSelect } = selection;
    const key = keyOf(item);
    const name = columns[0]?.cell(item);
    return (
      <Checkbox
        bare
        label={typeof name === 'string' ? t('select', { name }) : t('selectRow')}
        checked={selected.includes(key)}
        disabled={canSelect?.(item) === false}
        onChange={(checked) => onChange(checked ? [...selected, key] : selected.filter((other) => other !== key))}
      />
    );
  }

  const selectable = selection ? items.filter((item) => selection.canSelect?.(item) ?? true).map(keyOf) : [];
  const selectAll = selection && (
    <Checkbox
      bare={asTable}
      label={t('selectAll')}
      checked={selectable.length > 0 && selectable.every((key) => selection.selected.includes(key))}
      onChange={(checked) => selection.onChange(checked ? selectable : [])}
    />
  );

  return (
    <View onLayout={onLayout} style={[styles.list, { backgroundColor: colors.ground }]}>
      <VirtualList
        pinHeader={asTable && !header && !stale}
        data={items}
        keyExtractor={props.reusesRows ? (_, index) => String(index) : keyOf}
        refreshControl={refreshControl}
        onEndReached={props.onEndReached}
        ListHeaderComponent={
          <>
            {props.lead}
            {header || stale ? (
              <Stack gap="lg" style={styles.padded}>
                {query && <StaleNotice query={query} />}
                {header}
              </Stack>
            ) : null}
            {items.length > 0 &&
              (asTable ? (
                <TableHead columns={columns} checkbox={selectAll} />
              ) : (
                <View style={styles.selectAll}>{selectAll}</View>
              ))}
          </>
        }
        ListEmptyComponent={<View>{props.whenEmpty}</View>}
        ListFooterComponent={
          after ? (
            <Stack gap="lg" style={styles.padded}>
              {after}
            </Stack>
          ) : null
        }
        renderItem={({ item }) => (
          <RecordRow
            // A recycled row must not carry one line's focus or half-typed text to another.
            key={props.reusesRows ? undefined : keyOf(item)}
            {...{ item, columns, asTable }}
            highlighted={keyOf(item) === props.openKey}
            checkbox={checkboxFor(item)}
            onPress={onOpen && (() => onOpen(item))}
          />
        )}
      />
      <Footer>{props.footer}</Footer>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  padded: { padding: space.lg },
  selectAll: { paddingHorizontal: space.lg },
});
