import {write} from '../../database/connection';
import {
  deleteReminder,
  findReminders,
  saveReminder,
} from '../../database/reminders';
import {checkReminder} from '../../rules/reminders/limits';
import {recordsChanged} from '../events';
import {changeSchedule, scheduler} from './scheduler';
import {reminderStored} from './slice';

export const setReminder =
  ({actionId, enabled, time, weekdays}) =>
  async (dispatch) => {
    const reminder = {actionId, enabled, time, weekdays, updatedAt: Date.now()};
    await write(async (db) => {
      checkReminder(reminder, await findReminders(db));
      await saveReminder(db, reminder);
    });
    dispatch(reminderStored(reminder));
    dispatch(recordsChanged(['reminders']));
  };

export const removeReminder = (actionId) => async (dispatch) => {
  await write((db) => deleteReminder(db, actionId));
  dispatch(recordsChanged(['reminders']));
  await changeSchedule(() => scheduler.cancel(actionId));
};
