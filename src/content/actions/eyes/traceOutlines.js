import {defineAction, from, linger, step} from '../../script.js';

export default defineAction({
  id: 'trace-outlines',
  title: 'Trace the outlines',
  kind: 'eyes',
  contexts: ['desk', 'shift', 'lateWork'],
  durationsMin: [2, 3, 5],
  premium: true,
  keywords:
    'eyes fixed stare glazed movement tracing shapes edges reading code bored monotony',
  opening: step(
    'Turn from the screen. Trace with your eyes, or draw from memory with a fingertip.',
    14,
  ),
  middle: [
    linger(
      'Start with a door. Go slowly up one side, across the top and down.',
      24,
    ),
    linger(
      'Now something round, such as a clock or a cup. Go one way, then the other.',
      24,
    ),
    from(
      3,
      linger(
        'Follow the long line where the wall meets the floor. Your head can turn too.',
        28,
      ),
    ),
    from(
      5,
      linger('Rest from tracing. Blink, or let your hand lie still.', 30),
    ),
    linger(
      'Choose something with a ragged edge, like a plant or a coat. Go at an ant’s pace.',
      28,
    ),
    from(
      5,
      linger('Trace the shape of a gap between two things.', 38),
      linger(
        'Write your first name across the far wall, in large, lazy letters.',
        38,
      ),
    ),
    from(
      3,
      linger('Finish with a wide figure of eight, lying on its side.', 26),
    ),
  ],
  close: step('Let the line run out, and rest wherever it ends.', 10),
});
