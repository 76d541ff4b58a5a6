import {defineAction, from, linger, step} from '../../script.js';

export default defineAction({
  id: 'slow-steps',
  title: 'Very slow steps',
  kind: 'standing',
  contexts: ['lateWork', 'caregiving', 'beforeBed'],
  durationsMin: [3, 5, 10],
  seated: false,
  silentOk: false,
  premium: true,
  keywords:
    'slow walking pacing meditation restless cannot sit still feet hallway small room agitated',
  opening: step(
    'Rise slowly, with support. Find a clear strip of floor beside a wall or a counter.',
    16,
  ),
  middle: [
    linger('Stand at one end, eyes open, with a hand near the support.', 22),
    linger(
      'Walk to the other end and back, a little slower than usual. Keep your balance comfortable.',
      32,
    ),
    linger('Carry on, to and fro. Notice each heel as it meets the floor.', 32),
    from(
      5,
      linger(
        'Now notice the roll through the foot, and the toes leaving last.',
        36,
      ),
    ),
    from(
      10,
      linger(
        'There is a moment when your weight crosses from one leg to the other. Can you find it?',
        50,
      ),
    ),
    linger(
      'At each end, take several small steps to turn. There is nowhere to get to.',
      32,
    ),
    from(
      5,
      linger(
        'Try setting your feet down so softly that they make no sound.',
        36,
      ),
    ),
    from(
      10,
      linger('Stop at one end, and lean on the support for a rest.', 40),
      linger(
        'Walk on, with shorter steps. Notice what your arms do when they have no job.',
        50,
      ),
      linger(
        'If thinking has sped you up, the next turn is a place to begin again.',
        55,
      ),
      linger('Forget about your feet, and let the room pass slowly by.', 60),
    ),
    from(5, linger('Let your pace become whatever is most pleasant.', 34)),
    linger('Come to a stop, and stand with your weight on both feet.', 20),
  ],
  close: step('Wherever you go next, you could go at this speed.', 10),
});
