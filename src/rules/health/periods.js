import {largest} from './lists.js';
import {join, lengthOf} from './spans.js';
import {HOUR_MS, hourOf, later} from './stamps.js';
import {sleepIn, timelineOf} from './timeline.js';

const NIGHT_MS = 3 * HOUR_MS;
const SHORT_NIGHT_MS = HOUR_MS;

// Someone who lies awake in the small hours is still having the same night.
function continues({end}, {start}) {
  const gapMs = start.atMs - end.atMs;
  return gapMs <= 2 * HOUR_MS || (gapMs <= 3 * HOUR_MS && hourOf(start) < 6);
}

function measure({samples, end}) {
  const timeline = timelineOf(samples);
  const hasBed = samples.some(({stage}) => stage === 'inBed');
  return {
    samples,
    end,
    timeline,
    sleepMs: lengthOf(sleepIn(timeline)),
    inBedMs: hasBed ? lengthOf(join(samples)) : 0,
    // The timeline's extent, or the whole period's when it has no sleep.
    fromMs: (timeline[0] ?? samples[0]).fromMs,
    toMs: timeline.at(-1)?.toMs ?? end.atMs,
  };
}

/** Gathers the sleep samples of every source into stretches of rest, in order. */
export function periodsOf(sleep) {
  const inOrder = [...sleep].sort(
    (a, b) => a.fromMs - b.fromMs || b.start.wallMs - a.start.wallMs,
  );
  const periods = [];
  let open;
  for (const sample of inOrder) {
    if (open && continues(open, sample)) {
      open.samples.push(sample);
      open.end = later(open.end, sample.end);
    } else {
      open = {samples: [sample], end: sample.end};
      periods.push(open);
    }
  }
  return periods.map(measure);
}

const sizeOf = ({sleepMs, inBedMs}) =>
  inBedMs >= NIGHT_MS || sleepMs === 0 ? inBedMs : sleepMs;

const couldBeNight = (period) =>
  sizeOf(period) >= (hourOf(period.end) < 12 ? SHORT_NIGHT_MS : NIGHT_MS);

/** Which of a date's periods is its night, if any is. */
export function mainPeriodOf(periods) {
  const longest = largest(periods, ({sleepMs}) => sleepMs);
  return longest?.sleepMs >= NIGHT_MS
    ? longest
    : largest(periods.filter(couldBeNight), sizeOf);
}
