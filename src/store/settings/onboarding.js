import {switchNotifications} from '../reminders/thunks';
import {changeSettings} from './thunks';

export const finishOnboarding =
  ({notifications}) =>
  async (dispatch) => {
    if (notifications) {
      await dispatch(switchNotifications(true));
    }
    await dispatch(changeSettings({disclaimerAccepted: true}));
  };
