import {defineAction, from, linger, step} from '../../script.js';

export default defineAction({
  id: 'imagined-walk',
  title: 'An imagined walk',
  kind: 'attention',
  contexts: ['beforeBed', 'lateWork'],
  durationsMin: [5, 10, 15, 20, 30],
  premium: true,
  keywords:
    'imagine imagery story visualise escape nature lake bedtime sleep daydream somewhere else holiday',
  opening: step(
    'Sit back or lie down. This is a made-up walk, and you can change any part of it.',
    16,
  ),
  middle: [
    linger(
      'Imagine a wooden gate at the edge of a field, late on a mild day.',
      32,
    ),
    from(
      15,
      linger('The top bar is worn smooth, and still warm from the sun.', 45),
    ),
    from(
      10,
      linger(
        'The latch lifts easily. Anything you are carrying can stay by the post.',
        42,
      ),
    ),
    linger(
      'A level path leads through long grass. You move along it without any effort.',
      34,
    ),
    from(
      20,
      linger(
        'Seed heads brush your hands. Somewhere low down, a cricket starts and stops.',
        50,
      ),
    ),
    from(
      30,
      linger(
        'A few sheep lift their heads as you pass, and go back to the grass.',
        60,
      ),
    ),
    from(
      15,
      linger(
        'The path follows an old stone wall, with moss in all its joints.',
        48,
      ),
    ),
    from(
      30,
      linger(
        'There is an apple tree leaning over it. The air is sweet with fallen fruit.',
        60,
      ),
    ),
    linger(
      'You come in under some trees. It is cooler here, and smells of leaves.',
      34,
    ),
    from(
      10,
      linger('The ground is soft, and you make almost no sound on it.', 45),
    ),
    from(
      20,
      linger(
        'High up, a breeze moves from one tree to the next. A pigeon settles.',
        52,
      ),
    ),
    from(
      30,
      linger(
        'You stop by a broad trunk, and fit your fingers into the bark.',
        62,
      ),
    ),
    from(
      15,
      linger(
        'A small stream joins the path, and keeps you company over the stones.',
        50,
      ),
    ),
    from(
      30,
      linger(
        'A leaf is riding on it. It catches, turns round, and goes on.',
        62,
      ),
    ),
    from(
      10,
      linger(
        'If you have wandered off into other thoughts, the path is where you were.',
        45,
      ),
    ),
    linger('The trees open, and there is a lake, very still.', 34),
    from(
      20,
      linger(
        'You follow the shore a little way. Pebbles shift and click beneath you.',
        52,
      ),
    ),
    from(
      15,
      linger(
        'You choose a flat stone. It fits your palm, and you keep it.',
        50,
      ),
    ),
    linger(
      'There is a bench here, with a blanket folded on it. You settle in.',
      36,
    ),
    from(
      10,
      linger(
        'Small waves arrive at the edge, one after another, with hardly a sound.',
        50,
      ),
    ),
    from(
      20,
      linger('A rowing boat is tied up nearby. Its rope dips and lifts.', 55),
    ),
    from(
      30,
      linger('Far across the water, someone lights a lamp in a window.', 65),
    ),
    from(
      10,
      linger('The day is fading slowly, and the birds are going quiet.', 50),
    ),
    from(
      15,
      linger(
        'Nothing else happens in this story. There is only the lake, for a good while.',
        60,
      ),
    ),
    from(20, linger('The air cools, and the blanket is warm.', 65)),
    linger('You can stay by the water, with no need to walk back.', 40),
  ],
  close: step(
    'Whenever you like, notice the real room around you. Or stay by the lake.',
    14,
  ),
});
