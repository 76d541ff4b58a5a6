import {addDays, weekStartOf} from '../rules/calendar';
import {findPlanPauses} from './planPauses';
import {findReminders} from './reminders';

/** The records that a plan of reminders is made from. Yesterday counts, as its alarms may be late. */
export async function findReminderWishes(db, today) {
  const yesterday = addDays(today, -1);
  const [reminders, pauses, pausedWeeks] = await Promise.all([
    findReminders(db),
    findPlanPauses(db, yesterday),
    db.getAllAsync(
      `SELECT actionId, weekStart FROM decisions WHERE weekStart >= ? AND decision = 'pause'`,
      [weekStartOf(yesterday)],
    ),
  ]);
  return {reminders, pausedDays: pauses.map(({date}) => date), pausedWeeks};
}
