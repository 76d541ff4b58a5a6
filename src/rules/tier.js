import {FREE_MINUTES} from '../variables/enums.js';

export const minutesAllowed = (minutes, unlocked) =>
  unlocked || FREE_MINUTES.includes(minutes);

export const tierAllows = (action, minutes, unlocked) =>
  (unlocked || !action.premium) && minutesAllowed(minutes, unlocked);
