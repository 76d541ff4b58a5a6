import {pulsesBetween} from '../../rules/cues';
import {explain} from '../../rules/failure';
import {pulse} from '../../services/haptics';
import {announce} from '../../services/screenReader';
import {hush, say} from '../../services/speech';
import {selectCue, selectPlan, selectSession, selectStep} from './selectors';
import {clockFailed, speakingChanged} from './slice';
import {goOnWithoutVoice} from './thunks';

export const givePulses = (names) => (dispatch, getState) => {
  if (names.length > 0 && getState().settings.hapticsOn) {
    pulse(names);
  }
};

export const fallQuiet = () => (dispatch) => {
  hush();
  dispatch(speakingChanged(false));
};

const speak = (text) => (dispatch) => {
  dispatch(speakingChanged(true));
  say(text, {
    onDone: () => dispatch(speakingChanged(false)),
    onUnavailable: () =>
      dispatch(goOnWithoutVoice()).catch((error) =>
        dispatch(clockFailed(explain(error))),
      ),
  });
};

/**
 * Signals where a running break stands, given what was last signalled, and
 * returns that for next time. Only the present cue is ever given, so missed
 * ones cannot come in a burst.
 */
export const guide = (last) => (dispatch, getState) => {
  const state = getState();
  const {guidance} = selectSession(state);
  const {text} = selectStep(state);
  const cue = selectCue(state);
  const newStep = cue.stepIndex !== last?.cue.stepIndex;
  const newMode = guidance !== last?.guidance;

  dispatch(givePulses(pulsesBetween(selectPlan(state), last?.cue, cue)));
  if (guidance === 'voice' && (newStep || newMode)) {
    dispatch(speak(text));
  } else if (newMode) {
    dispatch(fallQuiet());
  }
  if (guidance !== 'voice' && newStep) {
    announce(text);
  }
  return {cue, guidance};
};
