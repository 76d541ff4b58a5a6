import {scriptFor, visitHasLapsed} from '../../rules/windDown';
import {WIND_DOWN_ID} from '../../variables/enums';
import {selectBreakIsActive} from '../session/selectors';
import {startBreak} from '../session/thunks';
import {changeSettings} from '../settings/thunks';
import {selectContext} from '../suggestion/selectors';

// Step 1 is a "visit", kept in settings so that it outlives a kill and leaves no record.

export const selectVisit = (state) => state.settings.windDownVisit;

export const chooseScript = (script) =>
  changeSettings({windDownVisit: {script, seenAt: Date.now()}});

export const leaveWindDown = () => changeSettings({windDownVisit: null});

/** Opens step 1, after onboarding or Feedback if either is up. A break under way is left alone. */
export const openWindDown = () => async (dispatch, getState) => {
  const state = getState();
  if (!selectBreakIsActive(state)) {
    await dispatch(
      chooseScript(
        selectVisit(state)?.script ??
          scriptFor(selectContext(state), state.settings.windDownScript),
      ),
    );
  }
};

/** As the user leaves or returns: closes a step 1 that has waited too long, else restarts its wait. */
export const reviewVisit = () => async (dispatch, getState) => {
  const visit = selectVisit(getState());
  if (visit) {
    const over =
      visitHasLapsed(visit, Date.now()) || selectBreakIsActive(getState());
    await dispatch(over ? leaveWindDown() : chooseScript(visit.script));
  }
};

export const startWindDown = (script) => async (dispatch, getState) => {
  if (!selectBreakIsActive(getState())) {
    await dispatch(changeSettings({windDownScript: script}));
    await dispatch(startBreak({actionId: WIND_DOWN_ID, minutes: 3}));
    await dispatch(leaveWindDown());
  }
};

/** Starts an offer. The wind-down begins at its first step. */
export const takeOffer = ({action, minutes}) =>
  action.id === WIND_DOWN_ID
    ? openWindDown()
    : startBreak({actionId: action.id, minutes});
