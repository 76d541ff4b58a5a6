import {breaths, defineAction, from, linger, step} from '../../script.js';

export default defineAction({
  id: 'even-breath',
  title: 'Even breathing',
  kind: 'breath',
  contexts: ['caregiving', 'shift', 'desk', 'conversation'],
  durationsMin: [1, 2, 3, 5],
  keywords:
    'breathing steady rhythm balance flustered jittery on edge pressure deadline busy focus',
  opening: step(
    'Pause somewhere with your hands free. Your eyes can stay open.',
    10,
  ),
  middle: [
    breaths('Breathe in and out for the same time, or your own way.', 2, 4, 4),
    breaths(
      'Count four in and four out, if you like. Keep the breaths small.',
      3,
      4,
      4,
    ),
    from(
      2,
      breaths(
        'Let one breath roll into the next, like a swing turning at each end.',
        4,
        4,
        4,
      ),
      breaths(
        'Sounds can come and go while the rhythm carries on underneath.',
        3,
        4,
        4,
      ),
    ),
    from(
      3,
      linger('Take a rest from the rhythm. Any kind of breathing will do.', 22),
      breaths(
        'Come back to it if it suited you. Your ribs may widen a little, and narrow.',
        4,
        4,
        4,
      ),
    ),
    from(
      5,
      breaths(
        'A touch slower now, only if it is easy: five in and five out.',
        4,
        5,
        5,
      ),
      breaths(
        'Spread the air thinly over the whole breath, so that no part is hurried.',
        4,
        5,
        5,
      ),
      breaths(
        'Back to the first pace. Notice which of the two you prefer.',
        5,
        4,
        4,
      ),
    ),
  ],
  close: step('Let the rhythm go, and take in where you are.', 9),
});
