import { useCallback, type ReactNode } from 'react';
import type { FormContext } from '@/domain/forms/fields';
import { restated, statedSchema, statedValues } from '@/domain/ledger/form';
import type { Item } from '@/domain/ledger/items';
import { saving } from '@/domain/ledger/stating';
import type { StatedTable } from '@/domain/records';
import { useAppDispatch } from '@/hooks/store';
import { useToast } from '@/hooks/useToast';
import { useWording } from '@/hooks/useWording';
import { editStated } from '@/store/ledger/entries';
import { AmountField } from '../components/form/AmountField';
import { CheckField } from '../components/form/ChoiceField';
import { DateField } from '../components/form/DateField';
import { useEntryForm } from '../components/form/useEntryForm';
import { useTyped } from '../components/form/useTyped';
import { LedgerFormSheet } from './LedgerFormSheet';
import { Result, type DebtWithHistory } from './Result';

interface Props extends DebtWithHistory {
  title: string;
  stored: Item<StatedTable>;
  onClose: (saved?: boolean) => void;
}

/** Corrects a stated balance or disputed portion. */
export function StatedForm({
  title,
  stored,
  onClose,
  ...account
}: Props): ReactNode {
  const { t, format } = useWording();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const { table, entry } = stored;
  const { originalAmount } = account.debt;
  const key = { form: table, debtId: entry.debtId, entryId: entry.id };
  const schema = useCallback(
    (context: FormContext) => statedSchema(context, stored, originalAmount),
    [stored, originalAmount],
  );
  const form = useEntryForm({
    schema,
    initial: statedValues(stored, format),
    draft: key,
    save: (_details, changed) => dispatch(editStated(key, changed)),
    onSaved() {
      onClose(true);
      toast(t(`ledger.${table}.saved`));
    },
  });
  const { control } = form;
  const typed = useTyped(control, schema);
  const isWhole = !Number.isNaN(typed.amount) && (!!typed.day || !entry.day);

  return (
    <LedgerFormSheet
      {...account}
      form={form}
      title={title}
      table={table}
      stored={stored}
      onClose={onClose}
    >
      <AmountField
        control={control}
        name="amount"
        label={t(
          table === 'statedBalances'
            ? 'detail.balance'
            : 'terms.field.disputedAmount',
        )}
      />
      <DateField
        past
        control={control}
        name="day"
        optional={!entry.day}
        label={t('ledger.asOf')}
      />
      <CheckField
        control={control}
        name="needsReview"
        label={t('terms.needsReview')}
      />
      {isWhole && (
        <Result {...account} changes={[saving(restated(stored, typed))]} />
      )}
    </LedgerFormSheet>
  );
}
