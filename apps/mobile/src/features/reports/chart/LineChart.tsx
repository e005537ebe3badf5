import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';
import { useFormat } from '../../../platform';
import { Inline, Stack, Text, useColors, type Tone } from '../../../ui';
import { useText } from '../strings';
import { labelledPositions, ticksFor } from './scale';

export interface Series {
  label: string;
  /** Paise, one for each date. */
  values: number[];
}

/** Lines differ by dash as well as by colour. */
const pens: { tone: Tone; dash?: string }[] = [
  { tone: 'good' },
  { tone: 'info', dash: '7 3' },
  { tone: 'warn', dash: '2 3' },
];

const HEIGHT = 190;
const margin = { left: 58, right: 22, top: 10, bottom: 26 };
const DATE_LABEL_WIDTH = 64;

/** Amounts by day. Touching or pointing at it reads out that day under the plot. */
export function LineChart({ dates, series }: { dates: string[]; series: Series[] }) {
  const t = useText();
  const f = useFormat();
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const [touched, setTouched] = useState<string>();
  const day = touched && dates.includes(touched) ? dates.indexOf(touched) : dates.length - 1;

  const amounts = series.flatMap(({ values }) => values);
  const ticks = ticksFor(amounts);
  const [low, high] = [Math.min(0, ...amounts), Math.max(...ticks)];
  const plotWidth = Math.max(1, width - margin.left - margin.right);
  const dayWidth = plotWidth / Math.max(1, dates.length - 1);
  const x = (index: number) => margin.left + index * dayWidth;
  const y = (paise: number) => margin.top + ((high - paise) / (high - low)) * (HEIGHT - margin.top - margin.bottom);
  const choose = (index: number) => setTouched(dates[Math.min(dates.length - 1, Math.max(0, index))]);
  const touchAt = (offset: number) => choose(Math.round((offset - margin.left) / dayWidth));
  const lines = series.map((line, index) => {
    const { tone = 'muted', dash } = pens[index] ?? {};
    return { ...line, pen: { stroke: colors[tone], strokeWidth: 2, strokeDasharray: dash } };
  });

  return (
    <Stack gap="sm">
      <View
        accessible
        role="img"
        aria-label={t('chart', { figures: series.map(({ label }) => label).join(', ') })}
        style={styles.plot}
        // A covered screen measures 0 in a browser.
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={({ nativeEvent }) => touchAt(nativeEvent.locationX)}
        onResponderMove={({ nativeEvent }) => touchAt(nativeEvent.locationX)}
        onPointerMove={({ nativeEvent }) => touchAt(nativeEvent.offsetX)}
      >
        {width > 0 && (
          <View style={styles.drawing}>
            <Svg width={width} height={HEIGHT}>
              {ticks.map((tick) => (
                <Line
                  key={tick}
                  x1={x(0)}
                  x2={x(0) + plotWidth}
                  y1={y(tick)}
                  y2={y(tick)}
                  stroke={tick === 0 ? colors.outline : colors.line}
                />
              ))}
              <Line x1={x(day)} x2={x(day)} y1={y(high)} y2={y(low)} stroke={colors.outline} />
              {[...lines].reverse().map(({ label, values, pen }) => (
                <Polyline
                  key={label}
                  points={values.map((value, index) => `${x(index)},${y(value)}`).join(' ')}
                  fill="none"
                  strokeLinejoin="round"
                  {...pen}
                />
              ))}
              {[...lines].reverse().map(({ label, values, pen }) => (
                <Circle
                  key={label}
                  cx={x(day)}
                  cy={y(values[day] ?? 0)}
                  r={4}
                  fill={pen.stroke}
                  stroke={colors.surface}
                />
              ))}
            </Svg>
            {ticks.map((tick) => (
              <Text
                key={tick}
                variant="caption"
                align="right"
                maxFontSizeMultiplier={1}
                style={[styles.amountLabel, { top: y(tick) - 9 }]}
              >
                {f.shortRupees(tick)}
              </Text>
            ))}
            {labelledPositions(dates.length, Math.max(2, Math.floor(plotWidth / DATE_LABEL_WIDTH))).map((index) => (
              <Text
                key={index}
                variant="caption"
                align="center"
                maxFontSizeMultiplier={1}
                style={[styles.dateLabel, { left: x(index) - DATE_LABEL_WIDTH / 2 }]}
              >
                {f.date(dates[index] ?? '').replace(/ \d{4}$/, '')}
              </Text>
            ))}
          </View>
        )}
      </View>
      <Inline spread wrap>
        <Text variant="label">{f.date(dates[day] ?? '')}</Text>
        <Text variant="caption">{t(amounts.some(Boolean) ? 'touchHint' : 'noTrade')}</Text>
      </Inline>
      {lines.map(({ label, values, pen }) => (
        <Inline key={label} spread testID="reading">
          <Inline grow>
            <Svg width={20} height={4}>
              <Line x1={0} x2={20} y1={2} y2={2} {...pen} />
            </Svg>
            <Text variant="small">{label}</Text>
          </Inline>
          <Text variant="label">{f.rupees(values[day] ?? 0)}</Text>
        </Inline>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  plot: { height: HEIGHT },
  drawing: { position: 'absolute', pointerEvents: 'none' },
  amountLabel: { position: 'absolute', left: -8, width: margin.left },
  dateLabel: { position: 'absolute', bottom: 0, width: DATE_LABEL_WIDTH },
});
