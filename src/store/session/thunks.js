import pLimit from 'p-limit';
import {findAction} from '../../content/catalogue';
import {read, write} from '../../database/connection';
import {
  findOpenSession,
  saveSession,
  saveStartedSession,
} from '../../database/sessions';
import {Failure} from '../../rules/failure';
import {revised} from '../../rules/revision';
import {
  begin,
  catchUp,
  endEarly,
  isActive,
  pause,
  resume,
} from '../../rules/sessionClock';
import {tierAllows} from '../../rules/tier';
import {newId} from '../../services/ids';
import {SCREENS} from '../../variables/routes';
import {screenRequested} from '../app/slice';
import {noteDay} from '../app/thunks';
import {selectUnlocked} from '../billing/slice';
import {recordsChanged} from '../events';
import {selectOpeningGuidance} from '../settings/slice';
import {changeSettings} from '../settings/thunks';
import {
  selectBreakIsActive,
  selectElapsedSec,
  selectSession,
} from './selectors';
import {sessionOpened, sessionStored, voiceWentMissing} from './slice';

// Each change sees the stored result of the one before, so a double tap acts once.
const inTurn = pLimit(1);

/**
 * The one way into a break. Resolves to the new session, or to null before
 * onboarding, during another break, or when it opens Unlock instead.
 *
 * @param {object} request
 * @param {string} request.actionId
 * @param {number} request.minutes
 * @param {string} [request.experimentId]
 * @param {(db, session) => Promise} [request.alsoWrite] commits together with the session
 */
export const startBreak =
  ({actionId, minutes, experimentId, alsoWrite}) =>
  (dispatch, getState) =>
    inTurn(async () => {
      const state = getState();
      const action = findAction(actionId);
      const unlocked = selectUnlocked(state);
      if (!state.settings.disclaimerAccepted || selectBreakIsActive(state)) {
        return null;
      }
      if (!action?.durationsMin.includes(minutes)) {
        throw new Failure('player', 'unknownAction');
      }
      if (!tierAllows(action, minutes, unlocked)) {
        dispatch(screenRequested({name: SCREENS.unlock}));
        return null;
      }
      const {nowMs, today} = dispatch(noteDay());
      const guidance = selectOpeningGuidance(state);
      const session = begin(
        {
          id: newId(),
          actionId,
          experimentId,
          plannedMin: minutes,
          localDay: today,
          guidance,
          sound:
            unlocked && guidance !== 'silent' ? state.settings.sound : 'none',
        },
        nowMs,
      );
      await write(async (db) => {
        await saveStartedSession(db, session);
        await alsoWrite?.(db, session);
      });
      dispatch(sessionOpened({session, nowMs}));
      return session;
    });

/** Stores a change to the active break, then shows it. A break that has run out completes instead. */
const changeBreak = (change) => (dispatch, getState) =>
  inTurn(async () => {
    const before = selectSession(getState());
    if (!isActive(before)) {
      return;
    }
    const nowMs = Date.now();
    const present = catchUp(before, nowMs, selectElapsedSec(getState()) * 1000);
    const after = isActive(present) ? change(present, nowMs) : present;
    if (after === before) {
      return;
    }
    const session = revised(before, after, nowMs);
    await write((db) => saveSession(db, session));
    dispatch(sessionStored({session, nowMs}));
    if (!isActive(session)) {
      dispatch(recordsChanged(['sessions']));
    }
  });

export const pauseBreak = () => changeBreak(pause);
export const resumeBreak = () => changeBreak(resume);
export const endBreakEarly = () => changeBreak(endEarly);
export const catchUpBreak = () => changeBreak((session) => session);

const setFields = (fields) =>
  changeBreak((session) => ({...session, ...fields}));

const chooseAndRemember = (fields) => async (dispatch) => {
  await dispatch(setFields(fields));
  await dispatch(changeSettings(fields));
};

export const chooseGuidance = (guidance) => chooseAndRemember({guidance});

export const chooseSound = (sound) => (dispatch, getState) =>
  dispatch(
    chooseAndRemember({sound: selectUnlocked(getState()) ? sound : 'none'}),
  );

/** Voice stays the user's choice for later breaks: an engine may be there by then. */
export const goOnWithoutVoice = () => (dispatch) => {
  dispatch(voiceWentMissing());
  return dispatch(
    changeBreak((session) =>
      session.guidance === 'voice' ? {...session, guidance: 'text'} : session,
    ),
  );
};

export const recoverSession = () => async (dispatch) => {
  const stored = await read(findOpenSession);
  if (!stored) {
    return;
  }
  const nowMs = Date.now();
  let session = catchUp(stored, nowMs);
  if (session !== stored) {
    session = revised(stored, session, nowMs);
    // A full disk must not lock the user out: the clock tries again and says why.
    await write((db) => saveSession(db, session)).catch(() => {
      session = stored;
    });
  }
  dispatch(sessionOpened({session, nowMs}));
};
