import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import type { ReadState } from '../../platform';
import { Button, Inline, Loaded, Row, Section, space, Stack, Text, useColors, type Tone } from '../../ui';
import { useText } from './strings';

export interface BarRow {
  id: string;
  label: string;
  figure: string;
  bars: { value: number; tone: Tone; label?: string }[];
  detail?: string;
  onPress(): void;
}

interface Props<Item> {
  title: string;
  hint: string;
  whenEmpty: string;
  query: ReadState<{ items: Item[] }>;
  rowOf(item: Item): BarRow;
  onSeeAll(): void;
}

const BAR_HEIGHT = 10;

const maxOf = (bars: BarRow['bars']) => Math.max(1, ...bars.map(({ value }) => value));

function Bar({ value, max, tone, label }: BarRow['bars'][number] & { max: number }) {
  const colors = useColors();
  return (
    <Inline gap="sm">
      <View style={styles.track} aria-hidden>
        <Svg width="100%" height={BAR_HEIGHT}>
          <Rect width="100%" height={BAR_HEIGHT} rx={2} fill={colors.ground} />
          <Rect
            width={`${Math.max(value > 0 ? 1 : 0, (100 * value) / max)}%`}
            height={BAR_HEIGHT}
            rx={2}
            fill={colors[tone]}
          />
        </Svg>
      </View>
      {label ? (
        <Text variant="caption" style={styles.barLabel}>
          {label}
        </Text>
      ) : null}
    </Inline>
  );
}

/** The head of a list as bars, each opening its records. Single bars share a scale; a pair is compared with itself. */
export function BarChart<Item>({ title, hint, whenEmpty, query, rowOf, onSeeAll }: Props<Item>) {
  const t = useText();
  const rows = query.data?.items.map(rowOf) ?? [];
  const max = maxOf(rows.flatMap(({ bars }) => bars));
  return (
    <Section
      flush
      title={title}
      action={<Button kind="text" label={t('seeAll')} spoken={`${t('seeAll')}: ${title}`} onPress={onSeeAll} />}
    >
      <Loaded query={query}>
        {() => (
          <Text variant="small" style={styles.hint}>
            {rows.length > 0 ? hint : whenEmpty}
          </Text>
        )}
      </Loaded>
      {rows.map(({ id, label, figure, bars, detail, onPress }) => (
        <Row
          key={id}
          onPress={onPress}
          title={
            <Stack gap="xs" style={styles.bars}>
              <Inline spread gap="sm" align="flex-start">
                <Text style={styles.track}>{label}</Text>
                <Text variant="strong">{figure}</Text>
              </Inline>
              {bars.map((bar, index) => (
                <Bar key={index} {...bar} max={bars.length > 1 ? maxOf(bars) : max} />
              ))}
            </Stack>
          }
          subtitle={detail}
        />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  bars: { paddingVertical: space.xs },
  track: { flex: 1 },
  barLabel: { width: '48%', maxWidth: 190 },
  hint: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
