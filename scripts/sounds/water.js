import {bubble} from './bubble.js';
import {band, echoes} from './filters.js';
import {mix, noise, place, silence} from './signal.js';

// Where the water folds over a stone and traps air: its usual pitch, and its place.
const EDDIES = [
  {hz: 360, pan: -0.15},
  {hz: 480, pan: 0.35},
  {hz: 640, pan: -0.55},
  {hz: 820, pan: 0.1},
  {hz: 1050, pan: 0.65},
  {hz: 1400, pan: -0.4},
  {hz: 1900, pan: 0.3},
];

/** Each eddy gulps a few times a second, and a gulp is a run of bubbles of like size. */
function gurgle(lengthSec, chance) {
  const clip = silence(lengthSec);
  for (const {hz, pan} of EDDIES) {
    const flow = chance.drift(1.7);
    const gulpsPerSec = (sec) => (0.5 + hz / 260) * (1 + 0.6 * flow(sec));
    for (const gulpSec of chance.arrivals(lengthSec, gulpsPerSec)) {
      const gulpHz = hz * chance.logBetween(0.75, 1.33);
      // Large bubbles ring for longer, and would boom at the strength of small ones.
      const strength = Math.sqrt(gulpHz) * chance.logBetween(0.35, 1);
      for (const afterSec of chance.arrivals(0.12, () => 30)) {
        place(
          clip,
          bubble(
            gulpHz * chance.logBetween(0.8, 1.25),
            chance.between(0.03, 0.16),
          ),
          {
            atSec: gulpSec + afterSec,
            gain: strength * chance.logBetween(0.25, 1),
            pan: pan + chance.between(-0.15, 0.15),
          },
        );
      }
    }
  }
  return clip;
}

/** Shallows further off, with too many small bubbles to tell apart. */
function riffle(lengthSec, chance) {
  const clip = silence(lengthSec);
  const flow = chance.drift(0.25);
  const rateAt = (sec) => 900 * (1 + 0.5 * flow(sec));
  for (const atSec of chance.arrivals(lengthSec, rateAt)) {
    place(clip, bubble(chance.logBetween(700, 7000), chance.between(0, 0.08)), {
      atSec,
      gain: chance.logBetween(0.05, 1),
      pan: chance.between(-0.9, 0.9),
    });
  }
  return clip;
}

/** A brook over stones. */
export function water(lengthSec, chance) {
  const near = mix(
    [gurgle(lengthSec, chance), 0],
    [riffle(lengthSec, chance), -6],
  );
  const current = [0, 1].map(() => band(noise(lengthSec, chance), 120, 600));
  return mix([near, 0], [echoes(near, 0.35, chance), -10], [current, -13]);
}
