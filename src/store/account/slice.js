import {createSlice} from '@reduxjs/toolkit';
import {sessionOpened} from '../session/slice';

// `answer` is `{actionId, reason}`, and `failure` is the code of what came in its place.
const unasked = {sending: false, answer: null, failure: null};

// None of this is ever written to disk.
const slice = createSlice({
  name: 'account',
  initialState: {
    // `{userId, identityToken, aiQuotaLeft}`
    user: null,
    question: '',
    ...unasked,
  },
  reducers: {
    signedIn: (state, {payload}) => ({...state, ...unasked, user: payload}),
    signedOut: (state) => ({...state, ...unasked, user: null}),
    questionEdited: (state, {payload}) => ({
      ...state,
      ...unasked,
      question: payload,
    }),
    sent: (state) => ({...state, ...unasked, sending: true}),
    answered: (state, {payload: {quotaLeft, ...answer}}) => ({
      ...state,
      ...unasked,
      answer,
      user: {...state.user, aiQuotaLeft: quotaLeft},
    }),
    sendFailed: (state, {payload}) => ({
      ...state,
      ...unasked,
      failure: payload,
      user: payload === 'refused' ? null : state.user,
    }),
  },
  extraReducers: (builder) =>
    builder.addCase(sessionOpened, (state) =>
      state.answer
        ? {...state, ...unasked, question: ''}
        : {...state, failure: null},
    ),
});

export const {signedIn, signedOut, questionEdited, sent, answered, sendFailed} =
  slice.actions;
export const {reducer} = slice;

export const selectAccount = (state) => state.account;
export const selectSignedIn = (state) => state.account.user !== null;
