import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { REPEATS, type Debt } from '@/domain/records';
import { useToday } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { useAgreementSheet } from '../../agreements/useAgreementSheet';
import { ChoiceField } from '../../components/form/ChoiceField';
import { ReviewedField, type DebtControl } from './ReviewedField';

interface Props {
  control: DebtControl;
  debt?: Debt;
}

/** The due date and how it repeats. While an agreement sets them, the date leads to it. */
export function DueFields({ control, debt }: Props): ReactNode {
  const { t, format } = useWording();
  const today = useToday();
  const open = useAgreementSheet();
  const [dueDate, repeat] = useWatch({ control, name: ['dueDate', 'repeat'] });
  if (debt?.agreed && debt.dueDate) {
    const key = { debtId: debt.id, entryId: debt.agreed.id };
    const text = debt.settled
      ? t('fields.noDate')
      : format.shortDay(debt.dueDate, today);
    return (
      <ReviewedField
        control={control}
        name="dueDate"
        hint={t('agreement.setsDueDate')}
        setElsewhere={{ text, onPress: () => open(key) }}
      />
    );
  }
  return (
    <>
      <ReviewedField control={control} name="dueDate" />
      {(dueDate !== '' || repeat !== 'none') && (
        <ChoiceField
          control={control}
          name="repeat"
          label={t('terms.field.repeat')}
          options={REPEATS.map(value => ({
            value,
            label: t(`terms.repeat.${value}`),
          }))}
        />
      )}
    </>
  );
}

/** The desired minimum, which is also what a repeating date asks for. */
export function MinimumField({ control, debt }: Props): ReactNode {
  const { t } = useWording();
  const repeats = useWatch({ control, name: 'repeat' }) !== 'none';
  return (
    <ReviewedField
      control={control}
      name="desiredMinPayment"
      hint={repeats && !debt?.agreed ? t('debtForm.dueEachTime') : undefined}
    />
  );
}
