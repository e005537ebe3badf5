import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useColors } from './theme';

/** A direction sign: one road that branches, as goods do on their way down the tiers. */
export function Logo({ size = 40 }: { size?: number }) {
  const { onBoard, action } = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48" fill="none">
        <Rect x={2} y={2} width={44} height={44} rx={8} stroke={onBoard} strokeWidth={2.5} />
        <Path d="M18 36c0-7 4-9 11-9h2" stroke={action} strokeWidth={5} />
        <Path d="M30 20l9 7-9 7z" fill={action} />
        <Path d="M15.5 39V19H10l8-10.5L26 19h-5.5v20z" fill={onBoard} />
      </Svg>
    </View>
  );
}
