import {createSlice} from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'experiments',
  initialState: {
    // The newest ones, as far as the list was scrolled. Null until read.
    listed: null,
    // The one on the Experiment screen, as typed.
    current: null,
    unsaved: false,
  },
  reducers: {
    experimentsListed: (state, {payload}) => ({...state, listed: payload}),
    experimentShown: (state, {payload}) => ({
      ...state,
      current: payload,
      unsaved: false,
    }),
    experimentEdited: (state, {payload}) => ({
      ...state,
      current: payload,
      unsaved: true,
    }),
    experimentStored(state, {payload}) {
      state.unsaved &&= state.current.updatedAt !== payload.updatedAt;
    },
    experimentDeleted: (state, {payload}) => ({
      listed: state.listed?.filter(({id}) => id !== payload) ?? null,
      current: null,
      unsaved: false,
    }),
  },
});

export const {
  experimentsListed,
  experimentShown,
  experimentEdited,
  experimentStored,
  experimentDeleted,
} = slice.actions;
export const {reducer} = slice;

export const selectListed = (state) => state.experiments.listed;
export const selectExperiment = (state) => state.experiments.current;
