import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {findAction} from '../../content/catalogue';
import {WIND_DOWNS} from '../../content/windDown';
import {cueAt} from '../../rules/cues';
import {pace} from '../../rules/pacing';
import {isActive} from '../../rules/sessionClock';
import {WIND_DOWN_ID} from '../../variables/enums';

export const selectSession = (state) => state.session.current;
export const selectElapsedSec = (state) => state.session.elapsedSec;
export const selectSpeaking = (state) => state.session.speaking;
export const selectBreakIsActive = (state) => isActive(selectSession(state));
export const selectBreakIsRunning = (state) =>
  selectSession(state)?.status === 'running';

export function selectSessionAction(state) {
  const actionId = selectSession(state)?.actionId;
  return actionId === WIND_DOWN_ID
    ? WIND_DOWNS[state.settings.windDownScript]
    : findAction(actionId);
}

export const selectPlan = createSelector(
  [selectSessionAction, (state) => selectSession(state)?.plannedMin],
  (action, minutes) => (action ? pace(action.script, minutes) : null),
);

/** Keeps its identity from one second to the next, until the cue changes. */
export const selectCue = createSelector(
  [selectPlan, selectElapsedSec],
  (plan, elapsedSec) => (plan ? cueAt(plan, elapsedSec) : null),
  {memoize: lruMemoize, memoizeOptions: {resultEqualityCheck: shallowEqual}},
);

export const selectStep = (state) =>
  selectPlan(state)?.[selectCue(state).stepIndex];

const selectPlannedSec = (state) =>
  (selectSession(state)?.plannedMin ?? 0) * 60;

export const selectRemainingSec = (state) =>
  selectPlannedSec(state) - selectElapsedSec(state);

/** From 0 to 1. */
export const selectProgress = (state) =>
  selectElapsedSec(state) / (selectPlannedSec(state) || 1);

/** Names the player's palette: the wind-down's phase, else `night` before bed, else `day`. */
export function selectMood(state) {
  const beforeBed = [
    state.suggestion.context,
    selectSessionAction(state)?.contexts[0],
  ].includes('beforeBed');
  return selectStep(state)?.phase ?? (beforeBed ? 'night' : 'day');
}
