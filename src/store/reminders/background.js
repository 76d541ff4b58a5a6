import {explain} from '../../rules/failure';
import {watchNotifications} from '../../services/notifications';
import {noticeRaised, selectReady} from '../app/slice';
import {setForeground} from '../app/thunks';
import {startUp} from '../startUp';
import {openAction} from '../suggestion/thunks';
import {replan} from './replan';

const answer =
  ({actionId, tapped, visible}) =>
  async (dispatch, getState) => {
    // With no screen up, nothing else tells the store that it is out of sight.
    dispatch(setForeground(visible));
    await dispatch(startUp());
    if (selectReady(getState())) {
      await dispatch(tapped ? openAction(actionId) : replan());
    }
  };

/** Opens a tapped reminder's action, and refills the schedule after each delivery. */
export const registerBackgroundWork = ({dispatch}) =>
  watchNotifications(async (event) => {
    if (event.channel === 'reminders') {
      await dispatch(answer(event)).catch((error) =>
        dispatch(noticeRaised(explain(error))),
      );
    }
  });
