import {defineAction, from, linger, sides, step} from '../../script.js';

export default defineAction({
  id: 'finger-shapes',
  title: 'Slow finger shapes',
  kind: 'hands',
  contexts: ['desk', 'shift', 'caregiving', 'lateWork'],
  durationsMin: [1, 2, 3],
  keywords:
    'hands fingers knuckles stiff cramp sore ache typing keyboard mouse gripping stretch',
  opening: step(
    'Free your hands. Go slowly, and skip any shape that hurts.',
    9,
  ),
  middle: [
    step(
      'Fan your fingers apart, as far as is easy. Let them drift together.',
      12,
    ),
    step(
      'Curl just your fingertips, like a cat’s paw. Then lengthen them again.',
      13,
    ),
    from(
      2,
      step(
        'Keep your fingers straight and fold them at the big knuckles, like a roof. And open.',
        16,
      ),
      step(
        'Fold your fingertips down toward the heels of your hands. Unfold them slowly.',
        16,
      ),
    ),
    step(
      'Make loose fists, thumbs outside. Open them as slowly as you can.',
      13,
    ),
    from(
      2,
      linger(
        'Leave your hands in your lap for a moment, in no shape at all.',
        16,
      ),
    ),
    from(
      3,
      sides(
        'Draw slow, small circles with your left thumb.',
        'Now let your right thumb draw the circles.',
        16,
      ),
      step(
        'Ripple your fingers one after another, as if playing a very slow piano.',
        20,
      ),
    ),
  ],
  close: step('Let your fingers fall into their natural curve.', 8),
});
