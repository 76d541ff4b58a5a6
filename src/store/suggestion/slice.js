import {createSlice} from '@reduxjs/toolkit';
import {sessionOpened} from '../session/slice';
import {settingsChanged} from '../settings/slice';

const INPUTS = ['minutes', 'seated', 'silence'];

// The card itself is derived: the best offer that "Another" has not passed.
const freshWalk = {passedIds: [], wrapped: false, namedId: null};

const answering = (state) => ({
  ...state,
  ...freshWalk,
  open: true,
  asked: state.asked + 1,
  undo: null,
});

const slice = createSlice({
  name: 'suggestion',
  initialState: {
    ...freshWalk,
    open: false,
    // Counts the user's requests for a card, each of which brings it into view.
    asked: 0,
    context: null,
    decisions: {},
    history: {worseCounts: {}, lastStartedId: null},
    // What "Not this week" replaced, so that it can be undone.
    undo: null,
  },
  reducers: {
    suggested: answering,
    actionNamed: (state, {payload}) => ({
      ...answering(state),
      namedId: payload,
    }),
    walked: (state, {payload}) => ({...answering(state), ...payload}),
    contextChosen: (state, {payload}) => ({
      ...state,
      ...freshWalk,
      context: payload,
    }),
    undoChanged: (state, {payload}) => ({
      ...state,
      undo: payload,
      namedId: null,
      wrapped: false,
    }),
    groundsLoaded: (state, {payload}) => ({...state, ...payload}),
  },
  extraReducers: (builder) =>
    builder
      .addCase(settingsChanged, (state, {payload}) =>
        INPUTS.some((name) => name in payload)
          ? {...state, ...freshWalk}
          : state,
      )
      .addCase(sessionOpened, (state) => ({
        ...state,
        ...freshWalk,
        open: false,
        undo: null,
      })),
});

export const {
  suggested,
  actionNamed,
  walked,
  contextChosen,
  undoChanged,
  groundsLoaded,
} = slice.actions;
export const {reducer} = slice;
