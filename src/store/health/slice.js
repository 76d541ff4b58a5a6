import {createSlice} from '@reduxjs/toolkit';
import {settingsChanged} from '../settings/slice';

// `reading` names the newest read, so that the answer to an older one is dropped.
const unread = {week: null, reading: null, failure: null};

const slice = createSlice({
  name: 'health',
  initialState: {access: null, ...unread},
  reducers: {
    accessNoted: (state, {payload}) => ({...state, access: payload}),
    readBegan: (state, {payload}) => ({
      ...state,
      reading: payload,
      failure: null,
    }),
    readEnded: (state, {payload}) =>
      payload.reading === state.reading ? {...state, ...payload} : state,
  },
  extraReducers: (builder) =>
    builder.addCase(settingsChanged, (state, {payload}) =>
      payload.healthGranted === false ? {...state, ...unread} : state,
    ),
});

export const {accessNoted, readBegan, readEnded} = slice.actions;
export const {reducer} = slice;

export const selectHealth = (state) => state.health;
export const selectHealthAccess = (state) => state.health.access;
export const selectHealthGranted = (state) => state.settings.healthGranted;

// `healthAsked` outlives a refusal, so that a grant made later in the system's
// settings turns the panel on. Switching off in the app clears both.
export const selectHealthWanted = ({settings}) =>
  settings.healthAsked || settings.healthGranted;
