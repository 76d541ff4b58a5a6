import {createSlice} from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'watch',
  initialState: {paired: false, unreadable: 0},
  reducers: {
    generationStarted: (state) => ({...state, unreadable: 0}),
    linkNoted(state, {payload}) {
      Object.assign(state, payload);
    },
  },
});

export const {generationStarted, linkNoted} = slice.actions;
export const {reducer} = slice;

export const selectWatch = (state) => state.watch;

export const selectWatchBreaksUncounted = ({watch, settings}) =>
  watch.paired && !settings.syncBreaks;
