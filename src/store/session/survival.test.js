import fc from 'fast-check';
import {launchOnboarded, pass, relaunch, rows} from '../../../test/launch';
import {setForeground} from '../app/thunks';
import {skipFeedback} from './feedback';
import {selectSession} from './selectors';
import {endBreakEarly, pauseBreak, resumeBreak, startBreak} from './thunks';

const PLANNED_SEC = 60;
const event = (name, seconds = fc.constant(0)) =>
  fc.record({name: fc.constant(name), seconds});
const STEADY = [
  ...['pause', 'resume', 'leave', 'return'].map((name) => event(name)),
  event('wait', fc.nat(25)),
  event('kill', fc.nat(25)),
];
const CLOCK_CHANGE = event('setClock', fc.integer({min: -90_000, max: 30}));

let store;
beforeEach(async () => {
  store = await launchOnboarded();
});

const HAPPEN = {
  pause: () => store.dispatch(pauseBreak()),
  resume: () => store.dispatch(resumeBreak()),
  leave: () => store.dispatch(setForeground(false)),
  return: () => store.dispatch(setForeground(true)),
  wait: pass,
  kill: async (seconds) => (store = await relaunch(seconds)),
  setClock: (seconds) => jest.setSystemTime(Date.now() + seconds * 1000),
};

/** Plays a break through the events, ends it, and gives its stored record. */
async function playThrough(events) {
  const {id} = await store.dispatch(
    startBreak({actionId: 'screen-break', minutes: 1}),
  );
  const stored = async () =>
    (await rows(`SELECT * FROM sessions WHERE id = '${id}'`))[0];
  for (const {name, seconds} of events) {
    await HAPPEN[name](seconds);
    await pass();
    expect(selectSession(store.getState())).toEqual(await stored());
  }
  await store.dispatch(endBreakEarly());
  await store.dispatch(skipFeedback());
  return stored();
}

test('in any order of pause, resume, background and kill, the record holds just the time played', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.oneof(...STEADY), {maxLength: 20, size: 'max'}),
      async (events) => {
        let running = true;
        let playedSec = 0;
        for (const {name, seconds} of events) {
          running = {pause: false, resume: true}[name] ?? running;
          playedSec += running ? seconds : 0;
        }
        expect(await playThrough(events)).toMatchObject({
          actualSec: Math.min(playedSec, PLANNED_SEC),
          status: playedSec < PLANNED_SEC ? 'endedEarly' : 'completed',
        });
      },
    ),
  ));

test('no change of the device clock loses a session or makes its length impossible', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.oneof(...STEADY, CLOCK_CHANGE), {maxLength: 20, size: 'max'}),
      async (events) => {
        const {status, actualSec, startedAt, endedAt} =
          await playThrough(events);
        expect(actualSec).toBeGreaterThanOrEqual(0);
        expect(actualSec).toBeLessThanOrEqual(PLANNED_SEC);
        expect(status).toBe(
          actualSec < PLANNED_SEC ? 'endedEarly' : 'completed',
        );
        expect(endedAt - startedAt).toBeGreaterThanOrEqual(actualSec * 1000);
      },
    ),
  ));
