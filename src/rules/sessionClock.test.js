import {
  begin,
  catchUp,
  elapsedMs,
  endEarly,
  endsAtMs,
  formatClock,
  pause,
  resume,
} from './sessionClock.js';

const START = Date.parse('2027-03-28T01:59:00+01:00');
const at = (seconds) => START + seconds * 1000;
const running = begin({id: 'a', plannedMin: 3}, START);

test('paused time is left out, and moves the end', () => {
  const resumed = resume(pause(running, at(10)), at(70));
  expect(endsAtMs(resumed)).toBe(at(240));
  expect(endEarly(resumed, at(100))).toMatchObject({
    status: 'endedEarly',
    actualSec: 40,
    endedAt: at(100),
  });
});

test('a break noticed long after its end completed at that end', () => {
  expect(catchUp(running, at(9000))).toMatchObject({
    status: 'completed',
    actualSec: 180,
    endedAt: at(180),
  });
});

test('a paused break never runs out', () => {
  const paused = pause(running, at(10));
  expect(catchUp(paused, at(9000))).toBe(paused);
});

test('the hour that daylight saving skips is not played', () => {
  expect(elapsedMs(running, Date.parse('2027-03-28T03:00:30+02:00'))).toBe(
    90_000,
  );
});

test('a clock set back goes on from the furthest point reached', () => {
  const carried = catchUp(running, at(-3600), 50_000);
  expect(endEarly(carried, at(-3590))).toMatchObject({
    actualSec: 60,
    endedAt: at(60),
  });
});

test.each([pause, resume, endEarly, catchUp])(
  '%p leaves a finished break as it is',
  (change) => {
    const ended = endEarly(running, at(5));
    expect(change(ended, at(500))).toBe(ended);
  },
);

test('the clock reads m:ss', () => {
  expect([0, 9, 180, 1799].map(formatClock)).toEqual([
    '0:00',
    '0:09',
    '3:00',
    '29:59',
  ]);
});
