import {groupBy, largest} from './lists.js';
import {join, lengthOf, shareOf} from './spans.js';
import {dateOf, HOUR_MS, hourOf, later, toMinutes} from './stamps.js';
import {sleepIn} from './timeline.js';

const MOST_HOUR_MARKS = 4;

/** The sources that a period's figures come from. */
export const sourcesOf = ({timeline, samples}) =>
  [
    ...new Set(
      (timeline.length > 0 ? timeline : samples).map(({source}) => source),
    ),
  ].sort();

/** Gives the stamp of any instant in a period, by the offset that its sources last wrote. */
function clockOf(period) {
  const sources = sourcesOf(period);
  const stamps = period.samples
    .filter(({source}) => sources.includes(source))
    .flatMap(({start, end}) => [start, end]);
  return (atMs) => {
    const last = stamps.filter((stamp) => stamp.atMs <= atMs).reduce(later);
    return {atMs, wallMs: last.wallMs + (atMs - last.atMs)};
  };
}

/** From falling asleep to waking, or from lying down to getting up if no sleep was recorded. */
export function timesOf(period, stampAt = clockOf(period)) {
  const sleep = sleepIn(period.timeline);
  return {
    start: stampAt((sleep[0] ?? period).fromMs),
    end: stampAt((sleep.at(-1) ?? period).toMs),
  };
}

function hourMarks(period, stampAt) {
  // A label centred any nearer to an end would hang over the edge.
  const marginMs = Math.round((period.toMs - period.fromMs) / 10);
  const [firstMs, lastMs] = [period.fromMs + marginMs, period.toMs - marginMs];
  const stepMs =
    Math.ceil((lastMs - firstMs) / MOST_HOUR_MARKS / HOUR_MS) * HOUR_MS;
  const {wallMs} = stampAt(firstMs);
  const marks = [];
  let atMs = firstMs + Math.ceil(wallMs / HOUR_MS) * HOUR_MS - wallMs;
  for (; atMs < lastMs; atMs += stepMs) {
    marks.push({...stampAt(atMs), at: shareOf(period, atMs)});
  }
  return marks;
}

function laneOf(period, pieces, stampAt) {
  const runs = join(pieces);
  const longest = largest(runs, ({fromMs, toMs}) => toMs - fromMs);
  return {
    start: stampAt(runs[0].fromMs),
    end: stampAt(runs.at(-1).toMs),
    minutes: toMinutes(lengthOf(runs)),
    longestMin: toMinutes(longest.toMs - longest.fromMs),
    runs: runs.map(({fromMs, toMs}) => [
      shareOf(period, fromMs),
      shareOf(period, toMs),
    ]),
  };
}

function timeOfDay(start, end) {
  if (dateOf(start) !== dateOf(end) || hourOf(start) < 6) {
    return 'night';
  }
  return hourOf(start) < 17 ? 'day' : 'evening';
}

/** How a period ran, ready to draw. Places are shares of `fromMs` to `toMs`. */
export function courseOf(period) {
  const stampAt = clockOf(period);
  const {start, end} = timesOf(period, stampAt);
  const byPart = groupBy(period.timeline, ({stage}) =>
    stage === 'asleep' ? 'unspecified' : stage,
  );
  return {
    start,
    end,
    fromMs: period.fromMs,
    toMs: period.toMs,
    timeOfDay: timeOfDay(start, period.end),
    clockShiftMin: toMinutes(
      end.wallMs - start.wallMs - (end.atMs - start.atMs),
    ),
    marks: hourMarks(period, stampAt),
    lanes: Object.fromEntries(
      [...byPart].map(([part, pieces]) => [
        part,
        laneOf(period, pieces, stampAt),
      ]),
    ),
  };
}
