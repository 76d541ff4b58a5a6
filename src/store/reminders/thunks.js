import {read} from '../../database/connection';
import {findReminderWishes} from '../../database/reminderWishes';
import {
  openPermissionSettings,
  openTimingSettings,
  requestPermission,
  timingIsExact,
} from '../../services/notifications';
import {selectToday} from '../app/slice';
import {changeSettings} from '../settings/thunks';
import {scheduler} from './scheduler';
import {accessRead, selectDenied, wishesLoaded} from './slice';

export const loadWishes = () => async (dispatch, getState) => {
  const today = selectToday(getState());
  const wishes = await read((db) => findReminderWishes(db, today));
  dispatch(wishesLoaded({wishes}));
};

/** Asks the system what it allows now. It shows the user no prompt. */
export const readAccess = () => async (dispatch, getState) => {
  const [permission, exact] = await Promise.all([
    scheduler.permissionState(getState().settings.notificationsAsked),
    timingIsExact(),
  ]);
  dispatch(accessRead({permission, exact}));
};

/** A refusal leaves the setting on, so that allowing it in system settings is all that remains to do. */
export const switchNotifications = (on) => async (dispatch, getState) => {
  if (!on) {
    await dispatch(changeSettings({notificationsOn: false}));
    return;
  }
  await (selectDenied(getState())
    ? openPermissionSettings()
    : requestPermission());
  await dispatch(
    changeSettings({notificationsOn: true, notificationsAsked: true}),
  );
  await dispatch(readAccess());
};

export const askForExactAlarms = () => () => openTimingSettings();
