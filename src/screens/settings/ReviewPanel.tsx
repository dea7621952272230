import Bell from 'lucide-react-native/icons/bell';
import Calendar from 'lucide-react-native/icons/calendar';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Clock from 'lucide-react-native/icons/clock';
import Coins from 'lucide-react-native/icons/coins';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import type { ReactNode } from 'react';
import type { TypedSettings } from '@/domain/settings/form';
import { logFailure } from '@/helper/log';
import { useAppDispatch, useAppSelector, useSettings } from '@/hooks/store';
import { useAttempt } from '@/hooks/useAttempt';
import { useServices } from '@/hooks/useServices';
import { useWording } from '@/hooks/useWording';
import { askToNotify, switchReminders } from '@/store/schedule/reminders';
import type { Glyph } from '../components/Icon';
import { Notice } from '../components/Notice';
import { useOverlay } from '../components/overlay/useOverlay';
import { Panel, PanelRow, PanelSwitch } from './Panel';
import { SettingSheet } from './SettingSheet';
import { useCurrencyChange } from './useCurrencyChange';

function PermissionNote(): ReactNode {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const { shell } = useServices();
  const permission = useAppSelector(state => state.app.notifications);
  // After a restore, reminders can be on before this phone has been asked.
  const action =
    permission === 'unasked'
      ? {
          label: t('settings.allowNotifications'),
          onPress: () => dispatch(askToNotify()),
        }
      : {
          label: t('common.openSettings'),
          onPress: () =>
            shell.openSettings().catch(logFailure('shell.openSettings')),
        };
  return (
    permission !== 'granted' && (
      <Notice
        tone="caution"
        text={t('settings.notificationsRefused')}
        actions={[action]}
      />
    )
  );
}

export function ReviewPanel(): ReactNode {
  const { t, format } = useWording();
  const dispatch = useAppDispatch();
  const { present } = useOverlay();
  const attempt = useAttempt();
  const settings = useSettings();
  const { remindersOn, reminderLeadDays, pauseDays } = settings;

  const row = (name: keyof TypedSettings, icon: Glyph, value: string) => (
    <PanelRow
      icon={icon}
      label={t(`settings.row.${name}`)}
      value={value}
      onPress={() =>
        present(close => <SettingSheet name={name} onClose={close} />)
      }
    />
  );

  const lead =
    reminderLeadDays === 0
      ? t('settings.onTheDay')
      : t('settings.daysBefore', { count: reminderLeadDays });

  return (
    <Panel title={t('settings.review')}>
      <PanelRow
        icon={Coins}
        label={t('terms.setting.currency')}
        value={settings.currency}
        onPress={useCurrencyChange()}
      />
      {row(
        'minBasicBalance',
        PiggyBank,
        format.money(settings.minBasicBalance),
      )}
      {row('startDate', Calendar, format.day(settings.startDate))}
      {row('pauseDays', CirclePause, t('settings.days', { count: pauseDays }))}
      <PanelSwitch
        icon={Bell}
        label={t('settings.reminders')}
        value={remindersOn}
        onChange={on => attempt(() => dispatch(switchReminders(on)))}
      />
      {remindersOn && row('reminderLeadDays', Clock, lead)}
      {remindersOn && <PermissionNote />}
    </Panel>
  );
}
