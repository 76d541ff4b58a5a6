import {at, hrvReading, reading, record} from '../../../test/healthSamples.js';
import {heartCurve} from './heartCurve.js';
import {buildNights} from './nights.js';

const bed = record('inBed', '12 22:00', '13 08:00');
const slept = [
  bed,
  record('light', '12 23:00', '13 06:00'),
  record('awake', '13 06:00', '13 07:00'),
];
const hrvOf = (hrv, sleep = slept) => buildNights({sleep, hrv})[0].hrv;

test('resting heart rate is the date’s latest, the lower on a tie, and needs no sleep', () => {
  const restingHeartRate = [
    reading('13 08:00', 40),
    reading('13 23:00', 61),
    reading('13 23:00', 58.5),
    reading('14 00:30', 70),
  ];
  expect(buildNights({restingHeartRate})).toMatchObject([
    {date: '2027-01-13', restingHeartRate: 59, asleepMin: null, napMin: null},
    {date: '2027-01-14', restingHeartRate: 70},
  ]);
});

test('HRV is the mean from the first record to the last, or over the time in bed with no sleep', () => {
  const hrv = [
    hrvReading('12 22:00', 100),
    hrvReading('12 23:00', 30),
    hrvReading('13 07:00', 41),
    hrvReading('13 07:00:01', 100),
    hrvReading('13 08:01', 900),
  ];
  expect(hrvOf(hrv).value).toBe(35.5);
  expect(hrvOf(hrv, [bed]).value).toBe(67.8);
});

test('a nap has no HRV', () => {
  expect(
    hrvOf(
      [hrvReading('13 14:10', 40)],
      [record('asleep', '13 14:00', '13 14:30')],
    ),
  ).toBeNull();
});

test('HRV comes from the biggest group, then RMSSD, then the first name', () => {
  const sdnn = hrvReading('13 01:00', 80, 'sdnn', 'Band');
  const rmssd = [
    hrvReading('13 01:00', 30),
    hrvReading('13 01:00', 20, 'rmssd', 'Ring'),
  ];
  expect(hrvOf([sdnn, sdnn, ...rmssd])).toEqual({value: 20, method: 'rmssd'});
  expect(hrvOf([sdnn, {...sdnn, value: 90}, ...rmssd])).toEqual({
    value: 85,
    method: 'sdnn',
  });
});

test('a mean of exactly a half rounds up', () => {
  expect(
    hrvOf([hrvReading('13 01:00', 20.2), hrvReading('13 02:00', 20.9)]).value,
  ).toBe(20.6);
});

describe('the heart rate curve', () => {
  const span = {
    fromMs: Date.parse(at('13 00:00')),
    toMs: Date.parse(at('13 04:00')),
  };

  test('averages five minutes at a time, keeps the true extremes and breaks at a gap', () => {
    const curve = heartCurve(
      [
        reading('13 03:00', 50),
        reading('13 00:00', 40),
        reading('13 00:02', 80),
        reading('13 00:10', 55),
        reading('13 00:20', 0),
        reading('13 00:30', 99, {source: 'Ring'}),
        reading('13 04:01', 150),
      ],
      span,
    );
    expect(curve).toMatchObject({
      lines: [[{value: 60}, {value: 55}], [{value: 50, at: 0.75}]],
      lowest: 40,
      highest: 80,
      average: 55,
      source: 'Watch',
    });
  });

  test('is null with no sound reading', () => {
    expect(heartCurve([reading('13 01:00', 0)], span)).toBeNull();
  });
});
