import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactNode } from 'react';
import type { Payment } from '@/domain/records';
import { useAppDispatch, useToday } from '@/hooks/store';
import { useAttempt } from '@/hooks/useAttempt';
import { useWording } from '@/hooks/useWording';
import { linkEvidence } from '@/store/evidence/evidence';
import { ActionRow } from '../components/ActionRow';
import { useEvidenceSheet } from '../evidence/useEvidenceSheet';

interface Props {
  payment: Payment;
  /** The creditor, where the page does not name one. */
  to?: string;
}

/** Stays in the page after a payment, so there is nothing to dismiss. Later, the payment's own sheet takes a receipt. */
export function ReceiptOffer({ payment, to }: Props): ReactNode {
  const { t, format } = useWording();
  const dispatch = useAppDispatch();
  const today = useToday();
  const attempt = useAttempt();
  const addEvidence = useEvidenceSheet();
  const { id, debtId, amount, paidOn } = payment;
  const facts = { amount: format.money(amount), date: format.day(paidOn) };

  async function addReceipt(): Promise<void> {
    const evidenceId = await addEvidence(debtId, {
      type: 'receipt',
      datedOn: paidOn,
      title: t('payment.next.receiptTitle', facts),
    });
    if (evidenceId) {
      await dispatch(linkEvidence('payments', id, evidenceId));
    }
  }

  const paid = t('payment.next.paid', {
    ...facts,
    date: format.shortDay(paidOn, today),
  });
  return (
    <ActionRow
      icon={HandCoins}
      tone="good"
      title={to ?? paid}
      detail={to && paid}
      action={{
        label: t('payment.next.addReceipt'),
        name: t('payment.next.receipt'),
        onPress: () => attempt(addReceipt),
      }}
    />
  );
}
