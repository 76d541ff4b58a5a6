import {hrvFinder, restingRateOf} from './heart.js';
import {groupBy, roundParts, sum} from './lists.js';
import {mainPeriodOf, periodsOf} from './periods.js';
import {soundSamples} from './samples.js';
import {lengthOf} from './spans.js';
import {dateOf, toMinutes} from './stamps.js';
import {isStaged} from './timeline.js';

/**
 * What is missing is null. docs/health.md gives the rule.
 *
 * @typedef {object} Night
 * @property {string} date the day on which it ended
 * @property {?number} asleepMin
 * @property {?number} napMin
 * @property {?number} inBedMin
 * @property {?{light: number, deep: number, rem: number, awake: number, unspecified: number}} stages
 * @property {?number} restingHeartRate
 * @property {?{value: number, method: 'sdnn'|'rmssd'}} hrv
 */

function stageMinutes(timeline) {
  const byStage = groupBy(timeline, ({stage}) => stage);
  const msOf = (stage) => lengthOf(byStage.get(stage) ?? []);
  const [light, deep, rem, unspecified] = roundParts(
    ['light', 'deep', 'rem', 'asleep'].map(msOf),
    toMinutes,
  );
  return {light, deep, rem, awake: toMinutes(msOf('awake')), unspecified};
}

function sleepFigures(main, naps) {
  const napMs = sum(naps.map(({sleepMs}) => sleepMs));
  const {sleepMs, inBedMs, timeline = []} = main ?? {};
  return {
    asleepMin: sleepMs ? toMinutes(sleepMs) : null,
    napMin: sleepMs || napMs ? toMinutes(napMs) : null,
    inBedMin: inBedMs ? toMinutes(inBedMs) : null,
    stages: isStaged(timeline) ? stageMinutes(timeline) : null,
  };
}

/**
 * @param {import('./samples.js').Samples} samples in any order
 * @param {(main: object|undefined, naps: object[], date: string) => object} [more] further fields for each night, from its periods
 * @returns {Night[]} oldest first
 */
export function buildNights(samples, more) {
  const periodsOn = groupBy(
    periodsOf(soundSamples(samples, 'sleep')),
    ({end}) => dateOf(end),
  );
  const restingOn = groupBy(soundSamples(samples, 'restingHeartRate'), dateOf);
  const hrvDuring = hrvFinder(soundSamples(samples, 'hrv'));
  const dates = new Set([...periodsOn.keys(), ...restingOn.keys()]);

  return [...dates].sort().flatMap((date) => {
    const periods = periodsOn.get(date) ?? [];
    const main = mainPeriodOf(periods);
    const naps = periods.filter((period) => period !== main && period.sleepMs);
    const figures = {
      ...sleepFigures(main, naps),
      restingHeartRate: restingRateOf(restingOn.get(date) ?? []),
      hrv: main ? hrvDuring(main) : null,
    };
    return Object.values(figures).some((figure) => figure !== null)
      ? {date, ...figures, ...more?.(main, naps, date)}
      : [];
  });
}
