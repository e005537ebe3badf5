import { mdiChevronDown, mdiClose } from '@mdi/js';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useCommonText } from '../../platform';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { useKitText } from '../strings';
import { Text } from '../Text';
import { space, TARGET, useColors } from '../theme';
import { inputStyles } from './Input';

interface Props {
  label: string;
  shown: string | undefined;
  icon?: string;
  invalid?: boolean;
  disabled?: boolean;
  onPress(): void;
  onClear?: () => void;
}

/** Looks like an input, and opens a chooser. */
export function PickerBox({ label, shown, icon = mdiChevronDown, invalid, disabled, onPress, onClear }: Props) {
  const t = useKitText();
  const common = useCommonText();
  const colors = useColors();
  return (
    <View
      style={[
        inputStyles.box,
        {
          borderColor: invalid ? colors.bad : colors.outline,
          backgroundColor: disabled ? colors.ground : colors.surface,
        },
      ]}
    >
      <TouchableRipple
        role="button"
        aria-label={shown ? `${label}: ${shown}` : label}
        disabled={disabled}
        onPress={onPress}
        style={styles.target}
      >
        <View style={styles.content}>
          <Text tone={shown ? 'ink' : 'muted'}>{shown || t('choose')}</Text>
          <Icon path={icon} tone="muted" />
        </View>
      </TouchableRipple>
      {shown && onClear && !disabled ? (
        <IconButton icon={mdiClose} label={`${common('clear')}: ${label}`} onPress={onClear} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: TARGET - 2,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
});
