import {
  given,
  needsShortenHint,
  summariseActions,
  summariseBreaks,
} from './weekSummary.js';

const breaks = (completed, endedEarly, actionId = 'a') => [
  ...Array(completed).fill({actionId, status: 'completed'}),
  ...Array(endedEarly).fill({actionId, status: 'endedEarly'}),
];

test.each([
  [0, 0, null, false],
  [0, 2, 0, false],
  [0, 3, 0, true],
  [1, 2, 1 / 3, true],
  [2, 1, 2 / 3, false],
  [2, 2, 0.5, false],
  [49, 50, 49 / 99, true],
  [3, 0, 1, false],
])(
  '%i completed and %i ended early: rate %p, shorten hint %p',
  (completed, endedEarly, completionRate, hint) => {
    const summary = summariseBreaks(breaks(completed, endedEarly));
    expect(summary).toMatchObject({completed, endedEarly, completionRate});
    expect(needsShortenHint(summary)).toBe(hint);
  },
);

test('each action is counted by itself, most taken first', () => {
  const week = [
    ...breaks(0, 2, 'c'),
    ...breaks(0, 2, 'a'),
    ...breaks(1, 2, 'b'),
  ];
  expect(
    summariseActions(week, ['a', 'd']).map((summary) => [
      summary.actionId,
      summary.count,
      needsShortenHint(summary),
    ]),
  ).toEqual([
    ['b', 3, true],
    ['a', 2, false],
    ['c', 2, false],
    ['d', 0, false],
  ]);
});

test('a break with no feedback is in neither the feelings nor the reasons', () => {
  const {feelings, reasons} = summariseBreaks([
    {status: 'endedEarly', feeling: null, earlyReason: null},
    {status: 'endedEarly', feeling: 'unclear', earlyReason: 'noTime'},
    {status: 'completed', feeling: 'unclear', earlyReason: null},
  ]);
  expect(given(feelings)).toEqual([{value: 'unclear', count: 2}]);
  expect(given(reasons)).toEqual([{value: 'noTime', count: 1}]);
});
