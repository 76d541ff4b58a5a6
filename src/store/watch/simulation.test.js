import fc from 'fast-check';
import {pass, rows} from '../../../test/launch';
import {watch} from '../../../test/standIns/watch';
import {
  ALL_ON,
  launchPaired,
  meet,
  setSwitches,
  watchBreaks,
} from '../../../test/watchSync';
import {eventsFor, someHoursMs} from '../../../test/watchWorld';
import {addDays, weekStartOf} from '../../rules/calendar';

const SEEDS = [...Array(Number(process.env.WATCH_SEEDS ?? 8)).keys()];

const idsFrom = async (sql) => (await rows(sql)).map(({id}) => id);

/** The breaks that the phone holds, and those whose feeling it holds, by their switch. */
const holdings = async () => ({
  syncBreaks: await idsFrom('SELECT id FROM sessions'),
  syncFeelings: await idsFrom(
    'SELECT sessionId AS id FROM feedback UNION SELECT sessionId FROM waitingFeelings',
  ),
});

/** Lets one thing happen: nothing switched off may cross, and nothing deleted may return. */
async function expectSafe(world, {name, happen}) {
  const before = await holdings();
  watch.states = [];
  await happen(world);
  await pass(60);
  const {settings} = world.store.getState();
  if (name === 'erase') {
    world.deleted.push(...Object.values(before).flat());
  }
  for (const [setting, ids] of Object.entries(await holdings())) {
    const isAllowed = (id) =>
      !world.deleted.includes(id) &&
      (settings[setting] || before[setting].includes(id));
    expect(ids.filter(isAllowed)).toEqual(ids);
  }
  expect(
    watch.states.filter(({plans}) => plans && !settings.syncPlans),
  ).toEqual([]);
}

async function expectAgreement({store}) {
  const {settings, app} = store.getState();
  const {syncBreaks, syncFeelings, syncPlans} = settings;
  const from = addDays(app.today, -1);
  const plans = {
    pauses: await rows(
      `SELECT date FROM planPauses WHERE date >= '${from}' ORDER BY date`,
    ),
    decisions: await rows(
      `SELECT weekStart, decision FROM decisions WHERE weekStart >= '${weekStartOf(from)}' ORDER BY weekStart`,
    ),
  };
  expect(watch.core).toMatchObject({
    ...(syncBreaks && {breaks: []}),
    ...(syncFeelings && {feelings: []}),
    phone: {
      sync: {breaks: syncBreaks, feelings: syncFeelings, plans: syncPlans},
      plans: syncPlans ? plans : null,
    },
  });
  expect(watch.core.report()).toMatchObject({breaks: [], feelings: []});
}

async function expectEachBreakOnce(
  {taken, generation, metBeforeErasing},
  steadyClocks,
) {
  const stored = await watchBreaks();
  const isOwed = (record) => {
    if (generation === 1 || record.watchKnew === generation) {
      return true;
    }
    if (record.generation < generation && metBeforeErasing && steadyClocks) {
      return false;
    }
    // The rest turns on delays and clocks, which erase.test.js fixes.
    return stored.some(({id}) => id === record.id);
  };
  expect(stored).toEqual(
    taken.filter(isOwed).map(({id, feeling}) => ({id, feeling})),
  );
}

describe.each([
  ['clocks that jump', ['erase']],
  ['deletions and a skewed clock', ['setClocks']],
  ['deletions and clocks that jump', []],
])('over a bad link, with restarts, switch changes, %s', (_, without) => {
  test.each(SEEDS)('both sides agree in the end: seed %i', async (seed) => {
    const world = {inFlight: [], taken: [], deleted: [], generation: 1};
    [watch.skewMs] = fc.sample(someHoursMs, {seed, unbiased: true});
    watch.carry = (arrive) => world.inFlight.push(arrive);
    world.store = await launchPaired();
    for (const event of eventsFor(seed, without)) {
      await expectSafe(world, event);
    }

    await expectSafe(world, {happen: ({store}) => meet(store)});
    await expectAgreement(world);
    await expectSafe(world, {happen: ({store}) => setSwitches(store, ALL_ON)});
    for (const happen of world.inFlight) {
      await expectSafe(world, {happen});
    }
    await expectAgreement(world);
    await expectEachBreakOnce(world, without.includes('setClocks'));
  });
});
