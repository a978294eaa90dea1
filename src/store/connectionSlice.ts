import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOnline: true, isServerFailing: false },
  reducers: {
    setOnline(state, { payload: isOnline }: PayloadAction<boolean>) {
      state.isOnline = isOnline;
      state.isServerFailing = false;
    },
    setServerFailing(state, { payload: isServerFailing }: PayloadAction<boolean>) {
      state.isServerFailing = isServerFailing;
    },
  },
});
