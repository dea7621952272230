import Bell from 'lucide-react-native/icons/bell';
import { useEffect, useState, type ReactNode } from 'react';
import type { Debt } from '@/domain/records';
import { nextDueFrom } from '@/domain/schedule/due';
import { useAppDispatch, useSettings, useToday } from '@/hooks/store';
import { useAttempt } from '@/hooks/useAttempt';
import { useServices } from '@/hooks/useServices';
import { useWording } from '@/hooks/useWording';
import { switchReminders } from '@/store/schedule/reminders';
import { Notice } from '../components/Notice';

/** Shown on one visit only: the first to a debt that has a due date ahead. */
export function ReminderOffer({ debt }: { debt: Debt }): ReactNode {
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
    onPress: () => attempt(() => dispatch(switchReminders(true))),
  };
  return (
    isFirst &&
    hasDate &&
    !remindersOn && (
      <Notice icon={Bell} text={t('reminders.offer')} actions={[action]} />
    )
  );
}
