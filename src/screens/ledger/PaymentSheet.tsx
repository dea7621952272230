import type { ReactNode } from 'react';
import type { Minor } from '@/domain/records';
import { useDebt } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { UnreadableNotice } from '../components/Notice';
import { Sheet } from '../components/overlay/Sheet';
import { useStoredEntry } from '../components/form/useStoredEntry';
import { PaymentForm } from './PaymentForm';

export interface PaymentOptions {
  debtId: string;
  paymentId?: string;
  /** Fills in a new payment. */
  amount?: Minor;
}

interface Props extends PaymentOptions {
  onClose: (saved?: boolean) => void;
}

export function PaymentSheet({ debtId, paymentId, ...rest }: Props): ReactNode {
  const { t } = useWording();
  const debt = useDebt(debtId);
  const { entry, placeholder } = useStoredEntry(
    { form: 'payments', debtId, entryId: paymentId },
    history => history.payments,
  );
  const title = paymentId ? t('payment.edit') : t('actions.recordPayment');

  return debt && !placeholder ? (
    <PaymentForm title={title} debt={debt} payment={entry} {...rest} />
  ) : (
    <Sheet title={title} onClose={() => rest.onClose()}>
      {placeholder ?? <UnreadableNotice what="debts" count={1} />}
    </Sheet>
  );
}
