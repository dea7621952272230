import type { ReactNode } from 'react';
import Svg, { Circle } from 'react-native-svg';
import { sumOf } from '@/domain/money/sum';
import { FILL, useTheme, type Tone } from '@/theme';

interface Slice {
  tone: Tone;
  amount: number;
}

const RADIUS = 42;
const AROUND = 2 * Math.PI * RADIUS;
const GAP = 2;
const RING = { cx: 50, cy: 50, r: RADIUS, fill: 'none', strokeWidth: 15 };

interface Props {
  slices: Slice[];
  size: number;
}

/** Hidden from screen readers: the legend beside it gives the same figures. */
export function Doughnut({ slices, size }: Props): ReactNode {
  const { colors } = useTheme();
  const shown = slices.filter(({ amount }) => amount > 0);
  const total = sumOf(shown);
  const gap = shown.length > 1 ? GAP : 0;
  let drawn = 0;

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      {total === 0 && <Circle {...RING} stroke={colors.tint.neutral} />}
      {shown.map(({ tone, amount }) => {
        // A circle's stroke starts at three o'clock.
        const offset = AROUND / 4 - (drawn / total) * AROUND;
        const length = Math.max(1, (amount / total) * AROUND - gap);
        drawn += amount;
        return (
          <Circle
            key={tone}
            {...RING}
            stroke={FILL[tone]}
            strokeDasharray={[length, AROUND - length]}
            strokeDashoffset={offset + AROUND}
          />
        );
      })}
    </Svg>
  );
}
