import fc from 'fast-check';
import {WATCH_FEELINGS} from '../src/rules/watch/protocol';
import {WatchCore} from '../src/services/watchLink/WatchCore';
import {eraseEverything} from '../src/store/data/erase';
import {decide} from '../src/store/suggestion/decisions';
import {DECISIONS} from '../src/variables/enums';
import {disk} from './disk';
import {pass, relaunch} from './launch';
import {watch} from './standIns/watch';
import {ALL_ON, setPlanPaused, setSwitches} from './watchSync';

export const someHoursMs = fc
  .integer({min: -72, max: 72})
  .map((hours) => hours * 3_600_000);
const mostly = fc.constantFrom(true, true, false);

const pull = ({inFlight}, place) =>
  inFlight.splice(place % inFlight.length, 1)[0];

// What can happen to a phone, a watch and the air between: `[weight, value, effect]`.
const EVENTS = {
  deliver: [14, fc.nat(), (world, place) => pull(world, place)?.()],
  drop: [2, fc.nat(), pull],
  double: [
    2,
    fc.nat(),
    ({inFlight}, place) => inFlight[place % inFlight.length]?.(),
  ],
  fullDisk: [
    1,
    fc.nat(),
    async (world, place) => {
      disk.failWrites();
      pull(world, place)?.();
      await pass();
      disk.failWrites(false);
    },
  ],
  reach: [1, mostly, (world, inReach) => Object.assign(watch, {inReach})],
  takeBreak: [
    6,
    fc.record({
      actionId: fc.constantFrom('screen-break', 'wind-down'),
      sec: fc.constantFrom(0, 40, 60),
      feeling: fc.constantFrom(null, ...WATCH_FEELINGS),
    }),
    (world, choice) =>
      world.taken.push({
        id: watch.finishBreak(choice),
        feeling: choice.feeling,
        generation: world.generation,
        watchKnew: watch.core.report().generation,
      }),
  ],
  switches: [
    4,
    fc.record(
      Object.fromEntries(Object.keys(ALL_ON).map((name) => [name, mostly])),
    ),
    ({store}, switches) => setSwitches(store, {...switches}),
  ],
  pausePlan: [
    2,
    fc.boolean(),
    ({store}, on) => setPlanPaused(store, on, store.getState().app.today),
  ],
  decide: [
    1,
    fc.constantFrom(...DECISIONS),
    ({store}, decision) => store.dispatch(decide({'wind-down': decision})),
  ],
  restartPhone: [
    1,
    fc.nat(60),
    async (world, sec) => Object.assign(world, {store: await relaunch(sec)}),
  ],
  restartWatch: [
    1,
    fc.constant(),
    () => {
      watch.core = Object.assign(
        new WatchCore(),
        JSON.parse(JSON.stringify(watch.core)),
      );
    },
  ],
  erase: [
    1,
    fc.constant(),
    (world) => {
      world.generation += 1;
      world.metBeforeErasing = watch.core.phone !== null;
      return world.store.dispatch(eraseEverything());
    },
  ],
  setClocks: [
    1,
    fc.tuple(someHoursMs, someHoursMs),
    (world, [phoneMs, skewMs]) => {
      jest.setSystemTime(Date.now() + phoneMs);
      watch.skewMs = skewMs;
    },
  ],
};

/** A seeded run of events, each as `{name, happen(world)}`. */
export function eventsFor(seed, without) {
  const kinds = Object.entries(EVENTS)
    .filter(([name]) => !without.includes(name))
    .map(([name, [weight, values, effect]]) => ({
      weight,
      arbitrary: values.map((value) => ({
        name,
        happen: (world) => effect(world, value),
      })),
    }));
  return fc.sample(fc.oneof(...kinds), {seed, numRuns: 120, unbiased: true});
}
