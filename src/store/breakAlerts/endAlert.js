import pLimit from 'p-limit';
import {Failure} from '../../rules/failure';
import {hasten, post, withdraw} from '../../services/notifications';
import {t} from '../../translations';
import {selectForeground} from '../app/slice';
import {selectSession} from '../session/selectors';
import {isAudible, selectEndAlert} from './selectors';

const ID = 'break end';
const inTurn = pLimit(1);

const changeAlert = (work) =>
  inTurn(work).catch((cause) => {
    throw new Failure('reminders', 'endAlert', {cause});
  });

const messageFor = (session) => ({
  id: ID,
  channel:
    session.guidance === 'silent' || isAudible(session)
      ? 'quietBreakEnd'
      : 'breakEnd',
  title: t('reminders.ended.title'),
  body: t('reminders.ended.body'),
});

export const updateEndAlert = () => (dispatch, getState) =>
  changeAlert(async () => {
    const atMs = selectEndAlert(getState());
    if (atMs === null) {
      await withdraw([ID]);
    } else if (atMs !== 'passed') {
      await post({...messageFor(selectSession(getState())), atMs});
    }
  });

/** An inexact alarm can be minutes late, so the app marks the end itself if it is awake for it. */
export const hastenEndAlert = (session) => (dispatch, getState) =>
  changeAlert(async () => {
    if (selectEndAlert(getState()) && !getState().reminders.exact) {
      await hasten(messageFor(session));
    }
  });

/** After a kill, the return that cancels the alert is a launch. */
export const clearLeftoverAlert = () => async (dispatch, getState) => {
  if (getState().settings.notificationsOn && selectForeground(getState())) {
    await dispatch(updateEndAlert());
  }
};
