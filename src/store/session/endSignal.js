import {endsAtMs} from '../../rules/sessionClock';
import {appReturned, breakRanOut} from '../events';
import {givePulses} from './guide';
import {selectBreakIsRunning, selectSession} from './selectors';

// An end noticed later than this passed while the app was suspended.
const FRESH_MS = 5000;

/** Marks an end that the app is there for. One that passed in its absence was the notification's to mark. */
export function signalTheEnd(listen) {
  let missedId = null;
  listen({
    actionCreator: appReturned,
    effect(action, {getState}) {
      const session = selectSession(getState());
      if (selectBreakIsRunning(getState()) && endsAtMs(session) < Date.now()) {
        missedId = session.id;
      }
    },
  });
  listen({
    predicate: (action, state, before) =>
      selectBreakIsRunning(before) &&
      selectSession(state)?.status === 'completed',
    effect(action, {dispatch, getState, getOriginalState}) {
      const running = selectSession(getOriginalState());
      if (
        running.id !== missedId &&
        Date.now() - endsAtMs(running) < FRESH_MS
      ) {
        dispatch(givePulses(['end']));
        dispatch(breakRanOut(selectSession(getState())));
      }
    },
  });
}
