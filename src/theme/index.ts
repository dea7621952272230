export { FILL, type Tone } from './colors';
export { emsOf, fittedSize } from './fit';
export * from './metrics';
export { themedStyles, useTheme } from './theme';
