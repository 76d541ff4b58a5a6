import {defineAction, from, linger, sides, step} from '../../script.js';

export default defineAction({
  id: 'wide-view',
  title: 'Widen the view',
  kind: 'eyes',
  contexts: ['conversation', 'desk', 'caregiving'],
  durationsMin: [1, 2, 3],
  premium: true,
  keywords:
    'eyes tunnel vision staring intense video call zoom fatigue fixated narrow soft gaze peripheral perspective',
  opening: step(
    'Rest your gaze on a spot ahead, or your hearing on one sound.',
    10,
  ),
  middle: [
    sides(
      'Without turning, notice what is off to your left.',
      'Now notice what is off to your right.',
      13,
    ),
    from(
      2,
      step(
        'Add what is above you, and what is below. It can all stay vague.',
        24,
      ),
    ),
    from(
      3,
      linger(
        'If something stirs at the edges, let it stir without chasing it.',
        26,
      ),
      linger(
        'Include the space behind you, just by knowing that it is there.',
        28,
      ),
    ),
    from(
      2,
      linger('Notice the gaps between things, as well as the things.', 26),
    ),
    linger('Take in the whole width of the room together.', 14),
  ],
  close: step('Move freely again, and keep a little of that width.', 8),
});
