import {createAction} from '@reduxjs/toolkit';
import {selectReady, selectToday} from './app/slice';

// What one domain tells the others, without knowing who listens.

/** Dispatched after a commit, with the names of the tables that it changed. */
export const recordsChanged = createAction('recordsChanged');

/** The user came back to the app from elsewhere. */
export const appReturned = createAction('appReturned');

/** A break reached zero just now, while the app was there to signal it. Carries the session. */
export const breakRanOut = createAction('breakRanOut');

/** Feedback was saved or skipped. Carries the session. */
export const feedbackClosed = createAction('feedbackClosed');

/** Returns every domain to its first state, except those marked `outlivesErasing`. */
export const dataErased = createAction('dataErased');

/** A listener predicate: any of the selected values changed. */
export const changed =
  (...selectors) =>
  (action, state, before) =>
    selectors.some((select) => select(state) !== select(before));

/** A listener predicate: a commit changed any of these tables. */
export const wrote =
  (...tables) =>
  (action) =>
    recordsChanged.match(action) &&
    action.payload.some((table) => tables.includes(table));

/** A listener predicate: the day changed, other than by start-up first reading it. */
export const dayTurned = (action, state, before) =>
  selectReady(state) && selectToday(state) !== selectToday(before);
