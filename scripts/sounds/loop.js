import {RATE, samplesIn, shaped} from './signal.js';

/**
 * Swells from silence and back as a sine. Two players half a clip apart then
 * sum to a constant power, and each restarts while it cannot be heard.
 */
export const withLoopFade = (clip) =>
  clip.map((side) =>
    shaped(side, (sec) => Math.sin((Math.PI * sec * RATE) / side.length)),
  );

/**
 * What the two players sound like together over some laps.
 *
 * @param {object} [faults]
 * @param {number} [faults.stallSec] each player's silence at each restart
 * @param {number} [faults.skewSec] how far they are from half a clip apart
 */
export const playLooped = (clip, laps, {stallSec = 0, skewSec = 0} = {}) =>
  clip.map((side) => {
    const lap = side.length + samplesIn(stallSec);
    const ahead = Math.round(side.length / 2) + samplesIn(skewSec);
    const playerAt = (at) => side[at % lap] ?? 0;
    return new Float32Array(laps * lap).map(
      (_, at) => playerAt(at) + playerAt(at + ahead),
    );
  });
