import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import {getTimeZone} from 'react-native-localize';
import {disk} from '../../../test/disk';
import {
  launch,
  launchOnboarded,
  pass,
  relaunch,
  rows,
} from '../../../test/launch';
import {selectFlowScreen} from '../app/flow';
import {giveFeedback, noteFeedbackShown, skipFeedback} from './feedback';
import {selectRemainingSec, selectSession} from './selectors';
import {endBreakEarly, pauseBreak, resumeBreak, startBreak} from './thunks';

const start = (minutes = 3) => startBreak({actionId: 'shoulder-drop', minutes});
const shown = (store) => ({
  screen: selectFlowScreen(store.getState()),
  status: selectSession(store.getState())?.status,
  leftSec: selectRemainingSec(store.getState()),
});

async function launchRunning() {
  const store = await launchOnboarded();
  await store.dispatch(start());
  return store;
}

describe('starting', () => {
  test('a double tap makes one session', async () => {
    const store = await launchOnboarded();
    await Promise.all([store.dispatch(start()), store.dispatch(start())]);
    expect(await rows('SELECT status FROM sessions')).toEqual([
      {status: 'running'},
    ]);
  });

  test('nothing starts before the disclaimer is accepted', async () => {
    await (await launch()).dispatch(start());
    expect(await rows('SELECT * FROM sessions')).toEqual([]);
  });

  test('a length that the action does not have is refused', async () => {
    const store = await launchOnboarded();
    await expect(store.dispatch(start(4))).rejects.toThrow('unknownAction');
  });

  test('with Silence on, a break opens silent and Voice stays the choice for later', async () => {
    const store = await launchOnboarded({guidance: 'voice', silence: true});
    expect((await store.dispatch(start())).guidance).toBe('silent');
    expect(store.getState().settings.guidance).toBe('voice');
  });

  test('a zone whose name the engine refuses does not stand in the way', async () => {
    getTimeZone.mockReturnValue('Asia/Unlisted');
    expect(shown(await launchRunning()).status).toBe('running');
  });

  test('a break keeps the day on which it started, wherever it ends', async () => {
    jest.setSystemTime(new Date('2027-01-17T23:59:00+01:00'));
    await launchRunning();
    getTimeZone.mockReturnValue('Asia/Tokyo');
    await relaunch(3600);
    expect(await rows('SELECT localDay, status FROM sessions')).toEqual([
      {localDay: '2027-01-17', status: 'completed'},
    ]);
  });
});

describe('after a kill', () => {
  test('a running break has the right time left', async () => {
    await launchRunning();
    await pass(20);
    expect(shown(await relaunch(30))).toEqual({
      screen: 'Player',
      status: 'running',
      leftSec: 130,
    });
  });

  test('a paused break is still paused', async () => {
    const store = await launchRunning();
    await pass(20);
    await store.dispatch(pauseBreak());
    expect(shown(await relaunch(86_400))).toEqual({
      screen: 'Player',
      status: 'paused',
      leftSec: 160,
    });
  });

  test('a break whose end has passed completed at that end, and Feedback is offered once', async () => {
    await launchRunning();
    const store = await relaunch(3600);
    expect(shown(store).screen).toBe('Feedback');
    expect(
      await rows('SELECT status, endedAt - startedAt AS tookMs FROM sessions'),
    ).toEqual([{status: 'completed', tookMs: 180_000}]);
    await store.dispatch(noteFeedbackShown());
    expect(shown(await relaunch()).screen).toBeNull();
  });
});

describe('on a full disk', () => {
  test('a change that was not stored is not shown', async () => {
    const store = await launchRunning();
    disk.failWrites();
    await expect(store.dispatch(pauseBreak())).rejects.toThrow('write');
    expect(shown(store).status).toBe('running');
  });

  test('the end is explained, and stored once there is room', async () => {
    const store = await launchRunning();
    disk.failWrites();
    await pass(200);
    expect(store.getState().session.clockFailure.key).toMatch('write');
    disk.failWrites(false);
    await pass(2);
    expect(await rows('SELECT status, actualSec FROM sessions')).toEqual([
      {status: 'completed', actualSec: 180},
    ]);
  });
});

test('setting the clock back neither stalls nor rewinds the countdown', async () => {
  const store = await launchRunning();
  await pass(60);
  jest.setSystemTime(Date.now() - 3_600_000);
  await pass(11);
  expect(shown(store).leftSec).toBe(110);
});

test('the screen stays awake only while a break runs', async () => {
  const locksHeld = async () => {
    await pass();
    return (
      activateKeepAwakeAsync.mock.calls.length -
      deactivateKeepAwake.mock.calls.length
    );
  };
  const store = await launchRunning();
  expect(await locksHeld()).toBe(1);
  await store.dispatch(pauseBreak());
  expect(await locksHeld()).toBe(0);
  await store.dispatch(resumeBreak());
  expect(await locksHeld()).toBe(1);
  await pass(180);
  expect(await locksHeld()).toBe(0);
});

describe('Feedback', () => {
  let store;
  beforeEach(async () => {
    store = await launchRunning();
    await store.dispatch(endBreakEarly());
  });

  test('Skip stores nothing, and is not asked again', async () => {
    await store.dispatch(skipFeedback());
    expect(shown(await relaunch()).screen).toBeNull();
    expect(await rows('SELECT * FROM feedback')).toEqual([]);
  });

  test('a note comes back as typed after a restart', async () => {
    const note = `"); DROP TABLE feedback; -- <b>{{x}}</b>\nשלום ${'👩‍👩‍👧'.repeat(200)}`;
    await store.dispatch(giveFeedback({feeling: 'same', note}));
    await relaunch();
    expect(await rows('SELECT note FROM feedback')).toEqual([{note}]);
  });

  test('a note over 280 characters is refused, not cut', async () => {
    await expect(
      store.dispatch(giveFeedback({feeling: 'same', note: 'a'.repeat(281)})),
    ).rejects.toThrow('tooLong');
    expect(shown(store).screen).toBe('Feedback');
  });
});
