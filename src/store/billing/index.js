import {appReturned} from '../events';
import {reducer} from './slice';
import {checkStanding, followStanding, readReceipt} from './thunks';

export default {
  reducer,
  restore: readReceipt,
  resume: followStanding,
  listen: (listen) =>
    listen({
      actionCreator: appReturned,
      effect: (action, {dispatch}) => dispatch(checkStanding()),
    }),
  outlivesErasing: true,
};
