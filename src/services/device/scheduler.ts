import { Platform } from 'react-native';
import notifee, {
  AlarmType,
  AuthorizationStatus,
  TriggerType,
  type Notification,
  type NotificationSettings,
} from 'react-native-notify-kit';
import type { NotificationPermission, Scheduler } from '@/services/scheduler';
import { onReminderTap } from './reminderTaps';

const CHANNEL = 'reminders';

async function arm({ id, title, body, data }: Notification): Promise<void> {
  await notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      data,
      android: {
        channelId: CHANNEL,
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
        // Android 7 has no channels to take the sound from.
        sound: 'default',
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      // The library throws if this has passed.
      timestamp: Number(data?.fireAt),
      // The default is an exact alarm, which needs a permission that we do not ask for.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

async function permissionIn({
  authorizationStatus,
}: NotificationSettings): Promise<NotificationPermission> {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'unasked';
  }
  const refused =
    authorizationStatus === AuthorizationStatus.DENIED ||
    (await notifee.isChannelBlocked(CHANNEL));
  return refused ? 'refused' : 'granted';
}

export function createScheduler(): Scheduler {
  // A force stop drops Android's alarms, and the library goes on listing them.
  let alarmsInDoubt = Platform.OS === 'android';

  return {
    async schedule(debtId, fireAt, { channelName, ...notice }) {
      // Each time, so that its name follows the language. The default is silence.
      await notifee.createChannel({
        id: CHANNEL,
        name: channelName,
        sound: 'default',
      });
      await arm({ ...notice, data: { debtId, fireAt: String(fireAt) } });
    },

    cancel: id => notifee.cancelTriggerNotification(id),
    clear: () => notifee.cancelAllNotifications(),

    async pending() {
      const listed = (await notifee.getTriggerNotifications()).map(
        trigger => trigger.notification,
      );
      if (alarmsInDoubt) {
        await Promise.all(
          listed
            .filter(({ data }) => Number(data?.fireAt) > Date.now())
            .map(arm),
        );
        alarmsInDoubt = false;
      }
      return listed.map(({ id = '', body = '', data }) => ({
        id,
        debtId: String(data?.debtId),
        fireAt: Number(data?.fireAt),
        body,
      }));
    },

    permission: () => notifee.getNotificationSettings().then(permissionIn),
    requestPermission: () =>
      notifee
        .requestPermission({ badge: false, carPlay: false })
        .then(permissionIn),
    onOpen: onReminderTap,
  };
}
