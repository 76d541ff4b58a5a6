import {endsAtMs} from '../../rules/sessionClock';
import {selectForeground} from '../app/slice';
import {selectNotificationsWork} from '../reminders/slice';
import {selectBreakIsRunning, selectSession} from '../session/selectors';

/** An audible break keeps the app alive behind a locked screen, and ends on the app's own chime. */
export const isAudible = ({guidance, sound}) =>
  guidance === 'voice' || (guidance === 'text' && sound !== 'none');

export const selectPlaysAloud = (state) =>
  selectBreakIsRunning(state) && isAudible(selectSession(state));

/** When a notification should mark the end, `passed` once it has come, or null if none is wanted. */
export function selectEndAlert(state) {
  const session = selectSession(state);
  if (selectForeground(state) || !selectNotificationsWork(state)) {
    return null;
  }
  if (session?.status === 'completed') {
    return 'passed';
  }
  return selectBreakIsRunning(state) ? endsAtMs(session) : null;
}
