import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {record} from '../../test/healthSamples.js';

const SLEEP = record('asleep', '12 23:00', '13 07:00');
const RECORDING = JSON.stringify({sleep: [SLEEP]});
const NIGHT = {
  date: '2027-01-13',
  asleepMin: 480,
  napMin: 0,
  inBedMin: null,
  stages: null,
  restingHeartRate: null,
  hrv: null,
};

function run(script, args, files = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'workday-break-nights-'));
  Object.entries(files).forEach(([name, content]) =>
    writeFileSync(join(folder, name), content),
  );
  const result = spawnSync(
    process.execPath,
    [`scripts/${script}.js`, ...args],
    {
      encoding: 'utf8',
      env: {...process.env, INIT_CWD: folder},
    },
  );
  rmSync(folder, {recursive: true});
  return result;
}

const nights = (content) => run('nights', ['a.json'], {'a.json': content});

test('a file saved with a byte order mark gives its nights as JSON', () => {
  const {status, stdout, stderr} = nights(`\uFEFF${RECORDING}\r\n`);
  expect([status, JSON.parse(stdout), stderr]).toEqual([0, [NIGHT], '']);
});

test('skipped samples are counted apart from the nights', () => {
  const {stdout, stderr} = nights(
    JSON.stringify({sleep: [SLEEP, {...SLEEP, stage: 'Core'}]}),
  );
  expect(JSON.parse(stdout)).toEqual([NIGHT]);
  expect(stderr).toMatch(/Skipped 1 of 2 sleep samples.*Core/);
});

test.each([
  ['cut short', RECORDING.slice(0, 30), /as JSON/],
  ['in UTF-16', Buffer.from(`\uFEFF${RECORDING}`, 'utf16le'), /UTF-8/],
  ['null', 'null', /holds no samples/],
  ['a list of nights', JSON.stringify([NIGHT]), /holds no samples/],
  ['of the wrong shape', '{"hrv": 40}', /"hrv" must be a list/],
])('a file that is %s is refused with the reason', (_, content, reason) => {
  expect(nights(content)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(reason),
  });
});

test('with no file it shows how to use it', () => {
  expect(run('nights', [])).toMatchObject({
    status: 2,
    stderr: expect.stringMatching(/^Usage/),
  });
});

test.each([
  ['the same night', [NIGHT], 0],
  ['another total', [{...NIGHT, asleepMin: 479}], 1],
  ['no night', [], 1],
  ['one more night', [NIGHT, {...NIGHT, date: '2027-01-14'}], 1],
])('checking a folder that expects %s', (_, expected, status) => {
  const files = {
    'a.json': RECORDING,
    'a.expected.json': JSON.stringify(expected),
  };
  expect(run('checkNights', ['.'], files).status).toBe(status);
});

test('checking a folder with no recordings fails', () => {
  expect(run('checkNights', ['.']).status).toBe(1);
});
