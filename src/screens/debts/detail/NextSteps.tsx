import Bell from 'lucide-react-native/icons/bell';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import type { Debt } from '@/domain/records';
import { closingStep } from '@/domain/schedule/due';
import { respondByText } from '@/domain/schedule/words';
import { useAppSelector, useToday } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { selectPaymentJustMade } from '@/store/ledger/receipt';
import { ClosingStep } from '../../agreements/ClosingStep';
import { ActionRow } from '../../components/ActionRow';
import { RowCard } from '../../components/Card';
import { useContactSheet } from '../../contacts/useContactSheet';
import { WaitRow } from '../../contacts/WaitRow';
import { ReceiptOffer } from '../../ledger/ReceiptOffer';
import { useReminderOffer } from '../../schedule/useReminderOffer';

/** One card for all that waits for the user on this debt. */
export function NextSteps({ debt }: { debt: Debt }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const today = useToday();
  const openContact = useContactSheet();
  const payment = useAppSelector(selectPaymentJustMade);
  const switchOn = useReminderOffer(debt);
  const { id: debtId, respondBy, waits } = debt;

  return (
    <RowCard>
      {respondBy !== null && !debt.settled && (
        <ActionRow
          icon={Mail}
          tone="caution"
          title={respondByText(respondBy, today, wording)}
          action={{
            label: t('contact.replied'),
            onPress: () =>
              openContact({
                debtId,
                start: { direction: 'sent', channel: 'letter', respondBy },
              }),
          }}
        />
      )}
      {waits
        .filter(({ checkOn }) => checkOn <= today)
        .map(wait => (
          <WaitRow key={wait.id} debtId={debtId} wait={wait} />
        ))}
      {closingStep(debt) && <ClosingStep debt={debt} />}
      {payment?.debtId === debtId && !payment.evidenceId && (
        <ReceiptOffer payment={payment} />
      )}
      {switchOn && (
        <ActionRow
          icon={Bell}
          title={t('reminders.channel')}
          detail={t('reminders.offer')}
          action={switchOn}
        />
      )}
    </RowCard>
  );
}
