import { mdiAlertOctagonOutline, mdiArrowRightBold, mdiCheckBold, mdiClockOutline, mdiMinus } from '@mdi/js';
import { memo, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { OnBoardContext, Text } from './Text';
import { radius, space, useColors, type Tone } from './theme';

export const toneIcons: Record<Tone, string> = {
  good: mdiCheckBold,
  info: mdiArrowRightBold,
  warn: mdiClockOutline,
  bad: mdiAlertOctagonOutline,
  muted: mdiMinus,
};

/** A status, as an icon and a word. */
export const Shield = memo(function Shield({
  label,
  tone,
  icon = toneIcons[tone],
}: {
  label: string;
  tone: Tone;
  icon?: string;
}) {
  const colors = useColors();
  const onBoard = useContext(OnBoardContext);
  return (
    <View style={styles.holder}>
      <View
        style={[
          styles.plate,
          { borderColor: onBoard ? colors.surface : colors[tone], backgroundColor: colors.surface },
        ]}
      >
        <Icon path={icon} size={14} tone={tone} />
        <Text variant="caption" style={[styles.word, { color: colors[tone] }]}>
          {label}
        </Text>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  holder: { flexDirection: 'row', flexShrink: 1 },
  plate: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: space.xs,
    borderWidth: 1.5,
    borderRadius: radius.field,
    paddingHorizontal: 6,
    paddingVertical: 2,
  },
  word: { fontWeight: '700' },
});
