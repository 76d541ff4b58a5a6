import {at, MESSY_WEEK, reading, record} from '../../../test/healthSamples.js';
import {NIGHT_METRICS} from './access.js';
import {barOf, lanesOf, sleepParts} from './parts.js';
import {sampleNights} from './sampleNights.js';
import {healthWeek, spanToRead} from './week.js';

const MONDAY = '2027-01-11';
const weekAt = (time, samples) =>
  healthWeek(samples, MONDAY, {
    today: at(time).slice(0, 10),
    nowMs: Date.parse(at(time)),
  });
const clock = ({wallMs}) => new Date(wallMs).toISOString().slice(11, 16);
const valuesOf = ({trends}) =>
  Object.fromEntries(trends.map(({measure, values}) => [measure, values]));

test('each kind of night is named, and a missing one has no bar', () => {
  expect(
    weekAt('17 20:00', MESSY_WEEK).nights.map((night) => [
      night.kind,
      barOf(night)
        .map(({part, minutes}) => `${part} ${minutes}`)
        .join(', '),
    ]),
  ).toEqual([
    ['inBedOnly', 'inBed 450'],
    ['missing', ''],
    ['whole', 'deep 73, light 274, rem 90'],
    ['napOnly', 'nap 40'],
    ['partial', 'light 120, inBed 360'],
    ['whole', 'unspecified 360, nap 25'],
    ['missing', ''],
  ]);
});

test.each([
  ['13 04:00', 'whole'],
  ['13 03:59', 'partial'],
])('eight hours in bed, with records until %s, is %s', (end, kind) => {
  const sleep = [
    record('inBed', '13 00:00', '13 08:00'),
    record('light', '13 00:00', '13 02:00'),
    record('awake', '13 02:00', end),
  ];
  expect(weekAt('13 10:00', {sleep}).latest.kind).toBe(kind);
});

test('the week stops at today, and its trends cover the 28 days up to there', () => {
  const {nights, trends} = weekAt('14 10:00', MESSY_WEEK);
  expect(nights).toHaveLength(4);
  expect(trends[0].points).toHaveLength(28);
  expect(trends[0].points[0]).toEqual({date: '2026-12-18', value: null});
});

test('after a flight west, a night dated tomorrow is shown', () => {
  const sleep = [record('asleep', '13 23:00+09:00', '14 06:00+09:00')];
  expect(weekAt('13 22:00-10:00', {sleep}).latest).toMatchObject({
    date: '2027-01-14',
    asleepMin: 420,
  });
});

test('SDNN and RMSSD never share a line, and a partly recorded night is not in the sleep trend', () => {
  expect(valuesOf(weekAt('17 20:00', MESSY_WEEK))).toEqual({
    sleep: [437, 360],
    restingHeartRate: [53],
    rmssd: [41.7],
    sdnn: [88.4],
  });
});

test('a phone that knows only the time in bed gets a trend of that', () => {
  const sleep = [record('inBed', '13 00:00', '13 08:00')];
  expect(valuesOf(weekAt('13 10:00', {sleep}))).toEqual({
    sleep: [],
    inBed: [480],
    restingHeartRate: [],
    hrv: [],
  });
});

test('the usual range needs seven nights, and one odd night does not stretch it', () => {
  const usualOf = (...rates) =>
    weekAt('17 20:00', {
      restingHeartRate: rates.map((rate, index) =>
        reading(`${String(17 - index).padStart(2, '0')} 08:00`, rate),
      ),
    }).trends[1].usual;
  expect(usualOf(50, 51, 52, 53, 54, 55)).toBeNull();
  expect(usualOf(50, 50, 51, 52, 53, 54, 54)).toEqual([50, 54]);
  expect(usualOf(50, 50, 51, 52, 53, 54, 54, 52, 52, 51, 95)).toEqual([50, 54]);
});

test('the timeline of a night with a clock change follows the clock', () => {
  const {latest} = weekAt('13 12:00', {
    sleep: [
      record('light', '13 00:00', '13 03:00+02:00'),
      record('rem', '13 03:00+02:00', '13 05:00+02:00'),
    ],
  });
  const {start, marks, end, clockShiftMin} = latest.course;
  expect([start, ...marks, end].map(clock)).toEqual([
    '00:00',
    '01:00',
    '03:00',
    '04:00',
    '05:00',
  ]);
  expect(clockShiftMin).toBe(60);
  expect(lanesOf(latest)).toMatchObject([
    {part: 'rem', minutes: 120, percent: 50, runs: [[0.5, 1]]},
    {part: 'light', minutes: 120, percent: 50, runs: [[0, 0.5]]},
  ]);
});

test('the sample nights are the same whichever day they are read on', () => {
  const readOn = (day) => {
    const span = spanToRead(MONDAY, `2027-01-${day}`);
    const samples = NIGHT_METRICS.map((metric) => [
      metric,
      sampleNights(metric, span, 'Europe/Berlin'),
    ]);
    return weekAt(`${day} 10:00`, Object.fromEntries(samples)).nights;
  };
  expect(readOn(13).map(({kind}) => kind)).toEqual(['whole', 'whole', 'whole']);
  expect(readOn(17).slice(0, 3)).toEqual(readOn(13));
});

test('a nap does not displace the latest night', () => {
  const {nights, latest} = weekAt('14 23:00', MESSY_WEEK);
  expect([nights.at(-1).kind, latest.date]).toEqual(['napOnly', '2027-01-13']);
});

test('the shares of the stages add up to 100', () => {
  const night = {asleepMin: 300, stages: {deep: 100, light: 100, rem: 100}};
  expect(sleepParts(night).map(({percent}) => percent)).toEqual([33, 34, 33]);
});
