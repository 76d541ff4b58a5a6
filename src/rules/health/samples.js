import {HOUR_MS, readStamp} from './stamps.js';

/**
 * What a health store gives. Times are ISO 8601 with an offset.
 *
 * @typedef {object} Samples
 * @property {{start: string, end: string, stage: string, source: string}[]} [sleep]
 * @property {{time: string, value: number, source: string}[]} [restingHeartRate]
 * @property {{time: string, value: number, source: string}[]} [heartRate]
 * @property {{time: string, value: number, method: string, source: string}[]} [hrv]
 */

// In both lists, the earlier wins.
export const STAGES = ['awake', 'deep', 'rem', 'light', 'asleep'];
export const HRV_METHODS = ['rmssd', 'sdnn'];

const LONGEST_MS = new Map([
  ['inBed', 16 * HOUR_MS],
  ...STAGES.map((stage) => [stage, 24 * HOUR_MS]),
]);

function checkSleep({start, end, stage, source}) {
  const from = readStamp(start);
  const to = readStamp(end);
  const lengthMs = from && to ? to.atMs - from.atMs : 0;
  return lengthMs > 0 && lengthMs <= LONGEST_MS.get(stage)
    ? {fromMs: from.atMs, toMs: to.atMs, start: from, end: to, stage, source}
    : null;
}

function checkReading({time, value, method, source}) {
  const stamp = Number.isFinite(value) && value > 0 && readStamp(time);
  return stamp
    ? {atMs: stamp.atMs, wallMs: stamp.wallMs, value, method, source}
    : null;
}

const CHECKS = {
  sleep: checkSleep,
  restingHeartRate: checkReading,
  heartRate: checkReading,
  hrv: (sample) => HRV_METHODS.includes(sample.method) && checkReading(sample),
};

const hasSource = (sample) =>
  typeof sample?.source === 'string' && sample.source !== '';

/** One metric's samples with their times read. Malformed ones are left out. */
export const soundSamples = (samples, metric) =>
  (samples[metric] ?? []).filter(hasSource).map(CHECKS[metric]).filter(Boolean);
