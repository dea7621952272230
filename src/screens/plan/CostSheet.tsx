import type { ReactNode } from 'react';
import { costSchema } from '@/domain/plan/form';
import type { Cost } from '@/domain/plan/budget';
import { useWording } from '@/hooks/useWording';
import { AmountField } from '../components/form/AmountField';
import { FormSheet } from '../components/form/FormSheet';
import { TextField } from '../components/form/TextField';
import { useEntryForm } from '../components/form/useEntryForm';

interface Props {
  onClose: (cost?: Cost) => void;
}

/** Hands a new cost to the plan's form, which saves it with the rest. */
export function CostSheet({ onClose }: Props): ReactNode {
  const { t } = useWording();
  const form = useEntryForm({
    schema: costSchema,
    initial: { label: '', amount: '' },
    draft: { form: 'cost' },
    save: async cost => cost,
    onSaved: onClose,
  });
  return (
    <FormSheet
      form={form}
      title={t('plan.cost.add')}
      saveLabel={t('plan.cost.confirm')}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="label"
        label={t('plan.cost.name')}
        hint={t('plan.cost.nameHint')}
      />
      <AmountField
        control={form.control}
        name="amount"
        label={t('plan.monthlyAmount')}
      />
    </FormSheet>
  );
}
