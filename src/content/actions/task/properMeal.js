import {defineAction, from, linger, step} from '../../script.js';

export default defineAction({
  id: 'proper-meal',
  title: 'An unhurried meal',
  kind: 'task',
  contexts: ['shift', 'desk', 'caregiving'],
  durationsMin: [10, 15, 20, 30],
  premium: true,
  keywords:
    'eat food meal lunch dinner snack hungry skipped forgot canteen break room sandwich working through',
  opening: step(
    'Stop somewhere clear of the work, with something to eat. A drink alone is fine too.',
    16,
  ),
  middle: [
    linger(
      'Make a little room, and set out what you have as if for a guest.',
      45,
    ),
    from(
      15,
      linger(
        'Before you start, sit back. Take in the smell, the colours or the warmth of it.',
        40,
      ),
    ),
    linger(
      'Begin when you like. Give the first mouthful your attention, then just eat.',
      60,
    ),
    linger(
      'Carry on at your own pace. There are no rules here about what, or how much.',
      80,
    ),
    from(
      20,
      linger(
        'You might notice the textures: what is crisp, what is soft, what takes some chewing.',
        80,
      ),
    ),
    from(
      15,
      linger(
        'Now and then, try putting everything down between mouthfuls.',
        80,
      ),
    ),
    from(
      30,
      linger(
        'Pick one ingredient, and wonder where it grew and how it got here.',
        90,
      ),
    ),
    linger(
      'Have something to drink, and take in what is going on around you.',
      60,
    ),
    from(
      20,
      linger(
        'If you have sped up, that is a common habit. There is still time.',
        90,
      ),
    ),
    from(30, linger('A long quiet now, for eating or for company.', 90)),
    linger(
      'If the next job comes to mind, you might think “after this”, and go back to the taste.',
      70,
    ),
    from(
      30,
      linger(
        'Does it taste the same as it did at the start? Which part would you have again?',
        90,
      ),
    ),
    from(
      15,
      linger(
        'Go on for as long as you are hungry. Anything you leave can be for later.',
        80,
      ),
    ),
    from(
      30,
      linger(
        'Think of a meal you would enjoy on a day off, and who might share it.',
        80,
      ),
    ),
    from(
      20,
      linger(
        'Whether or not you have finished, lean back for a while before clearing anything.',
        80,
      ),
    ),
    linger(
      'Come to a stopping place in your own time, and gather your things.',
      50,
    ),
  ],
  close: step('Sit a moment longer before you set off.', 12),
});
