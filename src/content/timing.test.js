import {
  BREAKS,
  expectAll,
  expectNoneSay,
  saying,
  STEPS,
} from '../../test/library.js';

const WORDS_A_MINUTE = 140;
const NUMBERS = {
  a: 1,
  one: 1,
  two: 2,
  three: 3,
  four: 4,
  five: 5,
  six: 6,
  seven: 7,
  eight: 8,
  nine: 9,
  ten: 10,
  fifteen: 15,
  twenty: 20,
  thirty: 30,
};

const numberIn = (text, pattern) =>
  NUMBERS[text.match(pattern)[1].toLowerCase()];

describe('every break, at every duration', () => {
  it('runs without a gap to exactly its length, in whole seconds', () => {
    expectAll(
      BREAKS,
      ({plan, minutes}) =>
        plan[0].startSec === 0 &&
        plan.every(
          ({startSec, sec}, index) =>
            Number.isInteger(sec) &&
            startSec + sec === (plan[index + 1]?.startSec ?? minutes * 60),
        ),
    );
  });

  it('has its opening, a middle of two steps or more, and its close', () => {
    expectAll(
      BREAKS,
      ({action, plan}) =>
        plan.length >= 4 &&
        plan[0].text === action.steps[0] &&
        plan.at(-1).text === action.steps.at(-1),
    );
  });

  it('has more steps than any shorter break of the same action', () => {
    expectAll(BREAKS, ({action, minutes, plan}) =>
      BREAKS.filter(
        (other) => other.action === action && other.minutes < minutes,
      ).every((shorter) => shorter.plan.length < plan.length),
    );
  });

  it('never squeezes a step below its written time', () => {
    expectAll(STEPS, ({action, text, sec}) =>
      action.script
        .flatMap(({steps}) => steps)
        .some((written) => written.text === text && written.sec <= sec),
    );
  });

  it('follows each left with a right of the same length', () => {
    expectAll(BREAKS, ({plan}) =>
      plan.every(
        ({side, sec}, index) =>
          side !== 'left' ||
          (plan[index + 1].side === 'right' && plan[index + 1].sec === sec),
      ),
    );
  });
});

describe('every step', () => {
  it('can be spoken within 60% of its slot', () => {
    expectAll(
      STEPS,
      ({text, sec}) =>
        (text.split(/[ -]/).length / WORDS_A_MINUTE) * 60 <= 0.6 * sec,
    );
  });

  it('names a side only when it is that side of a pair', () => {
    expectAll(
      STEPS,
      ({text, side}) =>
        text.match(/\b(?:your|the) (left|right)\b/)?.[1] === side,
    );
  });

  it('lasts at most 30 seconds, unless it lingers or paces the breath', () => {
    expectAll(
      STEPS.filter(({stretches}) => stretches === 'slightly'),
      ({sec}) => sec <= 30,
    );
  });

  it('lingers for at most a minute in a short break, and three in a long one', () => {
    expectAll(
      STEPS.filter(({stretches}) => stretches === 'freely'),
      ({sec, minutes}) => sec <= (minutes <= 5 ? 60 : 180),
    );
  });
});

describe('paced breathing', () => {
  const paced = STEPS.filter(({breath}) => breath);

  it('is whole breaths, so it ends on a breath out', () => {
    expectAll(
      paced,
      ({sec, breath}) => sec % (breath.inSec + breath.outSec) === 0,
    );
  });

  it('is neither fast nor drawn out, and never longer in than out', () => {
    expectAll(
      paced,
      ({breath: {inSec, outSec}}) =>
        inSec >= 3 &&
        inSec <= outSec &&
        inSec + outSec >= 8 &&
        inSec + outSec <= 10,
    );
  });
});

describe('a number in the words equals the pacing', () => {
  it.each([
    ['seconds', /(\w+) seconds?\b/i, ({sec}) => sec],
    ['minutes', /(\w+) minutes?\b/i, ({sec}) => sec / 60],
    [
      'breaths',
      /\b(two|three|four|five|six|seven|eight|nine|ten) (?:\w+ )?breaths/i,
      ({sec, breath}) => breath && sec / (breath.inSec + breath.outSec),
    ],
    [
      'a count in',
      /\b(two|three|four|five|six) (?:on the way )?in\b/i,
      ({breath}) => breath?.inSec,
    ],
    [
      'a count out',
      /\b(two|three|four|five|six|seven|eight) (?:on the way )?out\b/i,
      ({breath}) => breath?.outSec,
    ],
  ])('for %s', (_, pattern, paced) => {
    expectAll(
      saying(pattern),
      (step) => numberIn(step.text, pattern) === paced(step),
    );
  });

  it('leaves out figures and repetitions, which nothing paces', () => {
    expectNoneSay(/\d|\btimes\b|\btwice\b|half a minute/i);
  });
});
