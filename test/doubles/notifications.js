/* eslint-env jest */
import { emit, EMITTER, settle, startRuntime } from './platform';

const EVENT = 'app.notifee.notification-event';
const [DISMISSED, PRESS] = [0, 1];

/** The native side of react-native-notify-kit. It outlives each JavaScript runtime. */
export function notificationsDouble(os) {
  const android = os === 'android';
  const stored = new Map();
  let headlessTasks = {};
  let lastTap = null;
  let launchIntent = null;

  const drop = ids => {
    for (const id of ids) {
      stored.delete(id);
      phone.alarms.delete(id);
    }
  };
  const settings = async () => ({ authorizationStatus: phone.status });

  const native = {
    ...EMITTER,
    getConstants: () => ({ ANDROID_API_LEVEL: android ? 35 : 0 }),
    createChannel: async channel => phone.channels.set(channel.id, channel),
    isChannelBlocked: async id => phone.channels.get(id)?.blocked === true,
    async createTriggerNotification(notification, trigger) {
      stored.set(notification.id, { notification, trigger });
      phone.alarms.set(notification.id, trigger);
    },
    getTriggerNotifications: async () => [...stored.values()],
    cancelTriggerNotification: async id => drop([id]),
    cancelAllNotificationsWithIds: async ids => drop(ids),
    async cancelAllNotifications() {
      drop([...stored.keys()]);
      phone.showing.clear();
    },
    getNotificationSettings: settings,
    requestPermission() {
      if (phone.status === -1) {
        phone.status = phone.allows ? 1 : 0;
      }
      return settings();
    },
    async getInitialNotification() {
      const initial = lastTap ?? launchIntent;
      lastTap = null;
      return initial;
    },
  };

  async function send(event, inForeground) {
    if (inForeground) {
      emit(EVENT, event);
    } else if (android) {
      await headlessTasks[EVENT]()(event);
    } else {
      emit(`${EVENT}-background`, event);
    }
    await settle();
  }

  function press(id) {
    const notification = phone.showing.get(id);
    phone.showing.delete(id);
    lastTap = { notification, pressAction: { id: 'default' } };
    return { type: PRESS, detail: lastTap };
  }

  function start(entry) {
    const { AppRegistry } = startRuntime(os, { NotifeeApiModule: native });
    headlessTasks = {};
    jest
      .spyOn(AppRegistry, 'registerHeadlessTask')
      .mockImplementation((name, task) => (headlessTasks[name] = task));
    entry();
  }

  const phone = {
    modules: { NotifeeApiModule: native },
    status: -1,
    allows: true,
    alarms: new Map(),
    channels: new Map(),
    showing: new Map(),

    /** A new process, in which `entry` is the first JavaScript to run. */
    async launch(entry) {
      lastTap = null;
      start(entry);
      await settle();
    },
    async launchByTap(id, entry) {
      const event = press(id);
      launchIntent = android ? { notification: lastTap.notification } : null;
      start(entry);
      await send(event, false);
    },
    fire(id) {
      const { notification } = stored.get(id);
      drop([id]);
      if (!android || phone.channels.has(notification.android.channelId)) {
        phone.showing.set(id, notification);
      }
    },
    tap: (id, inForeground) => send(press(id), inForeground),
    swipeAway: id =>
      send(
        { type: DISMISSED, detail: { notification: phone.showing.get(id) } },
        true,
      ),
    forceStop: () => android && phone.alarms.clear(),
  };
  return phone;
}
