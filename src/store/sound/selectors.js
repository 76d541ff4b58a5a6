import {createSelector} from '@reduxjs/toolkit';
import {ambienceOf, loopOf} from '../../rules/soundscape';
import {selectForeground} from '../app/slice';
import {selectUnlocked} from '../billing/slice';
import {
  selectBreakIsRunning,
  selectSession,
  selectSpeaking,
} from '../session/selectors';

export const selectAmbience = (state) =>
  ambienceOf(selectSession(state), selectUnlocked(state));

/** A break is running with a voice, rain or water. */
export const selectBreakIsAudible = (state) =>
  selectBreakIsRunning(state) &&
  loopOf(selectSession(state), selectUnlocked(state)) !== null;

export const selectSoundFacts = createSelector(
  [
    selectSession,
    selectUnlocked,
    selectSpeaking,
    selectForeground,
    (state) => state.sound.ranOut,
  ],
  (session, unlocked, speaking, foreground, ranOut) => ({
    session,
    unlocked,
    speaking,
    foreground,
    ranOut,
  }),
);
