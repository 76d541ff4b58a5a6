import {record} from '../../../test/healthSamples.js';
import {buildNights} from './nights.js';

const on13th = (stage, start, end, source) =>
  record(stage, `13 ${start}`, `13 ${end}`, source);
const nightOf = (...records) =>
  buildNights({sleep: records.map((each) => on13th(...each))})[0];
const stages = (some) => ({
  light: 0,
  deep: 0,
  rem: 0,
  awake: 0,
  unspecified: 0,
  ...some,
});

test('where a source overlaps itself, awake wins, then deep, REM, light and asleep', () => {
  expect(
    nightOf(
      ['asleep', '00:00', '05:00'],
      ['light', '00:00', '03:00'],
      ['rem', '00:00', '01:30'],
      ['deep', '00:00', '00:30'],
      ['awake', '00:10', '00:20'],
    ).stages,
  ).toEqual({awake: 10, deep: 20, rem: 60, light: 90, unspecified: 120});
});

test('a source with stages beats one with more sleep, which adds only what lies outside', () => {
  expect(
    nightOf(
      ['asleep', '00:00', '08:00', 'App'],
      ['light', '01:00', '05:00'],
      ['awake', '05:00', '06:00'],
    ),
  ).toMatchObject({
    asleepMin: 420,
    stages: stages({light: 240, awake: 60, unspecified: 180}),
  });
});

test('stages wholly under awake do not make a source a staged one', () => {
  expect(
    nightOf(
      ['asleep', '00:00', '08:00', 'App'],
      ['asleep', '01:00', '05:00'],
      ['rem', '02:00', '03:00'],
      ['awake', '02:00', '03:00'],
    ),
  ).toMatchObject({asleepMin: 480, stages: null});
});

test('staged sources rank by sleep, then by name in code units', () => {
  const ring = ['deep', '00:00', '04:00', 'a ring'];
  expect(nightOf(ring, ['rem', '00:00', '03:59']).stages).toEqual(
    stages({deep: 240}),
  );
  expect(nightOf(ring, ['rem', '00:00', '04:00']).stages).toEqual(
    stages({rem: 240}),
  );
});

test.each([
  ['03:00', stages({light: 300})],
  ['03:01', stages({light: 299, unspecified: 61})],
])(
  'another source fills a gap from 02:00 to %s only if it is over an hour',
  (resumed, expected) => {
    expect(
      nightOf(
        ['light', '00:00', '02:00'],
        ['light', resumed, '06:00'],
        ['asleep', '00:00', '06:00', 'App'],
      ).stages,
    ).toEqual(expected);
  },
);

test('a third source stays outside the spans of both above it', () => {
  expect(
    nightOf(
      ['deep', '00:00', '04:00'],
      ['rem', '03:00', '03:50', 'Ring'],
      ['rem', '04:30', '05:00', 'Ring'],
      ['asleep', '00:00', '06:00', 'App'],
    ).stages,
  ).toEqual(stages({deep: 240, rem: 30, unspecified: 60}));
});

test('a source with no sleep counts only towards time in bed', () => {
  expect(
    nightOf(
      ['light', '00:00', '04:00'],
      ['awake', '03:00', '05:00', 'Phone'],
      ['inBed', '05:30', '06:00', 'Phone'],
    ),
  ).toMatchObject({
    inBedMin: 330,
    stages: stages({light: 240}),
  });
});

test('halves round up, on the running total', () => {
  expect(
    nightOf(
      ['light', '00:00', '01:00:30'],
      ['deep', '01:00:30', '02:01'],
      ['rem', '02:01', '03:01:30'],
      ['awake', '03:01:30', '03:02'],
    ),
  ).toMatchObject({
    asleepMin: 182,
    stages: stages({light: 61, deep: 60, rem: 61, awake: 1}),
  });
});
