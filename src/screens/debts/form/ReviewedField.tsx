import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { DebtAnswers, DebtValues } from '@/domain/debts/form';
import { REVIEW_FIELDS, type ReviewField } from '@/domain/records';
import { useWording } from '@/hooks/useWording';
import { SPACE } from '@/theme';
import { AmountField } from '../../components/form/AmountField';
import { DateField } from '../../components/form/DateField';
import { Segments } from '../../components/Segments';

export type DebtControl = Control<DebtValues, unknown, DebtAnswers>;

interface Props {
  control: DebtControl;
  name: ReviewField;
  hint?: string;
  affects?: ReviewField;
  /** Stands in for the field where its value is set elsewhere. */
  children?: ReactNode;
}

function ReviewToggle({ control, name }: Props): ReactNode {
  const { t } = useWording();
  const { field } = useController({ control, name: 'reviewFlags' });
  return (
    <Segments
      label={t('debtForm.certainty', { field: t(`terms.field.${name}`) })}
      options={[
        { value: false, label: t('terms.confirmed'), tone: 'good' },
        { value: true, label: t('terms.needsReview'), tone: 'caution' },
      ]}
      value={field.value.includes(name)}
      onChange={flagged =>
        field.onChange(
          REVIEW_FIELDS.filter(other =>
            other === name ? flagged : field.value.includes(other),
          ),
        )
      }
    />
  );
}

/** An amount or a date, with its "Confirmed / Needs review" toggle. */
export function ReviewedField({ children, ...props }: Props): ReactNode {
  const { t } = useWording();
  const { name } = props;
  const label = t(`terms.field.${name}`);
  return (
    <View style={styles.field}>
      {children ??
        (name === 'dueDate' || name === 'receivedDate' ? (
          <DateField {...props} label={label} optional />
        ) : (
          <AmountField {...props} label={label} />
        ))}
      <ReviewToggle {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.xs, marginBottom: SPACE.xs },
});
