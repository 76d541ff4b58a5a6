import {EARLY_REASONS, FEELINGS, OUTCOMES} from '../variables/enums.js';

const FEWEST_FOR_HINT = 3;

const tally = (rows, field, values) =>
  values.map((value) => ({
    value,
    count: rows.filter((row) => row[field] === value).length,
  }));

/** @param {object[]} breaks finished sessions, each with the fields of its feedback */
export function summariseBreaks(breaks) {
  const count = breaks.length;
  const early = breaks.filter(({status}) => status === 'endedEarly');
  const completed = count - early.length;
  return {
    count,
    completed,
    endedEarly: early.length,
    completionRate: count > 0 ? completed / count : null,
    feelings: tally(breaks, 'feeling', FEELINGS),
    reasons: tally(early, 'earlyReason', EARLY_REASONS),
  };
}

/** A summary for each action, most taken first, then an empty one for any other of `alsoIds`. */
export const summariseActions = (breaks, alsoIds) =>
  [...new Set([...breaks.map(({actionId}) => actionId), ...alsoIds])]
    .map((actionId) => ({
      actionId,
      ...summariseBreaks(breaks.filter((each) => each.actionId === actionId)),
    }))
    .sort((a, b) => b.count - a.count || (a.actionId < b.actionId ? -1 : 1));

export const needsShortenHint = ({count, endedEarly}) =>
  count >= FEWEST_FOR_HINT && endedEarly > count / 2;

export const tallyOutcomes = (experiments) =>
  tally(experiments, 'outcome', OUTCOMES);

export const given = (counts) => counts.filter(({count}) => count > 0);
