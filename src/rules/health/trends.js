import {HRV_METHODS} from './samples.js';

export const FEWEST_FOR_USUAL = 7;

function percentile(inOrder, share) {
  const place = (inOrder.length - 1) * share;
  const below = inOrder[Math.floor(place)];
  return below + (inOrder[Math.ceil(place)] - below) * (place % 1);
}

/** Where eight in ten of the values lie, so that one odd night does not stretch it. */
function usualRange(values) {
  const inOrder = [...values].sort((a, b) => a - b);
  return values.length < FEWEST_FOR_USUAL
    ? null
    : [0.1, 0.9].map((share) => Math.round(percentile(inOrder, share)));
}

function trendOf(measure, nights, valueOf) {
  const points = nights.map((night) => ({
    date: night.date,
    value: valueOf(night) ?? null,
  }));
  const values = points.flatMap(({value}) => value ?? []);
  return {measure, points, values, usual: usualRange(values)};
}

/** A line for each measure, over nights that follow one another with no day left out. */
export function trendsOf(nights) {
  // A watch that ran flat at midnight says nothing of how long its wearer slept.
  const sleep = trendOf('sleep', nights, ({kind, asleepMin}) =>
    kind === 'whole' ? asleepMin : null,
  );
  const inBed = trendOf('inBed', nights, ({inBedMin}) => inBedMin);
  const byMethod = HRV_METHODS.map((method) =>
    trendOf(method, nights, ({hrv}) =>
      hrv?.method === method ? hrv.value : null,
    ),
  ).filter(({values}) => values.length > 0);
  return [
    sleep,
    // A phone with no watch knows only the time in bed.
    ...(inBed.values.length > 2 * sleep.values.length ? [inBed] : []),
    trendOf('restingHeartRate', nights, (night) => night.restingHeartRate),
    ...(byMethod.length > 0 ? byMethod : [trendOf('hrv', nights, () => null)]),
  ];
}
