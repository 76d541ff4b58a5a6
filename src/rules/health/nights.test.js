import fc from 'fast-check';
import {DateTime} from 'luxon';
import {sum} from './lists.js';
import {nightDetail} from './nightDetail.js';
import {buildNights} from './nights.js';
import {STAGES} from './samples.js';

const FIRST = DateTime.utc(2027, 1, 11);
const written = (seconds, zone) => FIRST.plus({seconds}).setZone(zone).toISO();

// Whole hours make ties and exact limits common; any second tests the rounding.
const secondsUpTo = (hours) =>
  fc.oneof(
    fc.nat(hours).map((hour) => hour * 3600),
    fc.nat(hours * 3600),
  );
const zone = fc.constantFrom('UTC', 'UTC+1', 'UTC+5:45', 'UTC-8');
const source = fc.constantFrom('Watch', 'Ring', 'Phone');
const sleepSample = fc
  .tuple(
    secondsUpTo(72),
    secondsUpTo(5),
    zone,
    zone,
    fc.constantFrom('inBed', ...STAGES),
    source,
  )
  .map(([from, length, startZone, endZone, stage, name]) => ({
    start: written(from, startZone),
    end: written(from + length, endZone),
    stage,
    source: name,
  }));
const reading = fc.record({
  time: fc.tuple(secondsUpTo(72), zone).map((time) => written(...time)),
  value: fc.nat(1200).map((tenths) => tenths / 10),
  method: fc.constantFrom('sdnn', 'rmssd'),
  source,
});
const some = (sample) => fc.array(sample, {maxLength: 25, size: 'max'});
const recording = fc.record({
  sleep: some(sleepSample),
  restingHeartRate: some(reading),
  hrv: some(reading),
});

const expectAlways = (check) =>
  fc.assert(fc.property(recording, fc.gen(), check), {numRuns: 200});

test('order, duplicates and malformed samples change nothing', () => {
  expectAlways((samples, pick) => {
    const spoil = (list) => {
      const all = [
        ...list,
        ...pick(fc.subarray, list),
        ...pick(() => fc.array(fc.jsonValue({maxDepth: 1}), {maxLength: 3})),
      ];
      return pick(fc.shuffledSubarray, all, {minLength: all.length});
    };
    const spoiled = Object.fromEntries(
      Object.entries(samples).map(([metric, list]) => [metric, spoil(list)]),
    );
    expect(buildNights(spoiled, nightDetail)).toEqual(
      buildNights(samples, nightDetail),
    );
  });
});

test('stages add up to the total, and naps to theirs', () => {
  expectAlways((samples) => {
    for (const {stages, asleepMin, napMin, naps} of buildNights(
      samples,
      nightDetail,
    )) {
      expect(
        stages && stages.light + stages.deep + stages.rem + stages.unspecified,
      ).toBe(stages && asleepMin);
      expect(sum(naps.map(({minutes}) => minutes))).toBe(napMin ?? 0);
    }
  });
});

test('sleep never exceeds the time that elapsed, or the time in bed', () => {
  expectAlways((samples) => {
    const nights = buildNights(samples, nightDetail).filter(
      ({asleepMin}) => asleepMin,
    );
    for (const {asleepMin, inBedMin, course} of nights) {
      expect(asleepMin).toBeLessThanOrEqual(
        Math.round((course.end.atMs - course.start.atMs) / 60_000),
      );
      expect(asleepMin).toBeLessThanOrEqual(inBedMin ?? Infinity);
    }
  });
});

test('a second app that copies every record adds no sleep', () => {
  expectAlways(({sleep}) => {
    const copies = sleep.map((sample) => ({
      ...sample,
      source: `${sample.source} copy`,
    }));
    expect(buildNights({sleep: [...copies, ...sleep]})).toEqual(
      buildNights({sleep}),
    );
  });
});
