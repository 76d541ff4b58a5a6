import {expectNoneSay, STEPS} from '../../test/library.js';
import {pace} from '../rules/pacing.js';
import {
  WIND_DOWN_ID,
  WIND_DOWN_PHASES,
  WIND_DOWN_SCRIPTS,
} from '../variables/enums.js';
import {WIND_DOWNS} from './windDown.js';

const wordsOf = (steps) => steps.map(({text}) => text).join(' ');

describe.each(WIND_DOWN_SCRIPTS)('the %s wind-down', (name) => {
  const plan = pace(WIND_DOWNS[name].script, 3);
  const during = (wanted) => plan.filter(({phase}) => phase === wanted);

  it('is the one free, seated, silent action of three minutes', () => {
    expect(WIND_DOWNS[name]).toMatchObject({
      id: WIND_DOWN_ID,
      durationsMin: [3],
      premium: false,
      seated: true,
      silentOk: true,
    });
  });

  it('gives each phase its own quarter of the ring', () => {
    for (const {phase, startSec, sec} of plan) {
      expect(phase).toBe(WIND_DOWN_PHASES[Math.floor(startSec / 45)]);
      expect(phase).toBe(
        WIND_DOWN_PHASES[Math.floor((startSec + sec - 1) / 45)],
      );
    }
  });

  it('paces the breath in the third phase alone', () => {
    const phases = plan.filter(({breath}) => breath).map(({phase}) => phase);
    expect(new Set(phases)).toEqual(new Set(['breathe']));
  });

  it('has a line for when a work thought comes back', () => {
    expect(wordsOf(during('turn'))).toContain('If a work thought comes back');
  });

  it('ends on one short line that asks nothing', () => {
    expect(plan.at(-1).text).toMatch(/^[^?]{1,40}$/);
  });
});

it('writes each wind-down in its own words', () => {
  const lines = Object.values(WIND_DOWNS).flatMap(({steps}) => steps);
  expect(new Set(lines).size).toBe(lines.length);
});

it('ends a shift before the journey home', () => {
  expect(WIND_DOWNS.shift.steps[0]).toMatch(/before you set off/i);
});

it('names no time of day in the shift wind-down, or in any action for a shift', () => {
  expectNoneSay(
    /morning|afternoon|evening|night|noon|today|tomorrow|lunch|dinner|breakfast/i,
    STEPS.filter(({action}) =>
      action.id === WIND_DOWN_ID
        ? action === WIND_DOWNS.shift
        : action.contexts.includes('shift'),
    ),
  );
});

it('lets a caregiver keep their eyes open and an ear out', () => {
  const [opening, ...rest] = WIND_DOWNS.caregiving.steps;
  expect(opening).toContain('eyes open and an ear out');
  expect(rest.join(' ')).not.toContain('eyes');
});
