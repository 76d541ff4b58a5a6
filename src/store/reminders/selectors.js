import {createSelector} from '@reduxjs/toolkit';
import {ACTIONS, findAction} from '../../content/catalogue';
import {addDays} from '../../rules/calendar';
import {firstAlarmAfter} from '../../rules/reminders/plan';
import {tierAllows} from '../../rules/tier';
import {room} from '../../services/notifications';
import {selectToday, selectZone} from '../app/slice';
import {selectUnlocked} from '../billing/slice';
import {selectWishes} from './slice';

const WARNING_DAYS = 28;

const isOpen = (action, unlocked) =>
  tierAllows(action, action.durationsMin[0], unlocked);

/** The reminders with their actions' titles. One is `locked` after a refund, or an import on the free tier. */
export const selectReminders = createSelector(
  [selectWishes, selectUnlocked],
  ({reminders}, unlocked) =>
    reminders
      .flatMap((reminder) => {
        const action = findAction(reminder.actionId);
        return action
          ? {
              ...reminder,
              title: action.title,
              locked: !isOpen(action, unlocked),
            }
          : [];
      })
      .sort((a, b) => (a.time + a.actionId < b.time + b.actionId ? -1 : 1)),
);

export const selectSendableWishes = createSelector(
  [selectWishes, selectReminders],
  (wishes, reminders) => ({
    ...wishes,
    reminders: reminders.filter(({locked}) => !locked),
  }),
);

export const selectReminderAfterToday = createSelector(
  [selectSendableWishes, selectToday, selectZone],
  firstAlarmAfter,
);

export const selectActionsWithoutReminder = createSelector(
  [selectWishes, selectUnlocked],
  ({reminders}, unlocked) =>
    ACTIONS.filter(
      (action) =>
        isOpen(action, unlocked) &&
        !reminders.some(({actionId}) => actionId === action.id),
    ),
);

/** The day, if it is near, from which some reminders need the app opened. Android refills by itself. */
export function selectRunOutDay(state) {
  const day = state.reminders.runOutDay;
  return room.repeats && day && day <= addDays(selectToday(state), WARNING_DAYS)
    ? day
    : null;
}
