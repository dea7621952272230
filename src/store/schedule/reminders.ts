import { logFailure } from '@/helper/log';
import { put, remove, type Reminder } from '@/domain/records';
import { alreadyShown, remindersFor } from '@/domain/schedule/reminders';
import type { Notice, Scheduler } from '@/services/scheduler';
import { queued, type Thunk } from '../job';
import { permissionRead } from '../reducers/app';
import {
  selectDebt,
  selectDebts,
  selectIsSetUp,
  selectSettings,
} from '../selectors';

type Timed = Pick<Reminder, 'id' | 'fireAt'>;

const holds = (list: readonly Timed[], { id, fireAt }: Timed): boolean =>
  list.some(item => item.id === id && item.fireAt === fireAt);

/** Brings the phone's notifications in line, and returns the reminders that are really set. */
async function arrange(
  scheduler: Scheduler,
  wanted: Reminder[],
  words: Omit<Notice, 'id'>,
): Promise<Reminder[]> {
  const pending = await scheduler.pending();
  const kept = pending.filter(
    notice => holds(wanted, notice) && notice.body === words.body,
  );
  for (const { id } of pending.filter(notice => !kept.includes(notice))) {
    await scheduler.cancel(id).catch(logFailure('reminder.cancel'));
  }
  const set = wanted.filter(reminder => holds(kept, reminder));
  for (const reminder of wanted.filter(item => !holds(kept, item))) {
    const { id, debtId, fireAt } = reminder;
    await scheduler
      .schedule(debtId, fireAt, { id, ...words })
      .then(() => set.push(reminder), logFailure('reminder.schedule'));
  }
  return set;
}

const recordReminders = (set: Reminder[]): Thunk =>
  queued(({ getState, write }) => {
    const stored = getState().records.reminders.records;
    return write([
      ...stored
        .filter(reminder => !holds(set, reminder))
        .map(({ id }) => remove('reminders', id)),
      ...set
        .filter(reminder => !holds(stored, reminder))
        .filter(({ debtId }) => selectDebt(getState(), debtId))
        .map(reminder => put('reminders', reminder)),
    ]);
  });

/** Compares what should be scheduled with what is. The next pass mends what this one could not. */
export const reconcileReminders =
  (): Thunk =>
  (dispatch, getState, { services, i18n, reminderQueue }) =>
    reminderQueue(async () => {
      const { scheduler, clock } = services;
      const permission = await scheduler.permission();
      dispatch(permissionRead(permission));
      const state = getState();
      if (state.app.phase !== 'ready') {
        return;
      }
      const now = clock.now();
      const allowed = permission === 'granted' && selectIsSetUp(state);
      const stored = allowed ? state.records.reminders.records : [];
      const shown = alreadyShown(stored, now);
      const wanted = allowed
        ? remindersFor(selectDebts(state), selectSettings(state), shown, now)
        : [];
      const set = await arrange(scheduler, wanted, {
        title: i18n.t('common.appName'),
        body: i18n.t('reminders.body'),
        channelName: i18n.t('reminders.channel'),
      });
      await dispatch(recordReminders([...shown, ...set]));
    }).catch(logFailure('reminder.reconcile'));

/** A refusal changes nothing else: Settings shows a note, and reminders start once it is lifted. */
export const askToNotify =
  (): Thunk =>
  async (dispatch, _getState, { services }) => {
    await services.scheduler
      .requestPermission()
      .catch(logFailure('reminder.permission'));
    await dispatch(reconcileReminders());
  };

export const switchReminders =
  (remindersOn: boolean): Thunk =>
  async dispatch => {
    if (remindersOn) {
      await dispatch(askToNotify());
    }
    await dispatch(
      queued(({ write, getState }) =>
        write([
          put('settings', { ...selectSettings(getState()), remindersOn }),
        ]),
      ),
    );
  };
