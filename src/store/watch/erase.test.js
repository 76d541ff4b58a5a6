import AsyncStorage from '@react-native-async-storage/async-storage';
import {launchOnboarded, pass, relaunch, rows} from '../../../test/launch';
import {watch} from '../../../test/standIns/watch';
import {
  ALL_ON,
  launchPaired,
  meet,
  setPlanPaused,
  setSwitches,
  watchBreaks,
} from '../../../test/watchSync';
import {write} from '../../database/connection';
import {emptyTables, saveErasureOwed} from '../../database/erasure';
import {eraseEverything} from '../data/erase';

const HOUR_MS = 3_600_000;

async function erase(store) {
  await store.dispatch(eraseEverything());
  await pass();
}

async function syncAgain(store) {
  await meet(store);
  await setSwitches(store, ALL_ON);
  return watchBreaks();
}

/** The phone stores a break and its feeling, and the watch never hears so. */
async function loseReceipt() {
  watch.finishBreak({feeling: 'better'});
  watch.inReach = false;
  await pass();
  expect(await watchBreaks()).toHaveLength(1);
}

test('a deletion empties the watch whatever the switches say', async () => {
  const store = await launchPaired({syncPlans: true});
  await setPlanPaused(store, true);
  watch.finishBreak({feeling: 'same'});
  await erase(store);
  expect(watch.core).toMatchObject({
    breaks: [],
    feelings: [],
    phone: {erasure: {at: Date.now()}, plans: null},
  });
});

test('with no watch ever met, a deletion leaves no trace of sync', async () => {
  await erase(await launchOnboarded());
  expect(await AsyncStorage.getItem('watchGeneration')).toBeNull();
});

test('a late report from before the deletion brings nothing back', async () => {
  const store = await launchPaired(ALL_ON);
  await loseReceipt();
  const late = watch.core.report();
  await erase(store);
  await syncAgain(store);
  watch.send(late);
  await pass();
  expect(await watchBreaks()).toEqual([]);
  expect(await rows('SELECT * FROM waitingFeelings')).toEqual([]);
});

test.each([-72, 0, 72])(
  'out of reach and %i hours off, the watch keeps only the break after the deletion',
  async (hours) => {
    watch.skewMs = hours * HOUR_MS;
    const store = await launchPaired();
    watch.inReach = false;
    watch.finishBreak({feeling: 'worse'});
    await pass(1);
    await erase(store);
    await pass(1);
    const id = watch.finishBreak({feeling: 'same'});
    await pass(7200);
    expect(await syncAgain(store)).toEqual([{id, feeling: 'same'}]);
  },
);

test('what the phone held stays deleted even if the watch dated it next year', async () => {
  const store = await launchPaired(ALL_ON);
  watch.skewMs = 9000 * HOUR_MS;
  await loseReceipt();
  watch.skewMs = 0;
  await erase(store);
  expect(await syncAgain(store)).toEqual([]);
});

test('breaks from before the first meeting are kept, even by a phone that has had a deletion', async () => {
  watch.inReach = false;
  const id = watch.finishBreak();
  const store = await launchPaired();
  await pass(60);
  await erase(store);
  expect(await syncAgain(store)).toEqual([{id, feeling: null}]);
  expect(watch.core.phone.generation).toBe(2);
});

test('a deletion killed halfway is finished at launch, with what slipped in meanwhile', async () => {
  await launchPaired(ALL_ON);
  await loseReceipt();
  await write(async (db) => {
    await emptyTables(db);
    await saveErasureOwed(db, ['preferences', 'watch']);
  });
  watch.inReach = true;
  watch.send();
  watch.inReach = false;
  await pass();
  expect(await watchBreaks()).toHaveLength(1);
  expect(await syncAgain(await relaunch(60))).toEqual([]);
  expect(watch.core.breaks).toEqual([]);
});

test.each([
  ['a reinstall', () => AsyncStorage.removeItem('watchGeneration')],
  ['damage', () => AsyncStorage.setItem('watchGeneration', '{"generation":')],
])(
  'a phone that lost its generation by %s overtakes the watch, which keeps its breaks',
  async (_, lose) => {
    await erase(await launchPaired());
    const id = watch.finishBreak();
    await pass();
    await lose();
    await write(emptyTables);
    expect(await syncAgain(await relaunch(-3600))).toEqual([
      {id, feeling: null},
    ]);
  },
);
