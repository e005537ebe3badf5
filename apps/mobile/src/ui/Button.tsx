import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, TouchableRipple } from 'react-native-paper';
import { useOnline } from '../platform';
import { Icon } from './Icon';
import { OnBoardContext, Text } from './Text';
import { pressOnBoard, radius, space, TARGET, useColors, type Colors } from './theme';

/** True where buttons share out their row's width. */
export const FillContext = createContext(false);

export interface ButtonProps {
  label: string;
  onPress(): unknown;
  /** `next` is the yellow one, and a screen has at most one. */
  kind?: 'next' | 'outlined' | 'text';
  icon?: string;
  /** Lines a text button's words up with the text above it. */
  flush?: boolean;
  danger?: boolean;
  loading?: boolean;
  disabled?: boolean;
  /** Disabled while offline. */
  needsNetwork?: boolean;
  /** What a screen reader says, where the label alone would be ambiguous. */
  spoken?: string;
}

export function Button({
  label,
  onPress,
  kind = 'outlined',
  icon,
  flush,
  danger,
  loading,
  disabled,
  needsNetwork,
  spoken,
}: ButtonProps) {
  const colors = useColors();
  const onBoard = useContext(OnBoardContext);
  const fills = useContext(FillContext);
  const online = useOnline();
  const blocked = disabled || (needsNetwork && !online);
  const plainTone = onBoard ? 'onBoard' : danger ? 'bad' : 'good';
  const tone = blocked ? 'muted' : kind === 'next' ? 'onAction' : plainTone;
  return (
    <TouchableRipple
      role="button"
      aria-label={spoken ?? label}
      aria-busy={loading}
      disabled={Boolean(blocked || loading)}
      onPress={() => onPress()}
      borderless
      style={[
        styles.button,
        fills && { flexGrow: kind === 'next' ? 3 : 1 },
        kind === 'next' && { minWidth: 112, backgroundColor: blocked ? colors.line : colors.action },
        kind === 'outlined' && { borderColor: blocked ? colors.line : colors[tone] },
        kind === 'text' && styles.text,
        flush && styles.flush,
      ]}
    >
      <View style={styles.content}>
        {loading ? (
          <ActivityIndicator aria-hidden size={18} color={colors[tone]} />
        ) : (
          icon && <Icon path={icon} size={20} tone={tone} />
        )}
        <Text variant="heading" tone={tone} align="center">
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

interface IconButtonProps {
  icon: string;
  label: string;
  onPress(): unknown;
  tone?: keyof Colors;
  disabled?: boolean;
  /** A count on its corner. */
  badge?: number;
}

export function IconButton({ icon, label, onPress, tone = 'muted', disabled, badge }: IconButtonProps) {
  const colors = useColors();
  const onBoard = useContext(OnBoardContext);
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      rippleColor={onBoard ? pressOnBoard : undefined}
      borderless
      style={[styles.icon, disabled && styles.faded]}
    >
      <>
        <Icon path={icon} size={24} tone={onBoard ? 'onBoard' : tone} />
        {badge ? (
          <View style={[styles.badge, { backgroundColor: colors.bad }]}>
            <Text variant="caption" maxFontSizeMultiplier={1.2} style={{ color: colors.surface, fontWeight: '700' }}>
              {badge > 99 ? '99+' : badge}
            </Text>
          </View>
        ) : null}
      </>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.button,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  text: { paddingHorizontal: space.md },
  flush: { alignSelf: 'flex-start', marginLeft: -space.md, marginVertical: -space.xs },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
  icon: { width: TARGET, height: TARGET, borderRadius: radius.button, alignItems: 'center', justifyContent: 'center' },
  faded: { opacity: 0.4 },
  badge: {
    position: 'absolute',
    top: 2,
    right: 0,
    minWidth: 18,
    paddingHorizontal: 4,
    borderRadius: 9,
    alignItems: 'center',
  },
});
