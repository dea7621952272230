import { useCallback, useState, type ReactNode } from 'react';
import { v4 as uuid } from 'uuid';
import { amountText, type FormContext } from '@/domain/forms/fields';
import { movementSchema, movementValues } from '@/domain/ledger/form';
import {
  blankMovement,
  type MovementDetails,
  type MovementItem,
  type Subject,
} from '@/domain/ledger/movement';
import { ledgerOf } from '@/domain/ledger/replay';
import type { Debt, Minor, MovementTable } from '@/domain/records';
import { useAppDispatch } from '@/hooks/store';
import { useToast } from '@/hooks/useToast';
import { useWording } from '@/hooks/useWording';
import { saveMovement } from '@/store/ledger/entries';
import { AmountField } from '../components/form/AmountField';
import { CheckField } from '../components/form/ChoiceField';
import { DateField } from '../components/form/DateField';
import { FormSheet } from '../components/form/FormSheet';
import { TextField } from '../components/form/TextField';
import { useEntryForm } from '../components/form/useEntryForm';
import { useOverlay } from '../components/overlay/useOverlay';
import { Text } from '../components/Text';
import { EvidenceField } from '../evidence/EvidenceField';
import { DeleteEntry } from './DeleteEntry';
import { MovementQuestions } from './MovementQuestions';
import { NextStepsSheet } from './NextStepsSheet';
import type { Account } from './Result';
import { usePreviewRecorder } from './usePreviewRecorder';

/** Fills in a new payment. */
export interface Suggestion {
  amount?: Minor;
  decisionId?: string;
}

interface Props extends Account, Suggestion {
  title: string;
  table: MovementTable;
  stored?: MovementItem;
  onClose: (saved?: boolean) => void;
}

/** The form for a payment, a charge or a credit. */
export function MovementForm(props: Props): ReactNode {
  const { title, table, stored, amount, decisionId, onClose } = props;
  const { t, format } = useWording();
  const dispatch = useAppDispatch();
  const { present } = useOverlay();
  const toast = useToast();
  const recorder = usePreviewRecorder();
  // Held, so that the closing form does not count the saved entry a second time.
  const [account] = useState({ debt: props.debt, history: props.history });
  const { debt, history } = account;
  const [subject] = useState((): Subject => {
    const ledger = ledgerOf(history);
    const item = stored ?? blankMovement(ledger, table, debt.id, recorder);
    return { ledger, item, decisions: history.decisions.records };
  });
  const key = { form: table, debtId: debt.id, entryId: stored?.entry.id };
  const [entryId] = useState(() => key.entryId ?? uuid());

  function finish(details: MovementDetails, after: Debt): void {
    onClose(true);
    const cleared = after.confirmedBalance === 0 && debt.confirmedBalance !== 0;
    if (table === 'payments' && (!stored || cleared)) {
      present(close => (
        <NextStepsSheet
          before={debt}
          paid={after}
          paymentId={entryId}
          details={details}
          isNew={!stored}
          onClose={close}
        />
      ));
    } else {
      toast(t(`ledger.${table}.saved`));
    }
  }

  const form = useEntryForm({
    schema: useCallback(
      (context: FormContext) => movementSchema(context, subject),
      [subject],
    ),
    initial: {
      ...movementValues(subject, format),
      ...(amount && { amount: amountText(format, amount) }),
      ...(decisionId && { decisionId }),
    },
    draft: { ...key, alsoKeep: stored ? [] : ['amount', 'day', 'decisionId'] },
    save: async details => ({
      details,
      after: await dispatch(saveMovement(key, details, entryId)),
    }),
    onSaved: ({ details, after }) => finish(details, after),
  });
  const { control } = form;

  return (
    <FormSheet
      form={form}
      title={title}
      saveLabel={t(`ledger.${table}.save`)}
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
      <TextField
        multiline
        control={control}
        name="note"
        label={t('ledger.note')}
      />
      <EvidenceField
        control={control}
        name="evidenceId"
        debtId={debt.id}
        suggest={({ day }) => ({
          type: table === 'payments' ? 'receipt' : 'statement',
          datedOn: day,
        })}
      />
      {stored && (
        <DeleteEntry
          {...account}
          form={form}
          item={stored}
          onDeleted={onClose}
        />
      )}
    </FormSheet>
  );
}
