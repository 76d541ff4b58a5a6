import {DAY_MS} from '../../variables/limits.js';
import {addDays, localDayOf, momentIn} from '../calendar.js';
import {MAX_SLOTS} from './limits.js';
import {alarmOf, slotsOf} from './slots.js';

/**
 * @typedef {object} Alarm
 * @property {string} id the same in every plan, so that it overwrites itself
 * @property {string} actionId
 * @property {string} day the local day on which it is next due
 * @property {string} time
 * @property {number} atMs
 * @property {boolean} weekly the system repeats it
 * @property {boolean} shifted its time is skipped or repeated that day
 */

// How far ahead a weekly repeat is checked against daylight saving.
const WEEKS_AHEAD = [0, 1, 2, 3, 4, 5];

const byTime = (a, b) => a.atMs - b.atMs;

/** The weeks ahead, each taken with a few days' margin, in which the clocks change. */
function findChangeWeeks({nowMs, zone}) {
  const offsetIn = (days) => momentIn(nowMs + days * DAY_MS, zone).offset;
  return WEEKS_AHEAD.filter(
    (week) => offsetIn(7 * week - 3) !== offsetIn(7 * week + 7),
  );
}

/** The slot as a weekly repeat, or null if it has a coming day that a repeat would get wrong. */
function asRepeat(slot, {nowMs, zone}, changeWeeks) {
  const first = alarmOf(slot, 0, zone);
  const next = first.atMs > nowMs ? first : alarmOf(slot, 1, zone);
  const interrupted =
    slot.hiddenDays.some((day) => day >= next.day) ||
    changeWeeks.some((week) => alarmOf(slot, week, zone).shifted);
  return interrupted
    ? null
    : {...next, id: `${slot.actionId} weekly ${slot.weekday}`, weekly: true};
}

const wantedInWeek = (slots, week, zone) =>
  slots.flatMap((slot) => {
    const alarm = alarmOf(slot, week, zone);
    return slot.hiddenDays.includes(alarm.day) ? [] : alarm;
  });

function earliest(count, slots, {nowMs, zone}) {
  const alarms = [];
  for (let week = 0; slots.length > 0 && alarms.length < count; week++) {
    alarms.push(
      ...wantedInWeek(slots, week, zone).filter(({atMs}) => atMs > nowMs),
    );
  }
  return alarms.sort(byTime).slice(0, count);
}

/** The first reminder on any later day, or null. */
export const firstAlarmAfter = (wishes, day, zone) =>
  earliest(1, slotsOf(wishes, addDays(day, 1)), {nowMs: 0, zone})[0] ?? null;

/**
 * Decides all that the system should hold.
 *
 * @param {object} wishes
 * @param {import('../../database/reminders.js').Reminder[]} wishes.reminders
 * @param {string[]} wishes.pausedDays
 * @param {{actionId: string, weekStart: string}[]} wishes.pausedWeeks
 * @param {{nowMs: number, zone: string}} now
 * @param {{alarms: number, repeats: boolean}} room
 * @returns {{alarms: Alarm[], lateIds: string[], firstLeftOut: ?Alarm}} `alarms`
 *   are earliest first. `lateIds` are due already, and stay if the system still holds them.
 */
export function planReminders(wishes, now, room) {
  const {nowMs, zone} = now;
  const today = localDayOf(nowMs, zone);
  const slots = slotsOf(wishes, addDays(today, -1));

  const mayRepeat = room.repeats && slots.length <= MAX_SLOTS;
  const changeWeeks = findChangeWeeks(now);
  const repeats = slots.map(
    (slot) => mayRepeat && asRepeat(slot, now, changeWeeks),
  );
  const weekly = repeats.filter(Boolean);
  const datedSlots = slots.filter((_, index) => !repeats[index]);
  const dated = earliest(room.alarms - weekly.length + 1, datedSlots, now);
  const firstLeftOut = dated.pop() ?? null;

  const late = wishes.pausedDays.includes(today)
    ? []
    : wantedInWeek(
        datedSlots.filter(({firstDay}) => firstDay <= today),
        0,
        zone,
      ).filter(({atMs}) => atMs <= nowMs);

  return {
    alarms: [...weekly, ...dated].sort(byTime),
    lateIds: late.map(({id}) => id),
    firstLeftOut,
  };
}
