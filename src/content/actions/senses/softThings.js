import {defineAction, from, linger, step} from '../../script.js';

export default defineAction({
  id: 'soft-things',
  title: 'Something soft',
  kind: 'senses',
  contexts: ['beforeBed', 'lateWork'],
  durationsMin: [1, 2, 3, 5],
  keywords:
    'touch blanket pillow bed bedtime cosy comfort fabric night sleep away from screens wind down',
  opening: step(
    'Sit or lie near something soft: a blanket, a cushion, a sleeve.',
    10,
  ),
  middle: [
    linger('Rest a hand on it. Is it cool at first, or already warm?', 18),
    linger('Stroke it slowly one way, and then the other.', 18),
    from(2, linger('Find a hem or a seam, and follow it a little way.', 26)),
    from(
      3,
      linger(
        'Gather a fold between your fingers. How thick is it? Let it fall again.',
        28,
      ),
    ),
    from(
      5,
      linger(
        'It may make a very small sound as it moves, or have a smell of its own.',
        34,
      ),
      linger(
        'Try it against the back of your hand, or your cheek if you like.',
        34,
      ),
    ),
    from(
      3,
      linger(
        'If something you read comes back to mind, you can return to the weave.',
        26,
      ),
    ),
    from(
      5,
      linger(
        'Notice where else cloth is lying on you, and how little it weighs.',
        38,
      ),
    ),
    from(
      2,
      linger('Let your hand slow down until it is only resting there.', 28),
    ),
  ],
  close: step('There is no need to sleep. Being comfortable is enough.', 10),
});
