import {cueAt, pulsesBetween} from './cues.js';

const PLAN = [
  {startSec: 0, sec: 10},
  {startSec: 10, sec: 20, breath: {inSec: 4, outSec: 6}},
  {startSec: 30, sec: 10},
];

test.each([
  [0, {stepIndex: 0, breath: null, startSec: 0, endSec: 10}],
  [10, {stepIndex: 1, breath: 'in', startSec: 10, endSec: 14}],
  [14, {stepIndex: 1, breath: 'out', startSec: 14, endSec: 20}],
  [23, {stepIndex: 1, breath: 'in', startSec: 20, endSec: 24}],
  [40, {stepIndex: 2, breath: null, startSec: 30, endSec: 40}],
])('the cue at %i s is %j', (elapsedSec, cue) => {
  expect(cueAt(PLAN, elapsedSec)).toEqual(cue);
});

test.each([
  [0, 9, []],
  [9, 10, ['step', 'in']],
  [13, 14, ['out']],
  [14, 15, []],
  [0, 35, ['step']],
])('going from %i s to %i s gives the pulses %j', (from, to, pulses) => {
  expect(pulsesBetween(PLAN, cueAt(PLAN, from), cueAt(PLAN, to))).toEqual(
    pulses,
  );
});
