import type { ReactNode } from 'react';
import { isScheduleFrozen } from '@/domain/ledger/figures';
import type { Debt } from '@/domain/records';
import {
  openDates,
  overdueOn,
  repeats,
  upcomingOn,
  type Due,
} from '@/domain/schedule/due';
import { dueRemark } from '@/domain/schedule/words';
import type { Day } from '@/domain/time/days';
import { useAppDispatch, useAppSelector, useToday } from '@/hooks/store';
import { useAttempt } from '@/hooks/useAttempt';
import { useToast } from '@/hooks/useToast';
import { useWording } from '@/hooks/useWording';
import { setSkipped } from '@/store/agreements/agreements';
import { selectHistory } from '@/store/selectors';
import { Button } from '../components/Button';
import { RowCard } from '../components/Card';
import { Notice } from '../components/Notice';
import { usePicker } from '../components/overlay/usePicker';
import { inOneLine } from '@/helper/text';
import { DueRow } from './DueRow';

/** How many of the overdue dates, and of the coming ones, are offered for skipping. */
const OFFERED = 3;

function SkipButton({ debt }: { debt: Debt }): ReactNode {
  const { t, format } = useWording();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const pick = usePicker();
  const toast = useToast();
  const today = useToday();

  async function choose(): Promise<void> {
    const skipped = debt.agreed?.skipped ?? debt.skippedDates;
    const days = new Set([
      ...openDates(debt, debt.dueDate ?? today, OFFERED),
      ...openDates(debt, today, OFFERED),
      ...skipped,
    ]);
    const day = await pick<Day>({
      title: t('schedule.skip'),
      options: [...days].sort().map(value => ({
        value,
        label: format.shortDay(value, today),
        detail: skipped.includes(value) ? t('schedule.bringBack') : undefined,
      })),
    });
    if (day) {
      const skip = !skipped.includes(day);
      await dispatch(setSkipped(debt.id, day, skip));
      const date = format.shortDay(day, today);
      toast(t(`schedule.${skip ? 'skipped' : 'broughtBack'}`, { date }));
    }
  }

  return (
    <Button
      kind="link"
      label={t('schedule.skip')}
      onPress={() => attempt(choose)}
    />
  );
}

/** What a debt has overdue, and its next payment. Draws nothing when nothing is due. */
export function DueCard({ debt }: { debt: Debt }): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const today = useToday();
  const history = useAppSelector(state => selectHistory(state, debt.id));
  const overdue = overdueOn(debt, today);
  const next = upcomingOn(debt, today);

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
      {(overdue || next) && (
        <RowCard>
          {row('overdue', overdue)}
          {row('next', next)}
          {repeats(debt) && <SkipButton debt={debt} />}
        </RowCard>
      )}
      {isFrozen && <Notice tone="caution" text={t('schedule.frozen')} />}
    </>
  );
}
