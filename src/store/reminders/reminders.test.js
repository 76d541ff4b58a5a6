import notifee from '@notifee/react-native';
import {Platform} from 'react-native';
import {getTimeZone} from 'react-native-localize';
import {disk} from '../../../test/disk';
import {launchOnboarded, pass, relaunch, rows} from '../../../test/launch';
import {
  launchNotified,
  perform,
  quit,
  setVisible,
} from '../../../test/launchNotified';
import {appStore} from '../../../test/standIns/billing';
import {notificationCentre as centre} from '../../../test/standIns/notificationCentre';
import {exported, importLists} from '../../../test/transfer';
import {ACTIONS} from '../../content/catalogue';
import {WEEKDAYS} from '../../rules/reminders/limits';
import {SCREEN_BREAK_ID, WIND_DOWN_ID} from '../../variables/enums';
import {SCREENS} from '../../variables/routes';
import {selectFlowScreen} from '../app/flow';
import {eraseEverything} from '../data/erase';
import {selectOffer} from '../suggestion/selectors';
import {setReminder} from './edit';
import {pausePlan} from './planPause';
import {selectRunOutDay} from './selectors';
import {selectPlanIsPaused} from './slice';
import {switchNotifications} from './thunks';

const HOUR = 3600;
const DAY = 24 * HOUR;

const remind = (store, actionId = SCREEN_BREAK_ID) =>
  perform(
    store,
    setReminder({actionId, enabled: true, time: '10:10', weekdays: WEEKDAYS}),
  );
const arrivals = () =>
  centre.alerts.map(({atMs}) => new Date(atMs).toISOString().slice(5, 16));

async function launchReminded(actionId) {
  const store = await launchNotified();
  await remind(store, actionId);
  return store;
}

test('nothing is asked or scheduled until the main switch is on', async () => {
  const store = await launchOnboarded();
  await remind(store);
  expect([centre.permission, centre.pending.size]).toEqual(['unasked', 0]);
  await perform(store, switchNotifications(true));
  await centre.run(HOUR);
  expect(arrivals()).toEqual(['01-13T09:10']);
});

test('a pause silences today alone, though the app is never opened again', async () => {
  await perform(await launchReminded(), pausePlan('time'));
  await quit();
  await centre.run(7 * DAY + HOUR);
  expect(arrivals()).toEqual(
    [14, 15, 16, 17, 18, 19, 20].map((day) => `01-${day}T09:10`),
  );
});

test('a pause keeps its reason, outlives a relaunch and ends at midnight', async () => {
  await perform(await launchOnboarded(), pausePlan('caregiving'));
  const store = await relaunch();
  await pass(14 * HOUR - 1);
  expect(selectPlanIsPaused(store.getState())).toBe(true);
  await pass(1);
  expect(selectPlanIsPaused(store.getState())).toBe(false);
  expect(await rows('SELECT date, reason FROM planPauses')).toEqual([
    {date: '2027-01-13', reason: 'caregiving'},
  ]);
});

test('a pause that cannot be stored is not shown as made', async () => {
  const store = await launchReminded();
  disk.failWrites();
  await expect(perform(store, pausePlan('time'))).rejects.toThrow('write');
  expect(selectPlanIsPaused(store.getState())).toBe(false);
});

test('a refusal by the system is reported, and made good on return', async () => {
  const store = await launchNotified();
  notifee.createTriggerNotification.mockRejectedValueOnce(new Error('busy'));
  await remind(store);
  expect(store.getState().app.notice.key).toBe('reminders.failure.schedule');
  await setVisible(store, false);
  await setVisible(store, true);
  await centre.run(HOUR);
  expect(arrivals()).toEqual(['01-13T09:10']);
});

test('a reminder that falls due while it is being set still comes next week', async () => {
  const store = await launchNotified();
  notifee.createTriggerNotification.mockImplementationOnce((...call) => {
    jest.setSystemTime(call[1].timestamp);
    return notifee.createTriggerNotification(...call);
  });
  await remind(store);
  centre.app = {};
  jest.clearAllTimers();
  await centre.run(7 * DAY + HOUR);
  expect(arrivals()).toContain('01-20T09:10');
});

test('after travel, reminders follow the new wall clock', async () => {
  const store = await launchReminded();
  await setVisible(store, false);
  getTimeZone.mockReturnValue('America/New_York');
  await setVisible(store, true);
  await centre.run(DAY);
  expect(arrivals()).toEqual(['01-13T15:10']);
});

test("a premium action's reminder follows the unlock", async () => {
  appStore.standing = 'owned';
  await launchReminded(ACTIONS.find(({premium}) => premium).id);
  expect(centre.pending.size).toBeGreaterThan(0);
  appStore.announce('none');
  await pass();
  expect(centre.pending.size).toBe(0);
});

test('"Delete all data" cancels every reminder, and an import brings them back', async () => {
  const store = await launchReminded();
  const {reminders} = await exported(store);
  await centre.run(HOUR);
  await perform(store, eraseEverything());
  expect([centre.pending.size, centre.shown.size]).toEqual([0, 0]);
  await perform(store, switchNotifications(true));
  await importLists(store, {reminders});
  await centre.run(DAY);
  expect(arrivals()).toEqual(['01-13T09:10', '01-14T09:10']);
});

test.each([
  [SCREEN_BREAK_ID, (state) => selectOffer(state).action.id, SCREEN_BREAK_ID],
  [WIND_DOWN_ID, selectFlowScreen, SCREENS.windDown],
])('a tap opens %s and starts nothing', async (actionId, select, shown) => {
  await launchReminded(actionId);
  await centre.run(HOUR);
  const store = await quit();
  await centre.tapLatest();
  expect(select(store.getState())).toBe(shown);
  expect(await rows('SELECT id FROM sessions')).toEqual([]);
});

if (Platform.OS === 'ios') {
  test('running out of room is said at once, and again when it happens', async () => {
    const store = await launchNotified();
    for (const {id} of ACTIONS.filter(({premium}) => !premium).slice(0, 8)) {
      await remind(store, id);
    }
    expect(selectRunOutDay(store.getState())).toBeNull();
    await perform(store, pausePlan('time'));
    expect(selectRunOutDay(store.getState())).toBe('2027-01-27');
    await quit();
    await centre.run(14 * DAY + HOUR);
    expect(centre.alerts.filter(({actionId}) => !actionId)).toMatchObject([
      {atMs: Date.parse('2027-01-27T10:10+01:00')},
    ]);
  });
} else {
  test('without exact alarms a reminder comes late, and a replan spares it', async () => {
    Object.assign(centre, {exactAllowed: false, slackMs: HOUR * 1000});
    await launchReminded();
    await relaunch(HOUR / 2);
    await centre.run(2 * HOUR);
    expect(arrivals()).toEqual(['01-13T10:10']);
  });

  test('deliveries refill the schedule with the app closed', async () => {
    await launchReminded();
    const store = await quit();
    await centre.run(50 * DAY);
    expect(centre.alerts.map(({actionId}) => actionId)).toEqual(
      Array(50).fill(SCREEN_BREAK_ID),
    );
    expect(store.getState().app.foreground).toBe(false);
  });

  test('the tap that launched the app opens its action', async () => {
    await launchReminded(WIND_DOWN_ID);
    [centre.launchedBy] = centre.pending.values();
    const store = await quit();
    await pass();
    expect(selectFlowScreen(store.getState())).toBe(SCREENS.windDown);
  });
}

test('a pause holds when a wrong date is set back to its day', async () => {
  await perform(await launchReminded(), pausePlan('time'));
  const store = await relaunch(3 * DAY);
  await setVisible(store, false);
  jest.setSystemTime(Date.now() - 3 * DAY * 1000);
  await setVisible(store, true);
  await centre.run(DAY + HOUR);
  expect(arrivals()).toEqual(['01-14T09:10']);
});
