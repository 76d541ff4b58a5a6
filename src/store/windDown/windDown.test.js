import {impactAsync} from 'expo-haptics';
import {speak} from 'expo-speech';
import {
  launch,
  launchOnboarded,
  pass,
  relaunch,
  rows,
} from '../../../test/launch';
import {WIND_DOWNS} from '../../content/windDown';
import {GUIDANCE_MODES, WIND_DOWN_SCRIPTS} from '../../variables/enums';
import {selectFlowScreen} from '../app/flow';
import {setForeground} from '../app/thunks';
import {skipFeedback} from '../session/feedback';
import {selectSession, selectStep} from '../session/selectors';
import {startBreak} from '../session/thunks';
import {finishOnboarding} from '../settings/onboarding';
import {decide} from '../suggestion/decisions';
import {contextChosen} from '../suggestion/slice';
import {chooseScript, openWindDown, selectVisit, startWindDown} from './thunks';

const screenOf = (store) => selectFlowScreen(store.getState());

async function launchOnStepOne(settings) {
  const store = await launchOnboarded(settings);
  await store.dispatch(openWindDown());
  return store;
}

describe('step 1', () => {
  test('waits through a kill with its script, and no timer runs', async () => {
    await (await launchOnStepOne()).dispatch(chooseScript('shift'));
    const store = await relaunch(29 * 60);
    expect(screenOf(store)).toBe('WindDown');
    expect(selectVisit(store.getState()).script).toBe('shift');
    expect(await rows('SELECT * FROM sessions')).toEqual([]);
  });

  test('gives way to Now after 30 minutes killed', async () => {
    await launchOnStepOne();
    expect(screenOf(await relaunch(30 * 60))).toBeNull();
  });

  test.each([
    [29, 'WindDown'],
    [30, null],
  ])(
    'counts %i minutes away from the moment of leaving',
    async (awayMin, screen) => {
      const store = await launchOnStepOne();
      await pass(40 * 60);
      store.dispatch(setForeground(false));
      await pass(awayMin * 60);
      store.dispatch(setForeground(true));
      await pass();
      expect(screenOf(store)).toBe(screen);
    },
  );

  test.each([
    [null, 'caregiving'],
    ['desk', 'dayEnd'],
    ['shift', 'shift'],
    ['lateWork', 'lateWork'],
    ['beforeBed', 'lateWork'],
  ])(
    'with the context %s, after caregiving last time, picks %s',
    async (context, script) => {
      const store = await launchOnboarded({windDownScript: 'caregiving'});
      store.dispatch(contextChosen(context));
      await store.dispatch(openWindDown());
      expect(selectVisit(store.getState()).script).toBe(script);
    },
  );
});

describe('the link', () => {
  test('waits for onboarding', async () => {
    const store = await launch();
    await store.dispatch(openWindDown());
    expect(screenOf(store)).toBe('Onboarding');
    await store.dispatch(finishOnboarding({notifications: false}));
    expect(screenOf(store)).toBe('WindDown');
  });

  test('leaves a running break alone', async () => {
    const store = await launchOnboarded();
    const running = await store.dispatch(
      startBreak({actionId: 'screen-break', minutes: 1}),
    );
    await store.dispatch(openWindDown());
    expect(screenOf(store)).toBe('Player');
    expect(selectSession(store.getState())).toEqual(running);
  });
});

describe.each(WIND_DOWN_SCRIPTS)('the %s script', (script) => {
  test.each(GUIDANCE_MODES)(
    'plays whole in %s, for 180 s',
    async (guidance) => {
      const store = await launchOnStepOne({guidance});
      await store.dispatch(startWindDown(script));
      const shown = new Set();
      for (let second = 0; second < 180; second++) {
        expect(screenOf(store)).toBe('Player');
        shown.add(selectStep(store.getState()).text);
        await pass(1);
      }
      const {steps} = WIND_DOWNS[script];
      expect([...shown]).toEqual(steps);
      expect(speak.mock.calls.map(([text]) => text)).toEqual(
        guidance === 'voice' ? steps : [],
      );
      expect(screenOf(store)).toBe('Feedback');
    },
  );
});

test('haptics alone count the four phases and mark the end', async () => {
  const store = await launchOnStepOne({silence: true});
  await store.dispatch(startWindDown('dayEnd'));
  const felt = [];
  for (let phase = 0; phase < 5; phase++) {
    await pass(3);
    felt.push(impactAsync.mock.calls.map(([style]) => style));
    await pass(41);
    impactAsync.mockClear();
    await pass(1);
  }
  expect(felt).toEqual([
    ...[1, 2, 3, 4].map((beats) => Array(beats).fill('heavy')),
    Array(10).fill('medium'),
  ]);
});

test('a kill during step 2 returns to the same script', async () => {
  await (await launchOnStepOne()).dispatch(startWindDown('shift'));
  const store = await relaunch(1);
  expect(selectStep(store.getState()).text).toBe(WIND_DOWNS.shift.steps[0]);
});

test('it starts even when it is paused this week', async () => {
  const store = await launchOnStepOne();
  await store.dispatch(decide({'wind-down': 'pause'}));
  await store.dispatch(startWindDown('dayEnd'));
  expect(screenOf(store)).toBe('Player');
});

test('it leaves one BreakSession and no other record', async () => {
  const store = await launchOnStepOne();
  const startedAt = Date.now();
  await store.dispatch(startWindDown('caregiving'));
  await pass(180);
  await store.dispatch(skipFeedback());

  const tables = await rows(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name != 'marks'",
  );
  const records = await Promise.all(
    tables.map(({name}) => rows(`SELECT * FROM ${name}`)),
  );
  expect(records.flat()).toEqual([
    {
      id: expect.any(String),
      actionId: 'wind-down',
      startedAt,
      endedAt: startedAt + 180_000,
      plannedMin: 3,
      actualSec: 180,
      status: 'completed',
      guidance: 'text',
      sound: 'none',
      source: 'phone',
      experimentId: null,
      localDay: '2027-01-13',
      bankedMs: 180_000,
      runningSince: null,
      updatedAt: startedAt + 180_000,
    },
  ]);
  expect(screenOf(store)).toBeNull();
});
