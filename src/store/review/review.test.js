import {getTimeZone} from 'react-native-localize';
import {launchOnboarded, pass, relaunch} from '../../../test/launch';
import {breakOn, experimentOn} from '../../../test/records';
import {importLists} from '../../../test/transfer';
import {addDays} from '../../rules/calendar';
import {skipFeedback} from '../session/feedback';
import {pauseBreak, startBreak} from '../session/thunks';
import {selectThisWeekStart, selectWeek} from './selectors';
import {loadWeek} from './thunks';

const WIND_DOWN = {actionId: 'wind-down', minutes: 3};

async function weekOf(store, weekStart) {
  await store.dispatch(loadWeek(weekStart));
  return selectWeek(store.getState());
}

async function takeBreakAt(store, time) {
  jest.setSystemTime(new Date(time));
  await store.dispatch(startBreak(WIND_DOWN));
  await pass(180);
  await store.dispatch(skipFeedback());
}

// The zone, a Monday, and the offsets as that week begins and as it ends.
test.each([
  ['an ordinary week', 'Asia/Kathmandu', '2027-01-11', '+05:45', '+05:45'],
  ["New Year's week", 'Pacific/Kiritimati', '2026-12-28', '+14:00', '+14:00'],
  ["New Year's week", 'Pacific/Pago_Pago', '2026-12-28', '-11:00', '-11:00'],
  ['clocks going forward', 'Europe/Berlin', '2027-03-22', '+01:00', '+02:00'],
  ['clocks going back', 'Europe/Berlin', '2027-10-25', '+02:00', '+01:00'],
  [
    'clocks going forward',
    'America/New_York',
    '2027-03-08',
    '-05:00',
    '-04:00',
  ],
  ['clocks going back', 'Australia/Sydney', '2027-03-29', '+11:00', '+10:00'],
])(
  '%s in %s runs from Monday 00:00 to Sunday 23:59',
  async (_, zone, monday, before, after) => {
    getTimeZone.mockReturnValue(zone);
    const store = await launchOnboarded();
    const times = [
      `${addDays(monday, -1)}T23:59${before}`,
      `${monday}T00:00${before}`,
      `${addDays(monday, 6)}T23:59${after}`,
      `${addDays(monday, 7)}T00:00${after}`,
    ];
    for (const time of times) {
      await takeBreakAt(store, time);
    }
    expect((await weekOf(store, monday)).breaks).toMatchObject([
      {localDay: monday},
      {localDay: addDays(monday, 6)},
    ]);
    expect(selectThisWeekStart(store.getState())).toBe(addDays(monday, 7));
  },
);

test('travel does not move a break to another week', async () => {
  await takeBreakAt(await launchOnboarded(), '2027-01-17T23:00+01:00');
  getTimeZone.mockReturnValue('Asia/Tokyo');
  const store = await relaunch();
  expect((await weekOf(store, '2027-01-11')).breaks).toHaveLength(1);
  expect((await weekOf(store, '2027-01-18')).breaks).toEqual([]);
});

test('a running or paused break is in no count', async () => {
  const store = await launchOnboarded();
  await store.dispatch(startBreak(WIND_DOWN));
  expect((await weekOf(store, '2027-01-11')).breaks).toEqual([]);
  await store.dispatch(pauseBreak());
  expect((await weekOf(store, '2027-01-11')).breaks).toEqual([]);
});

test('an experiment counts once observed, in the week of its break', async () => {
  const store = await launchOnboarded();
  const sessions = [breakOn('2027-01-11', 'a'), breakOn('2027-01-11', 'b')];
  await importLists(store, {
    sessions,
    experiments: [
      experimentOn(sessions[0], {createdAt: '2027-01-05T08:00:00Z'}),
      experimentOn(sessions[1], {state: 'running', outcome: 'changed'}),
    ],
  });
  expect((await weekOf(store, '2027-01-04')).experiments).toEqual([]);
  expect((await weekOf(store, '2027-01-11')).experiments).toEqual([
    {outcome: 'noChange'},
  ]);
});
