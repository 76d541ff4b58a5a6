import {localDayOf, nextMidnightMs, weekStartOf} from './calendar.js';
import {weeksGoverned} from './decisions.js';

test.each([
  ['Pacific/Auckland', '2027-01-04'],
  ['Europe/Berlin', '2027-01-03'],
])('one instant falls in %s on %s', (zone, day) => {
  expect(localDayOf(Date.parse('2027-01-03T22:59:00Z'), zone)).toBe(day);
});

test.each([
  ['Europe/Berlin', '2027-03-28T00:30+01:00', '2027-03-29T00:00+02:00'],
  ['Europe/Berlin', '2027-10-31T00:30+02:00', '2027-11-01T00:00+01:00'],
  ['America/Havana', '2027-03-13T12:00-05:00', '2027-03-14T01:00-04:00'],
])('in %s the day of %s ends at %s', (zone, now, midnight) => {
  expect(nextMidnightMs(Date.parse(now), zone)).toBe(Date.parse(midnight));
});

test('a week runs from Monday to Sunday, across New Year too', () => {
  expect(['2026-12-28', '2027-01-03', '2027-01-04'].map(weekStartOf)).toEqual([
    '2026-12-28',
    '2026-12-28',
    '2027-01-04',
  ]);
});

test.each([
  ['Friday', '2027-01-15', ['2027-01-11']],
  ['Saturday', '2027-01-16', ['2027-01-11', '2027-01-18']],
  ['Sunday', '2027-01-17', ['2027-01-11', '2027-01-18']],
])('a decision made on %s %s governs the weeks of %j', (_, day, weeks) => {
  expect(weeksGoverned(day)).toEqual(weeks);
});
