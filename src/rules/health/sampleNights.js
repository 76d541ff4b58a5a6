import {DAY_MS, MINUTE_MS} from '../../variables/limits.js';
import {momentIn} from '../calendar.js';

const source = 'Sample watch';

// Minutes of light, deep, light, REM and awake: deep sleep comes early, and REM late.
const CYCLE_STAGES = ['light', 'deep', 'light', 'rem', 'awake'];
const CYCLES = [
  [16, 38, 18, 10, 0],
  [24, 26, 20, 18, 4],
  [30, 14, 22, 22, 0],
  [34, 6, 20, 26, 7],
  [38, 0, 14, 30, 5],
];

/** A number from 0 to 1 that looks random, and is always the same for a day and a slot. */
const wobble = (day, slot) =>
  Math.abs(Math.sin(day * 12.9 + slot * 78.2) * 437) % 1;

/** `day` counts from 1970, and `at` writes the time some minutes after its midnight. */
function sleepOf(day, at) {
  const record = (stage, from, to) => ({
    start: at(from),
    end: at(to),
    stage,
    source,
  });
  const bedtime = Math.round(-75 + 70 * wobble(day, 0));
  // In each fortnight: a night with the watch left off, one with only the phone, and a nap.
  if (day % 14 === 10) {
    return [];
  }
  if (day % 14 === 7) {
    return [{...record('inBed', bedtime, 410), source: 'Sample phone'}];
  }
  const records = day % 14 === 12 ? [record('asleep', 860, 895)] : [];
  const pace = 0.55 + 0.25 * wobble(day, 1);
  let minute = bedtime + 12;
  CYCLES.flat().forEach((usual, slot) => {
    const length = Math.round(usual * (pace + 0.65 * wobble(day, slot + 2)));
    if (length > 0) {
      records.push(record(CYCLE_STAGES[slot % 5], minute, minute + length));
      minute += length;
    }
  });
  return [...records, record('inBed', bedtime, minute + 5)];
}

const throughNight = (at, everyMin, readingAt) =>
  Array.from({length: 600 / everyMin}, (_, slot) => ({
    time: at(slot * everyMin - 90),
    source,
    ...readingAt(slot),
  }));

const MAKERS = {
  sleep: sleepOf,
  restingHeartRate: (day, at) => [
    {
      time: at(420),
      value: 55 + 2 * Math.sin(day / 3) + 4 * wobble(day, 30),
      source,
    },
  ],
  hrv: (day, at) =>
    throughNight(at, 60, (slot) => ({
      value: 32 + 12 * wobble(day, 31) + 10 * wobble(day, slot),
      method: 'rmssd',
    })),
  heartRate: (day, at) =>
    throughNight(at, 5, (slot) => ({
      value:
        63 -
        11 * Math.sin(slot / 42) +
        2 * Math.sin(slot / 3) +
        3 * wobble(day, slot),
    })),
};

/** Made-up samples of one metric for the dates in a span. A date always gives the same night. */
export function sampleNights(metric, {fromMs, toMs}, zone) {
  const [first, last] = [fromMs, toMs].map((ms) => Math.floor(ms / DAY_MS));
  const offset = momentIn(toMs, zone).toFormat('ZZ');
  const writer = (day) => (minute) =>
    new Date(day * DAY_MS + minute * MINUTE_MS).toISOString().slice(0, 19) +
    offset;
  return Array.from(
    {length: last - first + 2},
    (_, index) => first + index,
  ).flatMap((day) => MAKERS[metric](day, writer(day)));
}
