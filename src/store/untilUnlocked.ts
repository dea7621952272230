import { addListener, isAnyOf } from '@reduxjs/toolkit';
import { closed } from './actions';
import type { Thunk } from './job';
import { accessGranted } from './reducers/lock';
import { selectIsLocked } from './selectors';

/**
 * The system draws its dialogs above the lock, so work that ends in one waits here first.
 * Resolves with false if the app was reset instead of unlocked.
 */
export const untilUnlocked = (): Thunk<boolean> => (dispatch, getState) =>
  new Promise(resolve => {
    if (!selectIsLocked(getState())) {
      return resolve(true);
    }
    dispatch(
      addListener({
        matcher: isAnyOf(accessGranted, closed),
        effect(action, { unsubscribe }) {
          unsubscribe();
          resolve(accessGranted.match(action));
        },
      }),
    );
  });
