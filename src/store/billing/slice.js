import {createSlice} from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'billing',
  initialState: {unlocked: false, pending: false},
  reducers: {
    standingKnown(state, {payload}) {
      state.unlocked = payload === 'owned';
      state.pending = payload === 'pending';
    },
  },
});

export const {standingKnown} = slice.actions;
export const {reducer} = slice;

export const selectUnlocked = (state) => state.billing.unlocked;

/** A payment is waiting for approval, or for cash at a shop. */
export const selectPaymentPending = (state) => state.billing.pending;
