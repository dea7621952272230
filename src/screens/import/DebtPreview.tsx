import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { statusOf } from '@/domain/records/debtState';
import { LIMITS } from '@/domain/records/limits';
import { excerpt } from '@/domain/import/cells';
import { debtOf, type ImportRow, type Remark } from '@/domain/import/entries';
import { FIELD_TYPES, FIELDS, type Field } from '@/domain/import/fields';
import { valueText, type Wording } from '@/domain/wording';
import { inOneLine } from '@/helper/text';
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
  row: ImportRow;
  /** Where it is in the file. */
  place: string;
  confirmed: boolean;
  ticked: boolean;
  onTick: (line: number, ticked: boolean) => void;
}

const NOT_FACTS = ['creditor', 'totalPaid', 'notes', 'currency'] as const;
type Fact = Exclude<Field, (typeof NOT_FACTS)[number]>;
const FACTS = FIELDS.filter((field): field is Fact =>
  NOT_FACTS.every(other => other !== field),
);

function remarkText(remark: Remark, { t, format }: Wording): string {
  const { field, problem, heading } = remark;
  const length = field === 'notes' ? LIMITS.notes : LIMITS.name;
  return t(`import.cell.${problem}`, {
    cell: excerpt(remark.cell),
    column: heading,
    currency: format.amounts.unit.currency,
    limit:
      problem === 'tooLarge'
        ? format.money(LIMITS.amount)
        : format.count(length),
  });
}

/** A row as it was understood, with a tick for whether to add it. */
export const DebtPreview = memo(
  ({ row, place, confirmed, ticked, onTick }: Props): ReactNode => {
    const wording = useWording();
    const { t } = wording;
    const today = useToday();
    const styles = useStyles();
    const { doubt, remarks } = row;
    const { amount, total } = row.debt.agreement ?? {};
    const debt = { ...row.debt, agreedAmount: amount, agreedLeft: total };
    const marked: Field[] = debt.reviewFlags;

    function labelOf(field: Fact): string {
      const flag = debt.reviewFlags.find(one => one === field);
      return flag && debt[flag] !== null && row.own
        ? t(`export.toReview.${flag}`)
        : fieldLabel(t, field);
    }

    /** Empty for a field that has nothing to show. A missing balance is said. */
    function textOf(field: Fact): string {
      const value = debt[field] ?? null;
      if (FIELD_TYPES[field] === 'text') {
        return String(value);
      }
      if (value !== null && (value !== 0 || field !== 'disputedAmount')) {
        const repeats = field === 'dueDate' && debt.repeat !== 'none';
        return inOneLine([
          valueText(value, wording),
          repeats && t(`terms.repeat.${debt.repeat}`),
        ]);
      }
      if (marked.includes(field)) {
        return t('terms.needsReview');
      }
      return field === 'confirmedBalance' ? t('terms.notEntered') : '';
    }

    return (
      <Card style={styles.card}>
        <Spread>
          <View style={styles.name}>
            <Toggle
              kind="checkbox"
              label={debt.creditor}
              hint={place}
              value={ticked}
              onChange={tick => onTick(row.line, tick)}
            />
          </View>
          {ticked && (
            <StatusChip status={statusOf(debtOf(row, confirmed), today)} />
          )}
        </Spread>
        {doubt && (
          <Notice
            tone={doubt.kind === 'earlier' ? 'neutral' : 'caution'}
            text={t(`import.doubt.${doubt.kind}`, { line: doubt.line })}
          />
        )}
        {FACTS.filter(textOf).map(field => (
          <Spread key={field}>
            <Text size="caption" ink="neutral">
              {labelOf(field)}
            </Text>
            <Text
              bold={field === 'confirmedBalance' && debt[field] !== null}
              ink={marked.includes(field) ? 'caution' : 'text'}
            >
              {textOf(field)}
            </Text>
          </Spread>
        ))}
        {remarks.map((remark, at) => (
          <Text key={at} size="caption" ink="caution">
            {remarkText(remark, wording)}
          </Text>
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
