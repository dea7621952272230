import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Day } from '@/domain/time/days';
import type { Minor, Settings } from '@/domain/records';
import type { Region } from '@/domain/wording/region';
import {
  isOpen,
  type LifeState,
  type StartFailure,
} from '@/domain/safety/lifeCycle';
import type { NotificationPermission } from '@/services/scheduler';
import { closed } from '../actions';

export interface StartResult {
  state: LifeState;
  /** Whether a full disk is what stopped the start. */
  diskFull: boolean;
}

export interface Surroundings {
  today: Day;
  region: Region;
}

export interface AppState extends Surroundings {
  phase: 'starting' | 'ready' | StartFailure;
  /** How far the start has got with a slow upgrade of the database. */
  upgradePercent?: number;
  /** What the latest start found. It does not follow Setup or a restore. */
  lastStart: StartResult;
  /** The preferences' copy of the settings: theme and language before the database opens. */
  remembered: Settings | null;
  notifications: NotificationPermission;
  /** Payments since the start date. */
  paid: { total: Minor; unreadable: number };
}

export const NOTHING_PAID: AppState['paid'] = { total: 0, unreadable: 0 };

const slice = createSlice({
  name: 'app',
  // The real first state needs the services, so `createStore` supplies it.
  initialState: {} as AppState,
  reducers: {
    startEnded(state, { payload }: PayloadAction<StartResult>) {
      state.phase = isOpen(payload.state) ? 'ready' : payload.state;
      state.lastStart = payload;
    },
    upgradeProgressed(state, { payload: done }: PayloadAction<number>) {
      state.upgradePercent = Math.round(done * 100);
    },
    surroundingsChanged(state, { payload }: PayloadAction<Surroundings>) {
      Object.assign(state, payload);
    },
    preferencesCleared(state) {
      state.remembered = null;
    },
    permissionRead(state, { payload }: PayloadAction<NotificationPermission>) {
      state.notifications = payload;
    },
    paidRead(state, { payload }: PayloadAction<AppState['paid']>) {
      Object.assign(state.paid, payload);
    },
  },
  extraReducers: builder =>
    builder.addCase(closed, state => {
      state.phase = 'starting';
      state.upgradePercent = undefined;
      state.paid = NOTHING_PAID;
    }),
});

export const app = slice.reducer;
export const {
  paidRead,
  permissionRead,
  preferencesCleared,
  startEnded,
  surroundingsChanged,
  upgradeProgressed,
} = slice.actions;
