import type { Clock } from '@/services';
import type { Notice, PendingNotice, Scheduler } from '@/services/scheduler';
import type { Cell } from './cell';

/** Once its time has passed it counts as showing, until it is tapped or cleared. */
export type RecordedNotice = Notice & PendingNotice;

export interface RecordingScheduler extends Scheduler {
  /** A tap made while nothing listens is the one that starts the app. */
  tap(debtId: string): void;
}

export function createScheduler(
  notices: Cell<RecordedNotice[]>,
  clock: Clock,
  permissions: Pick<Scheduler, 'permission' | 'requestPermission'>,
): RecordingScheduler {
  const listeners = new Set<(debtId: string) => void>();
  const unheardTaps: string[] = [];

  const without = (id: string) =>
    notices.get().filter(notice => notice.id !== id);
  const isPending = (notice: RecordedNotice) => notice.fireAt > clock.now();

  function reportTaps() {
    if (listeners.size > 0) {
      for (const debtId of unheardTaps.splice(0)) {
        listeners.forEach(listener => listener(debtId));
      }
    }
  }

  return {
    ...permissions,
    async schedule(debtId, fireAt, notice) {
      const recorded = { ...notice, debtId, fireAt };
      if (!isPending(recorded)) {
        throw new Error('A notification needs a time in the future');
      }
      notices.set([...without(notice.id), recorded]);
    },
    cancel: async id => notices.set(without(id)),
    clear: async () => notices.set([]),
    pending: async () =>
      notices
        .get()
        .filter(isPending)
        .map(({ id, debtId, fireAt, body }) => ({ id, debtId, fireAt, body })),
    onOpen(listener) {
      listeners.add(listener);
      // A phone reports the starting tap a moment later, too.
      Promise.resolve().then(reportTaps);
      return () => {
        listeners.delete(listener);
      };
    },
    tap(debtId) {
      notices.set(
        notices
          .get()
          .filter(notice => isPending(notice) || notice.debtId !== debtId),
      );
      unheardTaps.push(debtId);
      reportTaps();
    },
  };
}
