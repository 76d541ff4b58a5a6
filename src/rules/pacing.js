/**
 * @typedef {object} PacedStep
 * @property {string} text
 * @property {number} startSec
 * @property {number} sec
 * @property {'left'|'right'} [side]
 * @property {{inSec: number, outSec: number}} [breath]
 * @property {string} [phase] one of WIND_DOWN_PHASES
 */

// Any longer, and a movement would turn into a hold.
const SLIGHT_STRETCH = 0.5;

const lengthSec = (slots) => slots.reduce((sum, {sec}) => sum + sec, 0);

/**
 * Fits a script to a duration, in whole seconds. Spare time stretches the steps
 * in proportion, until ordinary ones are half as long again. Lingering steps
 * take the rest, and the close takes whatever is still left.
 *
 * @param {import('../content/script.js').Block[]} script
 * @returns {PacedStep[]}
 */
export function pace(script, minutes) {
  const slots = script
    .filter(({fromMin = 0}) => fromMin <= minutes)
    .flatMap(({steps, stretches}) =>
      steps.map((step) => ({step, stretches, sec: step.sec})),
    );
  const spareSec = () => minutes * 60 - lengthSec(slots);
  const ordinary = slots.filter(({stretches}) => stretches === 'slightly');
  const lingering = slots.filter(({stretches}) => stretches === 'freely');

  // One factor for all, so that left and right stay equal.
  const stretch = Math.min(
    SLIGHT_STRETCH,
    spareSec() / lengthSec([...ordinary, ...lingering]),
  );
  ordinary.forEach((slot) => {
    slot.sec += Math.floor(slot.sec * stretch);
  });
  lingering.forEach((slot, index) => {
    const waitingSec = lengthSec(lingering.slice(index));
    slot.sec += Math.floor((slot.sec * spareSec()) / waitingSec);
  });
  slots[slots.length - 1].sec += spareSec();

  return slots.map(({step, sec}, index) => ({
    ...step,
    sec,
    startSec: lengthSec(slots.slice(0, index)),
  }));
}
