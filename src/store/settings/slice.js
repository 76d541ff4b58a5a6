import {createSlice} from '@reduxjs/toolkit';
import {readSettings} from '../../rules/settings';

const slice = createSlice({
  name: 'settings',
  initialState: readSettings(),
  reducers: {
    settingsLoaded: (state, {payload}) => readSettings(payload),
    settingsChanged(state, {payload}) {
      Object.assign(state, payload);
    },
  },
});

export const {settingsLoaded, settingsChanged} = slice.actions;
export const {reducer} = slice;

export const selectSettings = (state) => state.settings;

/** The mode that the next break opens in. */
export const selectOpeningGuidance = ({settings}) =>
  settings.silence ? 'silent' : settings.guidance;
