import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Tabs } from '../choices';
import { Inline } from '../layout';
import { space, useColors, useIsWide } from '../theme';
import { FilterChip } from './FilterChip';
import type { Filter, FilterValues } from './useFilters';

interface Props {
  search: ReactNode;
  /** Icons that sit beside the search. */
  tools: ReactNode;
  actions: ReactNode;
  filters: readonly Filter[];
  values: FilterValues;
  onChange(changes: FilterValues): void;
}

export function ListToolbar({ search, tools, actions, filters, values, onChange }: Props) {
  const colors = useColors();
  const wide = useIsWide();
  const chipsInLine = wide || !search;
  const chips = filters
    .filter(({ kind, name }) => kind !== 'tabs' && (kind !== 'link' || values[name]))
    .map((filter) => (
      <FilterChip
        key={filter.name}
        filter={filter}
        value={values[filter.name]}
        onChange={(value) => onChange({ [filter.name]: value })}
      />
    ));
  return (
    <View style={[styles.toolbar, { backgroundColor: colors.surface, borderColor: colors.line }]}>
      {filters.map(({ kind, name, options = [] }) =>
        kind === 'tabs' ? (
          <Tabs
            key={name}
            options={options}
            value={values[name] ?? ''}
            onChange={(value) => onChange({ [name]: value })}
          />
        ) : null,
      )}
      {search || tools || actions || (chipsInLine && chips.length > 0) ? (
        <Inline wrap={chipsInLine} style={styles.line}>
          {search ? <View style={wide ? styles.deskSearch : styles.grow}>{search}</View> : null}
          {chipsInLine && chips}
          {chipsInLine && <View style={styles.grow} />}
          {tools}
          {actions}
        </Inline>
      ) : null}
      {!chipsInLine && chips.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.tucked}
          contentContainerStyle={styles.chips}
        >
          {chips}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { borderBottomWidth: StyleSheet.hairlineWidth },
  line: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  grow: { flex: 1 },
  deskSearch: { width: 280 },
  tucked: { marginTop: -space.xs },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
});
