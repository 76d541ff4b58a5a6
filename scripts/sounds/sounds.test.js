import {readFileSync} from 'node:fs';
import {CHIME_MS, LOOP_SEC} from '../../src/variables/sounds.js';
import {seeded} from './chance.js';
import {kurtosis, trebleShare} from './character.js';
import {withLoopFade} from './loop.js';
import {rain} from './rain.js';
import {clickDb, seamDb} from './seam.js';
import {noise} from './signal.js';
import {water} from './water.js';

const hiss = ['left', 'right'].map((seed) => noise(12, seeded(seed)));
const STALLING = {stallSec: 0.5};

test.each(Object.entries({...LOOP_SEC, chime: CHIME_MS / 1000}))(
  'the %s file is under 1 MB, and lasts the %d s that the app counts on',
  (name, lengthSec) => {
    const file = readFileSync(`src/assets/sounds/${name}.m4a`);
    const header = file.indexOf('mvhd');
    const [ticksPerSec, ticks] = [16, 20].map((at) =>
      file.readUInt32BE(header + at),
    );
    expect(file.length).toBeLessThan(1e6);
    expect(ticks / ticksPerSec).toBeCloseTo(lengthSec, 1);
  },
);

test('a plain loop clicks and dips where a player restarts', () => {
  expect(clickDb(hiss)).toBeGreaterThan(-1);
  expect(seamDb(hiss, STALLING)).toBeGreaterThan(1);
});

test('with the loop fade it does neither', () => {
  const faded = withLoopFade(hiss);
  expect(clickDb(faded)).toBeLessThan(-50);
  expect(seamDb(faded, STALLING)).toBeLessThan(0.3);
});

test('rain is brighter than water, and neither is bare noise', () => {
  const [drops, bubbles] = [rain, water].map((make) => make(1, seeded('test')));
  expect(trebleShare(drops)).toBeGreaterThan(1.5 * trebleShare(bubbles));
  expect(Math.min(kurtosis(drops), kurtosis(bubbles))).toBeGreaterThan(3.4);
});

test('a seed always gives the same sound', () => {
  const [first, again, other] = ['a', 'a', 'b'].map((seed) =>
    rain(0.02, seeded(seed)),
  );
  expect(again).toEqual(first);
  expect(other).not.toEqual(first);
});
