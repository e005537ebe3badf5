import { mdiChevronRight } from '@mdi/js';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Icon } from './Icon';
import { Summary } from './Summary';
import { Words } from './Text';
import { space } from './theme';

interface Props {
  title: ReactNode;
  subtitle?: ReactNode;
  icon?: string;
  value?: ReactNode;
  /** Under the value. */
  status?: ReactNode;
  onPress?: () => void;
}

export function Row({ title, subtitle, icon, value, status, onPress }: Props) {
  const content = (
    <View style={styles.row}>
      {icon ? <Icon path={icon} tone="good" /> : null}
      <Summary
        end={
          <>
            <Words variant="strong" align="right">
              {value}
            </Words>
            <Words variant="small" align="right">
              {status}
            </Words>
          </>
        }
      >
        <Words>{title}</Words>
        <Words variant="small">{subtitle}</Words>
      </Summary>
      {onPress && <Icon path={mdiChevronRight} tone="muted" size={20} />}
    </View>
  );
  if (!onPress) return <View testID="row">{content}</View>;
  return (
    <TouchableRipple testID="row" role="button" onPress={() => onPress()}>
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
});
