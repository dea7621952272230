import { dayOf } from '@/domain/time/days';
import { changedFields } from '@/domain/records';
import { switchLanguage } from '@/i18n';
import type { Services } from '@/services';
import type { Thunk } from './job';
import { surroundingsChanged, type Surroundings } from './reducers/app';
import { selectLanguage } from './selectors';
import { reconcileReminders } from './schedule/reminders';

export function readSurroundings({ shell, clock }: Services): Surroundings {
  return { region: shell.region(), today: dayOf(clock.now()) };
}

export const applyLanguage =
  (): Thunk =>
  (_dispatch, getState, { i18n }) =>
    switchLanguage(i18n, selectLanguage(getState()));

/** Follows midnight, a new time zone and a change to the phone's language or formats. */
export const refreshSurroundings =
  (): Thunk =>
  async (dispatch, getState, { services }) => {
    const { today, region } = getState().app;
    const changed = changedFields(
      { today, region },
      readSurroundings(services),
    );
    if (changed.today || changed.region) {
      dispatch(surroundingsChanged({ today, region, ...changed }));
      await dispatch(applyLanguage());
      await dispatch(reconcileReminders());
    }
  };
