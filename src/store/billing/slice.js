import {createSlice} from '@reduxjs/toolkit';

export const {reducer} = createSlice({
  name: 'billing',
  initialState: {unlocked: false},
  reducers: {},
});

export const selectUnlocked = (state) => state.billing.unlocked;
