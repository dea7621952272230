import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import {
  PRESSURE_BANDS,
  recentPressure,
  type PressureBand,
  type PressureCounts,
} from '@/domain/contacts/contacts';
import type { Contact } from '@/domain/records';
import { useToday } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { FILL, SPACE, useTheme } from '@/theme';
import { Spread } from '../components/layout/Spread';
import { Dot } from '../components/Dot';
import { Text } from '../components/Text';
import { BAND_TONES } from './looks';

const HEIGHT = 48;
const THINNEST = 3;
const GAP = 1;
/** The scale reaches at least this far, so that one contact does not look like a flood. */
const BUSY_WEEK = 3;

const bandsIn = (tally: PressureCounts): PressureBand[] =>
  PRESSURE_BANDS.filter(band => tally[band] > 0);

/** One bar a week, as tall as its contacts are many, with the strongest pressure on top. */
function Bars({ weeks }: { weeks: PressureCounts[] }): ReactNode {
  const { colors, cardRoom } = useTheme();
  const step = (cardRoom + SPACE.sm) / weeks.length;
  const most = Math.max(BUSY_WEEK, ...weeks.map(({ total }) => total));
  const unit = (HEIGHT - PRESSURE_BANDS.length * (THINNEST + GAP)) / most;
  const quiet = [{ count: 0, fill: colors.divider }];

  return (
    <Svg aria-hidden width={cardRoom} height={HEIGHT}>
      {weeks.map((week, index) => {
        const blocks = bandsIn(week).map(band => ({
          count: week[band],
          fill: FILL[BAND_TONES[band]],
        }));
        let top = HEIGHT + GAP;
        return (week.total > 0 ? blocks : quiet).map(({ count, fill }) => {
          const height = THINNEST + count * unit;
          top -= height + GAP;
          return (
            <Rect
              key={fill}
              x={index * step}
              y={top}
              width={step - SPACE.sm}
              height={height}
              rx={THINNEST}
              fill={fill}
            />
          );
        });
      })}
    </Svg>
  );
}

interface Props {
  contacts: readonly Contact[];
}

/** The last eight weeks of contacts by pressure, drawn and in words. */
export const PressureChart = memo(({ contacts }: Props): ReactNode => {
  const { t, format } = useWording();
  const today = useToday();
  const { weeks, whole } = recentPressure(contacts, today);
  if (whole.total === 0) {
    return (
      <Text size="caption" ink="neutral">
        {t('contact.chart.none')}
      </Text>
    );
  }

  const bandText = (tally: PressureCounts, band: PressureBand): string =>
    t(`contact.chart.${band}`, { total: format.count(tally[band]) });
  const weekText = (week: PressureCounts): string =>
    t('contact.chart.week', {
      date: format.shortDay(week.from, today),
      contacts: bandsIn(week)
        .map(band => bandText(week, band))
        .join(', '),
    });
  const busyWeeks = weeks.filter(({ total }) => total > 0);

  return (
    <View style={styles.chart}>
      <Text bold size="caption">
        {t('contact.chart.title')}
      </Text>
      <View
        accessible
        role="img"
        aria-label={busyWeeks.map(weekText).join(' ')}
        style={styles.chart}
      >
        <Bars weeks={weeks} />
        <Spread>
          <Text size="caption" ink="neutral">
            {format.shortDay(whole.from, today)}
          </Text>
          <Text size="caption" ink="neutral">
            {t('contact.chart.today')}
          </Text>
        </Spread>
      </View>
      <View style={styles.legend}>
        {bandsIn(whole).map(band => (
          <View key={band} style={styles.entry}>
            <Dot color={FILL[BAND_TONES[band]]} />
            <Text size="caption">{bandText(whole, band)}</Text>
          </View>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  chart: { gap: SPACE.xs },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
  },
});
