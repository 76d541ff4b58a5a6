import {defineAction, from, linger, sides, step} from '../../script.js';

export default defineAction({
  id: 'stand-and-sway',
  title: 'Stand and sway',
  kind: 'standing',
  contexts: ['desk', 'caregiving', 'lateWork', 'conversation'],
  durationsMin: [1, 2, 3],
  seated: false,
  keywords:
    'stand up legs hips sitting too long stiff restless numb get up move balance',
  opening: step(
    'Rise slowly, with a hand on something steady. Sit again if you feel dizzy.',
    12,
  ),
  middle: [
    sides(
      'Ease your weight toward your left foot, only as far as is comfortable.',
      'Now ease it across to your right foot. Both feet stay down.',
      12,
    ),
    step('Sway slowly between the two, so slightly that it hardly shows.', 14),
    from(
      2,
      step(
        'Still holding on, shift a little toward your toes, then toward your heels.',
        18,
      ),
      step(
        'Soften your knees a little, and straighten them without locking.',
        16,
      ),
      linger(
        'Come to the middle and stand, with your eyes on something across the room.',
        18,
      ),
    ),
    from(
      3,
      sides(
        'Peel your left heel off the floor, and set it down slowly.',
        'Peel your right heel up, and set it down just as slowly.',
        16,
      ),
      linger(
        'Stand quietly. You may feel your ankles making tiny adjustments of their own.',
        22,
      ),
    ),
  ],
  close: step('Stay standing if you like, or sit down slowly.', 8),
});
