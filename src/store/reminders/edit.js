import {write} from '../../database/connection';
import {
  deleteReminder,
  findReminders,
  saveReminder,
} from '../../database/reminders';
import {checkReminder} from '../../rules/reminders/limits';
import {recordsChanged} from '../events';
import {changeSchedule, scheduler} from './scheduler';

export const setReminder = (reminder) => async (dispatch) => {
  await write(async (db) => {
    checkReminder(reminder, await findReminders(db));
    await saveReminder(db, {...reminder, updatedAt: Date.now()});
  });
  dispatch(recordsChanged(['reminders']));
};

export const removeReminder = (actionId) => async (dispatch) => {
  await write((db) => deleteReminder(db, actionId));
  dispatch(recordsChanged(['reminders']));
  await changeSchedule(() => scheduler.cancel(actionId));
};
