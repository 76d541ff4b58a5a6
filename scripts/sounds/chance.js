import {createCipheriv, createHash} from 'node:crypto';

const ZEROS = Buffer.alloc(65536);

/** Random numbers that are the same on every machine for one seed. */
export function seeded(seed) {
  const key = createHash('sha256').update(seed).digest();
  const stream = createCipheriv('aes-256-ctr', key, Buffer.alloc(16));
  let bytes;
  let used = ZEROS.length;

  /** Above 0 and below 1. */
  function unit() {
    if (used === ZEROS.length) {
      bytes = stream.update(ZEROS);
      used = 0;
    }
    used += 4;
    return (bytes.readUInt32LE(used - 4) + 0.5) / 2 ** 32;
  }

  return {
    unit,
    between: (low, high) => low + (high - low) * unit(),
    /** Every octave is as likely as the next. */
    logBetween: (low, high) => low * (high / low) ** unit(),
    /** Instants in seconds, each independent of the last, at a rate that may vary. */
    *arrivals(lengthSec, perSecAt) {
      for (let atSec = 0; atSec < lengthSec;) {
        yield atSec;
        atSec -= Math.log(unit()) / perSecAt(atSec);
      }
    },
    /** A smooth curve of time between -1 and 1, which turns about once in `turnSec`. */
    drift(turnSec) {
      const knots = [];
      const shift = unit();
      return (atSec) => {
        const place = atSec / turnSec + shift;
        const index = Math.floor(place);
        while (knots.length < index + 2) {
          knots.push(2 * unit() - 1);
        }
        const eased = (1 - Math.cos(Math.PI * (place - index))) / 2;
        return knots[index] + (knots[index + 1] - knots[index]) * eased;
      };
    },
  };
}
