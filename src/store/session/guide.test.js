import {impactAsync} from 'expo-haptics';
import {speak, stop} from 'expo-speech';
import {AccessibilityInfo, Platform} from 'react-native';
import {launchOnboarded, pass} from '../../../test/launch';
import {quit} from '../../../test/launchNotified';
import {setForeground} from '../app/thunks';
import {startUp} from '../startUp';
import {selectPlan, selectSession, selectStep} from './selectors';
import {
  chooseGuidance,
  endBreakEarly,
  pauseBreak,
  resumeBreak,
  startBreak,
} from './thunks';

const firstArguments = (spy) => spy.mock.calls.map(([first]) => first);
const spoken = () => firstArguments(speak);

let store;
const allSteps = () => selectPlan(store.getState()).map(({text}) => text);
const currentStep = () => selectStep(store.getState()).text;

async function play(settings) {
  store = await launchOnboarded(settings);
  await store.dispatch(startBreak({actionId: 'longer-out-breath', minutes: 3}));
  await pass();
}

async function afterwards(thunk) {
  jest.clearAllMocks();
  await store.dispatch(thunk);
  await pass();
}

describe('voice', () => {
  test.each([true, false])(
    'speaks each step once, in order (app in view: %s)',
    async (inView) => {
      await play({guidance: 'voice'});
      store.dispatch(setForeground(inView));
      await pass(180);
      expect(spoken()).toEqual(allSteps());
    },
  );

  test.each([
    ['pause', pauseBreak()],
    ['end', endBreakEarly()],
    ['a change to text', chooseGuidance('text')],
    ['a change to silent', chooseGuidance('silent')],
  ])('stops at once on %s', async (_, thunk) => {
    await play({guidance: 'voice'});
    await afterwards(thunk);
    expect(stop).toHaveBeenCalled();
    await pass(180);
    expect(spoken()).toEqual([]);
  });

  test.each([
    ['resume', pauseBreak(), resumeBreak()],
    ['a change to voice', chooseGuidance('text'), chooseGuidance('voice')],
  ])('speaks the current step on %s', async (_, away, back) => {
    await play({guidance: 'voice'});
    await pass(50);
    await store.dispatch(away);
    await afterwards(back);
    expect(spoken()).toEqual([currentStep()]);
  });

  test('does not read out the steps missed while the app was suspended', async () => {
    await play({guidance: 'voice'});
    store.dispatch(setForeground(false));
    jest.setSystemTime(Date.now() + 120_000);
    await afterwards(setForeground(true));
    expect(spoken()).toEqual([currentStep()]);
    expect(allSteps().lastIndexOf(currentStep())).toBeGreaterThan(2);
  });

  test('stays quiet when a reminder wakes the app after a kill', async () => {
    await play({guidance: 'voice'});
    store = await quit();
    store.dispatch(setForeground(false));
    await afterwards(startUp());
    await pass(60);
    expect(spoken()).toEqual([]);
    await afterwards(setForeground(true));
    expect(spoken()).toEqual([currentStep()]);
  });

  test.each([
    ['reports an error', (text, {onError}) => onError(new Error('no engine'))],
    ['never starts', () => {}],
  ])('gives way to text when the engine %s', async (_, engine) => {
    speak.mockImplementationOnce(engine);
    await play({guidance: 'voice'});
    await pass(5);
    expect(selectSession(store.getState())).toMatchObject({
      status: 'running',
      guidance: 'text',
    });
    expect(store.getState().session.voiceMissing).toBe(true);
    expect(store.getState().settings.guidance).toBe('voice');
  });
});

test.each(['text', 'silent'])('%s guidance never speaks', async (guidance) => {
  await play({guidance});
  await pass(185);
  expect(spoken()).toEqual([]);
});

test('a step, breathing in, breathing out and the end each feel different', async () => {
  await play({guidance: 'silent'});
  await pass(185);
  expect([...new Set(firstArguments(impactAsync))]).toEqual([
    'rigid',
    'light',
    'soft',
    'medium',
  ]);
});

test('an end that passed just before the user came back is not signalled again', async () => {
  await play({guidance: 'text'});
  store.dispatch(setForeground(false));
  await pass(1);
  jest.setSystemTime(Date.now() + 182_000);
  await afterwards(setForeground(true));
  await pass(2);
  expect(selectSession(store.getState()).status).toBe('completed');
  expect(impactAsync).not.toHaveBeenCalled();
});

test('with haptics off nothing pulses', async () => {
  await play({guidance: 'silent', hapticsOn: false});
  await pass(185);
  expect(impactAsync).not.toHaveBeenCalled();
});

test.each(['text', 'voice'])(
  'in %s guidance, VoiceOver is told each step once unless the voice reads it',
  async (guidance) => {
    await play({guidance});
    await pass(180);
    expect(
      firstArguments(AccessibilityInfo.announceForAccessibilityWithOptions),
    ).toEqual(Platform.OS === 'ios' && guidance === 'text' ? allSteps() : []);
  },
);
