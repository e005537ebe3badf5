import { Appearance, Dimensions, PixelRatio, Platform, useWindowDimensions } from 'react-native';
import type { MD3Theme } from 'react-native-paper';
import { create } from 'zustand';
import { MD3DarkTheme, MD3LightTheme } from './paperBases';

const light = {
  board: '#00563B',
  onBoard: '#FFFFFF',
  onBoardMuted: '#C4E3D5',
  action: '#FFC800',
  onAction: '#1A1A14',
  ground: '#EFF2F0',
  surface: '#FFFFFF',
  line: '#D3DAD6',
  outline: '#7C8A83',
  selected: '#E1F0E9',
  ink: '#14201B',
  muted: '#52615A',
  good: '#00694A',
  info: '#0B57A4',
  warn: '#8A5300',
  bad: '#B3261E',
};

export type Colors = typeof light;

const dark: Colors = {
  board: '#0B4632',
  onBoard: '#F2F7F4',
  onBoardMuted: '#B5D6C7',
  action: '#FFD23F',
  onAction: '#1A1A14',
  ground: '#101413',
  surface: '#1A201E',
  line: '#333D39',
  outline: '#74837C',
  selected: '#1D3229',
  ink: '#E9EFEC',
  muted: '#A3B2AB',
  good: '#6FD6A8',
  info: '#8CBDF5',
  warn: '#F2B85C',
  bad: '#FF9A90',
};

export type Tone = 'good' | 'info' | 'warn' | 'bad' | 'muted';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { field: 4, button: 6, board: 10 };
export const TARGET = 48;
export const HEADER_HEIGHT = 56;
export const SIGN_FONT = 'BarlowSemiCondensed';
export const signFontStack = Platform.OS === 'web' ? `${SIGN_FONT}, system-ui, sans-serif` : SIGN_FONT;
export const scrim = 'rgba(0, 0, 0, 0.55)';
export const pressOnBoard = 'rgba(255, 255, 255, 0.14)';
export const tint = (color: string) => `${color}1A`;

/** A phone enlarges text by itself. In a browser the app must follow the reader's font size. */
export const browserTextScale =
  Platform.OS === 'web' ? parseFloat(getComputedStyle(document.documentElement).fontSize) / 16 : 1;
/** What holds text grows by this. */
export const textScale = Math.max(1, browserTextScale * PixelRatio.getFontScale());

const DESK_WIDTH = 900;

// One listener serves the app: in a browser, `useColorScheme` subscribes afresh at every render of every text.
const useScheme = create(() => ({ isDark: Appearance.getColorScheme() === 'dark' }));
Appearance.addChangeListener(({ colorScheme }) => useScheme.setState({ isDark: colorScheme === 'dark' }));

export const useIsDark = () => useScheme().isDark;
export const useColors = (): Colors => (useIsDark() ? dark : light);
export const useIsWide = () => useWindowDimensions().width >= DESK_WIDTH * textScale;

const CRAMPED_WIDTH = 280;
/** Text so large for the screen that what sits side by side must be stacked. */
export const isCramped = Dimensions.get('window').width < CRAMPED_WIDTH * textScale;

function paperTheme(base: MD3Theme, colors: Colors): MD3Theme {
  const { surface } = colors;
  return {
    ...base,
    roundness: radius.field,
    colors: {
      ...base.colors,
      primary: colors.good,
      onPrimary: surface,
      primaryContainer: colors.selected,
      onPrimaryContainer: colors.ink,
      secondaryContainer: colors.selected,
      onSecondaryContainer: colors.ink,
      background: colors.ground,
      onBackground: colors.ink,
      surface,
      onSurface: colors.ink,
      surfaceVariant: colors.ground,
      onSurfaceVariant: colors.muted,
      outline: colors.outline,
      outlineVariant: colors.line,
      error: colors.bad,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export const paperThemes = { light: paperTheme(MD3LightTheme, light), dark: paperTheme(MD3DarkTheme, dark) };
