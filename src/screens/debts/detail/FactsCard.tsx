import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  collectorText,
  oldestFirst,
  periodText,
} from '@/domain/contacts/collectors';
import type { Debt } from '@/domain/records';
import { asShown } from '@/domain/records/debtState';
import { useAppSelector } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { selectHistory } from '@/store/selectors';
import { SPACE, themedStyles } from '@/theme';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useReminderFacts } from './useReminderFacts';

/** The debt's optional details, two to a line where they fit. Draws nothing when it has none. */
export function FactsCard({ debt }: { debt: Debt }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const styles = useStyles();
  const earlier = useAppSelector(
    state => selectHistory(state, debt.id)?.collectors.records,
  );
  const { repeat, notes } = debt;
  const facts = [
    [
      t('terms.field.repeat'),
      !debt.agreed &&
        !!asShown(debt).dueDate &&
        repeat !== 'none' &&
        t(`terms.repeat.${repeat}`),
    ],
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
