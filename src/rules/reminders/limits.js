import {Failure} from '../failure.js';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const WORKDAYS = [1, 2, 3, 4, 5];

/** A slot is one action on one weekday. */
export const MAX_SLOTS = 60;

/**
 * How many alarms each system may be given, and whether its weekly repeats
 * keep their wall-clock time. iOS holds 64 and Android 50. Two places stay
 * free: one for a break's end, one for the notice that reminders ran out.
 */
export const ROOM = {
  ios: {alarms: 62, repeats: true},
  android: {alarms: 48, repeats: false},
};

const countSlots = (reminders) =>
  reminders.filter(({enabled}) => enabled).flatMap(({weekdays}) => weekdays)
    .length;

/** Throws unless `reminder` may join those `stored`, in place of any for its action. */
export function checkReminder(reminder, stored) {
  if (!/^([01]\d|2[0-3]):[0-5]\d$/.test(reminder.time)) {
    throw new Failure('reminders', 'time');
  }
  if (reminder.weekdays.length === 0) {
    throw new Failure('reminders', 'weekdays');
  }
  const wanted = countSlots([
    reminder,
    ...stored.filter(({actionId}) => actionId !== reminder.actionId),
  ]);
  // An import can leave more than the limit, and cutting down must stay possible.
  if (wanted > Math.max(MAX_SLOTS, countSlots(stored))) {
    throw new Failure('reminders', 'tooMany', {
      values: {wanted, limit: MAX_SLOTS},
    });
  }
}
