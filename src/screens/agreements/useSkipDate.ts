import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { Debt } from '@/domain/records';
import { oldestDue, openDates, repeats } from '@/domain/schedule/due';
import type { Day } from '@/domain/time/days';
import { useAppDispatch, useToday } from '@/hooks/store';
import { useAttempt } from '@/hooks/useAttempt';
import { useToast } from '@/hooks/useToast';
import { useWording } from '@/hooks/useWording';
import { setSkipped } from '@/store/agreements/agreements';
import type { ButtonAction } from '../components/Button';
import { usePicker } from '../components/overlay/usePicker';

/** How many of the overdue dates, and of the coming ones, are offered for skipping. */
const OFFERED = 3;

/** The "Skip a date" action, for a debt that has a repeating date. */
export function useSkipDate(debt: Debt): ButtonAction | false {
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
    repeats(debt) &&
    oldestDue(debt) !== null && {
      icon: CalendarX,
      label: t('schedule.skip'),
      onPress: () => attempt(choose),
    }
  );
}
