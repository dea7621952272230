import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Debt } from '@/domain/records';
import { useAppDispatch } from '@/hooks/store';
import { useAttempt } from '@/hooks/useAttempt';
import { useWording } from '@/hooks/useWording';
import { clearRespondBy } from '@/store/debtState';
import { SPACE, themedStyles } from '@/theme';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useReminderFacts } from './useReminderFacts';

/** The debt's optional details, two to a line where they fit. Draws nothing when it has none. */
export function FactsCard({ debt }: { debt: Debt }): ReactNode {
  const { t, format } = useWording();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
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
        <View style={styles.facts}>
          {known.map(([label, text]) => (
            <View accessible key={label} style={styles.fact}>
              <Text size="caption" ink="neutral">
                {label}
              </Text>
              <Text selectable>{text}</Text>
            </View>
          ))}
        </View>
        {respondBy !== null && (
          <Button
            kind="link"
            label={t('detail.replied')}
            onPress={() => attempt(() => dispatch(clearRespondBy(debt.id)))}
          />
        )}
      </Card>
    )
  );
}

const useStyles = themedStyles(({ stacked }) => ({
  // Not on the card itself: Yoga would work out the halves without its padding.
  facts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.sm },
  fact: stacked
    ? { width: '100%' }
    : { minWidth: '50%', maxWidth: '100%', paddingRight: SPACE.sm },
}));
