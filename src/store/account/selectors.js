import {createSelector} from '@reduxjs/toolkit';
import {ACTIONS} from '../../content/catalogue';
import {draftPayload} from '../../rules/aiRequest';
import {filterOffers} from '../../rules/suggestion';
import {selectOffer, selectWish} from '../suggestion/selectors';
import {selectAccount} from './slice';

const ANSWERED_LOCALLY = ['timeout', 'unreachable', 'unusable'];

// Not Now's order, which would tell the server about feelings and history.
const selectFitting = createSelector([selectWish], (wish) =>
  filterOffers(ACTIONS, wish),
);

export const selectPayload = createSelector(
  [(state) => selectAccount(state).question, selectFitting],
  (question, offers) =>
    draftPayload(
      question,
      offers.map(({action}) => action),
    ),
);

/** The server's choice for as long as it fits Now's inputs, or the local suggestion in its place. */
export function selectResultOffer(state) {
  const {answer, failure} = selectAccount(state);
  return ANSWERED_LOCALLY.includes(failure)
    ? selectOffer(state)
    : selectFitting(state).find(({action}) => action.id === answer?.actionId);
}
