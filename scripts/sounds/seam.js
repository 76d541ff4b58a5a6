import {playLooped} from './loop.js';
import {power, samplesIn} from './signal.js';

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

/** How far the second around a restart is from the mean level, for the worse of the two players. */
export function seamDb(clip, {stallSec = 0, skewSec = 0} = {}) {
  const heard = playLooped(clip, 2, {stallSec, skewSec});
  const {length} = clip[0];
  const mean = powerOf(heard);
  return [length, length / 2 - samplesIn(skewSec)]
    .map((end) => end + samplesIn(stallSec / 2))
    .map((at) =>
      decibels(powerOf(heard, at - HALF_WINDOW, at + HALF_WINDOW) / mean),
    )
    .sort((a, b) => Math.abs(b) - Math.abs(a))[0];
}
