import { useEffect, useState } from 'react';
import type { Debt } from '@/domain/records';
import { nextDueFrom } from '@/domain/schedule/due';
import { useAppDispatch, useSettings, useToday } from '@/hooks/store';
import { useAttempt } from '@/hooks/useAttempt';
import { useServices } from '@/hooks/useServices';
import { useWording } from '@/hooks/useWording';
import { switchReminders } from '@/store/schedule/reminders';
import type { ButtonAction } from '../components/Button';

/** The action that switches reminders on. It is offered on one visit only: the first to a debt that has a due date ahead. */
export function useReminderOffer(debt: Debt): ButtonAction | null {
  const { t } = useWording();
  const { preferences } = useServices();
  const { remindersOn } = useSettings();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const hasDate = nextDueFrom(debt, useToday()) !== null;
  const [isFirst] = useState(() => !preferences.get('remindersOffered'));
  useEffect(() => {
    if (isFirst && hasDate) {
      preferences.set('remindersOffered', 'yes');
    }
  }, [hasDate, isFirst, preferences]);

  const action = {
    label: t('reminders.switchOn'),
    name: `${t('reminders.switchOn')}: ${t('reminders.channel')}`,
    onPress: () => attempt(() => dispatch(switchReminders(true))),
  };
  return isFirst && hasDate && !remindersOn ? action : null;
}
