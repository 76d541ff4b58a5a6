import {MINUTE_MS} from '../../variables/limits.js';
import {byName, groupBy, sum} from './lists.js';
import {soundSamples} from './samples.js';
import {shareOf} from './spans.js';

const STEP_MS = 5 * MINUTE_MS;
const LONGEST_JOIN_MS = 30 * MINUTE_MS;

const meanOf = (readings, field) =>
  sum(readings.map((reading) => reading[field])) / readings.length;

function linesOf(readings, span) {
  const steps = groupBy(readings, ({atMs}) => Math.floor(atMs / STEP_MS));
  const lines = [];
  let lastMs = -Infinity;
  for (const step of steps.values()) {
    const atMs = meanOf(step, 'atMs');
    if (atMs - lastMs > LONGEST_JOIN_MS) {
      lines.push([]);
    }
    lines.at(-1).push({at: shareOf(span, atMs), value: meanOf(step, 'value')});
    lastMs = atMs;
  }
  return lines;
}

/**
 * Heart rate through a span, from the source with most readings, or null if
 * there are none. `lines` hold five-minute means, and break where readings stop.
 */
export function heartCurve(heartRate, span) {
  const within = soundSamples({heartRate}, 'heartRate')
    .filter(({atMs}) => atMs >= span.fromMs && atMs <= span.toMs)
    .sort((a, b) => a.atMs - b.atMs);
  const [readings] = [...groupBy(within, ({source}) => source).values()].sort(
    (a, b) => b.length - a.length || byName(a[0].source, b[0].source),
  );
  if (!readings) {
    return null;
  }
  const lines = linesOf(readings, span);
  const extreme = (pick) =>
    Math.round(
      readings.reduce((best, {value}) => pick(best, value), readings[0].value),
    );
  return {
    lines,
    lowest: extreme(Math.min),
    highest: extreme(Math.max),
    // Over time, so that a burst of readings weighs no more than its minutes.
    average: Math.round(meanOf(lines.flat(), 'value')),
    source: readings[0].source,
  };
}
