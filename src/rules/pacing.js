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

const stepsOf = (blocks) => blocks.flatMap((block) => block.steps);

const lengthSec = (blocks) =>
  stepsOf(blocks).reduce((sum, {sec}) => sum + sec, 0);

const stretchingSec = (blocks, how) =>
  lengthSec(blocks.filter(({stretches}) => stretches === how));

/** Shares time among the blocks that stretch in one way. Both steps of a pair gain the same. */
function share(spareSec, blocks, how) {
  let waitingSec = stretchingSec(blocks, how);
  return blocks.map((block) => {
    if (block.stretches !== how) {
      return block;
    }
    const [{sec}] = block.steps;
    const extraSec = Math.floor((sec * spareSec) / waitingSec);
    spareSec -= extraSec * block.steps.length;
    waitingSec -= sec * block.steps.length;
    const steps = block.steps.map((step) => ({...step, sec: sec + extraSec}));
    return {...block, steps};
  });
}

/**
 * Fits a script to a duration, in whole seconds. Spare time stretches the steps
 * in proportion, until ordinary ones are half as long again. Lingering steps
 * take the rest, and the close takes whatever is still left.
 *
 * @param {import('../content/script.js').Block[]} script
 * @returns {PacedStep[]}
 */
export function pace(script, minutes) {
  const spareSec = (blocks) => minutes * 60 - lengthSec(blocks);
  const chosen = script.filter(({fromMin = 0}) => fromMin <= minutes);
  const ordinarySec = stretchingSec(chosen, 'slightly');
  const stretch = Math.min(
    SLIGHT_STRETCH,
    spareSec(chosen) / (ordinarySec + stretchingSec(chosen, 'freely')),
  );
  const eased = share(Math.floor(ordinarySec * stretch), chosen, 'slightly');
  const filled = share(spareSec(eased), eased, 'freely');

  let endSec = 0;
  const plan = stepsOf(filled).map((step) => {
    endSec += step.sec;
    return {...step, startSec: endSec - step.sec};
  });
  plan[plan.length - 1].sec += spareSec(filled);
  return plan;
}
