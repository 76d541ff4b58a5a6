// The parts that scripts are written in. rules/pacing.js fits them to a duration.

/**
 * Steps that stay together.
 *
 * @typedef {object} Block
 * @property {{text: string, sec: number, side?: string, breath?: object}[]} steps
 * @property {boolean} [exact] never stretched
 * @property {number} [fromMin] left out of shorter breaks
 * @property {boolean} [repeats] played only, and again and again, as time allows
 */

/** One step of at least `sec` seconds. */
export const step = (text, sec) => ({steps: [{text, sec}]});

/** A step whose words name its length or a count. */
export const timed = (text, sec) => ({...step(text, sec), exact: true});

/** Left, then right, for the same time. */
export const sides = (left, right, sec) => ({
  steps: [
    {text: left, sec, side: 'left'},
    {text: right, sec, side: 'right'},
  ],
});

/** Whole breaths, shown by the pacer. Each starts in and ends out. */
export const breaths = (text, cycles, inSec, outSec) => ({
  steps: [{text, sec: cycles * (inSec + outSec), breath: {inSec, outSec}}],
  exact: true,
});

/** Blocks that make sense only together, such as a move and its release. */
export const together = (...blocks) => ({
  steps: blocks.flatMap((block) => block.steps),
  exact: blocks.some((block) => block.exact),
});

/** Blocks for breaks of `fromMin` minutes and longer. */
export const from = (fromMin, ...blocks) =>
  blocks.flat().map((block) => ({fromMin, ...block}));

/** Blocks that fill the time left over, in turn. At most one group a script. */
export const rounds = (...blocks) =>
  blocks.flat().map((block) => ({...block, repeats: true}));

/**
 * @typedef {object} Action
 * @property {string} id stored in records, so it never changes
 * @property {string} title
 * @property {string} kind one of ACTION_KINDS; picks the figure
 * @property {string[]} contexts the main one first; `beforeBed` there dims the player
 * @property {boolean} seated can be done seated
 * @property {boolean} silentOk
 * @property {boolean} premium
 * @property {number[]} durationsMin ascending
 * @property {string} keywords what someone who needs it might type
 * @property {Block[]} script the opening, the middle and the close
 * @property {string[]} steps every line of the script
 */

/** @returns {Action} */
export function defineAction({opening, middle, close, ...facts}) {
  const script = [opening, ...middle.flat(), close];
  return {
    seated: true,
    silentOk: true,
    premium: false,
    ...facts,
    script,
    get steps() {
      return script.flatMap((block) => block.steps.map(({text}) => text));
    },
  };
}
