import {WIND_DOWN_PHASES} from '../variables/enums.js';

/**
 * The stretch of a break between one signal and the next: a step, or half a breath.
 *
 * @typedef {object} Cue
 * @property {number} stepIndex
 * @property {?('in'|'out')} breath
 * @property {number} startSec
 * @property {number} endSec when the next cue, or the end, is due
 */

/** @returns {Cue} */
export function cueAt(plan, elapsedSec) {
  const last = plan[plan.length - 1];
  const atSec = Math.min(elapsedSec, last.startSec + last.sec - 1);
  const stepIndex = plan.findIndex((step) => atSec < step.startSec + step.sec);
  const {startSec, sec, breath} = plan[stepIndex];
  if (!breath) {
    return {stepIndex, breath: null, startSec, endSec: startSec + sec};
  }
  const inAt = atSec - ((atSec - startSec) % (breath.inSec + breath.outSec));
  const outAt = inAt + breath.inSec;
  return atSec < outAt
    ? {stepIndex, breath: 'in', startSec: inAt, endSec: outAt}
    : {
        stepIndex,
        breath: 'out',
        startSec: outAt,
        endSec: outAt + breath.outSec,
      };
}

function stepPulse(step, stepBefore) {
  return step.phase === stepBefore?.phase
    ? 'step'
    : `phase${WIND_DOWN_PHASES.indexOf(step.phase) + 1}`;
}

/** The haptic patterns, in order, that mark the move from one cue to another. */
export function pulsesBetween(plan, before, cue) {
  const pulses = [];
  if (cue.stepIndex !== before?.stepIndex) {
    pulses.push(stepPulse(plan[cue.stepIndex], plan[before?.stepIndex]));
  }
  if (cue.breath && cue.startSec !== before?.startSec) {
    pulses.push(cue.breath);
  }
  return pulses;
}
