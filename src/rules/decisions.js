import {addDays, weekdayOf, weekStartOf} from './calendar.js';

const SATURDAY = 6;

/** The Mondays of the weeks that a decision made on `day` governs. */
export function weeksGoverned(day) {
  const weekStart = weekStartOf(day);
  return weekdayOf(day) >= SATURDAY
    ? [weekStart, addDays(weekStart, 7)]
    : [weekStart];
}
