import {band} from './filters.js';
import {power} from './signal.js';

/** The share of the power above 2 kHz. */
export const trebleShare = ([side]) =>
  power(band(side, 2000, 15000)) / power(side);

/** 3 for bare noise, and more as single drops or bubbles stand out. */
export const kurtosis = ([side]) =>
  power(side.map((value) => value * value)) / power(side) ** 2;
