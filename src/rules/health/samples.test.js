import fc from 'fast-check';
import {DateTime, FixedOffsetZone} from 'luxon';
import {hrvReading, record} from '../../../test/healthSamples.js';
import {soundSamples} from './samples.js';
import {dateOf, readStamp} from './stamps.js';

const kept = (metric, sample) =>
  soundSamples({[metric]: [sample]}, metric).length === 1;
const night = record('asleep', '12 23:00', '13 07:00');

test('a time is read as Luxon reads it, with its date as written', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 0, max: 4e12}),
      fc.integer({min: -720, max: 840}),
      (atMs, offset) => {
        const time = DateTime.fromMillis(atMs, {
          zone: FixedOffsetZone.instance(offset),
        });
        for (const format of ['basic', 'extended']) {
          const stamp = readStamp(time.toISO({format}));
          expect([stamp.atMs, dateOf(stamp)]).toEqual([atMs, time.toISODate()]);
        }
      },
    ),
  );
});

test.each([
  '2027-01-12T23:00Z',
  '2027-01-13T00:00:00.000000999+01',
  '2027-01-13 00:00:00,0+0100',
  '2027-01-12T24:00:00+01:00',
])('%s is a way to write a time', (text) => {
  expect(readStamp(text).atMs).toBe(Date.UTC(2027, 0, 12, 23));
});

test.each([
  '2027-01-12T23:00:00',
  '2027-01-12',
  '2027-02-29T23:00:00Z',
  '2027-13-01T23:00:00Z',
  '2027-01-12T24:01:00Z',
  '2027-01-12T23:60:00Z',
  '2027-01-12T23:00:00+25:00',
  'last night',
  1799794800000,
  null,
])('%p is a bad time', (text) => {
  expect(readStamp(text)).toBeNull();
});

test.each([
  ['nothing in it', null],
  ['a bad start', {...night, start: 'soon'}],
  ['no end', {...night, end: undefined}],
  ['an unknown stage', {...night, stage: 'constructor'}],
  ['no source', {...night, source: ''}],
  ['no length', {...night, end: night.start}],
  ['its ends swapped', {...night, start: night.end, end: night.start}],
])('a sleep sample with %s is skipped', (_, sample) => {
  expect(kept('sleep', sample)).toBe(false);
});

test.each([
  ['asleep', '13 07:00:00', true],
  ['asleep', '13 07:00:01', false],
  ['inBed', '12 23:00:00', true],
  ['inBed', '12 23:00:01', false],
])('%s from 07:00 on the 12th to %s is kept: %p', (stage, end, expected) => {
  expect(kept('sleep', record(stage, '12 07:00', end))).toBe(expected);
});

test.each([
  {value: 0},
  {value: -4},
  {value: '40'},
  {value: NaN},
  {value: Infinity},
  {method: 'pnn50'},
  {source: undefined},
  {time: '2027-01-13T03:00'},
])('a reading with %p is skipped', (fault) => {
  expect(kept('hrv', {...hrvReading('13 03:00', 40), ...fault})).toBe(false);
});
