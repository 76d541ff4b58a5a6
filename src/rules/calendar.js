import {DateTime, Settings} from 'luxon';

// A day is a local calendar date written as YYYY-MM-DD.

// Naming the locale saves Luxon a slow first look-up of the system's.
Settings.defaultLocale = 'en-US';

const dateOf = (day) => DateTime.fromISO(day, {zone: 'utc'});

export const momentIn = (atMs, zone) => DateTime.fromMillis(atMs, {zone});

export const localDayOf = (atMs, zone) => momentIn(atMs, zone).toISODate();

export const nextMidnightMs = (atMs, zone) =>
  momentIn(atMs, zone).plus({days: 1}).startOf('day').toMillis();

export const addDays = (day, days) => dateOf(day).plus({days}).toISODate();

/** Monday is 1 and Sunday is 7. */
export const weekdayOf = (day) => dateOf(day).weekday;

export const weekStartOf = (day) => dateOf(day).startOf('week').toISODate();

/** @param {string} pattern Luxon's tokens, such as `ccc d LLL` */
export const formatDay = (day, pattern) => dateOf(day).toFormat(pattern);
