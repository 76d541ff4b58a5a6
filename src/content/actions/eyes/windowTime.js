import {defineAction, from, linger, step} from '../../script.js';

export default defineAction({
  id: 'window-time',
  title: 'Time at the window',
  kind: 'eyes',
  contexts: ['desk', 'shift', 'caregiving'],
  durationsMin: [2, 3, 5, 10, 15],
  keywords:
    'eyes window view outside sky weather daylight distance indoors cooped up bored daydream',
  opening: step(
    'Turn toward a window, or toward the most open part of the room.',
    12,
  ),
  middle: [
    linger(
      'Let your gaze go as far out as it can, away from any glare. Or listen into the distance.',
      25,
    ),
    linger(
      'What is the weather doing? The light may tell you, or the sounds, or the air.',
      25,
    ),
    from(
      5,
      linger(
        'Look for where the sky meets something solid, or imagine that line. Follow it slowly along.',
        35,
      ),
    ),
    from(
      10,
      linger(
        'Stay with a patch of sky, real or imagined, long enough for something in it to change.',
        50,
      ),
    ),
    linger(
      'Find something that moves, by sight or sound: leaves, traffic, a curtain. Keep it company.',
      25,
    ),
    from(
      3,
      linger(
        'Now pick something that stays put. It has been there all the while you were busy.',
        30,
      ),
    ),
    from(
      10,
      linger(
        'Is anything alive out there? Give a bird, a tree or a passer-by time to turn up.',
        50,
      ),
    ),
    from(
      15,
      linger(
        'Look or listen for a sign of the season. It may be a very small one.',
        60,
      ),
      linger(
        'Imagine this same place in the opposite season. What would be different?',
        60,
      ),
    ),
    from(
      10,
      linger(
        'Shift in your seat if you like. Then choose the dullest corner out there, and give it a chance.',
        50,
      ),
    ),
    from(
      5,
      linger(
        'Wait for one detail that you have never noticed from this spot.',
        35,
      ),
    ),
    from(
      3,
      linger('No more searching. Let whatever is out there come and go.', 25),
    ),
    from(
      15,
      linger(
        'A longer quiet follows. If it turns into a daydream, that is fine.',
        70,
      ),
    ),
    from(
      10,
      linger(
        'Draw your attention slowly nearer: the far distance, the middle, the room you are in.',
        40,
      ),
    ),
  ],
  close: step('Come back to what is near you, a little at a time.', 10),
});
