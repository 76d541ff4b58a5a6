// The parts that scripts are written in. rules/pacing.js fits them to a duration.

/**
 * One step, or a left and a right one.
 *
 * @typedef {object} Block
 * @property {{text: string, sec: number, side?: string, breath?: object}[]} steps
 * @property {'never'|'slightly'|'freely'} stretches how it takes spare time
 * @property {number} [fromMin] left out of shorter breaks
 */

/** Something to do that takes about `sec` seconds. */
export const step = (text, sec) => ({
  steps: [{text, sec}],
  stretches: 'slightly',
});

/** Something that is comfortable for any length of time, such as resting or strolling. */
export const linger = (text, sec) => ({
  steps: [{text, sec}],
  stretches: 'freely',
});

/** A step whose words name its length. */
export const timed = (text, sec) => ({
  steps: [{text, sec}],
  stretches: 'never',
});

/** Left, then right, for the same time. */
export const sides = (left, right, sec) => ({
  steps: [
    {text: left, sec, side: 'left'},
    {text: right, sec, side: 'right'},
  ],
  stretches: 'slightly',
});

/** Whole breaths, shown by the pacer. Each starts in and ends out. */
export const breaths = (text, cycles, inSec, outSec) => ({
  steps: [{text, sec: cycles * (inSec + outSec), breath: {inSec, outSec}}],
  stretches: 'never',
});

/** Blocks for breaks of `fromMin` minutes and longer. */
export const from = (fromMin, ...blocks) =>
  blocks.map((block) => ({...block, fromMin}));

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
