import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';
import type { Debt } from '@/domain/records';
import { isFlagged } from '@/domain/records/debtState';
import type { Due } from '@/domain/schedule/due';
import { useToday } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { ActionRow } from '../components/ActionRow';
import { useLedgerSheet } from '../ledger/useLedgerSheet';

interface Props {
  debt: Debt;
  due: Due;
  /** Follows the amount. */
  title: string;
  detail: string;
  onPress?: () => void;
}

/** An amount due, with "I paid", which opens the payment sheet filled in. */
export function DueRow({ debt, due, ...row }: Props): ReactNode {
  const { t, format } = useWording();
  const today = useToday();
  const openPayment = useLedgerSheet();
  const amount = due.amount ?? undefined;
  const label = t('schedule.iPaid');
  const needsCare = due.day < today || isFlagged(debt, 'dueDate');
  return (
    <ActionRow
      {...row}
      icon={Calendar}
      tone={needsCare ? 'caution' : undefined}
      lead={amount ? format.money(amount) : undefined}
      action={{
        label,
        name: `${label}: ${format.shortDay(due.day, today)}`,
        hint: debt.creditor,
        onPress: () =>
          openPayment({
            form: 'payments',
            debtId: debt.id,
            amount,
            paidFor: due.day,
          }),
      }}
    />
  );
}
