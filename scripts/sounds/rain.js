import {bubble} from './bubble.js';
import {band, echoes} from './filters.js';
import {mix, noise, place, shaped, silence} from './signal.js';

/** A drop bursting on a leaf or the ground, which colours it around `hz`. */
function splash(hz, decaySec, chance) {
  const burst = shaped(
    noise(7 * decaySec, chance),
    (sec) => Math.exp(-sec / decaySec) - Math.exp(-sec / 0.0002),
  );
  return band(burst, hz * 0.7, hz * 1.5);
}

// One sharp drop would startle, and would give the loop away each time it came round.
const tamed = (side) => side.map((value) => 6 * Math.tanh(value / 6));

/** Steady rain in a garden: a far wash, patter on leaves, drips close by and a puddle. */
export function rain(lengthSec, chance) {
  const gust = chance.drift(5);

  function shower(perSec, loudest, drop) {
    const clip = silence(lengthSec);
    const rateAt = (sec) => perSec * (1 + 0.25 * gust(sec));
    for (const atSec of chance.arrivals(lengthSec, rateAt)) {
      // Drops fall evenly over the ground, so few are near and most are faint.
      const distance = Math.sqrt(chance.between(1 / loudest ** 2, 1));
      const pan = chance.between(-0.85, 0.85);
      place(clip, drop(), {atSec, gain: 1 / distance, pan});
    }
    return clip;
  }

  const wash = (lowHz, highHz) =>
    [0, 1].map(() =>
      shaped(
        band(noise(lengthSec, chance), lowHz, highHz),
        (sec) => 1 + 0.1 * gust(sec),
      ),
    );
  const patter = shower(380, 7, () =>
    splash(
      chance.logBetween(900, 4800),
      chance.logBetween(0.0008, 0.004),
      chance,
    ),
  );
  const drips = shower(16, 4, () =>
    splash(
      chance.logBetween(450, 2200),
      chance.logBetween(0.003, 0.008),
      chance,
    ),
  );
  const puddle = shower(7, 3, () =>
    bubble(chance.logBetween(1100, 3800), chance.between(0.04, 0.14)),
  );
  const near = mix([patter, 0], [drips, -4], [puddle, -13]).map(tamed);

  return mix(
    [near, 0],
    [echoes(near, 0.3, chance), -8],
    [wash(500, 4200), -8],
    [wash(110, 700), -6],
  );
}
