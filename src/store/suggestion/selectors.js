import {createSelector} from '@reduxjs/toolkit';
import {ACTIONS, findAction} from '../../content/catalogue';
import {findWaysOut, offerByName, rankOffers} from '../../rules/suggestion';
import {minutesAllowed} from '../../rules/tier';
import {FREE_MINUTES} from '../../variables/enums';
import {selectUnlocked} from '../billing/slice';

export const selectContext = (state) => state.suggestion.context;

/** This week's decisions, by action id. */
export const selectDecisions = (state) => state.suggestion.decisions;

// A long duration stays remembered after a refund.
const selectMinutes = (state) =>
  minutesAllowed(state.settings.minutes, selectUnlocked(state))
    ? state.settings.minutes
    : Math.max(...FREE_MINUTES);

export const selectWish = createSelector(
  [
    selectMinutes,
    (state) => state.settings.seated,
    (state) => state.settings.silence,
    selectContext,
    selectUnlocked,
    selectDecisions,
  ],
  (minutes, seated, silence, context, unlocked, decisions) => ({
    minutes,
    seated,
    silence,
    context,
    unlocked,
    decisions,
  }),
);

/** Everything that fits Now's inputs, best first. */
export const selectOffers = createSelector(
  [selectWish, (state) => state.suggestion.history],
  (wish, history) => rankOffers(ACTIONS, wish, history),
);

/** The offer on the card, or null when nothing fits. */
export const selectOffer = createSelector(
  [
    selectOffers,
    selectWish,
    (state) => state.suggestion.passedIds,
    (state) => state.suggestion.namedId,
  ],
  (offers, wish, passedIds, namedId) =>
    namedId
      ? offerByName(findAction(namedId), wish)
      : (offers.find(({action}) => !passedIds.includes(action.id)) ??
        offers[0] ??
        null),
);

export const selectWaysOut = createSelector([selectWish], (wish) =>
  findWaysOut(ACTIONS, wish),
);
