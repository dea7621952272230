import type { ReactNode } from 'react';
import type { BudgetLine, LineKind } from '@/domain/plan/budget';
import { BLANK_LINE, lineSchema } from '@/domain/plan/form';
import { useWording } from '@/hooks/useWording';
import { AmountField } from '../components/form/AmountField';
import { FormSheet } from '../components/form/FormSheet';
import { SelectField } from '../components/form/SelectField';
import { TextField } from '../components/form/TextField';
import { useEntryForm } from '../components/form/useEntryForm';
import { periodOptions } from './periodOptions';

interface Props {
  kind: LineKind;
  onClose: (line?: BudgetLine) => void;
}

/** Hands a new income or cost to the plan's form, which saves it with the rest. */
export function LineSheet({ kind, onClose }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const form = useEntryForm({
    schema: lineSchema,
    initial: BLANK_LINE,
    draft: { form: kind },
    save: async line => line,
    onSaved: onClose,
  });
  const { control } = form;
  return (
    <FormSheet
      form={form}
      title={t(`plan.lines.${kind}.add`)}
      saveLabel={t('plan.addToList')}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="label"
        label={t(`plan.lines.${kind}.name`)}
        hint={t(`plan.lines.${kind}.nameHint`)}
      />
      <AmountField control={control} name="amount" label={t('ledger.amount')} />
      <SelectField
        control={control}
        name="period"
        label={t('agreement.field.frequency')}
        options={periodOptions(wording)}
      />
    </FormSheet>
  );
}
