import {AppState, Platform} from 'react-native';
import {launch, launchOnboarded} from '../../../test/launch';
import {
  launchNotified,
  perform,
  quit,
  setVisible,
} from '../../../test/launchNotified';
import {appStore} from '../../../test/standIns/billing';
import {notificationCentre as centre} from '../../../test/standIns/notificationCentre';
import {SCREEN_BREAK_ID} from '../../variables/enums';
import {switchNotifications} from '../reminders/thunks';
import {
  chooseGuidance,
  endBreakEarly,
  pauseBreak,
  resumeBreak,
  startBreak,
} from '../session/thunks';
import {startUp} from '../startUp';

const aMinute = () => startBreak({actionId: SCREEN_BREAK_ID, minutes: 1});

async function begin(guidance = 'text', sound = 'none') {
  appStore.standing = 'owned';
  const store = await launchNotified({guidance, sound});
  await perform(store, aMinute());
  return store;
}

async function beginAndLock(guidance, sound) {
  const store = await begin(guidance, sound);
  await setVisible(store, false);
  return store;
}

test.each([
  ['text', 'none', true],
  ['text', 'rain', false],
  ['silent', 'none', false],
  ['voice', 'none', false],
])(
  'a locked phone marks the end of a %s break with sound %s once (aloud: %s)',
  async (guidance, ambience, sound) => {
    await beginAndLock(guidance, ambience);
    const atMs = Date.now() + 60_000;
    await centre.run(120);
    expect(centre.alerts).toEqual([{title: 'Your break is over', atMs, sound}]);
  },
);

test('the end is marked after a kill too, and cleared at the next launch', async () => {
  await beginAndLock();
  await quit();
  await centre.run(120);
  expect(centre.shown.size).toBe(1);
  AppState.currentState = 'active';
  await launch();
  expect(centre.shown.size).toBe(0);
});

test('a paused stretch moves the alert', async () => {
  const store = await begin();
  const atMs = Date.now() + 90_000;
  await perform(store, pauseBreak());
  await centre.run(30);
  await perform(store, resumeBreak());
  await setVisible(store, false);
  await centre.run(120);
  expect(centre.alerts).toMatchObject([{atMs}]);
});

test.each([
  ['a pause', (store) => perform(store, pauseBreak())],
  ['an early end', (store) => perform(store, endBreakEarly())],
  ['a return', (store) => setVisible(store, true)],
])('%s cancels the alert', async (_, interrupt) => {
  await interrupt(await beginAndLock());
  await centre.run(120);
  expect(centre.alerts).toEqual([]);
});

test('with notifications off, nothing marks the end', async () => {
  centre.permission = 'granted';
  const store = await launchOnboarded();
  await perform(store, aMinute());
  await setVisible(store, false);
  expect(centre.pending.size).toBe(0);
});

const SERVING = {running: true, tasks: 1};
const STOPPED = {running: false, tasks: 0};

if (Platform.OS === 'android') {
  test('the service runs only while a break plays aloud, whatever the main switch says', async () => {
    const store = await begin();
    for (const [change, service] of [
      [switchNotifications(false), STOPPED],
      [chooseGuidance('voice'), SERVING],
      [pauseBreak(), STOPPED],
      [resumeBreak(), SERVING],
      [chooseGuidance('silent'), STOPPED],
      [chooseGuidance('voice'), SERVING],
      [endBreakEarly(), STOPPED],
    ]) {
      await perform(store, change);
      expect(centre.service).toEqual(service);
    }
  });

  test('behind a locked screen the service outlasts the chime, then stops', async () => {
    await beginAndLock('voice');
    await centre.run(63);
    expect(centre.service).toEqual(SERVING);
    await centre.run(2);
    expect(centre.service).toEqual(STOPPED);
  });

  test('the service waits until the app is visible', async () => {
    await beginAndLock('voice');
    const store = await quit();
    centre.service = {...STOPPED};
    await setVisible(store, false);
    await perform(store, startUp());
    expect(store.getState().app.notice).toBeNull();
    await setVisible(store, true);
    expect(centre.service).toEqual(SERVING);
  });

  test('without exact alarms, an app that is awake marks the end on time', async () => {
    Object.assign(centre, {exactAllowed: false, slackMs: 45_000});
    await beginAndLock('voice');
    const atMs = Date.now() + 60_000;
    await centre.run(120);
    expect(centre.alerts).toMatchObject([{atMs}]);
  });
}
