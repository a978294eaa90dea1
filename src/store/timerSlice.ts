import { createSlice } from '@reduxjs/toolkit';

export const timerSlice = createSlice({ name: 'timer', initialState: {}, reducers: {} });
