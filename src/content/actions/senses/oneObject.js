import {defineAction, from, linger, step} from '../../script.js';

export default defineAction({
  id: 'one-object',
  title: 'One ordinary thing',
  kind: 'senses',
  contexts: ['desk', 'conversation', 'caregiving'],
  durationsMin: [1, 2, 3, 5],
  keywords:
    'object focus distracted scattered too many tabs concentrate curious pen mug keys switching tasks',
  opening: step(
    'Pick up something small and blunt: a pen, a spoon, a key.',
    10,
  ),
  middle: [
    linger('Weigh it in your hand, as if you had never met one before.', 18),
    linger('Go over it with a fingertip. Where is it smoothest?', 18),
    from(
      2,
      linger(
        'Find an edge, and follow it until it turns into something else.',
        26,
      ),
    ),
    from(
      3,
      linger(
        'Look or feel for a mark of use: a scratch, a dent, a worn place.',
        28,
      ),
    ),
    from(
      5,
      linger(
        'Turn it to catch the light, or tap it very softly and feel how solid it is.',
        32,
      ),
      linger(
        'Somebody chose this shape. Find one small decision that they made.',
        38,
      ),
      linger('What was it before it was this? Ore, oil, sand, a tree?', 36),
    ),
    from(
      3,
      linger(
        'How would you tell it from another of its kind, in the dark?',
        26,
      ),
    ),
    from(
      2,
      linger('Hold it still. It may have taken on some of your warmth.', 26),
    ),
  ],
  close: step('Put it down so gently that it makes no sound.', 9),
});
