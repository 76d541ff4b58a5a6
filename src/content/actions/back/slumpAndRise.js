import {defineAction, from, linger, sides, step} from '../../script.js';

export default defineAction({
  id: 'slump-and-rise',
  title: 'Slump, then grow tall',
  kind: 'back',
  contexts: ['desk', 'lateWork', 'shift'],
  durationsMin: [1, 2, 3],
  keywords:
    'back lower spine posture slouching stiff sore ache sitting too long chair hips pelvis',
  opening: step(
    'Sit where you feel steady. Keep each move small and free of pain.',
    10,
  ),
  middle: [
    step('Let your back round slowly into a soft slump.', 12),
    step('Now grow taller from the hips, chin level. A little is plenty.', 12),
    step('Drift between the two, like a slow wave. Or just imagine it.', 16),
    from(
      2,
      sides(
        'Holding the seat, ease your weight onto your left hip, and back.',
        'Ease your weight onto your right hip, and back to the middle.',
        16,
      ),
      linger('Be still, somewhere between slumped and tall.', 18),
    ),
    from(
      3,
      sides(
        'Stir your weight in a tiny, slow circle on the seat, starting to the left.',
        'Now stir the other way round, starting to the right.',
        18,
      ),
      linger('Let the circle shrink until it stops by itself.', 16),
    ),
  ],
  close: step('Settle in a slightly different position from before.', 8),
});
