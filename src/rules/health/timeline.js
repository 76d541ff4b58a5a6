import {byName, groupBy} from './lists.js';
import {STAGES} from './samples.js';
import {flatten, join, lengthOf} from './spans.js';
import {HOUR_MS} from './stamps.js';

export const sleepIn = (timeline) =>
  timeline.filter(({stage}) => stage !== 'awake');

export const isStaged = (timeline) =>
  timeline.some(({stage}) => stage !== 'awake' && stage !== 'asleep');

function accountOf(source, records) {
  const byStage = groupBy(records, ({stage}) => stage);
  const spans = flatten(
    STAGES.filter((stage) => byStage.has(stage)).map((stage) => ({
      spans: join(byStage.get(stage)).map(({fromMs, toMs}) => ({
        fromMs,
        toMs,
        stage,
        source,
      })),
    })),
  );
  return {
    source,
    spans,
    // A short gap in one device's night is its own finding, and not for another to fill.
    cover: join(spans, HOUR_MS),
    staged: isStaged(spans),
    sleepMs: lengthOf(sleepIn(spans)),
  };
}

const byRank = (a, b) =>
  b.staged - a.staged || b.sleepMs - a.sleepMs || byName(a.source, b.source);

/**
 * One account of a period from all of its sources, with no moment told twice.
 *
 * @returns {{fromMs: number, toMs: number, stage: string, source: string}[]} in order
 */
export function timelineOf(samples) {
  const records = samples.filter(({stage}) => stage !== 'inBed');
  return flatten(
    [...groupBy(records, ({source}) => source)]
      .map(([source, own]) => accountOf(source, own))
      .filter(({sleepMs}) => sleepMs > 0)
      .sort(byRank),
  );
}
