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
  reducers: {
    wishesLoaded: merge,
    accessRead: merge,
    planApplied: merge,
    // These two show a commit at once. Reading it back would double the wait after a tap.
    reminderStored({wishes: {reminders}}, {payload}) {
      const index = reminders.findIndex(
        ({actionId}) => actionId === payload.actionId,
      );
      reminders[index < 0 ? reminders.length : index] = payload;
    },
    pauseStored({wishes}, {payload: {day, paused}}) {
      const others = wishes.pausedDays.filter((other) => other !== day);
      wishes.pausedDays = paused ? [...others, day] : others;
    },
  },
});

export const {
  wishesLoaded,
  accessRead,
  planApplied,
  reminderStored,
  pauseStored,
} = slice.actions;
export const {reducer} = slice;

export const selectWishes = (state) => state.reminders.wishes;
export const selectDenied = (state) => state.reminders.permission === 'denied';

/** Switched on here, and allowed by the system as far as is known. */
export const selectNotificationsWork = ({settings, reminders}) =>
  settings.notificationsOn && (reminders.permission ?? 'granted') === 'granted';

export const selectPlanIsPaused = (state) =>
  selectWishes(state).pausedDays.includes(selectToday(state));
