import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import type { Debt } from '@/domain/records';
import { closingStep } from '@/domain/schedule/due';
import { useWording } from '@/hooks/useWording';
import { ActionRow } from '../components/ActionRow';
import { useSettle } from '../components/debt/useSettle';

interface Props {
  debt: Debt;
  /** Says which debt it is, for a list of several. */
  named?: boolean;
}

/** For a debt whose payments have run out: offers to settle it, or to give it a new date. */
export function ClosingStep({ debt, named }: Props): ReactNode {
  const { t } = useWording();
  const { navigate } = useNavigation();
  const setSettled = useSettle(debt.id);
  const step = closingStep(debt);
  const settle = {
    label: t('actions.markSettled'),
    onPress: () => setSettled(true),
  };
  const newDate = {
    label: t('schedule.closing.addDate'),
    onPress: () => navigate('DebtForm', { debtId: debt.id, focus: 'dueDate' }),
  };
  const why = debt.agreedLeft === 0 ? 'totalPaid' : 'cleared';
  const text = t(`schedule.closing.${step === 'settle' ? why : 'balanceLeft'}`);
  return (
    <ActionRow
      icon={CircleCheck}
      tone="good"
      title={named ? debt.creditor : text}
      detail={named ? text : undefined}
      action={step === 'settle' ? settle : newDate}
    />
  );
}
