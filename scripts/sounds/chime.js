import {place, shaped, silence, wave} from './signal.js';

// Time for an iPhone to drop the looping players, and so to heed its silent switch again.
const LEAD_IN_SEC = 0.5;
const MALLET_SEC = 0.018;
const HZ = 494;
// A bowl's overtones are not harmonic, and the higher ones die first.
const PARTIALS = [
  {ratio: 1, gain: 1, decaySec: 0.9},
  {ratio: 2.71, gain: 0.22, decaySec: 0.6},
  {ratio: 5.15, gain: 0.04, decaySec: 0.25},
];
// No bowl is quite round, so each overtone is a pair that beats slowly.
const PAIR = [
  {tuning: 1, share: 1, pan: -0.1},
  {tuning: 1.004, share: 0.3, pan: 0.5},
];

/** A small bowl, struck once with a soft mallet. */
export function chime(lengthSec) {
  const clip = silence(lengthSec);
  for (const {ratio, gain, decaySec} of PARTIALS) {
    for (const {tuning, share, pan} of PAIR) {
      const ring = wave(
        lengthSec,
        (sec) =>
          (1 - Math.exp(-sec / MALLET_SEC)) ** 2 *
          Math.exp(-sec / decaySec) *
          Math.sin(2 * Math.PI * HZ * ratio * tuning * sec),
      );
      place(clip, ring, {atSec: LEAD_IN_SEC, gain: gain * share, pan});
    }
  }
  return clip.map((side) =>
    shaped(side, (sec) => Math.min(1, lengthSec - sec)),
  );
}
