import {endsAtMs} from '../../rules/sessionClock';
import {selectForeground} from '../app/slice';
import {selectNotificationsWork} from '../reminders/slice';
import {selectBreakIsRunning, selectSession} from '../session/selectors';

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
