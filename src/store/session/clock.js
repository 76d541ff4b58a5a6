import {explain} from '../../rules/failure';
import {catchUp, elapsedMs} from '../../rules/sessionClock';
import {selectForeground} from '../app/slice';
import {changed} from '../events';
import {fallQuiet, guide} from './guide';
import {selectCue, selectElapsedSec, selectSession} from './selectors';
import {clockFailed, ticked} from './slice';
import {catchUpBreak} from './thunks';

const RETRY_MS = 2000;

/** The one timer behind every break. No cue depends on a render. */
export function runClock(listen) {
  let timer;
  let lastGuided = null;
  // A reminder can wake a killed app with no screen. It must not start speaking.
  let opened = false;

  function wakeIn(delayMs, store) {
    clearTimeout(timer);
    timer = setTimeout(() => beat(store), delayMs);
  }

  function beat(store) {
    const {dispatch, getState} = store;
    const session = selectSession(getState());
    const nowMs = Date.now();
    const inView = selectForeground(getState());
    opened ||= inView;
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
      lastGuided = opened ? dispatch(guide(lastGuided)) : null;
      // Out of sight there is no countdown to draw, so only cues wake it.
      const nextSec = inView ? playedSec + 1 : selectCue(getState()).endSec;
      wakeIn(nextSec * 1000 - playedMs, store);
    }
  }

  listen({
    predicate: changed(selectSession, selectForeground),
    effect: (action, store) => beat(store),
  });
}
