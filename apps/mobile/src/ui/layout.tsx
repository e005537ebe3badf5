import { Children, type ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space, textScale } from './theme';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  align?: ViewStyle['alignItems'];
  grow?: boolean;
}

const gapOf = (gap: NonNullable<Props['gap']>) => (gap === 'none' ? 0 : space[gap]);

export function Stack({ gap = 'md', align, grow, style, ...rest }: Props) {
  return <View {...rest} style={[{ gap: gapOf(gap), alignItems: align }, grow && { flex: 1, minWidth: 0 }, style]} />;
}

export function Inline({
  gap = 'sm',
  align = 'center',
  grow,
  wrap,
  spread,
  style,
  ...rest
}: Props & { wrap?: boolean; spread?: boolean }) {
  return (
    <View
      {...rest}
      style={[
        { flexDirection: 'row', gap: gapOf(gap), alignItems: align },
        grow && { flex: 1, minWidth: 0 },
        wrap && { flexWrap: 'wrap' },
        spread && { justifyContent: 'space-between' },
        style,
      ]}
    />
  );
}

/** Equal columns, as many as fit at `min` points each. */
export function Columns({
  min = 240,
  gap = 'md',
  children,
}: {
  min?: number;
  gap?: keyof typeof space;
  children: ReactNode;
}) {
  return (
    <Inline wrap gap={gap} align="stretch">
      {Children.toArray(children).map((child, index) => (
        <View
          key={(child as { key?: string }).key ?? index}
          style={{ flexGrow: 1, flexShrink: 1, flexBasis: min * textScale, minWidth: 0 }}
        >
          {child}
        </View>
      ))}
    </Inline>
  );
}
