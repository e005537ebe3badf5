import { mdiCheckBold, mdiCloseThick } from '@mdi/js';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Icon } from './Icon';
import { Text } from './Text';
import { space, useColors } from './theme';

export interface Milestone {
  title: string;
  detail?: string;
  /** `stopped` is a move that ended the road, such as a rejection. */
  state: 'done' | 'ahead' | 'stopped';
}

/** A road with a milestone for each move, dashed where it has yet to go. */
export function Timeline({ steps }: { steps: Milestone[] }) {
  const colors = useColors();
  const paint = { done: colors.good, stopped: colors.bad, ahead: colors.outline };
  return (
    <View role="list">
      {steps.map(({ title, detail, state }, index) => {
        const next = steps[index + 1];
        const travelled = next?.state !== 'ahead';
        return (
          <View key={index} role="listitem" style={styles.step}>
            <View style={styles.verge}>
              <View
                style={[
                  styles.stone,
                  { borderColor: paint[state] },
                  state !== 'ahead' && { backgroundColor: paint[state] },
                ]}
              >
                {state !== 'ahead' && (
                  <Icon path={state === 'done' ? mdiCheckBold : mdiCloseThick} size={12} tone="surface" />
                )}
              </View>
              {next && (
                <View aria-hidden style={styles.road}>
                  <Svg style={StyleSheet.absoluteFill} width={4} height="100%">
                    <Line
                      x1={2}
                      x2={2}
                      y1={0}
                      y2="100%"
                      strokeWidth={3}
                      stroke={travelled ? paint.done : colors.line}
                      strokeDasharray={travelled ? undefined : '5 4'}
                    />
                  </Svg>
                </View>
              )}
            </View>
            <View style={[styles.words, next && styles.spaced]}>
              <Text variant={state === 'ahead' ? 'body' : 'strong'} tone={state === 'ahead' ? 'muted' : 'ink'}>
                {title}
              </Text>
              {detail ? <Text variant="small">{detail}</Text> : null}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: space.md },
  verge: { alignItems: 'center' },
  stone: {
    width: 20,
    height: 22,
    borderWidth: 2,
    borderTopLeftRadius: 10,
    borderTopRightRadius: 10,
    borderBottomLeftRadius: 2,
    borderBottomRightRadius: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  road: { flex: 1, width: 4 },
  words: { flex: 1 },
  spaced: { paddingBottom: space.lg },
});
