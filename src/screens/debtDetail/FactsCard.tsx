import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Debt } from '@/domain/records';
import { useWording } from '@/hooks/useWording';
import { Card } from '../components/Card';
import { Spread } from '../components/layout/Spread';
import { Text } from '../components/Text';
import { useReminderFacts } from './useReminderFacts';

/** The debt's optional details, one a line. Draws nothing when it has none. */
export function FactsCard({ debt }: { debt: Debt }): ReactNode {
  const { t, format } = useWording();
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
      <Card>
        {known.map(([label, text]) => (
          <View accessible key={label}>
            <Spread>
              <Text size="caption" ink="neutral">
                {label}
              </Text>
              <Text selectable>{text}</Text>
            </Spread>
          </View>
        ))}
      </Card>
    )
  );
}
