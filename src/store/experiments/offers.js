import {createSelector} from '@reduxjs/toolkit';
import {ACTIONS} from '../../content/catalogue';
import {rankOffers} from '../../rules/suggestion';
import {WIND_DOWN_ID} from '../../variables/enums';
import {selectWish} from '../suggestion/selectors';

// The wind-down closes the day, and an experiment needs a return to work to observe.
const TESTABLE = ACTIONS.filter(({id}) => id !== WIND_DOWN_ID);

/** The breaks that an experiment can run, in Now's order. */
export const selectExperimentOffers = createSelector(
  [selectWish, (state) => state.suggestion.history],
  (wish, history) => rankOffers(TESTABLE, wish, history),
);
