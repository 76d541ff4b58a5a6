import {playLooped} from './loop.js';
import {power, RATE, samplesIn} from './signal.js';

const EDGE = samplesIn(0.01);
const HALF_WINDOW = samplesIn(0.5);

const decibels = (powerRatio) =>
  Number((10 * Math.log10(powerRatio)).toFixed(1));
const powerOf = (clip, from, to) =>
  power(clip[0].subarray(from, to)) + power(clip[1].subarray(from, to));

/** The loudest sample within 10 ms of either end, in dBFS: the most that a restart can click. */
export function clickDb(clip) {
  const edges = clip.flatMap((side) => [
    ...side.subarray(0, EDGE),
    ...side.subarray(-EDGE),
  ]);
  return decibels(Math.max(...edges.map((value) => value ** 2)));
}

/** Of the seconds around these samples, how far the worst is from the mean level. */
function furthestDb(heard, centres) {
  const mean = powerOf(heard);
  const offDb = (at) =>
    decibels(powerOf(heard, at - HALF_WINDOW, at + HALF_WINDOW) / mean);
  return Math.max(...centres.map((at) => Math.abs(offDb(at))));
}

/** The change in level where either player restarts. */
export function seamDb(clip, {stallSec = 0, skewSec = 0} = {}) {
  const {length} = clip[0];
  return furthestDb(
    playLooped(clip, 2, {stallSec, skewSec}),
    [length, length / 2 - samplesIn(skewSec)].map(
      (end) => end + samplesIn(stallSec / 2),
    ),
  );
}

/** The same for every second of the loop: how much the sound moves by itself. */
export const wanderDb = (clip) =>
  furthestDb(
    playLooped(clip, 1),
    Array.from({length: clip[0].length / RATE}, (_, sec) =>
      samplesIn(sec + 0.5),
    ),
  );
