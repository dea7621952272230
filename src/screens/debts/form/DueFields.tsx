import type { ReactNode } from 'react';
import { REPEATS, type Debt } from '@/domain/records';
import { useWording } from '@/hooks/useWording';
import { useAgreementSheet } from '../../agreements/useAgreementSheet';
import { ChoiceField } from '../../components/form/ChoiceField';
import { PickField } from '../../components/form/PickField';
import { ReviewedField, type DebtControl } from './ReviewedField';

interface Props {
  control: DebtControl;
  debt?: Debt;
}

/** The due date and how it repeats. While an agreement sets them, the date leads to it. */
export function DueFields({ control, debt }: Props): ReactNode {
  const { t, format } = useWording();
  const open = useAgreementSheet();
  if (debt?.agreed && debt.dueDate) {
    const key = { debtId: debt.id, entryId: debt.agreed.id };
    return (
      <ReviewedField control={control} name="dueDate">
        <PickField
          label={t('terms.field.dueDate')}
          text={debt.settled ? t('fields.noDate') : format.day(debt.dueDate)}
          hint={t('agreement.setsDueDate')}
          onPress={() => open(key)}
        />
      </ReviewedField>
    );
  }
  return (
    <>
      <ReviewedField control={control} name="dueDate" />
      <ChoiceField
        control={control}
        name="repeat"
        label={t('terms.field.repeat')}
        options={REPEATS.map(value => ({
          value,
          label: t(`terms.repeat.${value}`),
        }))}
      />
    </>
  );
}
