import notifee, {
  EventType,
  type Event,
  type Notification,
} from 'react-native-notify-kit';

type Listener = (debtId: string) => void;

const listeners = new Set<Listener>();
const reported = new Set<string>();

/** A tap that came before the app was listening. */
let waiting: string | null = null;

function report({ id, data }: Notification): void {
  // The tap that starts the app comes as an event and as the initial notification.
  const showing = `${id} ${data?.fireAt}`;
  const debtId = data?.debtId;
  if (typeof debtId !== 'string' || reported.has(showing)) {
    return;
  }
  reported.add(showing);
  waiting = listeners.size === 0 ? debtId : null;
  listeners.forEach(listener => listener(debtId));
}

async function onEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS && detail.notification) {
    report(detail.notification);
  }
}

/** Registers the background and foreground handlers. The entry point calls it once. */
export function listenForReminderTaps(): void {
  notifee.onBackgroundEvent(onEvent);
  notifee.onForegroundEvent(onEvent);
  notifee.getInitialNotification().then(initial => {
    // Reopened from the app switcher, Android replays an old tap with no `pressAction`.
    if (initial?.pressAction) {
      report(initial.notification);
    }
  });
}

export function onReminderTap(listener: Listener): () => void {
  listeners.add(listener);
  const debtId = waiting;
  waiting = null;
  if (debtId !== null) {
    listener(debtId);
  }
  return () => {
    listeners.delete(listener);
  };
}
