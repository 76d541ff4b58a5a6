import {scriptFor, visitHasLapsed} from '../../rules/windDown';
import {WIND_DOWN_ID} from '../../variables/enums';
import {selectForeground} from '../app/slice';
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

export const restartWait = () => async (dispatch, getState) => {
  const visit = selectVisit(getState());
  if (visit) {
    await dispatch(chooseScript(visit.script));
  }
};

/** As the user comes back: closes a step 1 that has waited too long. */
export const reviewVisit = () => async (dispatch, getState) => {
  const state = getState();
  const visit = selectVisit(state);
  if (visit && selectForeground(state)) {
    const over =
      visitHasLapsed(visit, Date.now()) || selectBreakIsActive(state);
    await dispatch(over ? leaveWindDown() : restartWait());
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
