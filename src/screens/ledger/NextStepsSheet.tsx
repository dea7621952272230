import Calendar from 'lucide-react-native/icons/calendar';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactNode } from 'react';
import type { MovementDetails } from '@/domain/ledger/movement';
import { resultText } from '@/domain/ledger/words';
import { nextDueDate } from '@/domain/schedule/nextDueDate';
import type { Debt } from '@/domain/records';
import { useAppDispatch, useDebt, useToday } from '@/hooks/store';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useInlineAttempt } from '@/hooks/useAttempt';
import { useWording } from '@/hooks/useWording';
import type { Thunk } from '@/store/job';
import { setSettled } from '@/store/debtState';
import { moveDueDate } from '@/store/ledger/moveDueDate';
import { linkEvidence } from '@/store/evidence/evidence';
import { Button } from '../components/Button';
import { ErrorNotice, Notice } from '../components/Notice';
import { Sheet } from '../components/overlay/Sheet';
import { useEvidenceSheet } from '../evidence/useEvidenceSheet';

interface Props {
  /** The debt before the payment, and as the payment left it. */
  before: Debt;
  paid: Debt;
  paymentId: string;
  details: MovementDetails;
  isNew: boolean;
  onClose: () => void;
}

function StepTaken({ text }: { text: string }): ReactNode {
  useAnnouncement(text);
  return <Notice tone="good" text={text} />;
}

/** Everything that may follow a saved payment, in one place. None of it is needed. */
export function NextStepsSheet({
  before,
  paid,
  paymentId,
  details,
  isNew,
  onClose,
}: Props): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const addEvidence = useEvidenceSheet();
  const [receiptAdded, setReceiptAdded] = useState(false);
  const dispatch = useAppDispatch();
  const today = useToday();
  const debt = useDebt(paid.id) ?? paid;
  const { attempt, failure } = useInlineAttempt();

  const { dueDate } = paid;
  const nextDue = isNew && !debt.settled && nextDueDate(paid);
  const facts = {
    amount: format.money(details.amount),
    date: format.day(details.day),
  };

  function take(step: Thunk): void {
    attempt(() => dispatch(step));
  }

  async function addReceipt(): Promise<void> {
    const evidenceId = await addEvidence(debt.id, {
      type: 'receipt',
      datedOn: details.day,
      title: t('payment.next.receiptTitle', facts),
    });
    if (evidenceId) {
      await dispatch(linkEvidence('payments', paymentId, evidenceId));
      setReceiptAdded(true);
    }
  }

  return (
    <Sheet
      title={t('ledger.payments.saved')}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice text={failure} />
          <Button label={t('common.done')} onPress={onClose} />
        </>
      }
    >
      <Notice
        tone="good"
        title={t('payment.next.paid', facts)}
        text={resultText('now', before, paid, wording)}
      />
      {paid.confirmedBalance === 0 &&
        (debt.settled ? (
          <StepTaken text={t('payment.next.settled')} />
        ) : (
          <Button
            kind="secondary"
            icon={CircleCheck}
            label={t('actions.markSettled')}
            onPress={() => take(setSettled(debt.id, true))}
          />
        ))}
      {dueDate &&
        nextDue &&
        (debt.dueDate === nextDue ? (
          <StepTaken
            text={t('payment.next.moved', { date: format.day(nextDue) })}
          />
        ) : (
          <Button
            kind="secondary"
            icon={Calendar}
            label={t('payment.next.move', {
              date: format.shortDay(nextDue, today),
            })}
            onPress={() => take(moveDueDate(debt.id, dueDate))}
          />
        ))}
      {receiptAdded && <StepTaken text={t('evidence.saved')} />}
      {!receiptAdded && !details.evidenceId && (
        <Button
          kind="secondary"
          icon={ReceiptText}
          label={t('payment.next.receipt')}
          onPress={() => attempt(addReceipt)}
        />
      )}
    </Sheet>
  );
}
