import {WIND_DOWN_SCRIPTS} from '../variables/enums.js';
import {WIND_DOWN_WAIT_MS} from '../variables/limits.js';

/** The context chip picks the script. With no chip, the one last used stays. */
export function scriptFor(context, lastUsed) {
  if (!context) {
    return lastUsed;
  }
  if (WIND_DOWN_SCRIPTS.includes(context)) {
    return context;
  }
  return context === 'beforeBed' ? 'lateWork' : 'dayEnd';
}

export const visitHasLapsed = (visit, nowMs) =>
  Math.abs(nowMs - visit.seenAt) >= WIND_DOWN_WAIT_MS;
