import { useEffect, useState } from 'react';
import { LIMITS } from '@/domain/records/limits';
import type { Debt } from '@/domain/records';
import { reminderStates } from '@/domain/schedule/reminderStates';
import { useAppDispatch, useAppSelector, useSettings } from '@/hooks/store';
import { useServices } from '@/hooks/useServices';
import { useWording } from '@/hooks/useWording';
import { reconcileReminders } from '@/store/schedule/reminders';

/** Whether a whole reconcile has run since `missing` changed. Until then they may be on their way. */
function useHasBeenTried(missing: string): boolean {
  const dispatch = useAppDispatch();
  const [tried, setTried] = useState<string>();
  useEffect(() => {
    let current = true;
    if (missing) {
      dispatch(reconcileReminders()).then(() => current && setTried(missing));
    }
    return () => {
      current = false;
      setTried(undefined);
    };
  }, [dispatch, missing]);
  return tried === missing;
}

/** Which reminders are set for a debt, or why not. None while reminders are off, or with no date to remind of. */
export function useReminderFacts(debt: Debt): [label: string, text: string][] {
  const { t, format } = useWording();
  const { clock } = useServices();
  const { remindersOn, reminderLeadDays } = useSettings();
  const set = useAppSelector(state => state.records.reminders.records);
  const permission = useAppSelector(state => state.app.notifications);
  const states = remindersOn
    ? reminderStates(debt, reminderLeadDays, set, clock.now())
    : [];
  const tried = useHasBeenTried(
    states
      .filter(({ state }) => state === 'missing')
      .map(({ fireAt }) => `${fireAt} ${permission}`)
      .join(),
  );

  if (tried && permission !== 'granted') {
    return [[t('detail.reminder.any'), t('detail.reminder.notAllowed')]];
  }
  return states
    .filter(({ state }) => tried || state !== 'missing')
    .map(({ kind, state, fireAt }) => [
      t(`detail.reminder.${kind}`),
      t(`detail.reminder.${state}`, {
        moment: format.moment(fireAt),
        limit: LIMITS.reminders,
      }),
    ]);
}
