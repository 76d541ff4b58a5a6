import {defineAction, from, linger, step} from '../../script.js';

export default defineAction({
  id: 'breath-as-it-is',
  title: 'The breath as it is',
  kind: 'breath',
  contexts: ['beforeBed', 'lateWork', 'desk', 'caregiving'],
  durationsMin: [2, 3, 5, 10, 15, 20],
  keywords:
    'breathing natural mindfulness meditation busy mind distracted quiet still settle no counting',
  opening: step(
    'Get comfortable. If attending to the breath is unpleasant, use the sounds around you instead.',
    14,
  ),
  middle: [
    linger(
      'There is no pace to follow here. The breath is already going by itself.',
      26,
    ),
    linger(
      'Where is it easiest to notice? Perhaps the nose, the chest or the belly.',
      28,
    ),
    from(
      3,
      linger('Stay at that place, as you might sit beside a stream.', 28),
    ),
    from(
      10,
      linger('The air may be cooler coming in, and warmer going out.', 50),
    ),
    from(
      15,
      linger(
        'See whether you can tell the moment when a breath in begins.',
        55,
      ),
      linger(
        'And the moment when it turns round, all by itself, to leave.',
        55,
      ),
    ),
    from(
      5,
      linger(
        'Some breaths are long and some are short. None of them needs correcting.',
        38,
      ),
    ),
    from(
      20,
      linger(
        'If you find that you are steering, that is fine. It often happens when we pay attention.',
        70,
      ),
    ),
    from(
      10,
      linger(
        'Take a rest from it. Shift about if you like, and notice the room.',
        50,
      ),
      linger(
        'When you come back, notice how your clothes move as you breathe.',
        55,
      ),
    ),
    from(
      20,
      linger(
        'There may be a faint movement in your back too, or in your shoulders.',
        70,
      ),
    ),
    linger(
      'Attention wanders. Whenever you notice, there is another breath to come back to.',
      28,
    ),
    from(
      15,
      linger('If words help, think “in” and “out”, very softly.', 70),
      linger('Let any words fade, and go on without them.', 70),
    ),
    from(
      5,
      linger(
        'You might keep one breath company from its start to its end. Then perhaps another.',
        40,
      ),
    ),
    from(
      20,
      linger(
        'A long quiet now. Wandering off and coming back is all part of it.',
        75,
      ),
    ),
    from(
      10,
      linger(
        'Let your attention widen, so that the breath is just one thing among many.',
        60,
      ),
    ),
    from(
      20,
      linger(
        'Sounds, weight, warmth, breathing. They can all be here together.',
        65,
      ),
    ),
    from(3, linger('Now stop following it, and simply rest.', 28)),
  ],
  close: step('The breath will carry on without your help.', 9),
});
