import {findAction} from '../../content/catalogue';
import {read} from '../../database/connection';
import {findDecisions} from '../../database/decisions';
import {countWorseFeelings} from '../../database/feedback';
import {findLastStarted} from '../../database/sessions';
import {weekStartOf} from '../../rules/calendar';
import {WIND_DOWN_ID} from '../../variables/enums';
import {RECENT_FEELINGS_MS} from '../../variables/limits';
import {SCREENS, TABS} from '../../variables/routes';
import {screenRequested, selectToday} from '../app/slice';
import {selectBreakIsActive} from '../session/selectors';
import {leaveWindDown, openWindDown} from '../windDown/thunks';
import {selectOffer, selectOffers} from './selectors';
import {actionNamed, groundsLoaded, walked} from './slice';

/** Loads the little that ranking needs, so that Suggest itself waits for nothing. */
export const loadGrounds = () => async (dispatch, getState) => {
  const [decisions, worseCounts, last] = await read((db) =>
    Promise.all([
      findDecisions(db, weekStartOf(selectToday(getState()))),
      countWorseFeelings(db, Date.now() - RECENT_FEELINGS_MS),
      findLastStarted(db),
    ]),
  );
  dispatch(
    groundsLoaded({
      decisions,
      history: {worseCounts, lastStartedId: last?.actionId ?? null},
    }),
  );
};

export const showAnother = () => (dispatch, getState) => {
  const state = getState();
  const passedIds = [
    ...state.suggestion.passedIds,
    selectOffer(state).action.id,
  ];
  const anyLeft = selectOffers(state).some(
    ({action}) => !passedIds.includes(action.id),
  );
  dispatch(walked(anyLeft ? {passedIds} : {wrapped: true}));
};

/** Shows one action ready to start, as a reminder asks. A break under way is left alone. */
export const openAction = (actionId) => async (dispatch, getState) => {
  if (actionId === WIND_DOWN_ID) {
    await dispatch(openWindDown());
  } else if (findAction(actionId) && !selectBreakIsActive(getState())) {
    dispatch(actionNamed(actionId));
    dispatch(screenRequested({name: SCREENS.tabs, params: {screen: TABS.now}}));
    await dispatch(leaveWindDown());
  }
};
