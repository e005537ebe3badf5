import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors, type Colors } from './theme';

interface Props {
  /** An icon from `@mdi/js`. */
  path: string;
  size?: number;
  tone?: keyof Colors;
  color?: string;
}

export const Icon = memo(function Icon({ path, size = 22, tone = 'ink', color }: Props) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d={path} fill={color ?? colors[tone]} />
      </Svg>
    </View>
  );
});
