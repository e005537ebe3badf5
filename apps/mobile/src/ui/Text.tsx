import { createContext, useContext } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { useFormat, useLanguage } from '../platform';
import { signFontStack, useColors, type Colors } from './theme';

const variants = StyleSheet.create({
  figure: { fontFamily: signFontStack, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: signFontStack, fontSize: 22, lineHeight: 30 },
  heading: { fontFamily: signFontStack, fontSize: 18, lineHeight: 24 },
  body: { fontSize: 16, lineHeight: 22 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 17 },
});

// The sign face has no Devanagari.
const hindiSigns = StyleSheet.create({
  figure: { fontSize: 28, lineHeight: 40, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 30, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 26, fontWeight: '700' },
});

const styles = StyleSheet.create({
  base: { fontVariant: ['tabular-nums'], flexShrink: 1 },
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

const facesIn = { en: variants, hi: { ...variants, ...hindiSigns } };

// In a browser a made style is a class name, where an inline one is worked out for each piece of text.
const inks = new Map<string, TextStyle>();
function inkOf(color: string) {
  if (!inks.has(color)) inks.set(color, StyleSheet.create({ ink: { color } }).ink);
  return inks.get(color);
}

export const OnBoardContext = createContext(false);

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  tone?: keyof Colors;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', tone, align, style, ...rest }: TextProps) {
  const colors = useColors();
  const onBoard = useContext(OnBoardContext);
  const faces = facesIn[useLanguage()];
  const wanted = tone ?? (variant === 'small' || variant === 'caption' ? 'muted' : 'ink');
  const shown = onBoard && wanted !== 'onAction' ? (wanted === 'muted' ? 'onBoardMuted' : 'onBoard') : wanted;
  return (
    <NativeText {...rest} style={[styles.base, faces[variant], inkOf(colors[shown]), align && styles[align], style]} />
  );
}

/** Paise as rupees. `short` gives lakhs and crores. */
export function Amount({ paise, short, ...rest }: TextProps & { paise: number; short?: boolean }) {
  const format = useFormat();
  return (
    <Text align="right" {...rest}>
      {short ? format.shortRupees(paise) : format.rupees(paise)}
    </Text>
  );
}

/** Lets a slot take plain words as well as elements. */
export function Words({ children, ...rest }: TextProps) {
  if (children === '') return null;
  return typeof children === 'string' || typeof children === 'number' ? <Text {...rest}>{children}</Text> : children;
}
