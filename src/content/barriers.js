/**
 * What makes it hard to stop. Each concern is a forecast that a few minutes
 * away can bear out or not, and none asks the user to leave anyone at risk.
 */
export const CONCERNS_BY_BARRIER = new Map([
  [
    'Unfinished tasks',
    [
      'If I stop halfway, I will forget where I was.',
      'I will think about the task for the whole break.',
      'The task will look bigger when I come back to it.',
    ],
  ],
  [
    'Someone may need me',
    [
      'A message will arrive that cannot wait a few minutes.',
      'Someone will chase me if I do not answer at once.',
      'I will not get through the break without checking.',
    ],
  ],
  [
    'Losing my focus',
    [
      'It will take me longer to get going again than the break took.',
      'Once I stop, I will not want to start again.',
      'The idea I have now will be gone when I return.',
    ],
  ],
  [
    'Too little time',
    [
      'A few minutes away will make me late for the next thing.',
      'I will feel more rushed after the break than I do now.',
      'A short break will turn into a long one.',
    ],
  ],
  [
    'What others will think',
    [
      'Someone will remark on it if I stop working.',
      'People will stare if I look away from my screen.',
      'I will feel too self-conscious to finish the break.',
    ],
  ],
  [
    'Feeling I have not earned it',
    [
      'I will feel guilty from the start of the break to its end.',
      'I will be harder on myself afterwards.',
      'I will get nothing from a break until more is done.',
    ],
  ],
  [
    'Wanting to get it just right',
    [
      'The urge to check it once more will keep growing.',
      'I will be less sure of my work after time away from it.',
      'I will not be able to leave it as it is for a few minutes.',
    ],
  ],
  [
    'Restlessness when I stop',
    [
      'My thoughts will get louder if I am not busy.',
      'I will be too restless to stay for the whole break.',
      'I will feel more tired after stopping than I do now.',
    ],
  ],
]);
