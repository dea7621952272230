import { createListenerMiddleware, type Middleware } from '@reduxjs/toolkit';
import { logFailure } from '@/helper/log';
import type { Change } from '@/domain/records';
import { closed, written } from './actions';
import { touches } from './applyChanges';
import { queued, type Dispatch, type Extra, type Thunk } from './job';
import { rememberSettings } from './preferences';
import type { State } from './reducers';
import { startEnded } from './reducers/app';
import { selectIsSetUp, selectSettings } from './selectors';
import { readPaid } from './ledger/paid';
import { reconcileReminders } from './schedule/reminders';
import { applyLanguage } from './surroundings';
import { tidyUp } from './lifeCycle/tidy';

const copySettings: Thunk = async (_dispatch, getState, { services }) => {
  if (selectIsSetUp(getState())) {
    rememberSettings(services.preferences, selectSettings(getState()));
  }
};

// The language comes first, because reminders are worded in it.
const refreshReminders: Thunk = async dispatch => {
  await dispatch(applyLanguage());
  await dispatch(reconcileReminders());
};

// A draft means that a save is coming, which then need not wait for the record to be measured.
const prepareToSave: Thunk = (dispatch, _getState, { sizeGuard }) =>
  dispatch(
    queued(async ({ getState }) => {
      if (getState().records.drafts.records.length > 0) {
        await sizeGuard.prepare();
      }
    }),
  );

function afterWrite(changes: readonly Change[]): Thunk[] {
  const deletions = changes.filter(({ type }) => type === 'remove');
  const paidChanged =
    touches(changes, 'settings', 'payments') || touches(deletions, 'debts');
  return [
    touches(changes, 'settings') && copySettings,
    touches(changes, 'settings', 'debts') && refreshReminders,
    touches(changes, 'drafts') && prepareToSave,
    paidChanged && queued(readPaid),
  ].filter(thunk => thunk !== false);
}

/** Work that follows from the data. No save waits for it or fails with it. */
export function createFollowUps(extra: Extra): Middleware {
  const listener = createListenerMiddleware<State, Dispatch, Extra>({ extra });
  const run = (thunks: Thunk[], dispatch: Dispatch): void =>
    thunks.forEach(thunk => dispatch(thunk).catch(logFailure('followUp')));

  listener.startListening({
    actionCreator: startEnded,
    effect: (_action, { dispatch }) =>
      run([copySettings, tidyUp(), reconcileReminders()], dispatch),
  });
  listener.startListening({
    actionCreator: written,
    effect: ({ payload }, { dispatch }) => run(afterWrite(payload), dispatch),
  });
  listener.startListening({
    actionCreator: closed,
    effect: extra.sizeGuard.forget,
  });
  return listener.middleware;
}
