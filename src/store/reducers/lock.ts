import { createSlice } from '@reduxjs/toolkit';

/** Whether the owner has proved who they are since the app started. It counts only while the lock is on. */
type Access = 'unproved' | 'granted' | 'lapsed';

const slice = createSlice({
  name: 'lock',
  initialState: 'unproved' as Access,
  reducers: {
    accessGranted: (): Access => 'granted',
    accessLapsed: (access): Access =>
      access === 'granted' ? 'lapsed' : access,
  },
});

export const lock = slice.reducer;
export const { accessGranted, accessLapsed } = slice.actions;
