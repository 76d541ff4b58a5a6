import pLimit from 'p-limit';
import {Failure} from '../../rules/failure';
import {loopOf} from '../../rules/soundscape';
import {hasten, post, withdraw} from '../../services/notifications';
import {t} from '../../translations';
import {selectForeground} from '../app/slice';
import {selectUnlocked} from '../billing/slice';
import {selectSession} from '../session/selectors';
import {selectEndAlert} from './selectors';

const ID = 'break end';
const inTurn = pLimit(1);

const changeAlert = (work) =>
  inTurn(work).catch((cause) => {
    throw new Failure('reminders', 'endAlert', {cause});
  });

function messageFor(state) {
  const session = selectSession(state);
  // A break that plays on behind a locked screen ends on the app's own chime.
  const quiet =
    session.guidance === 'silent' || loopOf(session, selectUnlocked(state));
  return {
    id: ID,
    channel: quiet ? 'quietBreakEnd' : 'breakEnd',
    title: t('reminders.ended.title'),
    body: t('reminders.ended.body'),
  };
}

export const updateEndAlert = () => (dispatch, getState) =>
  changeAlert(async () => {
    const atMs = selectEndAlert(getState());
    if (atMs === null) {
      await withdraw([ID]);
    } else if (atMs !== 'passed') {
      await post({...messageFor(getState()), atMs});
    }
  });

/** An inexact alarm can be minutes late, so the app marks the end itself if it is awake for it. */
export const hastenEndAlert = () => (dispatch, getState) =>
  changeAlert(async () => {
    if (selectEndAlert(getState()) && !getState().reminders.exact) {
      await hasten(messageFor(getState()));
    }
  });

/** After a kill, the return that cancels the alert is a launch. */
export const clearLeftoverAlert = () => async (dispatch, getState) => {
  if (getState().settings.notificationsOn && selectForeground(getState())) {
    await dispatch(updateEndAlert());
  }
};
