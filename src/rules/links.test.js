import {isWindDownLink} from './links.js';

test.each([
  'workdaybreak://wind-down',
  'WorkdayBreak://Wind-Down/',
  ' workdaybreak:///wind-down?from=calendar\n',
  '/wind-down',
])('%j opens the wind-down', (link) => {
  expect(isWindDownLink(link)).toBe(true);
});

test.each(['workdaybreak://', 'other://wind-down', '/wind-down/start', ''])(
  '%j does not',
  (link) => {
    expect(isWindDownLink(link)).toBe(false);
  },
);
