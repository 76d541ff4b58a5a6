import {band} from './filters.js';
import {noise, shaped} from './signal.js';

/** Faint moving air under the voice. It has no pitch, so its two players cannot beat against each other. */
export function bed(lengthSec, chance) {
  const breeze = chance.drift(3);
  return [0, 1].map(() =>
    shaped(
      band(noise(lengthSec, chance), 220, 900),
      (sec) => 1 + 0.12 * breeze(sec),
    ),
  );
}
