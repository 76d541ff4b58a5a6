import {selectForeground} from '../app/slice';
import {changed} from '../events';
import {reviewVisit} from './thunks';

export default {
  restore: reviewVisit,
  listen: (listen) =>
    listen({
      predicate: changed(selectForeground),
      effect: (action, {dispatch}) => dispatch(reviewVisit()),
    }),
};
