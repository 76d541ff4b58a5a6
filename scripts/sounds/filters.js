import {RATE, samplesIn} from './signal.js';

/** A second-order Butterworth filter: low-pass for a `sign` of 1, high-pass for -1. */
function butterworth(samples, hz, sign) {
  const angle = (2 * Math.PI * hz) / RATE;
  const cos = Math.cos(angle);
  const damping = Math.sin(angle) / Math.SQRT2;
  const weight = (1 - sign * cos) / 2;
  let [in1, in2, out1, out2] = [0, 0, 0, 0];
  return samples.map((value) => {
    const fed = weight * (value + 2 * sign * in1 + in2);
    const out = (fed + 2 * cos * out1 - (1 - damping) * out2) / (1 + damping);
    [in1, in2, out1, out2] = [value, in1, out, out1];
    return out;
  });
}

export const band = (samples, lowHz, highHz) =>
  butterworth(butterworth(samples, lowHz, -1), highHz, 1);

const REFLECTIONS = 90;

/** What the surroundings send back: scattered reflections that die away by 40 dB. */
export const echoes = (clip, lengthSec, chance) =>
  clip.map(() => {
    const heard = new Float32Array(clip[0].length);
    for (let count = 0; count < REFLECTIONS; count++) {
      const source = clip[count % 2];
      const lateness = (count + chance.unit()) / REFLECTIONS;
      const gain = Math.sign(chance.between(-1, 1)) * 0.01 ** lateness;
      const delay = samplesIn(0.008 + lateness * lengthSec);
      for (let at = delay; at < heard.length; at++) {
        heard[at] += gain * source[at - delay];
      }
    }
    return band(heard, 150, 4000);
  });
