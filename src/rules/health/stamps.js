import {DAY_MS, MINUTE_MS} from '../../variables/limits.js';

/**
 * @typedef {object} Stamp
 * @property {number} atMs the instant, for order and length
 * @property {number} wallMs the date and clock as written, counted as if they were UTC
 */

export const HOUR_MS = 60 * MINUTE_MS;

// Date.parse takes 30 February and guesses a missing offset, and Luxon is too
// slow for the thousands of times in four weeks of samples.
const ISO_WITH_OFFSET =
  /^([1-9]\d{3})-?(0[1-9]|1[0-2])-?(0[1-9]|[12]\d|3[01])[T ](\d\d):?([0-5]\d)(?::?([0-5]\d)(?:[.,](\d{1,3})\d*)?)?(?:Z|([+-])([01]\d|2[0-3])(?::?([0-5]\d))?)$/i;

/** @returns {Stamp|null} null for a bad time, or one with no offset */
export function readStamp(text) {
  const part = typeof text === 'string' && ISO_WITH_OFFSET.exec(text);
  if (!part) {
    return null;
  }
  const dayMs = Date.UTC(+part[1], part[2] - 1, +part[3]);
  const clockMs =
    part[4] * HOUR_MS +
    part[5] * MINUTE_MS +
    (part[6] ?? 0) * 1000 +
    (part[7] ? +part[7].padEnd(3, '0') : 0);
  if (clockMs > DAY_MS || dayMs >= Date.UTC(+part[1], +part[2])) {
    return null;
  }
  const offsetMs = (part[9] ?? 0) * HOUR_MS + (part[10] ?? 0) * MINUTE_MS;
  const wallMs = dayMs + clockMs;
  return {atMs: wallMs + (part[8] === '-' ? offsetMs : -offsetMs), wallMs};
}

export const dateOf = ({wallMs}) => new Date(wallMs).toISOString().slice(0, 10);

export const hourOf = ({wallMs}) => new Date(wallMs).getUTCHours();

/** The later instant or, where they tie, the later clock. */
export const later = (a, b) =>
  (b.atMs - a.atMs || b.wallMs - a.wallMs) > 0 ? b : a;

export const toMinutes = (ms) => Math.round(ms / MINUTE_MS);
