import { mdiCheck, mdiCheckboxBlankOutline, mdiCheckboxMarked } from '@mdi/js';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Icon } from './Icon';
import { Text } from './Text';
import { radius, space, TARGET, textScale, useColors } from './theme';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  detail?: string;
}

export const labelled = <Value extends string>(values: readonly Value[], labelOf: (value: Value) => string) =>
  values.map((value) => ({ value, label: labelOf(value) }));

interface TabsProps<Value extends string> {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

export function Tabs<Value extends string>({ options, value, onChange }: TabsProps<Value>) {
  const colors = useColors();
  return (
    <View style={[styles.tabs, { borderColor: colors.line, backgroundColor: colors.surface }]}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.fill}>
        <View role="tablist" style={styles.tabList}>
          {options.map((option) => {
            const selected = option.value === value;
            return (
              <TouchableRipple
                key={option.value}
                role="tab"
                aria-selected={selected}
                onPress={() => onChange(option.value)}
                style={[styles.tab, selected && { borderColor: colors.good }]}
              >
                <Text variant="heading" tone={selected ? 'good' : 'muted'}>
                  {option.label}
                </Text>
              </TouchableRipple>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

interface ChipProps {
  label: string;
  selected?: boolean;
  /** After the label. A selected chip without one shows a tick. */
  icon?: string;
  role?: 'button' | 'checkbox' | 'radio';
  onPress(): void;
}

export function Chip({ label, selected, icon, role = icon ? 'button' : 'checkbox', onPress }: ChipProps) {
  const colors = useColors();
  const tone = selected ? 'good' : 'ink';
  return (
    <TouchableRipple
      role={role}
      aria-checked={role === 'button' ? undefined : Boolean(selected)}
      onPress={() => onPress()}
      borderless
      style={styles.chipTarget}
    >
      <View
        style={[
          styles.chip,
          {
            borderColor: selected ? colors.good : colors.outline,
            backgroundColor: selected ? colors.selected : colors.surface,
          },
        ]}
      >
        {selected && !icon && <Icon path={mdiCheck} size={16} tone={tone} />}
        <Text variant="label" tone={tone}>
          {label}
        </Text>
        {icon ? <Icon path={icon} size={18} tone={tone} /> : null}
      </View>
    </TouchableRipple>
  );
}

/** A chip's target is taller than it looks, which is gap enough between lines. */
export const Chips = (props: ViewProps) => <View {...props} style={styles.chips} />;

interface CheckboxProps {
  label: string;
  checked: boolean;
  onChange(checked: boolean): void;
  /** Leaves the label to screen readers. */
  bare?: boolean;
  disabled?: boolean;
}

export function Checkbox({ label, checked, onChange, bare, disabled }: CheckboxProps) {
  return (
    <TouchableRipple
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
    >
      <View style={[styles.checkbox, bare && styles.centred]}>
        <Icon
          path={checked ? mdiCheckboxMarked : mdiCheckboxBlankOutline}
          size={24}
          tone={disabled ? 'line' : checked ? 'good' : 'muted'}
        />
        {!bare && <Text>{label}</Text>}
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  tabs: { borderBottomWidth: StyleSheet.hairlineWidth },
  fill: { flexGrow: 1 },
  tabList: { flexDirection: 'row', flexGrow: 1 },
  tab: {
    flexGrow: 1,
    flexShrink: 0,
    minWidth: TARGET,
    maxWidth: 220 * textScale,
    minHeight: TARGET,
    paddingHorizontal: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  chipTarget: {
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.button,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 36,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.button,
  },
  checkbox: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: TARGET, minWidth: TARGET },
  centred: { justifyContent: 'center' },
});
