import {selectForeground} from '../app/slice';
import {changed} from '../events';
import {restartWait, reviewVisit} from './thunks';

export default {
  restore: reviewVisit,
  listen: (listen) =>
    listen({
      predicate: changed(selectForeground),
      effect: (action, {dispatch, getState}) =>
        dispatch(selectForeground(getState()) ? reviewVisit() : restartWait()),
    }),
};
