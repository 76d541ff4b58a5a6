import {defineAction, from, linger, step} from '../../script.js';

export default defineAction({
  id: 'warm-and-cool',
  title: 'Warm and cool',
  kind: 'senses',
  contexts: ['conversation', 'shift', 'desk', 'caregiving'],
  durationsMin: [2, 3, 5],
  premium: true,
  keywords:
    'temperature hot flushed flustered heated cold stuffy touch grounding embarrassed cool down',
  opening: step(
    'Stay where you are. This is a small survey of warm things and cool things.',
    12,
  ),
  middle: [
    linger(
      'Lay a hand on something likely to be cool: a table, a wall, a bottle.',
      26,
    ),
    from(
      3,
      linger(
        'Leave it there. Can you tell when the coolness starts to fade?',
        26,
      ),
    ),
    linger('Now find something mildly warm, such as a sleeve or the seat.', 26),
    from(
      5,
      linger(
        'Try two different materials, like metal and cloth. They may not feel alike at all.',
        36,
      ),
      linger(
        'Touch them with the back of your hand instead. Does it tell you the same?',
        34,
      ),
    ),
    linger('Notice the air, wherever it meets your skin. Is it moving?', 28),
    from(
      3,
      linger('If you like, find the warmest part of you, and the coolest.', 28),
    ),
    from(
      5,
      linger(
        'Is there somewhere so in between that it has no temperature? Rest there.',
        36,
      ),
    ),
  ],
  close: step(
    'If you want a layer more, or a layer less, now is a good time.',
    12,
  ),
});
