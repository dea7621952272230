import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { selectTotals } from '@/store/selectors';
import { FILL, SPACE, themedStyles, useTheme, type Tone } from '@/theme';
import { Card } from '../components/Card';
import { Dot } from '../components/Dot';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { Doughnut } from './Doughnut';
import { useOpenDoubtful } from './useOpenDoubtful';

interface LineProps {
  label: string;
  figure?: string;
  /** Its colour in the doughnut. */
  tone?: Tone;
  /** Draws the figure as a link. */
  leadsOn?: boolean;
}

function Line({ label, figure, tone, leadsOn }: LineProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <View style={styles.name}>
        <Dot color={tone && FILL[tone]} />
        <Text size="caption" ink="neutral">
          {label}
        </Text>
      </View>
      {!!figure && (
        <Text size="caption" bold={leadsOn} ink={leadsOn ? 'brand' : 'text'}>
          {figure}
        </Text>
      )}
    </View>
  );
}

export function TotalsCard(): ReactNode {
  const { t, format } = useWording();
  const { stacked, cardRoom } = useTheme();
  const styles = useStyles();
  const openDoubtful = useOpenDoubtful();
  const { confirmed, undisputed, disputed, unconfirmed, reviewCount } =
    useAppSelector(selectTotals);
  const chart = Math.min(100, Math.round(cardRoom * 0.3));

  const doubts = (
    <>
      <Line
        tone="danger"
        label={t('home.disputed')}
        figure={format.money(disputed)}
      />
      {unconfirmed > 0 && (
        <Line
          tone="caution"
          label={t('home.unconfirmed')}
          figure={format.money(unconfirmed)}
        />
      )}
      <Line
        label={t('terms.needsReview')}
        figure={t('common.debtCount', { count: reviewCount })}
        leadsOn={reviewCount > 0}
      />
    </>
  );

  return (
    <Card style={styles.card}>
      <Doughnut
        size={chart}
        slices={[
          { tone: 'brand', amount: undisputed },
          { tone: 'danger', amount: confirmed - undisputed },
          { tone: 'caution', amount: unconfirmed },
        ]}
      />
      <View style={styles.figures}>
        <View accessible>
          <Line tone="brand" label={t('terms.field.confirmedBalance')} />
          <Text
            bold
            size="title"
            room={stacked ? cardRoom : cardRoom - chart - SPACE.md}
          >
            {format.money(confirmed)}
          </Text>
        </View>
        {disputed + reviewCount > 0 ? (
          <Touchable onPress={openDoubtful} style={styles.doubts}>
            {doubts}
          </Touchable>
        ) : (
          <View accessible style={styles.doubts}>
            {doubts}
          </View>
        )}
      </View>
    </Card>
  );
}

const useStyles = themedStyles(({ stacked }) => ({
  card: {
    flexDirection: stacked ? 'column' : 'row',
    alignItems: 'center',
    gap: SPACE.md,
  },
  figures: { gap: 3, ...(stacked ? { alignSelf: 'stretch' } : { flex: 1 }) },
  doubts: { gap: 3, justifyContent: 'center' },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.xs,
  },
  name: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
    maxWidth: '100%',
  },
}));
