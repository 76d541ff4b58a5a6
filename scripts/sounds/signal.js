/** Samples a second. A clip is a left and a right Float32Array. */
export const RATE = 32000;

export const samplesIn = (sec) => Math.round(sec * RATE);

export const silence = (lengthSec) =>
  [0, 1].map(() => new Float32Array(samplesIn(lengthSec)));

/** One channel, from a function of the time in seconds. */
export const wave = (lengthSec, valueAt) =>
  new Float32Array(samplesIn(lengthSec)).map((_, at) => valueAt(at / RATE));

export const noise = (lengthSec, chance) =>
  wave(lengthSec, () => chance.between(-1, 1));

export const shaped = (samples, gainAt) =>
  samples.map((value, at) => value * gainAt(at / RATE));

export const power = (samples) =>
  samples.reduce((sum, value) => sum + value * value, 0) / samples.length;

/** Adds a sound to a clip, anywhere from the left (`pan` -1) to the right (1). */
export function place(clip, samples, {atSec, gain, pan}) {
  const angle = ((pan + 1) * Math.PI) / 4;
  [Math.cos(angle), Math.sin(angle)].forEach((share, side) => {
    const target = clip[side].subarray(samplesIn(atSec));
    const length = Math.min(samples.length, target.length);
    for (let at = 0; at < length; at++) {
      target[at] += gain * share * samples[at];
    }
  });
}

/** Sums `[clip, decibels]` pairs, each first brought to that mean level. */
export function mix(...layers) {
  const sum = silence(layers[0][0][0].length / RATE);
  for (const [clip, decibels] of layers) {
    const gain =
      10 ** (decibels / 20) / Math.sqrt(power(clip[0]) + power(clip[1]));
    place(sum, clip[0], {atSec: 0, gain, pan: -1});
    place(sum, clip[1], {atSec: 0, gain, pan: 1});
  }
  return sum;
}
