import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { FILL, useTheme } from '@/theme';

// The app icon's frond, from assets/icon/frond.svg.
const LEFT_LEAVES = [
  'M44.4 78.7C31.8 83.1 17.6 75.0 10.0 62.5C24.5 60.3 39.8 66.1 44.4 78.7Z',
  'M46.5 63.2C34.7 65.4 23.2 56.3 18.3 44.2C31.4 44.2 44.1 51.4 46.5 63.2Z',
  'M49.9 48.4C40.0 48.5 32.0 39.5 29.7 28.9C40.3 30.8 49.6 38.5 49.9 48.4Z',
  'M54.3 35.7C46.7 34.4 41.8 26.3 41.6 17.8C49.5 20.8 55.6 28.1 54.3 35.7Z',
  'M59.4 25.5C54.3 23.6 51.9 17.3 52.9 11.4C58.0 14.6 61.2 20.4 59.4 25.5Z',
].join('');
const RIGHT_LEAVES = [
  'M45.5 78.8C52.3 67.3 68.4 64.3 82.3 69.1C72.6 80.1 57.1 85.4 45.5 78.8Z',
  'M47.6 63.3C53.8 53.1 68.2 50.6 80.5 55.1C71.8 64.8 57.8 69.4 47.6 63.3Z',
  'M50.9 48.7C56.3 40.4 68.3 38.8 78.3 42.8C70.8 50.6 59.2 54.0 50.9 48.7Z',
  'M55.3 36.1C59.8 29.9 69.3 29.0 77.0 32.6C70.8 38.4 61.6 40.6 55.3 36.1Z',
  'M60.2 26.0C63.6 21.7 70.3 21.4 75.6 24.2C71.1 28.1 64.5 29.3 60.2 26.0Z',
  'M63.2 20.2C62.1 14.7 66.5 9.3 72.2 7.0C72.1 13.2 68.7 19.2 63.2 20.2Z',
].join('');
const STEM = 'M44 95C45 62 51 38 64 19';

export function Fern({ size }: { size: number }): ReactNode {
  const { ink, tint } = useTheme().colors;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-12 -9 120 120">
      <Circle cx={48} cy={51} r={60} fill={tint.brand} />
      <Path d={LEFT_LEAVES} fill={FILL.brand} />
      <Path d={RIGHT_LEAVES} fill={ink.brand} />
      <Path
        d={STEM}
        fill="none"
        stroke={ink.brand}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </Svg>
  );
}
