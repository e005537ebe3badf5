import { createContext, memo, useContext } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { useLanguage } from '../platform';
import { browserTextScale, signFontStack, useColors, type Colors } from './theme';

const variants = {
  figure: { fontFamily: signFontStack, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: signFontStack, fontSize: 22, lineHeight: 30 },
  heading: { fontFamily: signFontStack, fontSize: 18, lineHeight: 24 },
  body: { fontSize: 16, lineHeight: 22 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 17 },
} as const;

// The sign face has no Devanagari.
const hindiSigns = {
  figure: { fontSize: 28, lineHeight: 40, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 30, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 26, fontWeight: '700' },
} as const;

type Variant = keyof typeof variants;

// Text that is large already grows less, as on Android, so that an amount stays on one line.
const mostGrowth: Partial<Record<Variant, number>> = { figure: 1.3, title: 1.4, heading: 1.6 };

const facesIn = { en: variants, hi: { ...variants, ...hindiSigns } };

// In a browser a made style is a class name, where an inline one is worked out for each piece of text.
const made = new Map<string, TextStyle>();
function styleOf(
  face: TextStyle & { fontSize: number; lineHeight: number },
  scale: number,
  color: string,
  textAlign?: TextProps['align'],
) {
  const key = [face.fontSize, face.lineHeight, face.fontWeight, scale, color, textAlign].join();
  const size = { fontSize: face.fontSize * scale, lineHeight: face.lineHeight * scale };
  if (!made.has(key))
    made.set(
      key,
      StyleSheet.create({ text: { ...face, ...size, color, textAlign, fontVariant: ['tabular-nums'], flexShrink: 1 } })
        .text,
    );
  return made.get(key);
}

export const OnBoardContext = createContext(false);

export interface TextProps extends NativeTextProps {
  variant?: Variant;
  tone?: keyof Colors;
  align?: 'left' | 'center' | 'right';
}

export const Text = memo(function Text({
  variant = 'body',
  tone,
  align,
  style,
  maxFontSizeMultiplier = mostGrowth[variant],
  ...rest
}: TextProps) {
  const colors = useColors();
  const onBoard = useContext(OnBoardContext);
  const face = facesIn[useLanguage()][variant];
  const wanted = tone ?? (variant === 'small' || variant === 'caption' ? 'muted' : 'ink');
  const shown = onBoard && wanted !== 'onAction' ? (wanted === 'muted' ? 'onBoardMuted' : 'onBoard') : wanted;
  const scale = Math.min(browserTextScale, maxFontSizeMultiplier ?? Infinity);
  return (
    <NativeText
      {...rest}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[styleOf(face, scale, colors[shown], align), style]}
    />
  );
});

/** Lets a slot take plain words as well as elements. */
export function Words({ children, ...rest }: TextProps) {
  if (children === '') return null;
  return typeof children === 'string' || typeof children === 'number' ? <Text {...rest}>{children}</Text> : children;
}
