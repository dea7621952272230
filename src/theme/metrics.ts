export const SPACE = { xs: 5, sm: 10, md: 15, lg: 20 } as const;

export const RADIUS = {
  input: 6,
  card: 10,
  row: 12,
  panel: 15,
  pill: 24,
} as const;

/** Heights are minimums: controls grow with their text. */
export const SIZE = {
  touch: 48,
  input: 56,
  button: 60,
  tabBar: 64,
  tile: 36,
  column: 640,
} as const;

export const FONT = {
  medium: 'Montserrat-Medium',
  bold: 'Montserrat-Bold',
} as const;

export const TEXT_SIZE = {
  caption: 12,
  small: 14,
  body: 16,
  large: 18,
  title: 24,
} as const;
export type TextSize = keyof typeof TEXT_SIZE;

export const LINE_HEIGHT = 1.35;
