import {skipFeedback} from '../session/feedback';
import {selectSession} from '../session/selectors';
import {endBreakEarly} from '../session/thunks';
import {leaveWindDown} from '../windDown/thunks';
import {screenReached} from './slice';

/** Closes whatever holds a screen open, so that one that threw is not shown again. */
export const returnToNow = () => async (dispatch, getState) => {
  await dispatch(endBreakEarly());
  if (selectSession(getState())) {
    await dispatch(skipFeedback());
  }
  await dispatch(leaveWindDown());
  dispatch(screenReached());
};
