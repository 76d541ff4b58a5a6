import {TEXT_LIMITS} from '../variables/limits.js';
import {fitsLimit} from './text.js';

/**
 * @typedef {object} Experiment
 * @property {string} id
 * @property {string} barrier in words, a preset's or the user's own
 * @property {string} concern
 * @property {?string} prediction
 * @property {?('changed'|'noChange'|'unclear')} outcome counts once the state is `observed`
 * @property {?string} observation
 * @property {?string} sessionId
 * @property {'draft'|'running'|'observed'|'skippedReflection'} state
 * @property {number} createdAt
 * @property {number} updatedAt
 */

/** What the user writes before the break, a step each. */
export const REFLECTIONS = ['barrier', 'concern', 'prediction'];
export const STEPS = [...REFLECTIONS, 'break', 'observation'];

/** @returns {Experiment} */
export const blankExperiment = (id, nowMs) => ({
  id,
  barrier: '',
  concern: '',
  prediction: null,
  outcome: null,
  observation: null,
  sessionId: null,
  state: 'draft',
  createdAt: nowMs,
  updatedAt: nowMs,
});

export const isUnfinished = (experiment) =>
  ['draft', 'running'].includes(experiment?.state);

export const isWritten = (text) => Boolean(text?.trim());

export const overlongFields = (experiment) =>
  [...REFLECTIONS, 'observation'].filter(
    (field) => !fitsLimit(experiment[field] ?? '', TEXT_LIMITS[field]),
  );

/** What can be stored of `typed`: a field past its limit stays as it is in `stored`. */
export const fittingPart = (typed, stored) => ({
  ...typed,
  ...Object.fromEntries(
    overlongFields(typed).map((field) => [field, stored?.[field] ?? '']),
  ),
});

/** A draft opens at the last thing written, which may be half a sentence. */
export const stepToResume = (draft) =>
  REFLECTIONS.filter((field) => isWritten(draft[field])).pop() ?? STEPS[0];
