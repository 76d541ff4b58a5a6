import {defineAction, from, linger, step} from '../../script.js';

export default defineAction({
  id: 'lower-the-lights',
  title: 'Lower the lights',
  kind: 'task',
  contexts: ['beforeBed', 'lateWork'],
  durationsMin: [2, 3, 5],
  seated: false,
  keywords:
    'lights lamp dim bright evening night bedtime routine television laptop off news sleep bedroom',
  opening: step(
    'Get up slowly, with a hand on something steady. Take this at an evening pace.',
    14,
  ),
  middle: [
    linger('Switch on one low light, enough to find your way by.', 26),
    linger(
      'Now switch off the brightest one, and give your eyes time to adjust.',
      26,
    ),
    linger(
      'Go to any other screen that you have finished with, and turn it off unread.',
      28,
    ),
    from(
      3,
      linger(
        'If a radio or a programme is still talking, you could let it stop here.',
        28,
      ),
    ),
    from(
      5,
      linger(
        'Draw the curtains, if they are open. You might take in the dark outside first.',
        38,
      ),
      linger(
        'Move one reminder of work out of view: a bag, a notebook, a pass.',
        36,
      ),
      linger(
        'Check that the way to bed is clear of anything you could trip on.',
        32,
      ),
    ),
    from(
      3,
      linger(
        'Sit down in the low light. The room may seem a different size.',
        28,
      ),
    ),
  ],
  close: step(
    'The room is ready whenever you are. There is no hurry to sleep.',
    10,
  ),
});
