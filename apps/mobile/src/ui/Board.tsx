import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OnBoardContext, Text, Words } from './Text';
import { radius, space, useColors } from './theme';

interface Props {
  label?: string;
  value?: ReactNode;
  note?: ReactNode;
  /** Beside the label, such as a shield. The figure keeps the whole width, so that it does not wrap. */
  aside?: ReactNode;
  children?: ReactNode;
}

/** A screen's headline fact. Text, facts, meters and buttons inside it take the board's colours. */
export function Board({ label, value, note, aside, children }: Props) {
  const colors = useColors();
  return (
    <View style={[styles.board, { backgroundColor: colors.board }]}>
      <View style={[styles.keyline, { borderColor: colors.onBoard }]}>
        <OnBoardContext value>
          <View>
            <View style={styles.headline}>
              <View style={styles.label}>{label ? <Text variant="small">{label}</Text> : null}</View>
              {aside}
            </View>
            <Words variant="figure">{value}</Words>
            <Words variant="small">{note}</Words>
          </View>
          {children}
        </OnBoardContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  board: { borderRadius: radius.board, padding: space.xs },
  keyline: { borderRadius: radius.board - 3, borderWidth: 1.5, padding: space.lg, gap: space.md },
  headline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: space.sm },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});
