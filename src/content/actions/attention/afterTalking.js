import {defineAction, from, linger, step} from '../../script.js';

export default defineAction({
  id: 'after-talking',
  title: 'After a hard conversation',
  kind: 'attention',
  contexts: ['conversation', 'shift', 'caregiving'],
  durationsMin: [1, 2, 3, 5],
  keywords:
    'after meeting call argument conflict angry annoyed frustrated upset boss customer feedback replaying',
  opening: step(
    'That conversation has stopped for now. You need not go back over it.',
    10,
  ),
  middle: [
    linger(
      'Your face can come off duty. Let it wear no expression at all.',
      18,
    ),
    from(
      2,
      linger(
        'Rest a hand on something solid nearby. Notice whether it is warm or cool.',
        24,
      ),
    ),
    from(
      3,
      linger(
        'If a feeling is here, you could give it one plain word. “Not sure” is a fine answer.',
        26,
      ),
      linger(
        'It can stay as long as it stays. Nothing has to be decided about it here.',
        24,
      ),
    ),
    linger(
      'If a reply starts writing itself, you might think “later”, and notice the room.',
      18,
    ),
    from(
      5,
      linger(
        'Look or listen for something nearby that had no part in it, just carrying on.',
        35,
      ),
      linger(
        'Nobody is waiting for your next sentence in this pause. Have some time without words.',
        40,
      ),
    ),
    from(
      2,
      linger(
        'What would suit you next: some water, some air, some quiet or some company?',
        26,
      ),
    ),
    from(
      5,
      linger(
        'If you have an answer, think where it might fit. A small version counts.',
        30,
      ),
    ),
  ],
  close: step('Go on to the next thing at your own speed.', 9),
});
