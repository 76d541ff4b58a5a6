import {explain} from '../../rules/failure';
import {catchUp, elapsedMs, endsAtMs} from '../../rules/sessionClock';
import {selectForeground} from '../app/slice';
import {breakRanOut, changed} from '../events';
import {fallQuiet, givePulses, guide} from './guide';
import {selectCue, selectElapsedSec, selectSession} from './selectors';
import {clockFailed, ticked} from './slice';
import {catchUpBreak} from './thunks';

const RETRY_MS = 2000;
// An end noticed later than this passed while the app was suspended, and gets no signal.
const FRESH_END_MS = 5000;

/** The one timer behind every break. No cue depends on a render. */
export function runClock(listen) {
  let timer;
  let lastGuided = null;

  function wakeIn(delayMs, store) {
    clearTimeout(timer);
    timer = setTimeout(() => beat(store), delayMs);
  }

  function beat(store) {
    const {dispatch, getState} = store;
    const session = selectSession(getState());
    const nowMs = Date.now();
    clearTimeout(timer);

    if (session?.status !== 'running') {
      lastGuided = null;
      dispatch(fallQuiet());
    } else if (
      catchUp(session, nowMs, selectElapsedSec(getState()) * 1000) !== session
    ) {
      wakeIn(RETRY_MS, store);
      dispatch(catchUpBreak()).catch((error) =>
        dispatch(clockFailed(explain(error))),
      );
    } else {
      const playedMs = elapsedMs(session, nowMs);
      const playedSec = Math.floor(playedMs / 1000);
      dispatch(ticked(playedSec));
      lastGuided = dispatch(guide(lastGuided));
      // Out of sight there is no countdown to draw, so only cues wake it.
      const nextSec = selectForeground(getState())
        ? playedSec + 1
        : selectCue(getState()).endSec;
      wakeIn(nextSec * 1000 - playedMs, store);
    }
  }

  listen({
    predicate: changed(selectSession, selectForeground),
    effect(action, store) {
      const before = selectSession(store.getOriginalState());
      const session = selectSession(store.getState());
      beat(store);
      if (
        before?.status === 'running' &&
        session?.status === 'completed' &&
        Date.now() - endsAtMs(before) < FRESH_END_MS
      ) {
        store.dispatch(givePulses(['end']));
        store.dispatch(breakRanOut(session));
      }
    },
  });
}
