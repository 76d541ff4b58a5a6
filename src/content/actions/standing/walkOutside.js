import {defineAction, from, linger, step, timed} from '../../script.js';

export default defineAction({
  id: 'walk-outside',
  title: 'A walk outside',
  kind: 'standing',
  contexts: ['desk', 'conversation', 'shift'],
  durationsMin: [10, 15, 20, 30],
  seated: false,
  premium: true,
  keywords:
    'walk outside outdoors fresh air park lunch daylight nature exercise clear my head stuck cooped up',
  opening: step(
    'Rise slowly, with support. Take your keys, and whatever the weather calls for.',
    16,
  ),
  middle: [
    timed(
      'Take a minute to get outside. Stand still to read the screen, and give traffic your full attention.',
      60,
    ),
    linger(
      'Pick a familiar, well-lit way, and start at an easy pace. A bench will do instead.',
      50,
    ),
    linger(
      'Notice the air on your face. How is it different from the air indoors?',
      50,
    ),
    from(
      15,
      linger(
        'Your legs may still be hurrying. Let them find the pace of having no appointment.',
        60,
      ),
    ),
    from(
      20,
      linger(
        'Notice the ground as it changes: paving, gravel, grass, a slope.',
        60,
      ),
    ),
    from(
      30,
      linger('Find something growing where nobody planted it.', 70),
      linger(
        'Walk on for a good while, with nothing to notice in particular.',
        80,
      ),
    ),
    from(
      15,
      linger(
        'Stop somewhere out of the way. Take in the rooftops, the treetops or the sky.',
        50,
      ),
    ),
    linger('This is a good point to turn back, or to start looping round.', 50),
    from(
      20,
      linger(
        'The same place is different from this direction. What did you miss on the way out?',
        60,
      ),
    ),
    linger(
      'If work has come along, let it walk behind you, and listen to your footsteps.',
      50,
    ),
    from(
      30,
      linger(
        'Is there anything to smell? Rain, cooking, cut grass, a warm pavement.',
        70,
      ),
    ),
    from(
      15,
      linger(
        'Let your arms swing as they like, and have this stretch to yourself.',
        65,
      ),
    ),
    from(
      30,
      linger(
        'Choose one thing from this walk that you could describe to someone.',
        70,
      ),
    ),
    linger(
      'Slow down for the last part, and make your way in when you get there.',
      50,
    ),
  ],
  close: step('If you are not back yet, take the time you need.', 14),
});
