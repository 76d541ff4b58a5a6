import {defineAction, from, linger, step} from '../../script.js';

export default defineAction({
  id: 'clear-one-patch',
  title: 'Clear one small patch',
  kind: 'task',
  contexts: ['desk', 'lateWork'],
  durationsMin: [1, 2, 3, 5],
  keywords:
    'tidy clutter mess messy desk table papers cups chaos procrastinating stuck organise',
  opening: step(
    'Choose a patch within reach, no bigger than a sheet of paper.',
    10,
  ),
  middle: [
    linger(
      'Move things off it one at a time. Nothing needs reading or sorting.',
      22,
    ),
    from(
      2,
      linger(
        'Put any rubbish or cups together, to go with you on your next trip.',
        26,
      ),
    ),
    from(
      3,
      linger(
        'Square up any papers into one pile, face down if they call to you.',
        28,
      ),
    ),
    from(
      5,
      linger(
        'If there is a cable nearby, coil it loosely. Or line up a few pens.',
        38,
      ),
    ),
    from(
      2,
      linger('Wipe the patch with a tissue or your hand, in slow strokes.', 24),
    ),
    from(
      5,
      linger(
        'Go round its edges too. The rest of the room is not part of this.',
        36,
      ),
      linger(
        'Choose one thing that you like, and give it a place beside the patch.',
        34,
      ),
    ),
    from(
      3,
      linger(
        'If you feel a pull to keep tidying, you can let this much be enough.',
        24,
      ),
    ),
    linger('Rest your hands in the space that you made.', 16),
  ],
  close: step('It can stay empty until you need it.', 8),
});
