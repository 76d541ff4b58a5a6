import {withdrawAll} from '../../services/notifications';
import {selectReady, selectZone} from '../app/slice';
import {selectUnlocked} from '../billing/slice';
import {appReturned, changed, dayTurned, wrote} from '../events';
import {replan, replanIfUsed} from './replan';
import {changeSchedule} from './scheduler';
import {reducer, selectDenied, selectNotificationsWork} from './slice';
import {loadWishes} from './thunks';

const groundsMoved = changed(
  selectNotificationsWork,
  selectUnlocked,
  selectZone,
);
const recordsMoved = wrote('reminders', 'planPauses', 'decisions');

export default {
  reducer,
  // Now says whether today's plan is paused.
  restore: loadWishes,
  resume: replanIfUsed,
  erase: () => () => changeSchedule(withdrawAll),
  listen(listen) {
    listen({
      // A corrected clock can turn the day back, to one whose pause was not loaded.
      predicate: (action, state, before) =>
        recordsMoved(action) || dayTurned(action, state, before),
      async effect(action, {dispatch}) {
        await dispatch(loadWishes());
        await dispatch(replanIfUsed());
      },
    });
    listen({
      predicate: (action, state, before) =>
        selectReady(state) &&
        (appReturned.match(action) || groundsMoved(action, state, before)),
      // A refusal on show in Settings may have been lifted meanwhile.
      effect: (action, {dispatch, getState}) =>
        dispatch(selectDenied(getState()) ? replan() : replanIfUsed()),
    });
  },
};
