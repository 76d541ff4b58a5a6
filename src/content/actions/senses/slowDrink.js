import {defineAction, from, linger, step} from '../../script.js';

export default defineAction({
  id: 'slow-drink',
  title: 'A slow drink',
  kind: 'senses',
  contexts: ['shift', 'caregiving', 'desk', 'lateWork'],
  durationsMin: [2, 3, 5, 10],
  keywords:
    'tea coffee water cup mug drink sip taste warm tea break thirsty comfort',
  opening: step(
    'Sit clear of the work with a drink. Water will do. If it is hot, let it cool.',
    13,
  ),
  middle: [
    linger(
      'Hold the cup, and let its warmth or coolness reach your fingers.',
      22,
    ),
    from(
      10,
      linger(
        'Get to know the cup: the rim, the base, the place where your thumb goes.',
        45,
      ),
    ),
    from(3, linger('Bring it near. Does it have a smell, or any steam?', 24)),
    linger('Take a small sip, and notice where you taste it first.', 26),
    from(
      5,
      linger('Put the cup down. Wait until the taste has quite gone.', 35),
    ),
    from(
      10,
      linger(
        'Sit back, the way you might in a cafe, and let things go on around you.',
        55,
      ),
    ),
    linger('Another sip when you want it. Is it the same as the first?', 30),
    from(
      10,
      linger(
        'This water has been cloud and river. You might wonder where it fell as rain.',
        50,
      ),
    ),
    from(
      5,
      linger(
        'If your free hand wants a job, it could help to hold the cup.',
        38,
      ),
    ),
    from(
      10,
      linger(
        'Drink at your own pace for a while, with nothing to read or answer.',
        70,
      ),
    ),
    from(
      5,
      linger('Notice whether the temperature has changed since you began.', 34),
    ),
    from(
      10,
      linger('The cup may be lighter now. Let it rest in your hands.', 55),
    ),
    from(3, linger('One more mouthful, as slowly as you like.', 30)),
  ],
  close: step(
    'Finish it or leave it, and take a moment before you set off.',
    10,
  ),
});
