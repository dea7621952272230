import {
  memo,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { View } from 'react-native';
import { statusOf } from '@/domain/records/debtState';
import { excerpt } from '@/domain/import/cells';
import {
  debtOf,
  type DebtEntry,
  type ImportedDebt,
  type RowTicks,
} from '@/domain/import/entries';
import { AMOUNT_FIELDS, DATE_FIELDS, type Field } from '@/domain/import/fields';
import type { Wording } from '@/domain/wording';
import { useToday } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { SPACE, themedStyles } from '@/theme';
import { Card } from '../components/Card';
import { StatusChip } from '../components/Chip';
import { atLeast, Spread } from '../components/layout/Spread';
import { Notice } from '../components/Notice';
import { Text } from '../components/Text';
import { Toggle } from '../components/Toggle';
import { fieldLabel } from './fieldLabel';

interface Props {
  entry: DebtEntry;
  confirmed: boolean;
  ticked: boolean;
  setTicks: Dispatch<SetStateAction<RowTicks>>;
}

/** Each field that has a value. A missing balance is said too. */
function factsOf(
  debt: ImportedDebt,
  { t, format }: Wording,
): [Field, string][] {
  const facts: [Field, string][] = [];
  if (debt.confirmedBalance === null) {
    facts.push(['confirmedBalance', t('terms.notEntered')]);
  }
  for (const field of AMOUNT_FIELDS) {
    const amount = debt[field];
    if (amount !== null && (amount > 0 || field !== 'disputedAmount')) {
      facts.push([field, format.money(amount)]);
    }
  }
  for (const field of DATE_FIELDS) {
    const day = debt[field];
    facts.push([field, day ? format.day(day) : '']);
  }
  facts.push(['collector', debt.collector], ['reference', debt.reference]);
  return facts.filter(([, text]) => text);
}

/** A row as it was understood, with a tick for whether to add it. */
export const DebtPreview = memo(
  ({ entry, confirmed, ticked, setTicks }: Props): ReactNode => {
    const wording = useWording();
    const { t } = wording;
    const today = useToday();
    const styles = useStyles();
    const { line, doubt } = entry;
    const debt = debtOf(entry, confirmed);

    function labelOf(field: Field): string {
      // Only our own export has flags that differ from field to field.
      const flag =
        entry.keepsFlags && debt.reviewFlags.find(one => one === field);
      return flag ? t(`export.toReview.${flag}`) : fieldLabel(t, field);
    }

    return (
      <Card style={styles.card}>
        <Spread>
          <View style={styles.name}>
            <Toggle
              kind="checkbox"
              label={debt.creditor}
              hint={t('import.preview.line', { line })}
              value={ticked}
              onChange={tick => setTicks(ticks => ({ ...ticks, [line]: tick }))}
            />
          </View>
          <StatusChip status={statusOf(debt, today)} />
        </Spread>
        {doubt && (
          <Notice
            tone="caution"
            text={t(`import.doubt.${doubt.kind}`, { line: doubt.line })}
          />
        )}
        {factsOf(debt, wording).map(([field, text]) => (
          <Spread key={field}>
            <Text size="caption" ink="neutral">
              {labelOf(field)}
            </Text>
            <Text bold={field === 'confirmedBalance' && debt[field] !== null}>
              {text}
            </Text>
          </Spread>
        ))}
        {!!debt.notes && (
          <Text size="caption" ink="neutral">
            {excerpt(debt.notes)}
          </Text>
        )}
      </Card>
    );
  },
);

const useStyles = themedStyles(({ stacked }) => ({
  card: { gap: SPACE.xs, paddingTop: SPACE.xs },
  name: atLeast(stacked ? '100%' : '55%'),
}));
