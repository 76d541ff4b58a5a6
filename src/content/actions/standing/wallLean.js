import {defineAction, from, linger, sides, step} from '../../script.js';

export default defineAction({
  id: 'wall-lean',
  title: 'Lean on a wall',
  kind: 'standing',
  contexts: ['shift', 'caregiving', 'conversation'],
  durationsMin: [1, 2, 3, 5],
  seated: false,
  keywords:
    'wall lean standing nowhere to sit corridor ward shop floor tired legs back quick breather',
  opening: step(
    'Rise slowly, with support. Find a wall clear of the work, with a dry floor.',
    14,
  ),
  middle: [
    linger('Stand close, and lean your back on it in any comfortable way.', 16),
    from(
      2,
      linger(
        'Keep your knees soft and your eyes open. Let the wall take more of you.',
        22,
      ),
    ),
    from(
      3,
      linger(
        'Notice where you touch it: hips, shoulder blades, perhaps your head.',
        26,
      ),
    ),
    from(
      2,
      sides(
        'Let your left leg do a little less, with both feet on the floor.',
        'Change over, so that your right leg does less.',
        16,
      ),
    ),
    from(
      5,
      step(
        'With your weight on both feet, lay your palms on the wall, and feel how cool it is.',
        20,
      ),
      step(
        'Ease the small of your back toward the wall, and let it curve away again.',
        20,
      ),
    ),
    linger(
      'Stand evenly, and let your arms hang. For now, you are not on your way anywhere.',
      16,
    ),
    from(
      5,
      linger(
        'Let the place carry on in front of you. Shift your feet whenever you want to.',
        45,
      ),
    ),
    from(
      3,
      linger('The wall may have warmed a little where you are leaning.', 28),
    ),
  ],
  close: step(
    'Ease off the wall, and find your balance before you set off.',
    10,
  ),
});
