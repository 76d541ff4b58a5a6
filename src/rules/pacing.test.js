import fc from 'fast-check';
import {breaths, from, linger, sides, step, timed} from '../content/script.js';
import {ALL_MINUTES} from '../variables/enums.js';
import {pace} from './pacing.js';

const secondsOf = (script, minutes) =>
  pace(script, minutes).map(({sec}) => sec);

describe('pace', () => {
  it('lays steps end to end, keeping their side and breath', () => {
    expect(
      pace([sides('l', 'r', 10), breaths('b', 3, 4, 6), step('z', 10)], 1),
    ).toEqual([
      {text: 'l', startSec: 0, sec: 10, side: 'left'},
      {text: 'r', startSec: 10, sec: 10, side: 'right'},
      {text: 'b', startSec: 20, sec: 30, breath: {inSec: 4, outSec: 6}},
      {text: 'z', startSec: 50, sec: 10},
    ]);
  });

  it('brings a block in, in its place, from its duration up', () => {
    const script = [
      step('a', 20),
      ...from(3, linger('b', 30)),
      linger('z', 20),
    ];
    const textsAt = (minutes) =>
      pace(script, minutes)
        .map(({text}) => text)
        .join('');
    expect([2, 3, 5].map(textsAt)).toEqual(['az', 'abz', 'abz']);
  });

  it('shares a little spare time in proportion', () => {
    expect(
      secondsOf([step('a', 10), linger('b', 30), step('z', 10)], 1),
    ).toEqual([12, 36, 12]);
  });

  it('stops ordinary steps at half as long again, and lingers for the rest', () => {
    expect(
      secondsOf(
        [step('a', 10), linger('b', 10), linger('c', 20), step('z', 10)],
        5,
      ),
    ).toEqual([15, 90, 180, 15]);
  });

  it('never stretches a timed step or a breath', () => {
    expect(
      secondsOf([timed('a', 20), breaths('b', 2, 4, 6), linger('z', 10)], 2),
    ).toEqual([20, 20, 80]);
  });

  it('gives the close an odd second that left and right cannot share', () => {
    expect(secondsOf([sides('l', 'r', 25), step('z', 9)], 1)).toEqual([
      25, 25, 10,
    ]);
  });

  it('waits on the close, not in a movement, when nothing can linger', () => {
    expect(secondsOf([sides('l', 'r', 20), step('z', 10)], 5)).toEqual([
      30, 30, 240,
    ]);
  });

  it('shortens steps in proportion when the script is too long', () => {
    expect(
      secondsOf([step('a', 20), linger('b', 80), step('z', 20)], 1),
    ).toEqual([10, 40, 10]);
  });
});

describe('any script that fits its duration', () => {
  const anySec = fc.integer({min: 5, max: 40});
  const anyBlock = fc
    .tuple(
      fc.constantFrom(...ALL_MINUTES),
      fc.oneof(
        ...[step, linger, timed].map((part) =>
          anySec.map((sec) => part('text', sec)),
        ),
        anySec.map((sec) => sides('l', 'r', sec)),
        fc
          .integer({min: 1, max: 6})
          .map((cycles) => breaths('b', cycles, 4, 6)),
      ),
    )
    .map(([fromMin, block]) => from(fromMin, block)[0]);

  function expectAlways(holds) {
    fc.assert(
      fc.property(
        fc.array(anyBlock),
        fc.constantFrom(...ALL_MINUTES),
        (middle, minutes) => {
          const script = [step('opening', 10), ...middle, step('close', 10)];
          const written = script
            .filter(({fromMin = 1}) => fromMin <= minutes)
            .flatMap(({steps, stretches}) =>
              steps.map((each) => ({...each, stretches})),
            );
          fc.pre(written.reduce((sum, {sec}) => sum + sec, 0) <= minutes * 60);
          holds(pace(script, minutes), written, minutes);
        },
      ),
    );
  }

  it('fills it exactly, in whole seconds', () => {
    expectAlways((plan, _, minutes) => {
      let endSec = 0;
      for (const {startSec, sec} of plan) {
        expect([startSec, sec % 1]).toEqual([endSec, 0]);
        endSec += sec;
      }
      expect(endSec).toBe(minutes * 60);
    });
  });

  it('keeps each step before the close within what it may stretch', () => {
    const most = {never: 1, slightly: 1.5, freely: Infinity};
    expectAlways((plan, written) => {
      expect(plan).toHaveLength(written.length);
      written.slice(0, -1).forEach(({sec, stretches}, index) => {
        expect(plan[index].sec).toBeGreaterThanOrEqual(sec);
        expect(plan[index].sec).toBeLessThanOrEqual(sec * most[stretches]);
      });
    });
  });

  it('gives left and right the same time', () => {
    expectAlways((plan) => {
      const on = (wanted) =>
        plan.filter(({side}) => side === wanted).map(({sec}) => sec);
      expect(on('left')).toEqual(on('right'));
    });
  });
});
