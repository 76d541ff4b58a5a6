import {defineAction, from, linger, step} from '../../script.js';

export default defineAction({
  id: 'chair-rest',
  title: 'Let the chair hold you',
  kind: 'back',
  contexts: ['shift', 'lateWork', 'caregiving', 'conversation'],
  durationsMin: [1, 2, 3, 5, 10],
  keywords:
    'back tired exhausted worn out drained on my feet all day sit down heavy rest nurse retail',
  opening: step(
    'Sit somewhere clear of the work, in whatever way is comfortable.',
    10,
  ),
  middle: [
    linger(
      'Lean back a little at a time, until the chair has your weight.',
      18,
    ),
    from(
      2,
      linger(
        'If you like, notice where your back meets the chair, and where there is a gap.',
        24,
      ),
    ),
    from(
      5,
      linger(
        'You could fill a gap with a cushion or a rolled jumper, or shuffle further back.',
        30,
      ),
    ),
    from(
      3,
      linger(
        'Let your hips be heavy, like a bag that has just been put down.',
        26,
      ),
    ),
    from(
      5,
      linger(
        'Leave your legs to the floor or footrest. Or notice the seat beneath you instead.',
        32,
      ),
    ),
    from(
      10,
      linger(
        'Your belly does not have to hold you upright just now. It can be loose.',
        50,
      ),
    ),
    from(2, linger('Give your arms to the armrests, or to your lap.', 24)),
    from(
      10,
      linger(
        'Let your shoulder blades spread against whatever is behind them.',
        50,
      ),
    ),
    linger(
      'Is any part of you still holding itself up? It could do a little less.',
      18,
    ),
    from(
      10,
      linger(
        'Think of the floor under the chair, and the ground under that, bearing it all.',
        55,
      ),
    ),
    from(
      5,
      linger(
        'There may be an urge to get going. Unless you are called, you can stay a little longer.',
        32,
      ),
    ),
    from(
      10,
      linger(
        'Shift whenever you want to, and let the chair catch you again. A longer quiet now.',
        70,
      ),
    ),
    from(3, linger('For now, sitting is the whole job.', 28)),
    from(
      10,
      step(
        'Begin to take your own weight back, starting with your hands and arms.',
        20,
      ),
    ),
  ],
  close: step('Come upright slowly, and take a moment before you set off.', 10),
});
