import AsyncStorage from '@react-native-async-storage/async-storage';
import {launchOnboarded, pass, relaunch, rows} from '../../../test/launch';
import {appStore} from '../../../test/standIns/billing';
import {ACTIONS} from '../../content/catalogue';
import {SCREEN_BREAK_ID} from '../../variables/enums';
import {SCREENS} from '../../variables/routes';
import {eraseEverything} from '../data/erase';
import {appReturned} from '../events';
import {selectSession} from '../session/selectors';
import {chooseSound, startBreak} from '../session/thunks';
import {selectUnlocked} from './slice';
import {buyUnlock} from './thunks';

const premium = ACTIONS.find((action) => action.premium);
const long = ACTIONS.find(
  (action) => !action.premium && action.durationsMin.includes(10),
);
const PREMIUM_BREAK = {actionId: premium.id, minutes: premium.durationsMin[0]};
const LONG_BREAK = {actionId: long.id, minutes: 10};

const unlocked = (store) => selectUnlocked(store.getState());

async function launchBought() {
  const store = await launchOnboarded();
  await store.dispatch(buyUnlock());
  return store;
}

test('the receipt keeps the unlock while the store is out of reach', async () => {
  await launchBought();
  appStore.reachable = false;
  expect(unlocked(await relaunch())).toBe(true);
});

test('the unlock outlives "Delete all data", with no help from the store', async () => {
  const store = await launchBought();
  appStore.reachable = false;
  await store.dispatch(eraseEverything());
  expect(store.getState().settings.disclaimerAccepted).toBe(false);
  expect([unlocked(store), unlocked(await relaunch())]).toEqual([true, true]);
});

test('damaged settings leave the unlock alone', async () => {
  await launchBought();
  appStore.reachable = false;
  await AsyncStorage.setItem('persist:settings', '{"damaged');
  const store = await relaunch();
  expect(store.getState().settings.disclaimerAccepted).toBe(false);
  expect(unlocked(store)).toBe(true);
});

test('a refund is learnt after the first screen, and is remembered offline', async () => {
  await launchBought();
  Object.assign(appStore, {standing: 'none', answerAfterMs: 9000});
  const store = await relaunch();
  expect([store.getState().app.ready, unlocked(store)]).toEqual([true, true]);
  await pass(9);
  expect(unlocked(store)).toBe(false);

  appStore.reachable = false;
  expect(unlocked(await relaunch())).toBe(false);
});

test('a payment that cleared meanwhile is found on return to the app', async () => {
  const store = await launchOnboarded();
  appStore.standing = 'owned';
  store.dispatch(appReturned());
  await pass();
  expect(unlocked(store)).toBe(true);
});

test('a slow answer from before the purchase does not undo it', async () => {
  appStore.answerAfterMs = 9000;
  const store = await launchOnboarded();
  appStore.answerAfterMs = 0;
  await store.dispatch(buyUnlock());
  await pass(9);
  expect(unlocked(store)).toBe(true);
});

test('a receipt that cannot be written costs no paid-for unlock', async () => {
  const store = await launchOnboarded();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk is full'));
  expect(await store.dispatch(buyUnlock())).toBe('purchased');
  expect([unlocked(store), unlocked(await relaunch())]).toEqual([true, true]);
});

test.each([
  ['premium', PREMIUM_BREAK],
  ['long', LONG_BREAK],
])(
  'a %s break opens Unlock, and starts only once it is bought',
  async (_, request) => {
    const store = await launchOnboarded();
    await store.dispatch(startBreak(request));
    expect(store.getState().app.destination).toEqual({name: SCREENS.unlock});
    expect(await rows('SELECT id FROM sessions')).toEqual([]);

    await store.dispatch(buyUnlock());
    await store.dispatch(startBreak(request));
    expect(await rows('SELECT status FROM sessions')).toEqual([
      {status: 'running'},
    ]);
  },
);

test('the free tier gets no rain, whether remembered or asked for', async () => {
  const store = await launchOnboarded({sound: 'rain'});
  await store.dispatch(startBreak({actionId: SCREEN_BREAK_ID, minutes: 1}));
  expect(selectSession(store.getState()).sound).toBe('none');
  await store.dispatch(chooseSound('rain'));
  expect(selectSession(store.getState()).sound).toBe('none');
});

test('a refund lets a long break run to its end, and refuses the next', async () => {
  const store = await launchBought();
  await store.dispatch(startBreak(LONG_BREAK));
  appStore.announce('none');
  await pass(600);
  await store.dispatch(startBreak(LONG_BREAK));
  expect(await rows('SELECT status, actualSec FROM sessions')).toEqual([
    {status: 'completed', actualSec: 600},
  ]);
});
