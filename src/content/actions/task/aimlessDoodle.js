import {defineAction, from, linger, step} from '../../script.js';

export default defineAction({
  id: 'aimless-doodle',
  title: 'An aimless doodle',
  kind: 'task',
  contexts: ['conversation', 'desk', 'caregiving'],
  durationsMin: [3, 5, 10],
  premium: true,
  keywords:
    'doodle draw drawing pen paper scribble creative play bored blocked wordless too many words',
  opening: step(
    'Find a pen and scrap paper, or use a fingertip on the table. Nobody will mark this.',
    16,
  ),
  middle: [
    linger('Start a line, and let it wander slowly without lifting.', 32),
    linger(
      'Let it turn into loops, large or small, whichever feels better to make.',
      32,
    ),
    from(
      5,
      linger('Now short, straight strokes, side by side, like a fence.', 36),
    ),
    from(
      10,
      linger(
        'Press more lightly, and more lightly still. How faint can a line be?',
        50,
      ),
    ),
    linger(
      'Begin a spiral in the middle, and wind it outward as slowly as you can.',
      32,
    ),
    from(
      10,
      linger('Put the pen down and rest your hand. Loosen the fingers.', 40),
    ),
    from(
      5,
      linger('Try your other hand, if you can. Wobbles are welcome.', 38),
    ),
    from(
      10,
      linger(
        'Draw a pebble, then another touching it. Let them pile up into a wall.',
        60,
      ),
      linger(
        'Draw something near you without checking the page, by sight or from touch.',
        60,
      ),
    ),
    from(5, linger('Scatter some dots, softly, like the start of rain.', 36)),
    from(
      10,
      linger(
        'Put a slow border round the whole thing, as plain or as fancy as you like.',
        60,
      ),
    ),
    linger('Go back to whichever mark you enjoyed, and make some more.', 36),
  ],
  close: step('Stop anywhere. It does not need finishing, or keeping.', 10),
});
