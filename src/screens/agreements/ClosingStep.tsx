import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Debt } from '@/domain/records';
import { closingStep } from '@/domain/schedule/due';
import { useWording } from '@/hooks/useWording';
import { useSettle } from '../components/debt/useSettle';
import { Notice } from '../components/Notice';

interface Props {
  debt: Debt;
  title?: string;
}

/** Once the payments have run out, offers to settle the debt or to give it a new date. */
export function ClosingStep({ debt, title }: Props): ReactNode {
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
  return (
    step && (
      <Notice
        tone="good"
        title={title}
        text={t(`schedule.closing.${step === 'settle' ? why : 'balanceLeft'}`)}
        actions={[step === 'settle' ? settle : newDate]}
      />
    )
  );
}
