import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { DARK, LIGHT, type Colors } from './colors';
import { SIZE, SPACE } from './metrics';

interface Display {
  dark: boolean;
  reducedMotion: boolean;
  width: number;
  height: number;
  insets: EdgeInsets;
  /** The phone's text size, which React Native applies by itself. */
  fontScale: number;
  /** A further text size, which the app applies. */
  textScale: number;
}

export interface Theme extends Display {
  colors: Colors;
  /** How much larger than normal text ends up. */
  scale: number;
  /** The margin on each side of a screen's content. */
  gutter: number;
  /** The width of a screen's content. */
  column: number;
  /** The width inside a card. */
  cardRoom: number;
  /** The height between the system's bars. */
  safeHeight: number;
  /** The text is too large for this width to set things side by side. */
  stacked: boolean;
  /** There is no height to spare, so headers and footers scroll with the content. */
  cramped: boolean;
}

export function createTheme(display: Display): Theme {
  const { dark, height, insets, fontScale, textScale } = display;
  const scale = fontScale * textScale;
  const width = Math.min(
    display.width - insets.left - insets.right,
    SIZE.column,
  );
  const stacked = width / scale < 295;
  const roomy = width < 360 ? SPACE.md : SPACE.lg;
  const gutter = stacked ? SPACE.sm : roomy;
  const column = width - 2 * gutter;
  return {
    ...display,
    colors: dark ? DARK : LIGHT,
    scale,
    gutter,
    column,
    cardRoom: column - 2 * SPACE.md,
    safeHeight: height - insets.top - insets.bottom,
    stacked,
    cramped: stacked || height / scale < 480,
  };
}

export const ThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  return useContext(ThemeContext) as Theme;
}

/** Makes a hook for styles that depend on the theme. They are built once per theme. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (theme: Theme) => T,
): () => T {
  const built = new WeakMap<Theme, T>();
  return function useStyles() {
    const theme = useTheme();
    let styles = built.get(theme);
    if (!styles) {
      styles = StyleSheet.create(build(theme));
      built.set(theme, styles);
    }
    return styles;
  };
}
