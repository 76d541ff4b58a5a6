import {MINUTE_MS} from '../../variables/limits.js';

/**
 * @typedef {object} Stamp
 * @property {number} atMs the instant, for order and length
 * @property {number} wallMs the date and clock as written, counted as if they were UTC
 */

export const HOUR_MS = 60 * MINUTE_MS;

// Luxon is too slow for the thousands of times in four weeks of samples, and
// Date.parse can be trusted with only this one spelling.
const USUAL =
  /^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])T\d\d:[0-5]\d:[0-5]\d(?:\.\d{3})?(?:Z|[+-](?:[01]\d|2[0-3]):[0-5]\d)$/;
const ANY_WITH_OFFSET =
  /^(\d{4})-?(\d\d)-?(\d\d)[T ](\d\d):?(\d\d)(?::?(\d\d)(?:[.,](\d{1,3})\d*)?)?(?:Z|([+-]\d\d)(?::?(\d\d))?)$/i;

function respell(text) {
  const [, year, month, day, hour, minute, ...rest] =
    ANY_WITH_OFFSET.exec(text) ?? [];
  const [second = '00', fraction = '', hours = '+00', minutes = '00'] = rest;
  const usual = `${year}-${month}-${day}T${hour}:${minute}:${second}.${fraction.padEnd(3, '0')}${hours}:${minutes}`;
  return USUAL.test(usual) && usual;
}

const twoDigits = (text, index) => 10 * text[index] + +text[index + 1];

function offsetMsOf(text) {
  const signAt = text.length - 6;
  if (text[signAt + 5] === 'Z') {
    return 0;
  }
  const minutes =
    60 * twoDigits(text, signAt + 1) + twoDigits(text, signAt + 4);
  return (text[signAt] === '-' ? -minutes : minutes) * MINUTE_MS;
}

// Date.parse would take 30 February for a day in March.
function dayExists(text) {
  const day = twoDigits(text, 8);
  return day <= 28 || new Date(text.slice(0, 10)).getUTCDate() === day;
}

/** @returns {Stamp|null} null for a bad time, or one with no offset */
export function readStamp(written) {
  const text =
    typeof written === 'string' &&
    (USUAL.test(written) ? written : respell(written));
  const atMs = text && dayExists(text) ? Date.parse(text) : NaN;
  return Number.isNaN(atMs) ? null : {atMs, wallMs: atMs + offsetMsOf(text)};
}

export const dateOf = ({wallMs}) => new Date(wallMs).toISOString().slice(0, 10);

export const hourOf = ({wallMs}) => new Date(wallMs).getUTCHours();

/** The later instant or, where they tie, the later clock. */
export const later = (a, b) =>
  (b.atMs - a.atMs || b.wallMs - a.wallMs) > 0 ? b : a;

export const toMinutes = (ms) => Math.round(ms / MINUTE_MS);
