import { mdiAlertOutline, mdiInformationOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { toneIcons } from './Shield';
import { OnBoardContext, Text } from './Text';
import { radius, space, textScale, tint, useColors, type Tone } from './theme';

const icons = { ...toneIcons, info: mdiInformationOutline, muted: mdiInformationOutline, warn: mdiAlertOutline };

interface Props {
  message: string;
  detail?: string;
  tone?: Tone;
  icon?: string;
  action?: ReactNode;
}

export function Banner({ message, detail, tone = 'info', icon = icons[tone], action }: Props) {
  const colors = useColors();
  return (
    <View
      role={tone === 'bad' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.plate, { backgroundColor: colors.surface }]}
    >
      <View style={[styles.banner, { backgroundColor: tint(colors[tone]), borderColor: colors[tone] }]}>
        <OnBoardContext value={false}>
          <View style={styles.message}>
            <Icon path={icon} tone={tone} size={20} />
            <View style={styles.words}>
              <Text variant="label">{message}</Text>
              {detail ? <Text variant="small">{detail}</Text> : null}
            </View>
          </View>
          {action}
        </OnBoardContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { borderRadius: radius.field },
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.field,
    borderWidth: 1,
  },
  message: {
    flexDirection: 'row',
    gap: space.sm,
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 190 * textScale,
    paddingVertical: space.md,
  },
  words: { flex: 1, gap: 2 },
});
