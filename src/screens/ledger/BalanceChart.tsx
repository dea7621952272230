import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { hasUnreadable } from '@/domain/ledger/figures';
import { stepsOf, type Step } from '@/domain/ledger/overTime';
import { ledgerOf } from '@/domain/ledger/replay';
import type { Minor } from '@/domain/records';
import { isFlagged } from '@/domain/records/debtState';
import { daysBetween, type Day } from '@/domain/time/days';
import { valueText } from '@/domain/wording';
import { useToday } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { FILL, SPACE, useTheme } from '@/theme';
import { Spread } from '../components/layout/Spread';
import { Text } from '../components/Text';
import type { DebtWithHistory } from './Result';

const HEIGHT = 64;
const STROKE = 2.5;
/** The first and the last balance get at least this share of the width, however briefly they held. */
const END = 0.08;

interface Frame {
  width: number;
  lastDay: Day;
  low: Minor;
  high: Minor;
}

/** The line, and the area under it. Both break off while the balance is blank. */
function pathsOf(
  steps: Step[],
  { width, lastDay, low, high }: Frame,
): { line: string; area: string } {
  const span = daysBetween(steps[0].day, lastDay);
  // Small changes to a large balance still show, but only a balance of 0 touches the floor.
  const floor = Math.max(0, low - (high - low || low) / 2);
  function xOf(index: number): number {
    if (index === 0 || index === steps.length) {
      return index && width;
    }
    const share = span
      ? daysBetween(steps[0].day, steps[index].day) / span
      : 0.5;
    return Math.round(width * (END + share * (1 - 2 * END)));
  }

  let [line, area, from] = ['', '', 0];
  steps.forEach(({ balance }, index) => {
    const to = xOf(index + 1);
    if (balance !== null) {
      const height = (balance - floor) / (high - floor || 1);
      const y = Math.round(HEIGHT - STROKE - height * (HEIGHT - 2 * STROKE));
      const joined = index > 0 && steps[index - 1].balance !== null;
      line += `${joined ? 'V' : `M${from} `}${y}H${to}`;
      area += `M${from} ${HEIGHT}V${y}H${to}V${HEIGHT}Z`;
    }
    from = to;
  });
  return { line, area };
}

/** The balance over time, drawn and in words. Draws nothing until it has changed. */
export const BalanceChart = memo(
  ({ debt, history }: DebtWithHistory): ReactNode => {
    const wording = useWording();
    const { t, format } = wording;
    const { colors, cardRoom: width } = useTheme();
    const today = useToday();
    const steps = stepsOf(debt, ledgerOf(history));
    if (steps.length < 2 || hasUnreadable(history)) {
      return null;
    }

    const [first, last] = [steps[0], steps[steps.length - 1]];
    const lastDay = last.day > today ? last.day : today;
    const known = steps.flatMap(({ balance }) => balance ?? []);
    const [low, high] = [Math.min(...known), Math.max(...known)];
    const { line, area } = pathsOf(steps, { width, lastDay, low, high });
    const flagged = !debt.settled && isFlagged(debt, 'confirmedBalance');
    const tone = flagged ? 'caution' : 'brand';
    const words = {
      title: t(flagged ? 'export.toReview.confirmedBalance' : 'detail.balance'),
      period: t(`ledger.chart.${lastDay === today ? 'toToday' : 'period'}`, {
        from: format.shortDay(first.day, today),
        to: format.shortDay(lastDay, today),
      }),
      first: valueText(first.balance, wording),
      last: debt.settled
        ? t('terms.status.settled')
        : valueText(last.balance, wording),
      highest: format.money(high),
    };

    return (
      <View
        accessible
        role="img"
        aria-label={t('ledger.chart.inWords', words)}
        style={styles.chart}
      >
        <Spread>
          <Text size="caption" ink="neutral">
            {words.title}
          </Text>
          <Text size="caption" ink="neutral">
            {words.period}
          </Text>
        </Spread>
        <Spread>
          <Text size="caption" ink="neutral">
            {words.first}
          </Text>
          <Text bold size="caption">
            {words.last}
          </Text>
        </Spread>
        <Svg aria-hidden width={width} height={HEIGHT}>
          <Path d={area} fill={colors.tint[tone]} />
          <Path
            d={line}
            fill="none"
            stroke={FILL[tone]}
            strokeWidth={STROKE}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    );
  },
);

const styles = StyleSheet.create({
  chart: { gap: SPACE.xs },
});
