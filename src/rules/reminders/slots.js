import {DateTime} from 'luxon';
import {addDays, weekdayOf} from '../calendar.js';

/**
 * One action on one weekday.
 *
 * @typedef {object} Slot
 * @property {string} actionId
 * @property {string} time
 * @property {number} weekday
 * @property {string} firstDay
 * @property {string[]} hiddenDays the days on which a pause silences it
 */

/** @returns {Slot[]} each with its first day in the seven from `fromDay` */
export const slotsOf = ({reminders, pausedDays, pausedWeeks}, fromDay) =>
  Array.from({length: 7}, (_, index) => addDays(fromDay, index)).flatMap(
    (firstDay) => {
      const weekday = weekdayOf(firstDay);
      return reminders
        .filter(({enabled, weekdays}) => enabled && weekdays.includes(weekday))
        .map(({actionId, time}) => ({
          actionId,
          time,
          weekday,
          firstDay,
          hiddenDays: [
            ...pausedDays.filter((day) => weekdayOf(day) === weekday),
            ...pausedWeeks
              .filter((week) => week.actionId === actionId)
              .map(({weekStart}) => addDays(weekStart, weekday - 1)),
          ],
        }));
    },
  );

/**
 * A slot's alarm some weeks after its first day. A time that daylight saving
 * skips moves on by the gap, and one that it repeats is taken the first time
 * round. Either is `shifted`.
 *
 * @returns {import('./plan.js').Alarm}
 */
export function alarmOf({actionId, time, firstDay}, weeksOn, zone) {
  const day = addDays(firstDay, 7 * weeksOn);
  const [moment, again] = DateTime.fromISO(`${day}T${time}`, {
    zone,
  }).getPossibleOffsets();
  return {
    id: `${actionId} ${day} ${time}`,
    actionId,
    day,
    time,
    atMs: moment.toMillis(),
    weekly: false,
    shifted: Boolean(again) || !moment.toISOTime().startsWith(time),
  };
}
