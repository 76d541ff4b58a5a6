import {CHIME_MS} from '../variables/sounds.js';
import {endsAtMs} from './sessionClock.js';

const SWELL_MS = 1500;
const DROP_MS = 300;
const CLOSING_MS = 3000;
// About 9 dB down.
const UNDER_SPEECH = 0.35;

/**
 * @typedef {object} Soundscape
 * @property {Object<string, number>} levels from 0 to 1, by track. One at 0 is loaded and ready
 * @property {number} fadeMs the time to reach them
 * @property {number} [holdsMs] how soon time alone changes the answer
 */

/** Rain or water, where the mode and the tier allow the one chosen. */
export const ambienceOf = (session, unlocked) =>
  unlocked &&
  session &&
  session.guidance !== 'silent' &&
  session.sound !== 'none'
    ? session.sound
    : null;

/** What keeps a break guiding with the screen locked, or null if nothing does. */
export const loopOf = (session, unlocked) =>
  ambienceOf(session, unlocked) ??
  (session?.guidance === 'voice' ? 'bed' : null);

const levelsOf = (loop, level, chime = 0) => ({
  chime,
  ...(loop && {[loop]: level}),
});

function whileRunning(loop, leftMs, {speaking, foreground}) {
  if (!loop || (loop === 'bed' && foreground)) {
    return {levels: levelsOf(loop, 0), fadeMs: DROP_MS};
  }
  if (leftMs <= CLOSING_MS) {
    return {levels: levelsOf(loop, 0), fadeMs: Math.max(0, leftMs)};
  }
  const lowered = speaking && loop !== 'bed';
  return {
    levels: levelsOf(loop, lowered ? UNDER_SPEECH : 1),
    fadeMs: lowered ? DROP_MS : SWELL_MS,
    holdsMs: leftMs - CLOSING_MS,
  };
}

function whileChiming(loop, {session, foreground, ranOut}, nowMs) {
  const rungMs = nowMs - ranOut?.atMs;
  const voice = session.guidance === 'voice';
  // Out of sight, a break that made no sound is left to its notification.
  const due = voice || (!ranOut?.ringerOff && (foreground || loop));
  if (!(due && rungMs >= 0 && rungMs < CHIME_MS)) {
    return null;
  }
  // While a loop is loaded, an iPhone plays through its lock and its silent switch.
  const kept = voice || !foreground ? loop : null;
  return {levels: levelsOf(kept, 0, 1), fadeMs: 0, holdsMs: CHIME_MS - rungMs};
}

/**
 * Everything that the app should be playing, besides speech.
 *
 * @param {object} facts
 * @param {?object} facts.session
 * @param {boolean} facts.unlocked
 * @param {boolean} facts.speaking
 * @param {boolean} facts.foreground
 * @param {?{atMs: number, ringerOff: boolean}} facts.ranOut the last end that the app was there to signal
 * @returns {Soundscape}
 */
export function soundscape(facts, nowMs) {
  const {session, unlocked, foreground} = facts;
  const loop = loopOf(session, unlocked);
  // Out of sight the app may be suspended at any moment, with a fade half done.
  const stopped = {levels: {}, fadeMs: foreground ? DROP_MS : 0};
  if (session?.guidance === 'silent') {
    return {levels: {}, fadeMs: 0};
  }
  switch (session?.status) {
    case 'running':
      return whileRunning(loop, endsAtMs(session) - nowMs, facts);
    case 'paused':
      return {...stopped, levels: levelsOf(loop, 0)};
    case 'completed':
      return whileChiming(loop, facts, nowMs) ?? stopped;
    default:
      return stopped;
  }
}
