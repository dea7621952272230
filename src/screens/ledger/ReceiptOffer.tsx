import type { ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useAttempt } from '@/hooks/useAttempt';
import { useWording } from '@/hooks/useWording';
import { linkEvidence } from '@/store/evidence/evidence';
import { selectPaymentJustMade } from '@/store/ledger/receipt';
import { Notice } from '../components/Notice';
import { useEvidenceSheet } from '../evidence/useEvidenceSheet';

interface Props {
  debtId: string;
  title?: string;
}

/** Stays in the page after a payment, so there is nothing to dismiss. Later, the payment's own sheet takes a receipt. */
export function ReceiptOffer({ debtId, title }: Props): ReactNode {
  const { t, format } = useWording();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const addEvidence = useEvidenceSheet();
  const payment = useAppSelector(selectPaymentJustMade);
  if (payment?.debtId !== debtId || payment.evidenceId) {
    return null;
  }
  const { id, amount, paidOn } = payment;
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

  return (
    <Notice
      tone="good"
      title={title}
      text={t('payment.next.paid', facts)}
      actions={[
        {
          label: t('payment.next.receipt'),
          onPress: () => attempt(addReceipt),
        },
      ]}
    />
  );
}
