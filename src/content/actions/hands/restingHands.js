import {defineAction, from, linger, step} from '../../script.js';

export default defineAction({
  id: 'resting-hands',
  title: 'Hands off duty',
  kind: 'hands',
  contexts: ['beforeBed', 'lateWork', 'caregiving', 'shift'],
  durationsMin: [1, 2, 3, 5],
  keywords:
    'hands rest still fidgeting restless reaching phone tired busy heavy quiet bedtime',
  opening: step(
    'Prop the phone up, and let your hands lie somewhere comfortable.',
    10,
  ),
  middle: [
    linger(
      'Palms down first. Let whatever is under them take their weight.',
      18,
    ),
    from(
      2,
      linger(
        'If you like, notice which parts are touching, and which arch clear.',
        24,
      ),
    ),
    from(
      5,
      linger(
        'Let the heaviness spread up through the wrists, toward the elbows.',
        32,
      ),
    ),
    linger(
      'Roll them over, if that is easy. The fingers can curl as they please.',
      18,
    ),
    from(
      2,
      linger(
        'There may be air on your palms, or a faint tingle, or nothing much.',
        26,
      ),
    ),
    from(
      3,
      linger('Thumbs do a lot of work. Let them fall outward a little.', 26),
      linger(
        'If a finger twitches toward the next thing, it can twitch and settle again.',
        28,
      ),
    ),
    from(
      5,
      linger(
        'Imagine a leaf lying in each palm, too light to need holding.',
        38,
      ),
      linger(
        'Let your hands choose how to lie now: up, down or on their sides.',
        38,
      ),
    ),
  ],
  close: step('They can stay empty for as long as you like.', 8),
});
