import {SCREENS} from '../../variables/routes';
import {selectBreakIsActive, selectSession} from '../session/selectors';
import {selectVisit} from '../windDown/thunks';

/** The screen that the state holds open over the tabs, or null. Nothing navigates past it. */
export function selectFlowScreen(state) {
  if (!state.settings.disclaimerAccepted) {
    return SCREENS.onboarding;
  }
  if (selectSession(state)) {
    return selectBreakIsActive(state) ? SCREENS.player : SCREENS.feedback;
  }
  return selectVisit(state) ? SCREENS.windDown : null;
}
