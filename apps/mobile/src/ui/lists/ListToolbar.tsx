import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Tabs } from '../choices';
import { Inline } from '../layout';
import { space, textScale, useColors, useIsWide } from '../theme';
import { FilterChip } from './FilterChip';
import type { Filter, FilterValues } from './useFilters';

interface Choices {
  filters: readonly Filter[];
  values: FilterValues;
  onChange(changes: FilterValues): void;
}

const chipsOf = ({ filters, values, onChange }: Choices) =>
  filters
    .filter(({ kind, name }) => kind !== 'tabs' && (kind !== 'link' || values[name]))
    .map((filter) => (
      <FilterChip
        key={filter.name}
        filter={filter}
        value={values[filter.name]}
        onChange={(value) => onChange({ [filter.name]: value })}
      />
    ));

function Bar({ children }: { children: ReactNode }) {
  const colors = useColors();
  return <View style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.line }]}>{children}</View>;
}

interface Props extends Choices {
  search: ReactNode;
  /** Icons that sit beside the search. */
  tools: ReactNode;
  actions: ReactNode;
  /** False where `ChipBar` shows them. */
  withChips: boolean;
}

export function ListToolbar({ search, tools, actions, withChips, ...choices }: Props) {
  const { filters, values, onChange } = choices;
  const wide = useIsWide();
  const chips = withChips ? chipsOf(choices) : [];
  return (
    <Bar>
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
      {search || tools || actions || chips.length > 0 ? (
        <Inline wrap={withChips} style={styles.line}>
          {search ? <View style={wide ? styles.deskSearch : styles.grow}>{search}</View> : null}
          {chips}
          {withChips && <View style={styles.grow} />}
          {tools}
          {actions}
        </Inline>
      ) : null}
    </Bar>
  );
}

/** A phone's filters, which scroll away with the list to leave it room. */
export const ChipBar = memo(function ChipBar(choices: Choices) {
  const chips = chipsOf(choices);
  if (chips.length === 0) return null;
  return (
    <Bar>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {chips}
      </ScrollView>
    </Bar>
  );
});

const styles = StyleSheet.create({
  bar: { borderBottomWidth: StyleSheet.hairlineWidth },
  line: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  grow: { flex: 1 },
  deskSearch: { width: 280 * textScale },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
});
