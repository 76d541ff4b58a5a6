import {overlongFields} from '../rules/experiment.js';
import {CONCERNS_BY_BARRIER} from './barriers.js';

test('there are at least eight barriers, and no concern is used twice', () => {
  const concerns = [...CONCERNS_BY_BARRIER.values()].flat();
  expect(CONCERNS_BY_BARRIER.size).toBeGreaterThanOrEqual(8);
  expect(new Set(concerns).size).toBe(concerns.length);
});

test.each([...CONCERNS_BY_BARRIER])(
  '"%s" has three concerns within the limits',
  (barrier, concerns) => {
    expect(
      concerns.filter(
        (concern) => overlongFields({barrier, concern}).length === 0,
      ),
    ).toHaveLength(3);
  },
);
