import {createSlice} from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'review',
  initialState: {
    // `{weekStart, breaks, experiments}` of the week on show.
    week: null,
    // By action id, for the weeks around today, whichever week is on show.
    decisions: {last: {}, current: {}, next: {}},
  },
  reducers: {weekLoaded: (state, {payload}) => payload},
});

export const {weekLoaded} = slice.actions;
export const {reducer} = slice;
