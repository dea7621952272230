import Trash from 'lucide-react-native/icons/trash';
import { useCallback, type ReactNode } from 'react';
import { amountText, type FormContext } from '@/domain/forms/fields';
import { paymentSchema } from '@/domain/ledger/paymentForm';
import { effectOfDeleting, isSuperseded } from '@/domain/ledger/effect';
import type { Debt, Minor, Payment } from '@/domain/records';
import { useAppDispatch, useToday } from '@/hooks/store';
import { useAttempt } from '@/hooks/useAttempt';
import { useToast } from '@/hooks/useToast';
import { useWording } from '@/hooks/useWording';
import { loadHistory } from '@/store/loadHistory';
import { deletePayment } from '@/store/ledger/payments';
import { Button } from '../components/Button';
import { AmountField } from '../components/form/AmountField';
import { DateField } from '../components/form/DateField';
import { FormSheet } from '../components/form/FormSheet';
import { TextField } from '../components/form/TextField';
import { useEntryForm } from '../components/form/useEntryForm';
import { useOverlay } from '../components/overlay/useOverlay';
import { Text } from '../components/Text';
import { NextStepsSheet } from './NextStepsSheet';
import { useSavePayment } from './useSavePayment';
import { balanceText, deletionText } from './words';

interface Props {
  title: string;
  debt: Debt;
  payment?: Payment;
  amount?: Minor;
  onClose: (saved?: boolean) => void;
}

export function PaymentForm({
  title,
  debt,
  payment,
  amount,
  onClose,
}: Props): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const dispatch = useAppDispatch();
  const { present } = useOverlay();
  const attempt = useAttempt();
  const toast = useToast();
  const today = useToday();
  const save = useSavePayment(debt.id, payment?.id);

  const form = useEntryForm({
    schema: useCallback(
      (context: FormContext) => paymentSchema(context, payment?.paidOn),
      [payment],
    ),
    initial: {
      amount: amountText(format, payment?.amount ?? amount ?? null),
      paidOn: payment?.paidOn ?? today,
      note: payment?.note ?? '',
    },
    draft: {
      form: 'payments',
      debtId: debt.id,
      entryId: payment?.id,
      alsoKeep: payment ? [] : ['amount', 'paidOn'],
    },
    save: async details => ({ details, after: await save(details) }),
    onSaved({ details, after }) {
      onClose(true);
      const reachedZero =
        after.confirmedBalance === 0 && debt.confirmedBalance !== 0;
      if (payment && !reachedZero) {
        const owesAgain =
          debt.confirmedBalance === 0 && after.confirmedBalance !== 0;
        toast(
          t(
            owesAgain && after.settled
              ? 'payment.savedButSettled'
              : 'payment.saved',
          ),
        );
      } else {
        present(close => (
          <NextStepsSheet
            paid={after}
            details={details}
            isNew={!payment}
            onClose={close}
          />
        ));
      }
    },
  });
  const { control } = form;

  async function askToDelete(stored: Payment): Promise<void> {
    const { payments } = await dispatch(loadHistory(debt.id));
    const effect = effectOfDeleting(
      { debt, payments: payments.records },
      stored,
    );
    await form.confirmDelete(
      {
        title: t('payment.delete.title'),
        text: deletionText(wording, debt, effect.debt),
      },
      () => dispatch(deletePayment(debt.id, stored.id)),
      () => {
        toast(t('payment.delete.done'));
        onClose();
      },
    );
  }

  return (
    <FormSheet
      form={form}
      title={title}
      saveLabel={t('payment.save')}
      onClose={onClose}
    >
      <Text ink="neutral">
        {t('payment.intro', { creditor: debt.creditor })}
      </Text>
      <AmountField
        control={control}
        name="amount"
        label={t('payment.amount')}
        hint={
          payment && isSuperseded(payment, debt)
            ? t('payment.balance.typedSince')
            : balanceText(wording, debt)
        }
      />
      <DateField
        past
        control={control}
        name="paidOn"
        label={t('payment.date')}
      />
      <TextField
        multiline
        control={control}
        name="note"
        label={t('payment.note')}
      />
      {payment && (
        <Button
          kind="danger"
          icon={Trash}
          label={t('payment.delete.action')}
          onPress={() => attempt(() => askToDelete(payment))}
        />
      )}
    </FormSheet>
  );
}
