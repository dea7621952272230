import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  collectorText,
  oldestFirst,
  periodText,
} from '@/domain/contacts/collectors';
import type { Debt } from '@/domain/records';
import { useAppSelector } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { selectHistory } from '@/store/selectors';
import { SPACE, themedStyles } from '@/theme';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useContactSheet } from '../../contacts/useContactSheet';
import { useReminderFacts } from './useReminderFacts';

/** The debt's optional details, two to a line where they fit. Draws nothing when it has none. */
export function FactsCard({ debt }: { debt: Debt }): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const styles = useStyles();
  const openContact = useContactSheet();
  const earlier = useAppSelector(
    state => selectHistory(state, debt.id)?.collectors.records,
  );
  const { respondBy, repeat, collector, reference, notes } = debt;
  const facts = [
    [t('terms.field.respondBy'), respondBy && format.day(respondBy)],
    [
      t('terms.field.repeat'),
      !debt.agreed && repeat !== 'none' && t(`terms.repeat.${repeat}`),
    ],
    [t('terms.field.collector'), collector],
    [t('terms.field.reference'), reference],
    [t('collector.phone'), debt.phone],
    ...oldestFirst(earlier ?? [])
      .reverse()
      .map(one => [
        t('collector.earlier'),
        `${collectorText(one)}\n${periodText(one, wording)}`,
      ]),
    ...useReminderFacts(debt),
    [t('terms.field.notes'), notes],
  ] as const;
  const known = facts.filter(([, text]) => text);

  return (
    known.length > 0 && (
      <Card>
        <View style={styles.facts}>
          {known.map(([label, text], index) => (
            <View accessible key={index} style={styles.fact}>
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
            label={t('contact.replied')}
            onPress={() =>
              openContact({
                debtId: debt.id,
                start: { direction: 'sent', channel: 'letter', respondBy },
              })
            }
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
