import { useCallback, type ReactNode } from 'react';
import { disputeSchema } from '@/domain/ledger/paymentForm';
import type { DisputeQuestion } from '@/domain/ledger/questions';
import type { Minor } from '@/domain/records';
import type { Wording } from '@/domain/wording';
import { useWording } from '@/hooks/useWording';
import { AmountField } from '../components/form/AmountField';
import { FormSheet } from '../components/form/FormSheet';
import { useEntryForm } from '../components/form/useEntryForm';
import { Text } from '../components/Text';

interface Props {
  question: DisputeQuestion;
  onClose: (stillDisputed?: Minor) => void;
}

export function DisputeSheet({
  question: { balance, disputed },
  onClose,
}: Props): ReactNode {
  const { t, format } = useWording();
  const form = useEntryForm({
    schema: useCallback(
      (wording: Wording) => disputeSchema(wording, disputed),
      [disputed],
    ),
    initial: { still: '' },
    draft: null,
    save: async ({ still }) => still,
    onSaved: onClose,
  });

  return (
    <FormSheet
      form={form}
      title={t('payment.dispute.title')}
      saveLabel={t('payment.save')}
      onClose={onClose}
    >
      <Text>
        {t('payment.dispute.text', {
          disputed: format.money(disputed),
          balance: format.money(balance),
        })}
      </Text>
      <AmountField
        control={form.control}
        name="still"
        label={t('payment.dispute.label')}
        hint={t('payment.dispute.hint')}
      />
    </FormSheet>
  );
}
