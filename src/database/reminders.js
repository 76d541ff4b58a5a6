import {putRow} from './rows';

/**
 * @typedef {object} Reminder
 * @property {string} actionId an action has at most one
 * @property {boolean} enabled
 * @property {string} time on the wall clock, HH:mm
 * @property {number[]} weekdays Monday is 1 and Sunday is 7
 * @property {number} updatedAt
 */

export const saveReminder = (db, reminder) =>
  putRow(db, 'reminders', {
    actionId: reminder.actionId,
    enabled: Number(reminder.enabled),
    time: reminder.time,
    weekdays: JSON.stringify(reminder.weekdays),
    updatedAt: reminder.updatedAt,
  });

export const deleteReminder = (db, actionId) =>
  db.runAsync('DELETE FROM reminders WHERE actionId = ?', [actionId]);

/** @returns {Promise<Reminder[]>} earliest in the day first */
export async function findReminders(db) {
  const rows = await db.getAllAsync(
    'SELECT * FROM reminders ORDER BY time, actionId',
  );
  return rows.map((row) => ({
    ...row,
    enabled: Boolean(row.enabled),
    weekdays: JSON.parse(row.weekdays),
  }));
}
