import {wave} from './signal.js';

const DECAYS_KEPT = 6;

/**
 * An air bubble ringing under water, which is most of what water sounds like.
 * A smaller one rings higher and dies sooner, and the pitch climbs as it nears
 * the surface: by the share `rise` in each decay time.
 */
export function bubble(hz, rise) {
  const decayPerSec = 0.043 * hz + 0.0014 * hz ** 1.5;
  return wave(DECAYS_KEPT / decayPerSec, (sec) => {
    const decays = decayPerSec * sec;
    const turns = hz * sec * (1 + (rise * decays) / 2);
    const onset = 1 - Math.exp(-turns);
    return onset * Math.exp(-decays) * Math.sin(2 * Math.PI * turns);
  });
}
