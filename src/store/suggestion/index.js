import {dayTurned, wrote} from '../events';
import {reducer} from './slice';
import {loadGrounds} from './thunks';

const recordsMoved = wrote('sessions', 'feedback', 'decisions');

export default {
  reducer,
  restore: loadGrounds,
  listen: (listen) =>
    listen({
      predicate: (action, state, before) =>
        recordsMoved(action) || dayTurned(action, state, before),
      effect: (action, {dispatch}) => dispatch(loadGrounds()),
    }),
};
