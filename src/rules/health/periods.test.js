import {record} from '../../../test/healthSamples.js';
import {buildNights} from './nights.js';

const asleep = (...rest) => record('asleep', ...rest);
const inBed = (start, end) => record('inBed', start, end, 'Phone');

/** Each night as [day of the month, asleep, naps, in bed]. */
function expectNights(sleep, ...expected) {
  for (const samples of [sleep, [...sleep].reverse()]) {
    expect(
      buildNights({sleep: samples}).map((night) => [
        Number(night.date.slice(8)),
        night.asleepMin,
        night.napMin,
        night.inBedMin,
      ]),
    ).toEqual(expected);
  }
}

describe('periods', () => {
  test('sleep that resumes within two hours is the same night', () => {
    const first = asleep('13 00:00', '13 06:00');
    expectNights([first, asleep('13 08:00', '13 09:00')], [13, 420, 0, null]);
    expectNights([first, asleep('13 08:01', '13 09:00')], [13, 360, 59, null]);
  });

  test('before 06:00 the gap can be three hours', () => {
    const first = asleep('12 20:00', '12 23:30');
    expectNights([first, asleep('13 02:30', '13 06:30')], [13, 450, 0, null]);
    expectNights(
      [first, asleep('13 02:31', '13 06:30')],
      [12, 210, 0, null],
      [13, 239, 0, null],
    );
    expectNights(
      [asleep('12 23:00', '13 03:30'), asleep('13 06:00', '13 07:00')],
      [13, 270, 60, null],
    );
  });

  test('a gap counts from the latest end of any source or stage', () => {
    expectNights(
      [
        inBed('12 22:00', '13 08:00'),
        asleep('12 22:30', '12 23:30'),
        asleep('13 09:00', '13 11:00'),
      ],
      [13, 180, 0, 720],
    );
  });

  test('where instants tie, the latest clock decides the date and the gap', () => {
    expectNights(
      [asleep('12 18:00Z', '12 23:30Z'), asleep('12 19:00', '13 00:30')],
      [13, 330, 0, null],
    );
    expectNights(
      [
        asleep('13 00:00', '13 04:00'),
        asleep('13 05:30Z', '13 06:00Z'),
        asleep('13 06:30', '13 07:00'),
      ],
      [13, 240, 30, null],
    );
  });

  test('a traveller’s nights keep the dates of the clocks they woke by', () => {
    expectNights(
      [
        asleep('11 23:00+09:00', '12 06:00+09:00'),
        asleep('13 01:00+09:00', '12 15:30-08:00'),
        asleep('13 22:00-08:00', '14 05:00-08:00'),
      ],
      [12, 450, 420, null],
      [14, 420, 0, null],
    );
  });

  test.each([
    ['forward', '2027-03-27T23:00+01:00', '2027-03-28T07:00+02:00', 28, 420],
    ['back', '2027-10-30T23:00+02:00', '2027-10-31T07:00+01:00', 31, 540],
  ])(
    'sleep as the clock goes %s has its real length',
    (_, start, end, day, minutes) => {
      expectNights(
        [{start, end, stage: 'asleep', source: 'Watch'}],
        [day, minutes, 0, null],
      );
    },
  );
});

describe('the main period', () => {
  test('is the longest sleep, by day too, and the earlier on a tie', () => {
    const early = [
      inBed('13 00:00', '13 04:00'),
      asleep('13 00:00', '13 03:00'),
    ];
    expectNights(
      [...early, asleep('13 09:00', '13 16:00')],
      [13, 420, 180, null],
    );
    expectNights(
      [...early, asleep('13 13:00', '13 16:00')],
      [13, 180, 180, 240],
    );
  });

  test('is three hours of sleep before any time in bed', () => {
    const bed = inBed('12 23:00', '13 07:00');
    expectNights([bed, asleep('13 13:00', '13 16:00')], [13, 180, 0, null]);
    expectNights(
      [bed, asleep('13 13:00', '13 15:59:59')],
      [13, null, 180, 480],
    );
  });

  test('can be an hour that ends before noon', () => {
    expectNights([asleep('13 10:59', '13 11:59')], [13, 60, 0, null]);
    expectNights([asleep('13 11:00', '13 12:00')], [13, null, 60, null]);
    expectNights([asleep('13 04:00', '13 04:59')], [13, null, 59, null]);
    expectNights(
      [asleep('13 04:00', '13 05:00'), asleep('13 14:00', '13 16:00')],
      [13, 60, 120, null],
    );
  });

  test('is sized by a short time in bed only if it has no sleep', () => {
    const bed = inBed('13 04:00', '13 06:00');
    expectNights([bed], [13, null, null, 120]);
    expectNights([bed, asleep('13 04:00', '13 04:30')], [13, null, 30, null]);
    expectNights(
      [inBed('13 03:00', '13 06:00'), asleep('13 04:00', '13 04:30')],
      [13, 30, 0, 180],
    );
  });

  test('may not exist, and a date with nothing to show is left out', () => {
    expectNights([
      inBed('13 14:00', '13 16:00'),
      record('awake', '14 00:00', '14 06:00'),
    ]);
  });
});
