import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { Inline, Stack } from './layout';
import { OnBoardContext, Text } from './Text';
import { pressOnBoard, useColors, type Tone } from './theme';

interface Props {
  label: string;
  value: number;
  max: number;
  /** The figures in words, such as "₹900 of ₹1,000". */
  note?: string;
  tone?: Tone;
}

export function Meter({ label, value, max, note, tone = 'good' }: Props) {
  const colors = useColors();
  const onBoard = useContext(OnBoardContext);
  const percent = value <= 0 ? 0 : Math.min(100, Math.round((100 * value) / Math.max(max, 1)));
  return (
    <Stack gap="xs">
      <Inline spread wrap gap="xs">
        <Text variant="small">{label}</Text>
        {note ? <Text variant="label">{note}</Text> : null}
      </Inline>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[styles.track, { backgroundColor: onBoard ? pressOnBoard : colors.line }]}
      >
        <View style={{ flex: 1, width: `${percent}%`, backgroundColor: onBoard ? colors.onBoard : colors[tone] }} />
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({ track: { height: 8, borderRadius: 2, overflow: 'hidden' } });
