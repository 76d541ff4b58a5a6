import {compareStates} from './protocol.js';

/**
 * The little about sync that outlives "Delete all data".
 *
 * @typedef {object} Lineage
 * @property {number} generation the phone takes records of this one only
 * @property {number} heldThrough the latest `updatedAt` of any watch record ever stored here
 * @property {?{at: number, heldThrough: number}} erasure the last deletion. `at` is by the
 *   phone's clock. `heldThrough` is by the watch's own, so no skew can bring a record back.
 */

const FIRST = {generation: 1, heldThrough: 0, erasure: null};

/** @returns {Lineage} the first one, if the stored text is missing or damaged */
export function readLineage(text) {
  try {
    const {generation, heldThrough, erasure} = JSON.parse(text);
    const times = erasure === null ? [] : [erasure.at, erasure.heldThrough];
    return [generation, heldThrough, ...times].every(Number.isSafeInteger)
      ? {generation, heldThrough, erasure}
      : FIRST;
  } catch {
    return FIRST;
  }
}

export const afterHolding = (lineage, records) => ({
  ...lineage,
  heldThrough: Math.max(
    lineage.heldThrough,
    ...records.map(({updatedAt}) => updatedAt),
  ),
});

export const afterErasing = ({generation, heldThrough}, nowMs) => ({
  generation: generation + 1,
  heldThrough,
  erasure: {at: nowMs, heldThrough},
});

/** A watch that knew another phone, or an earlier install, may be ahead. It would ignore us. */
export function overtake(lineage, stateAt, reports) {
  const ahead = reports
    .filter((report) => compareStates(report, {...lineage, stateAt}) > 0)
    .map(({generation}) => generation + 1);
  return {...lineage, generation: Math.max(lineage.generation, ...ahead)};
}
