import {createSelector} from '@reduxjs/toolkit';
import {findAction} from '../../content/catalogue';
import {addDays, weekStartOf} from '../../rules/calendar';
import {summariseActions} from '../../rules/weekSummary';
import {selectToday} from '../app/slice';

export const selectThisWeekStart = createSelector([selectToday], weekStartOf);
export const selectWeek = (state) => state.review.week;
const selectDecided = (state) => state.review.decisions;

export const selectDecision = (state, actionId) =>
  selectDecided(state).current[actionId];

/** The last day on which an action's present decision holds. */
export function selectHoldsUntil(state, actionId) {
  const {current, next} = selectDecided(state);
  const weeks = next[actionId] === current[actionId] ? 2 : 1;
  return addDays(selectThisWeekStart(state), 7 * weeks - 1);
}

/** This week also lists actions that were only decided on, so that a pause can be lifted. */
export const selectActionSummaries = createSelector(
  [selectWeek, selectThisWeekStart, selectDecided],
  ({weekStart, breaks}, thisWeekStart, {current}) =>
    summariseActions(
      breaks,
      weekStart === thisWeekStart
        ? Object.keys(current).filter(findAction)
        : [],
    ),
);

/** Last week's Shorten and Pause decisions that have lapsed, as `[actionId, decision]`. */
export const selectRenewable = createSelector(
  [selectDecided],
  ({last, current}) =>
    Object.entries(last).filter(
      ([actionId, decision]) =>
        decision !== 'keep' && findAction(actionId) && !current[actionId],
    ),
);
