import {defineAction, from, linger, step} from '../../script.js';

export default defineAction({
  id: 'cupped-eyes',
  title: 'A little darkness',
  kind: 'eyes',
  contexts: ['lateWork', 'desk', 'beforeBed'],
  durationsMin: [1, 2, 3, 5],
  silentOk: false,
  keywords:
    'eyes tired sore dry gritty glare bright light dark palming headache screen strain',
  opening: step(
    'Sit with your elbows supported. You can peek at the steps, or listen.',
    10,
  ),
  middle: [
    from(2, step('If you like, warm your palms against each other.', 14)),
    linger(
      'Cup your hands over your eyes or glasses without pressing, or just lower your gaze.',
      20,
    ),
    from(
      2,
      linger('Let your shoulders sink, and your elbows take the weight.', 22),
    ),
    from(
      3,
      linger(
        'There may be specks, colours or plain dark. None of it needs making out.',
        28,
      ),
      linger('Let your eyes lie heavy, like pebbles in sand.', 26),
    ),
    from(
      5,
      linger(
        'Give your arms a rest in your lap. Your eyes can stay closed, if you like.',
        35,
      ),
      linger(
        'Cup your hands again, or leave them. Imagine dark water under a wide night sky.',
        40,
      ),
      linger('Let that water stretch away, as far as a horizon.', 35),
    ),
    linger('Stay in the dimness. If your arms tire, lower them.', 16),
    from(
      2,
      step(
        'Let the light back in a little at a time, with your face turned down.',
        16,
      ),
    ),
  ],
  close: step('With your hands in your lap, come back to the room slowly.', 10),
});
