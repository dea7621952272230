import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { isFlagged, statusOf } from '@/domain/records/debtState';
import type { Deadline } from '@/domain/schedule/deadlines';
import { overdueOn, upcomingOn, type Due } from '@/domain/schedule/due';
import { dueRemark, respondByText } from '@/domain/schedule/words';
import { daysBetween, type Day } from '@/domain/time/days';
import type { Wording } from '@/domain/wording';
import { inOneLine } from '@/helper/text';
import { useToday } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { DueRow } from '../agreements/DueRow';
import { Row } from '../components/Row';

const NEAR_DAYS = ['home.today', 'home.tomorrow'] as const;

function dueDayText(day: Day, today: Day, { t, format }: Wording): string {
  const date = format.shortDay(day, today);
  const near = NEAR_DAYS[daysBetween(today, day)];
  if (day < today) {
    return t('schedule.overdue.alone', { date });
  }
  return near ? t(near) : date;
}

export function describeDeadline(
  { debt, kind, day }: Deadline,
  today: Day,
  wording: Wording,
): { due: Due | null; detail: string } {
  const { t } = wording;
  const dueOn = day < today ? overdueOn : upcomingOn;
  const due = kind === 'due' ? dueOn(debt, today) : null;
  const detail = inOneLine([
    (kind === 'due' ? dueDayText : respondByText)(day, today, wording),
    !!due && isFlagged(debt, 'dueDate') && t('home.dateNeedsReview'),
    !!due && dueRemark(debt, due, wording),
    debt.priority && t('debts.priority'),
    statusOf(debt, today) === 'paused' && t('home.pausedHere'),
  ]);
  return { due, detail };
}

/** A due date or a respond-by date, which leads to its debt. */
export function DeadlineRow({ deadline }: { deadline: Deadline }): ReactNode {
  const { navigate } = useNavigation();
  const { due, detail } = describeDeadline(deadline, useToday(), useWording());
  const { debt } = deadline;
  const row = {
    title: debt.creditor,
    detail,
    onPress: () => navigate('DebtDetail', { debtId: debt.id }),
  };
  return due ? (
    <DueRow {...row} debt={debt} due={due} />
  ) : (
    <Row {...row} tight chevron icon={Mail} tone="caution" />
  );
}
