import {soundscape} from '../../rules/soundscape';
import {isRingerOff, prepareForSpeech} from '../../services/sound';
import {fadeTo} from '../../services/sound/mixer';
import {breakRanOut, changed} from '../events';
import {selectSpeaking} from '../session/selectors';
import {selectSoundFacts} from './selectors';
import {endNoted, reducer} from './slice';
import {followHeadphones} from './thunks';

function followSoundscape(listen) {
  let timer;

  function play(getState) {
    const next = soundscape(selectSoundFacts(getState()), Date.now());
    fadeTo(next);
    clearTimeout(timer);
    if (next.holdsMs) {
      timer = setTimeout(() => play(getState), next.holdsMs);
    }
  }

  listen({
    predicate: changed(selectSoundFacts),
    effect: (action, {getState}) => play(getState),
  });
}

export default {
  reducer,
  resume: followHeadphones,
  listen(listen) {
    followSoundscape(listen);
    listen({
      actionCreator: breakRanOut,
      effect: (action, {dispatch}) =>
        dispatch(endNoted({atMs: Date.now(), ringerOff: isRingerOff()})),
    });
    listen({
      predicate: (action, state, before) =>
        selectSpeaking(state) && !selectSpeaking(before),
      effect: () => prepareForSpeech(),
    });
  },
};
