import {changeSettings} from '../settings/thunks';

export const switchNotifications = (notificationsOn) =>
  changeSettings({notificationsOn});

export const replanReminders = () => async () => {};
