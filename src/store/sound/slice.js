import {createSlice} from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'sound',
  initialState: {ranOut: null},
  reducers: {endNoted: (state, {payload}) => ({ranOut: payload})},
});

export const {endNoted} = slice.actions;
export const {reducer} = slice;
