import {defineAction, from, linger, step} from '../../script.js';

export default defineAction({
  id: 'drifting-words',
  title: 'Drifting words',
  kind: 'attention',
  contexts: ['beforeBed', 'lateWork'],
  durationsMin: [3, 5, 10, 15],
  premium: true,
  keywords:
    'words game alphabet bedtime cannot sleep awake night overthinking distraction racing mind shuffle',
  opening: step(
    'Get comfortable. This is a slow word game with no score, played in your head.',
    16,
  ),
  middle: [
    linger(
      'Take the word “sea”. Think of something harmless that starts with S, such as a sock.',
      30,
    ),
    linger(
      'Imagine it for a moment, then let another S come. They need not connect.',
      28,
    ),
    linger('Move on to E. An egg cup, perhaps, or an elm.', 28),
    linger(
      'Now the letter A. If a word leads toward work or worry, swap it for a duller one.',
      28,
    ),
    from(
      5,
      linger(
        'A new word: “owl”. Start with O, and give each thing a size or a colour.',
        36,
      ),
      linger('On to W. A wheelbarrow, a walnut, whatever turns up.', 36),
      linger('And the letter L. If nothing comes, waiting is fine too.', 36),
    ),
    from(
      10,
      linger(
        'Leave the letters for a while. Let one of those things stay, and put it somewhere odd.',
        55,
      ),
      linger(
        'Now drift along a market stall, naming fruit and vegetables as they come.',
        60,
      ),
      linger(
        'Next, things that are made of wood. Leave a long gap after each.',
        60,
      ),
    ),
    from(
      15,
      linger(
        'Animals now, starting very small, each a little larger than the last.',
        70,
      ),
      linger(
        'Things that you might find in a garden shed, one shelf at a time.',
        70,
      ),
      linger('Kinds of weather, and all the words you know for rain.', 70),
      linger(
        'Things that float. Let each one drift off before the next arrives.',
        70,
      ),
    ),
    from(
      10,
      linger(
        'Things that move slowly: a barge, a cloud, honey off a spoon.',
        65,
      ),
    ),
    linger('Let any words come now, in any order, or none.', 30),
  ],
  close: step('The game has no end. Carry on or let it go, awake or not.', 12),
});
