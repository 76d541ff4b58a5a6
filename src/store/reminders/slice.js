import {createSlice} from '@reduxjs/toolkit';
import {selectToday} from '../app/slice';

const merge = (state, {payload}) => {
  Object.assign(state, payload);
};

const slice = createSlice({
  name: 'reminders',
  initialState: {
    wishes: {reminders: [], pausedDays: [], pausedWeeks: []},
    // Null until the system has been asked how things stand.
    permission: null,
    exact: true,
    // The day of the first reminder that the system had no room for.
    runOutDay: null,
  },
  reducers: {wishesLoaded: merge, accessRead: merge, planApplied: merge},
});

export const {wishesLoaded, accessRead, planApplied} = slice.actions;
export const {reducer} = slice;

export const selectWishes = (state) => state.reminders.wishes;
export const selectDenied = (state) => state.reminders.permission === 'denied';

/** Switched on here, and allowed by the system as far as is known. */
export const selectNotificationsWork = ({settings, reminders}) =>
  settings.notificationsOn && (reminders.permission ?? 'granted') === 'granted';

export const selectPlanIsPaused = (state) =>
  selectWishes(state).pausedDays.includes(selectToday(state));
