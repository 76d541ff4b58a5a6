import {keepScreenAwake} from '../../services/screenWake';
import {selectForeground} from '../app/slice';
import {changed} from '../events';
import {runClock} from './clock';
import {signalTheEnd} from './endSignal';
import {selectBreakIsRunning} from './selectors';
import {reducer} from './slice';
import {recoverSession} from './thunks';

// A browser drops the wake lock when the page is hidden, so it is taken again on return.
const selectStayAwake = (state) =>
  selectBreakIsRunning(state) && selectForeground(state);

export default {
  reducer,
  restore: recoverSession,
  listen(listen) {
    runClock(listen);
    signalTheEnd(listen);
    listen({
      predicate: changed(selectStayAwake),
      effect: (action, {getState}) =>
        keepScreenAwake(selectStayAwake(getState())),
    });
  },
};
