import {read} from '../../database/connection';
import {findDecisions} from '../../database/decisions';
import {findFinishedBreaks, findOutcomes} from '../../database/week';
import {addDays} from '../../rules/calendar';
import {decide} from '../suggestion/decisions';
import {selectRenewable, selectThisWeekStart} from './selectors';
import {weekLoaded} from './slice';

export const loadWeek = (weekStart) => async (dispatch, getState) => {
  const sunday = addDays(weekStart, 6);
  const mondays = [-7, 0, 7].map((days) =>
    addDays(selectThisWeekStart(getState()), days),
  );
  const [breaks, experiments, last, current, next] = await read((db) =>
    Promise.all([
      findFinishedBreaks(db, weekStart, sunday),
      findOutcomes(db, weekStart, sunday),
      ...mondays.map((monday) => findDecisions(db, monday)),
    ]),
  );
  dispatch(
    weekLoaded({
      week: {weekStart, breaks, experiments},
      decisions: {last, current, next},
    }),
  );
};

export const renewDecisions = () => (dispatch, getState) =>
  dispatch(decide(Object.fromEntries(selectRenewable(getState()))));
