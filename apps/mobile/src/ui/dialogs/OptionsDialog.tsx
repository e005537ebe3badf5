import { mdiCheck } from '@mdi/js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useCommonText } from '../../platform';
import { Button } from '../Button';
import type { Option } from '../choices';
import { Icon } from '../Icon';
import { SearchField } from '../inputs/SearchField';
import { useKitText } from '../strings';
import { Text } from '../Text';
import { space, TARGET, useColors } from '../theme';
import { Dialog } from './Dialog';

const SEARCHABLE_FROM = 9;

export function OptionRow({
  option,
  selected,
  multiple,
  onPress,
}: {
  option: Option;
  selected: boolean;
  multiple?: boolean;
  onPress(): void;
}) {
  const colors = useColors();
  return (
    <TouchableRipple
      role={multiple ? 'checkbox' : 'radio'}
      aria-checked={selected}
      onPress={onPress}
      style={selected && { backgroundColor: colors.selected }}
    >
      <View style={styles.option}>
        <View style={styles.words}>
          <Text>{option.label}</Text>
          {option.detail ? <Text variant="small">{option.detail}</Text> : null}
        </View>
        {selected && <Icon path={mdiCheck} tone="good" />}
      </View>
    </TouchableRipple>
  );
}

interface Props<Value extends string> {
  title: string;
  options: readonly Option<Value>[];
  selected?: readonly Value[];
  /** Stays open after a pick. */
  multiple?: boolean;
  onPick(value: Value): void;
  onClose(): void;
}

export function OptionsDialog<Value extends string>({
  title,
  options,
  selected = [],
  multiple,
  onPick,
  onClose,
}: Props<Value>) {
  const t = useKitText();
  const common = useCommonText();
  const [search, setSearch] = useState('');
  const shown = options.filter(({ label, detail = '' }) =>
    `${label} ${detail}`.toLowerCase().includes(search.trim().toLowerCase()),
  );

  function pick(value: Value) {
    if (!multiple) onClose();
    onPick(value);
  }

  return (
    <Dialog
      title={title}
      onClose={onClose}
      footer={multiple && <Button kind="next" label={common('done')} onPress={onClose} />}
    >
      {options.length >= SEARCHABLE_FROM && (
        <SearchField value={search} onChange={setSearch} onSubmit={() => shown[0] && pick(shown[0].value)} />
      )}
      <View style={styles.options}>
        {shown.map((option) => (
          <OptionRow
            key={option.value}
            option={option}
            multiple={multiple}
            selected={selected.includes(option.value)}
            onPress={() => pick(option.value)}
          />
        ))}
      </View>
      {shown.length === 0 && <Text tone="muted">{t('noMatches')}</Text>}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  options: { marginHorizontal: -space.lg },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TARGET,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
});
