import {ALL_MINUTES} from '../variables/enums.js';
import {tierAllows} from './tier.js';

/**
 * @typedef {object} Wish what the user asks for, and may have
 * @property {number} minutes
 * @property {boolean} seated
 * @property {boolean} silence
 * @property {?string} context
 * @property {boolean} unlocked
 * @property {Object<string, 'keep'|'shorten'|'pause'>} decisions this week's, by action
 *
 * @typedef {object} Offer
 * @property {import('../content/script.js').Action} action
 * @property {number} minutes
 * @property {?('nearest'|'decided')} shorter why it is shorter than asked
 */

const qualifies = (action, wish, minutes) =>
  action.durationsMin.includes(minutes) &&
  (action.seated || !wish.seated) &&
  (action.silentOk || !wish.silence) &&
  tierAllows(action, minutes, wish.unlocked) &&
  wish.decisions[action.id] !== 'pause';

const longestUpTo = (limit, durations) =>
  durations.filter((minutes) => minutes <= limit).pop();

function offerAt(action, minutes, wish) {
  const shortened =
    wish.decisions[action.id] === 'shorten' &&
    longestUpTo(minutes - 1, action.durationsMin);
  return shortened
    ? {action, minutes: shortened, shorter: 'decided'}
    : {action, minutes, shorter: minutes < wish.minutes ? 'nearest' : null};
}

/**
 * What passes the filter, in catalogue order: at the minutes asked for, else
 * at the nearest shorter duration that has anything.
 *
 * @returns {Offer[]}
 */
export function filterOffers(actions, wish) {
  const passing = (minutes) =>
    actions.filter((action) => qualifies(action, wish, minutes));
  const minutes = longestUpTo(
    wish.minutes,
    ALL_MINUTES.filter((each) => passing(each).length > 0),
  );
  return passing(minutes).map((action) => offerAt(action, minutes, wish));
}

/**
 * Orders by context match, then fewest recent "worse" feelings, then catalogue
 * order beginning after the action last started.
 *
 * @param {{worseCounts: Object<string, number>, lastStartedId: ?string}} history
 */
export function rankOffers(actions, wish, {worseCounts, lastStartedId}) {
  const turn = actions.findIndex(({id}) => id === lastStartedId) + 1;
  const misses = ({action}) => Number(!action.contexts.includes(wish.context));
  const worse = ({action}) => worseCounts[action.id] ?? 0;
  return filterOffers([...actions.slice(turn), ...actions.slice(0, turn)], wish)
    .map((offer, place) => ({offer, place}))
    .sort(
      (a, b) =>
        misses(a.offer) - misses(b.offer) ||
        worse(a.offer) - worse(b.offer) ||
        a.place - b.place,
    )
    .map(({offer}) => offer);
}

/** Which rule of the order best explains why an action is on the card. */
export function reasonFor(action, {context}, {lastStartedId}) {
  if (action.contexts.includes(context)) {
    return 'context';
  }
  return lastStartedId && lastStartedId !== action.id ? 'turn' : 'fit';
}

/** An action asked for by name, at its duration closest to the user's minutes. */
export function offerByName(action, wish) {
  const minutes =
    longestUpTo(wish.minutes, action.durationsMin) ?? action.durationsMin[0];
  return offerAt(action, minutes, {...wish, minutes});
}

/**
 * When nothing passes the filter: the settings that would each let something
 * through if switched off, and a paused action that would fit.
 */
export function findWaysOut(actions, wish) {
  const offersWith = (change) => filterOffers(actions, {...wish, ...change});
  return {
    settings: ['seated', 'silence'].filter(
      (name) => offersWith({[name]: false}).length > 0,
    ),
    pausedAction: offersWith({decisions: {}})[0]?.action ?? null,
  };
}

/** What Shorten names for an action with one duration: a shorter one of its kind. */
export function shorterOfKind(actions, action, wish) {
  if (action.durationsMin.length > 1) {
    return null;
  }
  const kin = actions.filter(({kind}) => kind === action.kind);
  const shorter = {
    ...wish,
    minutes: action.durationsMin[0] - 1,
    context: action.contexts[0],
  };
  return rankOffers(kin, shorter, {worseCounts: {}})[0] ?? null;
}
