import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Totals } from '@/domain/debts/totals';
import { useWording } from '@/hooks/useWording';
import { FILL, SPACE, themedStyles, useTheme } from '@/theme';
import { Card } from '../components/Card';
import { Spread } from '../components/layout/Spread';
import { Text } from '../components/Text';
import { Doughnut, type Slice } from './Doughnut';

export function TotalsCard({ totals }: { totals: Totals }): ReactNode {
  const { t, format } = useWording();
  const { stacked, cardRoom } = useTheme();
  const styles = useStyles();
  const chart = Math.min(110, Math.round(cardRoom / 3));

  const slices: (Slice & { label: string })[] = [
    { label: t('home.undisputed'), tone: 'brand', amount: totals.undisputed },
    {
      label: t('home.disputed'),
      tone: 'danger',
      amount: totals.confirmed - totals.undisputed,
    },
    {
      label: t('home.unconfirmed'),
      tone: 'caution',
      amount: totals.unconfirmed,
    },
  ];

  return (
    <Card style={styles.card}>
      <Doughnut slices={slices} size={chart} />
      <View style={styles.figures}>
        <View accessible>
          <Text size="caption" ink="neutral">
            {t('terms.field.confirmedBalance')}
          </Text>
          <Text
            bold
            size="title"
            room={stacked ? cardRoom : cardRoom - chart - SPACE.md}
          >
            {format.money(totals.confirmed)}
          </Text>
        </View>
        {slices.map(({ label, tone, amount }) => (
          <View
            accessible
            key={tone}
            // The line sets apart what the confirmed total leaves out.
            style={[styles.entry, tone === 'caution' && styles.apart]}
          >
            <View style={[styles.dot, { backgroundColor: FILL[tone] }]} />
            <Spread style={styles.words}>
              <Text size="caption" ink="neutral">
                {label}
              </Text>
              <Text size="caption">{format.money(amount)}</Text>
            </Spread>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = themedStyles(({ stacked, colors }) => ({
  card: {
    flexDirection: stacked ? 'column' : 'row',
    alignItems: 'center',
    gap: SPACE.md,
  },
  figures: { gap: 4, ...(stacked ? { alignSelf: 'stretch' } : { flex: 1 }) },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 7 },
  apart: { paddingTop: 4, borderTopWidth: 1, borderTopColor: colors.divider },
  dot: { width: 10, height: 10, borderRadius: 5 },
  words: { flex: 1 },
}));
