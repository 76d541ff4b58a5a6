import {explain, Failure} from '../../rules/failure';
import {watchHeadphones} from '../../services/sound';
import {noticeRaised} from '../app/slice';
import {pauseBreak} from '../session/thunks';
import {selectAmbience, selectBreakIsAudible} from './selectors';

/** For when headphones come out: what was private must not go on aloud. */
export const pauseIfAudible = () => async (dispatch, getState) => {
  if (selectBreakIsAudible(getState())) {
    await dispatch(pauseBreak()).catch((error) =>
      dispatch(noticeRaised(explain(error))),
    );
  }
};

export const followHeadphones = () => (dispatch) => {
  watchHeadphones(() => dispatch(pauseIfAudible()));
};

/** Only a sound that the user asked for is worth disturbing a break about. */
export const reportSoundFailure = () => (dispatch, getState) => {
  if (selectAmbience(getState())) {
    dispatch(noticeRaised(explain(new Failure('sound', 'playback'))));
  }
};
