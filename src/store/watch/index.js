import {createAction, isAnyOf} from '@reduxjs/toolkit';
import {isPaired, listenToWatch} from '../../services/watchLink';
import {selectReady} from '../app/slice';
import {appReturned, changed, wrote} from '../events';
import {generationStarted, linkNoted, reducer, selectWatch} from './slice';

const messageCame = createAction('watch/messageCame');
const reachChanged = createAction('watch/reachChanged');

const mayHaveMissedUs = isAnyOf(reachChanged, appReturned, generationStarted);
const plansMoved = wrote('planPauses', 'decisions', 'reminders');
const switched = changed(
  ({settings}) => settings.syncBreaks,
  ({settings}) => settings.syncFeelings,
  ({settings}) => settings.syncPlans,
);

// Sync, with zod, loads only once there is a watch to talk to.
const lazily = (choose) => () => async (dispatch) =>
  dispatch(choose(await import('./sync')));
const tellWatch = lazily((sync) => sync.tellWatch());
const answerWatch = lazily((sync) => sync.answerWatch());

export default {
  reducer,
  outlivesErasing: true,
  erase: () => async (dispatch) =>
    dispatch((await import('./erase')).startGeneration()),
  resume: () => (dispatch) => {
    listenToWatch({
      onMessage: () => dispatch(messageCame()),
      onReach: () => dispatch(reachChanged()),
    });
    dispatch(reachChanged());
  },
  listen(listen) {
    listen({
      predicate: (action, state) =>
        mayHaveMissedUs(action) && selectReady(state),
      async effect(action, {dispatch}) {
        const paired = await isPaired();
        dispatch(linkNoted({paired}));
        if (paired) {
          await dispatch(tellWatch());
        }
      },
    });
    listen({
      predicate: (action, state, before) =>
        selectWatch(state).paired &&
        (switched(action, state, before) ||
          (state.settings.syncPlans && plansMoved(action))),
      effect: (action, {dispatch}) => dispatch(tellWatch()),
    });
    listen({
      actionCreator: messageCame,
      effect: (action, {dispatch}) => dispatch(answerWatch()),
    });
  },
};
