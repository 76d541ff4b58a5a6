import fc from 'fast-check';
import {
  ACTIVE_STATUSES,
  FINISHED_STATUSES,
  GUIDANCE_MODES,
  SOUNDS,
} from '../variables/enums.js';
import {soundscape} from './soundscape.js';

const instant = fc.integer({min: -10, max: 70}).map((sec) => sec * 1000);
const anyFacts = fc.record({
  session: fc.record({
    status: fc.constantFrom(...ACTIVE_STATUSES, ...FINISHED_STATUSES),
    guidance: fc.constantFrom(...GUIDANCE_MODES),
    sound: fc.constantFrom(...SOUNDS),
    plannedMin: fc.constant(1),
    bankedMs: fc.constant(0),
    runningSince: fc.constant(0),
  }),
  unlocked: fc.boolean(),
  speaking: fc.boolean(),
  foreground: fc.boolean(),
  ranOut: fc.option(fc.record({atMs: instant, ringerOff: fc.boolean()})),
});

const CASES = fc
  .sample(fc.tuple(anyFacts, instant), 5000)
  .map(([facts, nowMs]) => ({
    ...facts,
    ...facts.session,
    ...soundscape(facts, nowMs),
  }));

/** Every value that a field takes while any of these tracks can be heard. */
const whenHeard = (tracks, field) =>
  new Set(
    CASES.filter(({levels}) => tracks.some((track) => levels[track] > 0)).map(
      (each) => each[field],
    ),
  );

test.each([
  [['rain', 'water'], 'unlocked', [true]],
  [['rain', 'water', 'bed'], 'status', ['running']],
  [['bed'], 'guidance', ['voice']],
  [['bed'], 'foreground', [false]],
  [['chime'], 'status', ['completed']],
])('%j can be heard only when %s is %j', (tracks, field, values) => {
  expect(whenHeard(tracks, field)).toEqual(new Set(values));
});

test('whatever can be heard has a time at which it ends', () => {
  const holds = whenHeard(['rain', 'water', 'bed', 'chime'], 'holdsMs');
  expect(Math.min(...holds)).toBeGreaterThan(0);
});

test('silent mode loads no track and waits for no fade', () => {
  fc.assert(
    fc.property(anyFacts, instant, (facts, nowMs) => {
      const session = {...facts.session, guidance: 'silent'};
      expect(soundscape({...facts, session}, nowMs)).toEqual({
        levels: {},
        fadeMs: 0,
      });
    }),
  );
});
