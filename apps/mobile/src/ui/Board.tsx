import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OnBoardContext, Text, Words } from './Text';
import { radius, space, useColors } from './theme';

interface Props {
  label?: string;
  value?: ReactNode;
  note?: ReactNode;
  /** Beside the figure, such as a shield. */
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
          <View style={styles.headline}>
            <View style={styles.fact}>
              {label ? <Text variant="small">{label}</Text> : null}
              <Words variant="figure">{value}</Words>
              <Words variant="small">{note}</Words>
            </View>
            {aside}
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
  fact: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});
