import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Debt } from '@/domain/records';
import { useWording } from '@/hooks/useWording';
import { SPACE, themedStyles } from '@/theme';
import { Card } from '../components/Card';
import { Text } from '../components/Text';
import { useReminderFacts } from './useReminderFacts';

/** The debt's optional details, two to a line where they fit. Draws nothing when it has none. */
export function FactsCard({ debt }: { debt: Debt }): ReactNode {
  const { t, format } = useWording();
  const styles = useStyles();
  const { respondBy, repeat, collector, reference, notes } = debt;
  const facts = [
    [t('terms.field.respondBy'), respondBy && format.day(respondBy)],
    [t('terms.field.repeat'), repeat !== 'none' && t(`terms.repeat.${repeat}`)],
    [t('terms.field.collector'), collector],
    [t('terms.field.reference'), reference],
    ...useReminderFacts(debt),
    [t('terms.field.notes'), notes],
  ] as const;
  const known = facts.filter(([, text]) => text);

  return (
    known.length > 0 && (
      <Card style={styles.card}>
        {known.map(([label, text]) => (
          <View accessible key={label} style={styles.fact}>
            <Text size="caption" ink="neutral">
              {label}
            </Text>
            <Text selectable>{text}</Text>
          </View>
        ))}
      </Card>
    )
  );
}

const useStyles = themedStyles(({ stacked }) => ({
  card: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 0 },
  fact: stacked
    ? { width: '100%' }
    : { minWidth: '50%', maxWidth: '100%', paddingRight: SPACE.sm },
}));
