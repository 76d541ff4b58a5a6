import {createSlice} from '@reduxjs/toolkit';
import {elapsedMs, isActive} from '../../rules/sessionClock';
import {feedbackClosed} from '../events';

const initialState = {
  // The break on show: running, paused, or finished and waiting on Feedback.
  current: null,
  elapsedSec: 0,
  endedBeforeLaunch: false,
  speaking: false,
  voiceMissing: false,
  // Set while the clock cannot store what has happened to the break.
  clockFailure: null,
};

const showing = ({session, nowMs}) => ({
  current: session,
  elapsedSec: Math.floor(elapsedMs(session, nowMs) / 1000),
  clockFailure: null,
});

const slice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionOpened: (state, {payload}) => ({
      ...initialState,
      ...showing(payload),
      endedBeforeLaunch: !isActive(payload.session),
    }),
    sessionStored: (state, {payload}) =>
      state.current?.id === payload.session.id
        ? {
            ...state,
            ...showing(payload),
            voiceMissing:
              state.voiceMissing && payload.session.guidance === 'text',
          }
        : state,
    ticked: (state, {payload}) => ({...state, elapsedSec: payload}),
    clockFailed: (state, {payload}) => ({...state, clockFailure: payload}),
    speakingChanged(state, {payload}) {
      state.speaking = payload;
    },
    voiceWentMissing: (state) => ({
      ...state,
      speaking: false,
      voiceMissing: true,
    }),
  },
  extraReducers: (builder) =>
    builder.addCase(feedbackClosed, () => initialState),
});

export const {
  sessionOpened,
  sessionStored,
  ticked,
  clockFailed,
  speakingChanged,
  voiceWentMissing,
} = slice.actions;
export const {reducer} = slice;
