import {defineAction, from, linger, step} from '../../script.js';

export default defineAction({
  id: 'near-and-far',
  title: 'Near, then far',
  kind: 'eyes',
  contexts: ['desk', 'shift', 'caregiving'],
  durationsMin: [1, 2, 3],
  keywords:
    'eyes focus blurry strain tired close work reading spreadsheet small print squinting monitor',
  opening: step(
    'Turn from your work. You can do this with your eyes or your ears.',
    10,
  ),
  middle: [
    step('Look at something within reach, or listen to something close.', 12),
    step('Move to a sight or a sound across the room.', 12),
    linger('Now the farthest thing you can see or hear. Rest there.', 16),
    from(
      2,
      step(
        'Travel back in small stages, stopping at whatever lies along the way.',
        24,
      ),
      step('Blink softly, or just let your brow go smooth.', 14),
    ),
    from(
      3,
      step(
        'Choose a near thing and a far thing. Drift between them, giving each time to arrive.',
        24,
      ),
      linger('Try another direction. How far does the space go that way?', 26),
    ),
    from(
      2,
      linger('Go out to the distance again. It does not have to be sharp.', 22),
    ),
  ],
  close: step('Remember that far spot. You can go back any time.', 8),
});
