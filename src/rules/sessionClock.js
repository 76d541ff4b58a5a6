import {ACTIVE_STATUSES} from '../variables/enums.js';
import {MINUTE_MS} from '../variables/limits.js';

/**
 * Every instant is in milliseconds since the epoch.
 *
 * @typedef {object} BreakSession
 * @property {string} id
 * @property {string} actionId
 * @property {number} startedAt
 * @property {?number} endedAt
 * @property {number} plannedMin
 * @property {number} actualSec time played, without pauses
 * @property {'running'|'paused'|'completed'|'endedEarly'} status
 * @property {'text'|'voice'|'silent'} guidance
 * @property {'none'|'rain'|'water'} sound
 * @property {'phone'|'watch'} source
 * @property {?string} experimentId
 * @property {string} localDay the day on which it started, where it started
 * @property {number} bankedMs time played before `runningSince`
 * @property {?number} runningSince null unless running
 * @property {number} updatedAt
 */

const plannedMs = (session) => session.plannedMin * MINUTE_MS;

const banked = (session, bankedMs, runningSince = null) => ({
  ...session,
  bankedMs,
  runningSince,
  actualSec: Math.floor(bankedMs / 1000),
});

const finished = (session, status, playedMs, atMs) => ({
  ...banked(session, playedMs),
  status,
  endedAt: Math.max(atMs, session.startedAt + playedMs),
});

export const isActive = (session) => ACTIVE_STATUSES.includes(session?.status);

/** @returns {BreakSession} */
export const begin = (
  {experimentId = null, sound = 'none', ...chosen},
  nowMs,
) => ({
  ...banked(chosen, 0, nowMs),
  experimentId,
  sound,
  source: 'phone',
  status: 'running',
  startedAt: nowMs,
  endedAt: null,
  updatedAt: nowMs,
});

export function elapsedMs(session, nowMs) {
  const stretchMs =
    session.status === 'running'
      ? Math.max(0, nowMs - session.runningSince)
      : 0;
  return Math.min(plannedMs(session), session.bankedMs + stretchMs);
}

/** When a running session reaches zero. */
export const endsAtMs = (session) =>
  session.runningSince + plannedMs(session) - session.bankedMs;

/**
 * Brings a session up to the present, or returns it as it is. One whose end
 * has passed completes at that end. If the device clock was set back, it goes
 * on from `seenMs`, the furthest point that it is known to have reached.
 */
export function catchUp(session, nowMs, seenMs = 0) {
  if (session.status !== 'running') {
    return session;
  }
  if (nowMs >= endsAtMs(session)) {
    return finished(
      session,
      'completed',
      plannedMs(session),
      endsAtMs(session),
    );
  }
  const reachedMs = Math.max(session.bankedMs, seenMs);
  const wentBack = session.bankedMs + nowMs - session.runningSince < reachedMs;
  return wentBack ? banked(session, reachedMs, nowMs) : session;
}

export const pause = (session, nowMs) =>
  session.status === 'running'
    ? {...banked(session, elapsedMs(session, nowMs)), status: 'paused'}
    : session;

export const resume = (session, nowMs) =>
  session.status === 'paused'
    ? {...session, status: 'running', runningSince: nowMs}
    : session;

export const endEarly = (session, nowMs) =>
  isActive(session)
    ? finished(session, 'endedEarly', elapsedMs(session, nowMs), nowMs)
    : session;

/** Seconds as `m:ss`. */
export const formatClock = (sec) =>
  `${Math.floor(sec / 60)}:${String(sec % 60).padStart(2, '0')}`;
