import type { ReactNode } from 'react';
import { isScheduleFrozen } from '@/domain/ledger/figures';
import type { Debt } from '@/domain/records';
import { overdueOn, upcomingOn, type Due } from '@/domain/schedule/due';
import { dueRemark } from '@/domain/schedule/words';
import { inOneLine } from '@/helper/text';
import { useAppSelector, useToday } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { selectHistory } from '@/store/selectors';
import { Notice } from '../components/Notice';
import { DueRow } from './DueRow';

/** For a card: what a debt has overdue, and its next payment. Draws nothing when nothing is due. */
export function DueLines({ debt }: { debt: Debt }): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const today = useToday();
  const history = useAppSelector(state => selectHistory(state, debt.id));

  const row = (kind: 'overdue' | 'next', due: Due | null): ReactNode =>
    due && (
      <DueRow
        debt={debt}
        due={due}
        title={t(`schedule.${kind}.${due.amount ? 'afterAmount' : 'alone'}`, {
          date: format.shortDay(due.day, today),
        })}
        detail={inOneLine([dueRemark(debt, due, wording)])}
      />
    );

  const isFrozen =
    history &&
    isScheduleFrozen(history) &&
    (!!debt.dueDate || history.agreements.records.length > 0);
  return (
    <>
      {row('overdue', overdueOn(debt, today))}
      {row('next', upcomingOn(debt, today))}
      {isFrozen && <Notice tone="caution" text={t('schedule.frozen')} />}
    </>
  );
}
