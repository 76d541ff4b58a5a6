import {act, screen} from '@testing-library/react-native';
import {launchOnboarded} from '../../../test/launch';
import {renderApp, tap, wait} from '../../../test/renderApp';
import {appStore} from '../../../test/standIns/billing';
import {selectUnlocked} from '../../store/billing/slice';

let store;
const unlocked = () => selectUnlocked(store.getState());
const expectText = (words) => expect(screen.getByText(words)).toBeVisible();

async function openUnlock() {
  store = await renderApp(await launchOnboarded());
  await tap('15 min', 'radio');
}

async function storeAnnounces(standing) {
  act(() => appStore.announce(standing));
  await wait(appStore.answerAfterMs / 1000);
}

test("it gives the store's price and the terms, and two taps buy once", async () => {
  await openUnlock();
  ['7,99 €', /does not renew/, /not include unlimited AI/].forEach(expectText);
  appStore.answerAfterMs = 5000;
  await tap('Unlock');
  await tap('Unlock');
  await wait(10);
  expectText('Unlocked. Thank you.');
  expect([unlocked(), appStore.charges]).toEqual([true, 1]);

  await storeAnnounces('none');
  expect(screen.queryByText('Unlocked. Thank you.')).toBeNull();
});

test.each([
  ['cancelled', /Cancelled. You were not charged/],
  ['failed', /The purchase failed/],
])('a %s purchase says so and can be tried again', async (sheet, words) => {
  await openUnlock();
  appStore.sheet = sheet;
  await tap('Unlock');
  expectText(words);
  expect(unlocked()).toBe(false);

  appStore.sheet = 'purchased';
  await tap('Unlock');
  expect(screen.queryByText(words)).toBeNull();
  expect(unlocked()).toBe(true);
});

test('a failed purchase that the store then completes is no longer called failed', async () => {
  await openUnlock();
  appStore.sheet = 'failed';
  await tap('Unlock');
  await storeAnnounces('owned');
  expectText(/The unlock is yours/);
  expect(screen.queryByText(/failed/)).toBeNull();
});

test('a pending payment is taken once, and unlocks only when it clears', async () => {
  await openUnlock();
  appStore.sheet = 'pending';
  await tap('Unlock');
  await tap('Unlock');
  expectText(/payment is pending/);
  expect([unlocked(), appStore.charges]).toEqual([false, 1]);

  await storeAnnounces('owned');
  expectText(/The unlock is yours/);
  expect(screen.queryByText(/payment is pending/)).toBeNull();
});

test('buying what the account already owns unlocks at no charge', async () => {
  await openUnlock();
  appStore.standing = 'owned';
  await tap('Unlock');
  expectText(/already own/);
  expect([unlocked(), appStore.charges]).toEqual([true, 0]);
});

test('a price that cannot be fetched is explained, and can be asked for again', async () => {
  appStore.reachable = false;
  await openUnlock();
  expectText(/store could not be reached/);
  appStore.reachable = true;
  await tap('Try again');
  expectText('7,99 €');
});

test('Restore purchase in Settings tells each result apart', async () => {
  store = await renderApp(await launchOnboarded());
  await tap('Settings', 'tab');
  for (const [state, words, owned] of [
    [{}, /No purchase was found/, false],
    [{standing: 'owned', sheet: 'cancelled'}, /Cancelled/, false],
    [{sheet: 'purchased'}, /purchase is restored/, true],
    [{reachable: false}, /store could not be reached/, true],
  ]) {
    Object.assign(appStore, state);
    await tap('Restore purchase');
    expectText(words);
    expect(unlocked()).toBe(owned);
  }
});
