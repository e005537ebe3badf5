import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OnBoardContext, Words } from './Text';
import { radius, space, useColors } from './theme';

interface Props {
  label?: string;
  value?: ReactNode;
  note?: ReactNode;
  /** Beside the figure, such as a shield, or under it where both do not fit. */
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
            <Words variant="small">{label}</Words>
            <View style={styles.headline}>
              <Words variant="figure">{value}</Words>
              {aside ? <View style={styles.aside}>{aside}</View> : null}
            </View>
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
  aside: { maxWidth: '100%', paddingVertical: space.xs },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
