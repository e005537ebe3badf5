import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isCramped, space } from './theme';

/** The two sides of a row: what it is, and then its figure and status. With large text, one is under the other. */
export function Summary({ children, end }: { children: ReactNode; end: ReactNode }) {
  const styles = isCramped ? stacked : sideBySide;
  return (
    <View style={styles.summary}>
      <View style={styles.main}>{children}</View>
      <View style={styles.end}>{end}</View>
    </View>
  );
}

const sideBySide = StyleSheet.create({
  summary: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  main: { flex: 1, minWidth: 0, gap: 2 },
  end: { alignItems: 'flex-end', gap: space.xs, maxWidth: '55%' },
});

const stacked = StyleSheet.create({
  summary: { flexGrow: 1, flexShrink: 1, gap: space.xs },
  main: { gap: 2 },
  end: { alignItems: 'flex-start', gap: space.xs },
});
