import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Schemas } from '../types/api';

/** The server's last answer. It is stored with the queue, so it outlives an evicted query cache. */
export type TimerState = Schemas['Timer'] & {
  /** Milliseconds on the device's clock. */
  fetchedAt: number;
};

const initialState: TimerState = { runningEntry: null, lastEntry: null, fetchedAt: 0 };

export const timerSlice = createSlice({
  name: 'timer',
  initialState,
  reducers: {
    setServerTimer: (_state, { payload }: PayloadAction<TimerState>) => payload,
  },
});
