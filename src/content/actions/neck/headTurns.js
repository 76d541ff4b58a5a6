import {defineAction, from, linger, sides, step} from '../../script.js';

export default defineAction({
  id: 'head-turns',
  title: 'Slow head turns',
  kind: 'neck',
  contexts: ['desk', 'shift', 'lateWork'],
  durationsMin: [1, 2, 3],
  keywords:
    'neck stiff sore crick ache tight head craning laptop looking down headset',
  opening: step('Sit facing forward. Move only as far as is free of pain.', 10),
  middle: [
    sides(
      'Turn your head slowly to the left, and back. A small turn will do.',
      'Now slowly to the right, and back to the middle.',
      14,
    ),
    from(
      2,
      sides(
        'Tilt your left ear a little toward that shoulder, then bring your head upright.',
        'Tilt your right ear toward its shoulder, and come upright again.',
        15,
      ),
    ),
    step('Dip your chin in a small, slow nod. Bring it level again.', 12),
    from(
      2,
      linger(
        'Rest in the middle, with your head balanced over your shoulders.',
        16,
      ),
    ),
    from(
      3,
      step(
        'Glide your chin straight back a finger’s width, keeping it level. Then let it go.',
        16,
      ),
      sides(
        'Turn partway to the left and give a small nod, as if greeting someone. Come back.',
        'Turn partway to the right, give the same small nod, and come back.',
        17,
      ),
    ),
  ],
  close: step('Let your head settle wherever it takes least effort.', 8),
});
