import { useCallback, useState, type ReactNode } from 'react';
import { amountText, type FormContext } from '@/domain/forms/fields';
import { movementSchema, movementValues } from '@/domain/ledger/form';
import {
  blankMovement,
  type MovementItem,
  type MovementSubject,
} from '@/domain/ledger/movement';
import { ledgerOf } from '@/domain/ledger/replay';
import type { Minor, MovementTable } from '@/domain/records';
import type { Day } from '@/domain/time/days';
import { useAppDispatch } from '@/hooks/store';
import { useToast } from '@/hooks/useToast';
import { useWording } from '@/hooks/useWording';
import { saveMovement } from '@/store/ledger/entries';
import { AmountField } from '../components/form/AmountField';
import { CheckField } from '../components/form/ChoiceField';
import { DateField } from '../components/form/DateField';
import { useEntryForm } from '../components/form/useEntryForm';
import { Text } from '../components/Text';
import { LedgerFormSheet } from './LedgerFormSheet';
import { MovementQuestions } from './MovementQuestions';
import type { DebtWithHistory } from './Result';
import { usePreviewRecorder } from './usePreviewRecorder';

/** Fills in a new payment. */
export interface Suggestion {
  amount?: Minor;
  decisionId?: string;
  paidFor?: Day;
}

const SUGGESTED = ['amount', 'day', 'decisionId', 'paidFor'] as const;

interface Props extends DebtWithHistory, Suggestion {
  title: string;
  table: MovementTable;
  stored?: MovementItem;
  onClose: (saved?: boolean) => void;
}

/** The form for a payment, a charge or a credit. */
export function MovementForm(props: Props): ReactNode {
  const { title, table, stored, amount, decisionId, paidFor, onClose } = props;
  const { t, format } = useWording();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const recorder = usePreviewRecorder();
  // Held, so that the closing form does not count the saved entry a second time.
  const [account] = useState({ debt: props.debt, history: props.history });
  const { debt, history } = account;
  const [subject] = useState((): MovementSubject => {
    const ledger = ledgerOf(history);
    const item = stored ?? blankMovement(ledger, table, debt.id, recorder);
    return { ledger, item, decisions: history.decisions.records };
  });
  const key = { form: table, debtId: debt.id, entryId: stored?.entry.id };

  const form = useEntryForm({
    schema: useCallback(
      (context: FormContext) => movementSchema(context, subject),
      [subject],
    ),
    initial: {
      ...movementValues(subject, format),
      ...(amount && { amount: amountText(format, amount) }),
      ...(decisionId && { decisionId }),
      ...(paidFor && { paidFor }),
    },
    draft: { ...key, alsoKeep: stored ? [] : SUGGESTED },
    save: details => dispatch(saveMovement(key, details)),
    onSaved() {
      onClose(true);
      toast(t(`ledger.${table}.saved`));
    },
  });
  const { control } = form;

  return (
    <LedgerFormSheet
      {...account}
      form={form}
      title={title}
      table={table}
      stored={stored}
      onClose={onClose}
    >
      <Text ink="neutral">
        {t(`ledger.${table}.intro`, { creditor: debt.creditor })}
      </Text>
      <AmountField
        control={control}
        name="amount"
        label={t(table === 'payments' ? 'payment.amount' : 'ledger.amount')}
      />
      <DateField past control={control} name="day" label={t('ledger.date')} />
      {table === 'charges' && (
        <CheckField
          control={control}
          name="disputed"
          label={t('ledger.iDispute')}
        />
      )}
      <MovementQuestions {...account} control={control} subject={subject} />
    </LedgerFormSheet>
  );
}
