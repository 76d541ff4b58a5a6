import pLimit from 'p-limit';
import {Failure} from '../../rules/failure';
import * as notifications from '../../services/notifications';
import {reminderSchedulerOn} from '../../services/reminderScheduler';

const inTurn = pLimit(1);

export const scheduler = reminderSchedulerOn(notifications);

/** Runs one change to the system's reminders at a time, so that an old plan cannot outlast a new one. */
export const changeSchedule = (work) =>
  inTurn(work).catch((cause) => {
    throw new Failure('reminders', 'schedule', {cause});
  });
