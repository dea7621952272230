import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { USER_TABLES, type DeviceState } from '@/domain/records';
import { NO_TRIES, type Tries } from '@/domain/safety/lock/pin';
import { closed, written } from '../actions';
import { touches } from '../applyChanges';

/** What is known about this phone beyond its row in the database. */
interface DeviceMemory {
  /** Fields that the row could not give or take. The next write of the row stores them. */
  unstored: Partial<DeviceState>;
  tries: Tries;
  /** Grows with each change to the record, so that a backup can tell whether it is still current. */
  revision: number;
}

const initialState: DeviceMemory = {
  unstored: {},
  tries: NO_TRIES,
  revision: 0,
};

const slice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    heldInMemory(state, { payload }: PayloadAction<Partial<DeviceState>>) {
      Object.assign(state.unstored, payload);
    },
    triesCounted(state, { payload }: PayloadAction<Tries>) {
      state.tries = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(closed, ({ revision }) => ({
        ...initialState,
        revision: revision + 1,
      }))
      .addCase(written, (state, { payload }) => {
        if (touches(payload, 'device')) {
          state.unstored = {};
        }
        if (touches(payload, ...USER_TABLES)) {
          state.revision += 1;
        }
      }),
});

export const device = slice.reducer;
export const { heldInMemory, triesCounted } = slice.actions;
