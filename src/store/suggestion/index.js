import {selectReady, selectToday} from '../app/slice';
import {changed, wrote} from '../events';
import {reducer} from './slice';
import {loadGrounds} from './thunks';

const recordsMoved = wrote('sessions', 'feedback', 'decisions');
const dayTurned = changed(selectToday);

export default {
  reducer,
  restore: loadGrounds,
  listen: (listen) =>
    listen({
      predicate: (action, state, before) =>
        selectReady(state) &&
        (recordsMoved(action) || dayTurned(action, state, before)),
      effect: (action, {dispatch}) => dispatch(loadGrounds()),
    }),
};
