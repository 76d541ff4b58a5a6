import {act, render} from '@testing-library/react-native';
import {speak} from 'expo-speech';
import {Provider} from 'react-redux';
import {launchOnboarded, relaunch} from '../../../test/launch';
import {wait} from '../../../test/renderApp';
import {appStore} from '../../../test/standIns/billing';
import {speaker} from '../../../test/standIns/sound';
import {setForeground} from '../../store/app/thunks';
import {selectSession} from '../../store/session/selectors';
import {
  chooseGuidance,
  chooseSound,
  endBreakEarly,
  pauseBreak,
  resumeBreak,
  startBreak,
} from '../../store/session/thunks';
import {SCREEN_BREAK_ID} from '../../variables/enums';
import AudioHost from '.';

let store;
const session = () => selectSession(store.getState());
const run = (thunk) => act(async () => store.dispatch(thunk));
const expectHeard = (levels) => expect(speaker.heard()).toEqual(levels);
const finishLine = () => act(() => speak.mock.lastCall[1].onDone());
const waitUntil = (sec) =>
  wait(sec - (Date.now() - session().startedAt) / 1000);

async function mountHost() {
  const host = render(
    <Provider store={store}>
      <AudioHost />
    </Provider>,
  );
  await wait(0.5);
  return host;
}

/** Starts a break of one minute, unlocked, and stops the clock as its players load. */
async function begin(guidance, sound = 'none') {
  appStore.standing = 'owned';
  store = await launchOnboarded({guidance, sound});
  await store.dispatch(startBreak({actionId: SCREEN_BREAK_ID, minutes: 1}));
  return mountHost();
}

async function setLocked(locked) {
  speaker.locked = locked;
  await run(setForeground(!locked));
  await wait(2);
}

test.each`
  guidance    | sound     | phone                          | chimes
  ${'text'}   | ${'none'} | ${{}}                          | ${true}
  ${'text'}   | ${'rain'} | ${{}}                          | ${true}
  ${'text'}   | ${'none'} | ${{muted: true}}               | ${false}
  ${'text'}   | ${'rain'} | ${{muted: true}}               | ${false}
  ${'text'}   | ${'none'} | ${{locked: true}}              | ${false}
  ${'text'}   | ${'rain'} | ${{locked: true}}              | ${true}
  ${'voice'}  | ${'none'} | ${{muted: true}}               | ${true}
  ${'voice'}  | ${'rain'} | ${{muted: true, locked: true}} | ${true}
  ${'silent'} | ${'rain'} | ${{}}                          | ${false}
`(
  '$guidance with $sound on a phone $phone chimes: $chimes, then leaves no player',
  async ({guidance, sound, phone: {muted, locked}, chimes}) => {
    speaker.muted = muted;
    await begin(guidance, sound);
    await setLocked(locked);
    await waitUntil(61);
    expectHeard(chimes ? {chime: 1} : {});
    await wait(4);
    expect(speaker.mounted()).toEqual([]);
  },
);

test('rain fades in, and is nearly gone just before the end', async () => {
  await begin('text', 'rain');
  await wait(0.75);
  expectHeard({rain: 0.5});
  await waitUntil(57);
  expectHeard({rain: 1});
  await waitUntil(59.7);
  expectHeard({rain: expect.closeTo(0.1)});
});

test('the sound stops on pause, returns on resume, and ends early with no chime', async () => {
  await begin('text', 'water');
  await wait(2);
  await run(pauseBreak());
  await wait(0.3);
  expectHeard({});
  await run(resumeBreak());
  await wait(2);
  expectHeard({water: 1});
  await run(endBreakEarly());
  await wait(0.3);
  expect(speaker.mounted()).toEqual([]);
});

test('one sound fades into the other', async () => {
  await begin('text', 'rain');
  await wait(2);
  await run(chooseSound('water'));
  await wait(0.75);
  expectHeard({rain: 0.5, water: 0.5});
  await wait(1);
  expectHeard({water: 1});
});

test('silent mode removes every player at once', async () => {
  await begin('voice', 'rain');
  await wait(2);
  await run(chooseGuidance('silent'));
  expect(speaker.mounted()).toEqual([]);
});

test('rain is lowered while the voice speaks', async () => {
  await begin('voice', 'rain');
  await wait(1);
  expectHeard({rain: 0.35});
  finishLine();
  await wait(2);
  expectHeard({rain: 1});
});

test("the voice's bed plays only out of sight, and is not the break's sound", async () => {
  await begin('voice');
  await wait(2);
  expectHeard({});
  await setLocked(true);
  expectHeard({bed: 1});
  expect(session().sound).toBe('none');
  await setLocked(false);
  expectHeard({});
});

test("the user's music plays on, from before the first word", async () => {
  let mixedByThen;
  speak.mockImplementationOnce(() => (mixedByThen = speaker.mixes));
  await begin('voice', 'rain');
  expect(mixedByThen).toBe(true);
  expect(speaker.mounted()).toMatchObject(
    Array(3).fill({mixWithOthers: 'mix', disableFocus: true}),
  );
});

test.each([
  ['voice', 'none', 'paused'],
  ['text', 'rain', 'paused'],
  ['text', 'none', 'running'],
])(
  'unplugging headphones leaves %s with %s %s',
  async (guidance, sound, status) => {
    await begin(guidance, sound);
    await setLocked(true);
    await act(async () => speaker.unplugHeadphones());
    await wait();
    expect(session().status).toBe(status);
    expectHeard({});
  },
);

test('a refund stops the rain and lets the break finish', async () => {
  await begin('text', 'rain');
  await wait(2);
  appStore.announce('none');
  await wait(1);
  expectHeard({});
  await waitUntil(61);
  expect(session()).toMatchObject({status: 'completed', actualSec: 60});
});

test.each([
  ['during the break takes the rain up again', 10, {rain: 1}],
  ['after its end makes no sound', 61, {}],
])('a relaunch %s', async (_, secondsLater, levels) => {
  (await begin('text', 'rain')).unmount();
  store = await relaunch(secondsLater);
  await mountHost();
  await wait(2);
  expectHeard(levels);
});

test('a sound that will not play is reported, and the break goes on', async () => {
  speaker.brokenFile = 'rain';
  await begin('text', 'rain');
  expect(store.getState().app.notice.key).toBe('sound.failure.playback');
  expect(session().status).toBe('running');
});
