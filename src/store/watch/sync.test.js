import examples from '../../../modules/watch-link/examples/messages.json';
import {disk} from '../../../test/disk';
import {
  kill,
  launch,
  launchOnboarded,
  pass,
  relaunch,
  rows,
} from '../../../test/launch';
import {watch} from '../../../test/standIns/watch';
import {exported} from '../../../test/transfer';
import {
  ALL_ON,
  launchPaired,
  meet,
  setPlanPaused,
  setSwitches,
  watchBreaks,
} from '../../../test/watchSync';
import {write} from '../../database/connection';
import {saveFeedback} from '../../database/feedback';
import {saveReminder} from '../../database/reminders';
import {putRow} from '../../database/rows';
import {saveSession} from '../../database/sessions';
import {sessionFrom} from '../../rules/watch/session';
import {decide} from '../suggestion/decisions';

const {breaks: BREAKS, feelings: FEELINGS} = examples.reports.breaksAndFeelings;
const [FEELING] = FEELINGS;

function report(records) {
  watch.send({...watch.core.report(), ...records});
  return pass();
}

/** A phone break with an experiment and a note, under the ids that the examples use. */
const storePrivateRecords = () =>
  write(async (db) => {
    const times = {createdAt: 1, updatedAt: 1};
    const secret = {id: 'secret', barrier: 'secret', concern: 'secret'};
    await putRow(db, 'experiments', {...secret, state: 'running', ...times});
    await saveSession(db, {
      ...sessionFrom(BREAKS[0]),
      source: 'phone',
      experimentId: 'secret',
      updatedAt: 1,
    });
    await saveFeedback(db, {
      ...FEELING,
      feeling: 'worse',
      note: 'secret',
      ...times,
    });
  });

test('with no watch paired, nothing is sent or queued', async () => {
  await launchOnboarded(ALL_ON);
  expect(watch.states).toEqual([]);
  expect(await rows(`SELECT * FROM marks WHERE name LIKE 'watch%'`)).toEqual(
    [],
  );
});

test('every switch starts off, and turning one on loses nothing from before', async () => {
  const store = await launchPaired();
  const id = watch.finishBreak({feeling: 'same'});
  await setPlanPaused(store, true);
  expect(await watchBreaks()).toEqual([]);
  expect(watch.core.isPaused(watch.day)).toBe(false);

  await setSwitches(store, {syncBreaks: true});
  expect(await watchBreaks()).toEqual([{id, feeling: null}]);
  await setSwitches(store, {syncFeelings: true});
  expect(await watchBreaks()).toEqual([{id, feeling: 'same'}]);
  expect(watch.core).toMatchObject({breaks: [], feelings: []});
});

test('the example report is stored once however often it comes, and exports', async () => {
  const store = await launchPaired(ALL_ON);
  await report({breaks: BREAKS, feelings: FEELINGS});
  await report({breaks: BREAKS, feelings: FEELINGS});
  expect(await rows('SELECT * FROM sessions')).toMatchObject(BREAKS);
  expect(await exported(store)).toMatchObject({
    sessions: [{source: 'watch'}, {source: 'watch'}],
    feedback: [{sessionId: BREAKS[0].id, feeling: 'better'}],
  });
});

test('the state is the example state, with nothing private in it', async () => {
  const {receipts} = examples.states;
  jest.setSystemTime(receipts.stateAt - 1000);
  const store = await launchPaired();
  await storePrivateRecords();
  await write((db) =>
    saveReminder(db, {...receipts.plans.reminders[0], updatedAt: 1}),
  );
  await store.dispatch(decide({'wind-down': 'keep'}));
  await setPlanPaused(store, true, '2026-12-24');
  await setPlanPaused(store, true);
  await pass(1);
  await setSwitches(store, ALL_ON);
  await pass(10);
  await report({breaks: BREAKS, feelings: FEELINGS});
  expect(watch.states.at(-1)).toEqual(receipts);
  expect(JSON.stringify(watch.states)).not.toMatch(/secret|experiment|note/i);
});

test('no message overwrites a phone session or its feedback', async () => {
  await launchPaired(ALL_ON);
  await storePrivateRecords();
  const onPhone = () =>
    rows(
      `SELECT * FROM sessions JOIN feedback ON sessionId = sessions.id WHERE source = 'phone'`,
    );
  const before = await onPhone();
  await report({
    breaks: BREAKS,
    feelings: [FEELING, {...FEELING, sessionId: BREAKS[1].id}],
  });
  expect(await onPhone()).toEqual([before[0]]);
  expect(await watchBreaks()).toEqual([{id: BREAKS[1].id, feeling: 'better'}]);
});

test.each([
  ['in order', [0, 1]],
  ['reversed', [1, 0]],
])('the last write wins when two arrive %s', async (_, order) => {
  await launchPaired(ALL_ON);
  for (const updatedAt of order) {
    const feeling = ['worse', 'same'][updatedAt];
    await report({
      breaks: [{...BREAKS[1], actualSec: 10 + updatedAt, updatedAt}],
      feelings: [{...FEELING, sessionId: BREAKS[1].id, feeling, updatedAt}],
    });
  }
  expect(
    await rows('SELECT actualSec, feeling FROM sessions, feedback'),
  ).toEqual([{actualSec: 11, feeling: 'same'}]);
});

test('a feeling waits for its break, through a restart', async () => {
  await launchPaired({syncFeelings: true});
  const id = watch.finishBreak({feeling: 'worse'});
  const store = await relaunch(3600);
  expect(watch.core.feelings).toEqual([]);
  expect(await rows('SELECT * FROM feedback')).toEqual([]);
  await setSwitches(store, {syncBreaks: true});
  expect(await watchBreaks()).toEqual([{id, feeling: 'worse'}]);
  expect(await rows('SELECT * FROM waitingFeelings')).toEqual([]);
});

test('a report that came while the app was closed is stored at launch', async () => {
  await launchPaired(ALL_ON);
  await kill();
  watch.listeners = {};
  const id = watch.finishBreak();
  watch.inReach = false;
  await launch();
  expect(await watchBreaks()).toEqual([{id, feeling: null}]);
});

test('plans and receipts queued out of reach survive a restart', async () => {
  const store = await launchPaired(ALL_ON);
  const id = watch.finishBreak();
  watch.inReach = false;
  await setPlanPaused(store, true);
  const stateAt = watch.core.phone.stateAt + 1;
  await kill();
  Object.assign(watch, {inReach: true, states: []});
  await relaunch(60);
  expect(watch.states).toMatchObject([{stateAt, received: [id]}]);
  expect(watch.core.isPaused(watch.day)).toBe(true);
  expect(await rows('SELECT * FROM watchReceipts')).toEqual([]);
});

test('the watch follows a resumed plan even if the clock went back, and forgets plans switched off', async () => {
  const store = await launchPaired(ALL_ON);
  await setPlanPaused(store, true);
  jest.setSystemTime(Date.now() - 3_600_000);
  await setPlanPaused(store, false);
  expect(watch.core.isPaused(watch.day)).toBe(false);
  await setPlanPaused(store, true);
  await setSwitches(store, {syncPlans: false});
  expect(watch.core.phone.plans).toBeNull();
});

test('a full disk is shown, gives no receipt and loses nothing', async () => {
  const store = await launchPaired(ALL_ON);
  disk.failWrites();
  const id = watch.finishBreak();
  await pass();
  expect(store.getState().app.notice.key).toBe('storage.failure.write');
  expect(watch.core.breaks).toHaveLength(1);
  disk.failWrites(false);
  await meet(store);
  expect(await watchBreaks()).toEqual([{id, feeling: null}]);
});

test('the latest 50 unreadable messages are kept, and block nothing', async () => {
  const store = await launchPaired(ALL_ON);
  for (let index = 0; index < 55; index++) {
    watch.send(`'); DROP TABLE sessions; -- ${index}`);
    await pass();
  }
  watch.finishBreak();
  await pass();
  expect(await watchBreaks()).toHaveLength(1);
  expect(store.getState().watch.unreadable).toBe(50);
  expect((await relaunch(8 * 86_400)).getState().watch.unreadable).toBe(0);
});

test('a backlog comes in batches, and then the link falls quiet', async () => {
  const store = await launchPaired();
  Array.from({length: 120}, () => watch.finishBreak());
  await pass();
  watch.states = [];
  await setSwitches(store, ALL_ON);
  await pass(3600);
  expect(await watchBreaks()).toHaveLength(120);
  expect(watch.states.map(({received}) => received.length)).toEqual([
    0, 50, 50, 20,
  ]);
});

test('a later feeling leaves a stored note alone', async () => {
  await launchPaired(ALL_ON);
  await report({breaks: BREAKS});
  await write((db) =>
    saveFeedback(db, {
      ...FEELING,
      feeling: 'same',
      note: 'mine',
      createdAt: 1,
      updatedAt: 1,
    }),
  );
  await report({feelings: FEELINGS});
  expect(await rows('SELECT feeling, note FROM feedback')).toEqual([
    {feeling: 'better', note: 'mine'},
  ]);
});
