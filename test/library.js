import {ACTIONS} from '../src/content/catalogue.js';
import {WIND_DOWNS} from '../src/content/windDown.js';
import {pace} from '../src/rules/pacing.js';

/** Every action and every wind-down script, paced at each of its durations. */
export const BREAKS = [
  ...new Set([...ACTIONS, ...Object.values(WIND_DOWNS)]),
].flatMap((action) =>
  action.durationsMin.map((minutes) => {
    const plan = pace(action.script, minutes);
    const words = plan.map(({text}) => text).join(' ');
    return {action, minutes, plan, words};
  }),
);

/** Every step of every break, with its action and how it stretches. */
export const STEPS = BREAKS.flatMap(({action, minutes, plan}) =>
  plan.map((step) => ({
    ...step,
    action,
    minutes,
    isLast: step === plan.at(-1),
    stretches: action.script.find(({steps}) =>
      steps.some(({text}) => text === step.text),
    ).stretches,
  })),
);

export const saying = (pattern, steps = STEPS) =>
  steps.filter(({text}) => pattern.test(text));

/** Names each break or step that fails a rule. A rule with nothing to check fails too. */
export function expectAll(items, rule) {
  expect(items.length).toBeGreaterThan(0);
  expect(
    items
      .filter((item) => !rule(item))
      .map(({action, minutes, text = ''}) => `${action.id} ${minutes} ${text}`),
  ).toEqual([]);
}

export const expectNoneSay = (pattern, steps = STEPS) =>
  expectAll(steps, ({text}) => !pattern.test(text));
