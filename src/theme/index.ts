export { FILL, type Tone } from './colors';
export { fittedSize } from './fit';
export * from './metrics';
export { themedStyles, useTheme, type Theme } from './theme';
