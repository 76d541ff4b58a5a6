import {createSlice} from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'app',
  initialState: {
    ready: false,
    startFailure: null,
    foreground: true,
    today: null,
    zone: null,
    // A failure that no screen was waiting for.
    notice: null,
    // `{name, params}` of a screen that a thunk asked for. It opens once no break is in the way.
    destination: null,
  },
  reducers: {
    started: (state) => ({...state, ready: true, startFailure: null}),
    startFailed: (state, {payload}) => ({...state, startFailure: payload}),
    visibilityChanged: (state, {payload}) => ({...state, foreground: payload}),
    dayNoted(state, {payload}) {
      Object.assign(state, payload);
    },
    noticeRaised: (state, {payload}) => ({...state, notice: payload}),
    noticeDismissed: (state) => ({...state, notice: null}),
    screenRequested: (state, {payload}) => ({...state, destination: payload}),
    screenReached: (state) => ({...state, destination: null}),
  },
});

export const {
  started,
  startFailed,
  visibilityChanged,
  dayNoted,
  noticeRaised,
  noticeDismissed,
  screenRequested,
  screenReached,
} = slice.actions;
export const {reducer} = slice;

export const selectReady = (state) => state.app.ready;
export const selectForeground = (state) => state.app.foreground;
export const selectToday = (state) => state.app.today;
export const selectZone = (state) => state.app.zone;
