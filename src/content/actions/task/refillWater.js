import {defineAction, from, linger, step} from '../../script.js';

export default defineAction({
  id: 'refill-water',
  title: 'Refill your water',
  kind: 'task',
  contexts: ['desk', 'lateWork', 'shift', 'caregiving'],
  durationsMin: [2, 3, 5],
  seated: false,
  keywords:
    'water drink thirsty thirst dry mouth hydrate glass bottle kitchen tap errand get up',
  opening: step(
    'Stand up slowly, with a hand on something steady, and find a glass or bottle.',
    14,
  ),
  middle: [
    linger(
      'Walk to the tap, eyes on the way ahead. Pause this break if it is far.',
      28,
    ),
    from(
      5,
      linger('Give it a proper wash first, and take your time drying it.', 35),
    ),
    linger('Fill it up. You may hear the note rise as it fills.', 18),
    from(
      3,
      linger(
        'Have the first sip here, if you want one, before going anywhere.',
        26,
      ),
    ),
    from(
      5,
      linger(
        'Lean on the counter for a while. Any other jobs here can be for another time.',
        40,
      ),
    ),
    from(3, linger('Another sip, or just the cool weight in your hand.', 26)),
    from(5, linger('Top it up, and dry any drips.', 25)),
    linger('Carry it back slowly enough to keep the water still.', 28),
  ],
  close: step('Set it down where your hand will find it easily.', 10),
});
