import { memo, type ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

export const WAVES_HEIGHT = 260;

const LINES = Array.from(
  { length: 10 },
  (_, i) =>
    `M0 ${172 + i * 9}C110 ${118 + i * 6} 230 ${196 + i * 5} 390 ${58 + i * 14}`,
).join('');

/** The fine lines on the blue band. */
export const Waves = memo((): ReactNode => {
  return (
    <Svg
      aria-hidden
      width="100%"
      height={WAVES_HEIGHT}
      viewBox={`0 0 390 ${WAVES_HEIGHT}`}
      preserveAspectRatio="none"
    >
      <Path d={LINES} fill="none" stroke="#FFFFFF" strokeOpacity={0.14} />
    </Svg>
  );
});
