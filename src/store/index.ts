import { configureStore, type Store as ReduxStore } from '@reduxjs/toolkit';
import type { i18n as I18n } from 'i18next';
import { setLog } from '@/helper/log';
import { createQueue } from '@/helper/queue';
import type { Services } from '@/services';
import { createFollowUps } from './followUps';
import type { Dispatch, Extra } from './job';
import { recallSettings } from './preferences';
import { reducer, type State } from './reducers';
import { NOTHING_PAID, type AppState } from './reducers/app';
import { createSizeGuard } from './sizeGuard';
import { readSurroundings } from './surroundings';

export type Store = ReduxStore<State> & { dispatch: Dispatch };

export function createStore(services: Services, i18n: I18n): Store {
  setLog(services.log);
  const extra: Extra = {
    services,
    i18n,
    databaseQueue: createQueue(),
    reminderQueue: createQueue(),
    sizeGuard: createSizeGuard(services),
  };
  const app: AppState = {
    ...readSurroundings(services),
    phase: 'starting',
    lastStart: { state: 'unavailable', diskFull: false },
    remembered: recallSettings(services.preferences),
    notifications: 'unasked',
    paid: NOTHING_PAID,
  };
  return configureStore({
    reducer,
    preloadedState: { app },
    devTools: false,
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: extra },
        // Both walk every record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(createFollowUps(extra)),
  });
}
