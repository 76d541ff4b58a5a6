import {MESSY_WEEK} from '../../../test/healthSamples';
import {launchOnboarded, pass, relaunch} from '../../../test/launch';
import {healthReader, healthStore} from '../../../test/standIns/health';
import {eraseEverything} from '../data/erase';
import {allowHealth, checkHealthAccess, switchHealthOff} from './access';
import {loadHealthWeek} from './nights';

const MONDAY = '2027-01-11';

async function launchAllowed() {
  healthStore.samples = MESSY_WEEK;
  const store = await launchOnboarded();
  await store.dispatch(allowHealth());
  await store.dispatch(loadHealthWeek(MONDAY));
  return store;
}

async function beginSlowRead(store) {
  healthStore.answerAfterMs = 5000;
  store.dispatch(loadHealthWeek(MONDAY));
  await pass();
  healthStore.answerAfterMs = 0;
}

test('the store holds nights and no raw sample', async () => {
  const {health} = (await launchAllowed()).getState();
  expect(health.week.latest.asleepMin).toBe(437);
  expect(JSON.stringify(health)).not.toMatch(/T\d\d:\d\d|53\.2719/);
});

test('a launch remembers the switch, and reads nothing', async () => {
  await launchAllowed();
  jest.clearAllMocks();
  const {settings, health} = (await relaunch()).getState();
  expect([settings.healthGranted, health.week]).toEqual([true, null]);
  expect(healthReader.readAccess).not.toHaveBeenCalled();
});

test.each([
  ['switching access off', switchHealthOff],
  ['deleting all data', eraseEverything],
])('%s drops the nights, and those still being read', async (_, stop) => {
  const store = await launchAllowed();
  await beginSlowRead(store);
  store.dispatch(checkHealthAccess());
  await store.dispatch(stop());
  await pass(5);
  expect(store.getState()).toMatchObject({
    health: {week: null},
    settings: {healthGranted: false},
  });
});

test('a slow answer for one week does not replace a later choice', async () => {
  const store = await launchAllowed();
  await beginSlowRead(store);
  await store.dispatch(loadHealthWeek('2027-01-04'));
  await pass(5);
  expect(store.getState().health.week.weekStart).toBe('2027-01-04');
});
