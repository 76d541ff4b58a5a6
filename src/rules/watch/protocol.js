import {SCREEN_BREAK_ID, WIND_DOWN_ID} from '../../variables/enums.js';

// docs/watch.md describes the two messages: the phone's state and the watch's report.

export const MESSAGE_VERSION = 1;

/** The most records of each kind in one report. */
export const BATCH_SIZE = 50;

/** All that a watch can start: minutes by action id. */
export const WATCH_MINUTES = {[SCREEN_BREAK_ID]: 1, [WIND_DOWN_ID]: 3};

export const WATCH_FEELINGS = ['better', 'same', 'worse'];

/** Orders two of the phone's states. Positive when `a` is the later. */
export const compareStates = (a, b) =>
  a.generation - b.generation || a.stateAt - b.stateAt;
