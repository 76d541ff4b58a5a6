import {ROOM, WEEKDAYS, WORKDAYS} from './limits.js';
import {firstAlarmAfter, planReminders} from './plan.js';

const zone = 'Europe/Berlin';
const WEDNESDAY = '2027-01-13';
const MORNING = `${WEDNESDAY}T10:00+01:00`;

const wishes = (count, weekdays, {time = '15:00', ...pauses} = {}) => ({
  reminders: Array.from({length: count}, (_, index) => ({
    actionId: `a${index}`,
    enabled: true,
    time,
    weekdays,
  })),
  pausedDays: [],
  pausedWeeks: [],
  ...pauses,
});
const plan = (system, wanted, now = MORNING) =>
  planReminders(wanted, {nowMs: Date.parse(now), zone}, ROOM[system]);

test('on iOS each slot is one weekly repeat that never runs out', () => {
  const {alarms, firstLeftOut} = plan('ios', wishes(12, WORKDAYS));
  expect(alarms.map(({weekly}) => weekly)).toEqual(Array(60).fill(true));
  expect(firstLeftOut).toBeNull();
});

test.each([
  [3, WORKDAYS, 16],
  [6, WEEKDAYS, 4],
])(
  'after a pause, %i reminders on days %j last %i weeks on iOS',
  (count, weekdays, weeks) => {
    const {alarms} = plan(
      'ios',
      wishes(count, weekdays, {pausedDays: [WEDNESDAY]}),
    );
    expect(alarms).toHaveLength(62);
    expect(alarms.map(({day}) => day)).not.toContain(WEDNESDAY);
    expect(
      alarms.filter(
        ({weekly, actionId}) => !weekly && actionId === `a${count - 1}`,
      ),
    ).toHaveLength(weeks);
  },
);

test('a pause leaves alone a repeat whose time has passed that day', () => {
  const early = wishes(1, [3], {time: '09:00', pausedDays: [WEDNESDAY]});
  expect(plan('ios', early).alarms).toMatchObject([
    {weekly: true, day: '2027-01-20'},
  ]);
});

test('more slots than iOS holds are served earliest first', () => {
  const {alarms, firstLeftOut} = plan('ios', wishes(10, WEEKDAYS));
  expect(alarms).toHaveLength(62);
  expect(alarms[0].day).toBe(WEDNESDAY);
  expect(firstLeftOut.day).toBe('2027-01-19');
});

test('Android gets the next 48, each with its date', () => {
  const {alarms} = plan('android', wishes(2, WORKDAYS));
  expect(alarms.map(({weekly}) => weekly)).toEqual(Array(48).fill(false));
  expect(alarms.at(-1).day).toBe('2027-02-15');
});

describe.each(['ios', 'android'])('on %s', (system) => {
  test.each([
    ['skips moves on', '2027-03-27T12:00Z', '2027-03-28T03:30+02:00'],
    ['repeats comes first', '2027-10-30T12:00Z', '2027-10-31T02:30+02:00'],
    ['repeats comes once', '2027-10-31T02:45+02:00', '2027-11-07T02:30+01:00'],
  ])('a time that daylight saving %s', (_, now, due) => {
    expect(
      plan(system, wishes(1, [7], {time: '02:30'}), now).alarms[0],
    ).toMatchObject({atMs: Date.parse(due), weekly: false});
  });
});

test('the next reminder passes over a paused week', () => {
  const pausedWeeks = [{actionId: 'a0', weekStart: '2027-01-11'}];
  const after = (wanted) => firstAlarmAfter(wanted, WEDNESDAY, zone);
  expect(after(wishes(1, WORKDAYS, {pausedWeeks})).day).toBe('2027-01-18');
  expect(after(wishes(0))).toBeNull();
});
