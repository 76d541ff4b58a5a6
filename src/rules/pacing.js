/**
 * @typedef {object} PacedStep
 * @property {string} text
 * @property {number} startSec
 * @property {number} sec
 * @property {'left'|'right'} [side]
 * @property {{inSec: number, outSec: number}} [breath]
 * @property {string} [phase] one of WIND_DOWN_PHASES
 */

const lengthSec = (blocks) =>
  blocks.flatMap((block) => block.steps).reduce((sum, {sec}) => sum + sec, 0);

function fillWithRounds(round, spareSec) {
  const played = [];
  while (round.length > 0) {
    const next = round[played.length % round.length];
    spareSec -= lengthSec([next]);
    if (spareSec < 0) {
      break;
    }
    played.push(next);
  }
  return played;
}

function chooseBlocks(script, minutes) {
  const offered = script.filter(({fromMin = 0}) => fromMin <= minutes);
  const blocks = offered.filter((block) => !block.repeats);
  const round = offered.filter((block) => block.repeats);
  const played = fillWithRounds(round, minutes * 60 - lengthSec(blocks));
  blocks.splice(offered.indexOf(round[0]), 0, ...played);
  return blocks;
}

/**
 * Fits a script to a duration, in whole seconds. Spare time stretches the
 * steps in proportion, which keeps left and right equal, and the close takes
 * what rounding leaves.
 *
 * @returns {PacedStep[]}
 */
export function pace(script, minutes) {
  const blocks = chooseBlocks(script, minutes);
  let spareSec = minutes * 60 - lengthSec(blocks);
  let elasticSec = lengthSec(blocks.filter((block) => !block.exact));
  const plan = [];
  let startSec = 0;
  for (const block of blocks) {
    const stretch = block.exact ? 0 : spareSec / elasticSec;
    for (const step of block.steps) {
      const extraSec = Math.floor(step.sec * stretch);
      plan.push({...step, startSec, sec: step.sec + extraSec});
      startSec += step.sec + extraSec;
      spareSec -= extraSec;
      elasticSec -= block.exact ? 0 : step.sec;
    }
  }
  plan[plan.length - 1].sec += spareSec;
  return plan;
}
