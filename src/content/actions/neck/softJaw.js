import {defineAction, from, linger, sides, step} from '../../script.js';

export default defineAction({
  id: 'soft-jaw',
  title: 'Loosen your jaw',
  kind: 'neck',
  contexts: ['conversation', 'lateWork', 'beforeBed', 'caregiving'],
  durationsMin: [1, 2, 3],
  keywords:
    'jaw clenching clenched teeth grinding face frown forehead temples headache tight talking smiling',
  opening: step(
    'These moves are almost too small to show. Skip any that hurt.',
    10,
  ),
  middle: [
    step('With your lips together, let your teeth come a little apart.', 13),
    step('Let your tongue lie wide and loose, pressing on nothing.', 13),
    from(
      2,
      sides(
        'Glide your lower jaw the tiniest way to the left, and back.',
        'Glide it the tiniest way to the right, and back.',
        14,
      ),
    ),
    step(
      'Raise your eyebrows slightly. Let them sink, and your forehead with them.',
      14,
    ),
    from(
      3,
      step(
        'Make the very start of a smile. Let it fade until your cheeks are slack.',
        18,
      ),
      step(
        'Swallow if you need to, and let your throat be loose afterwards.',
        18,
      ),
    ),
    from(
      2,
      linger(
        'Imagine your jaw hanging from just in front of your ears, like a hammock.',
        28,
      ),
    ),
    from(
      3,
      linger(
        'Your teeth may have met again. They often do. You can simply part them.',
        22,
      ),
    ),
  ],
  close: step('Take this looser face with you, while it lasts.', 8),
});
