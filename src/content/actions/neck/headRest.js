import {defineAction, from, linger, sides, step} from '../../script.js';

export default defineAction({
  id: 'head-rest',
  title: 'Rest your head',
  kind: 'neck',
  contexts: ['lateWork', 'beforeBed', 'shift'],
  durationsMin: [3, 5, 10],
  premium: true,
  keywords:
    'neck head heavy tired weary ache pillow cushion headrest sofa lie back support long day',
  opening: step(
    'Find support for your head: a high chair back, or a pillow. Keep your chin level.',
    16,
  ),
  middle: [
    linger(
      'Adjust things until your neck is comfortable. A folded jumper can fill a gap.',
      26,
    ),
    linger(
      'Your neck has carried this weight for hours. Hand it over, a little at a time.',
      30,
    ),
    from(
      10,
      linger(
        'If you like, notice the patch where your head touches. How large is it?',
        50,
      ),
    ),
    sides(
      'Let your head roll the smallest way to the left, and back. Or only imagine it.',
      'Let it roll the smallest way to the right, and back.',
      16,
    ),
    from(
      5,
      linger(
        'Find the spot in the middle where it would not roll either way.',
        36,
      ),
    ),
    from(
      10,
      linger(
        'Let the front of your neck be soft, from under the chin to the collarbones.',
        50,
      ),
    ),
    from(
      5,
      linger(
        'Your shoulders can slide away from your ears, like a coat off a hanger.',
        36,
      ),
    ),
    from(
      10,
      step(
        'Make a nod so small that only you would know. Let it fade out.',
        20,
      ),
      linger(
        'Your eyes can close, or rest half open. They need not point at anything.',
        60,
      ),
    ),
    from(
      5,
      linger(
        'If your neck has taken the weight back, you can hand it over again.',
        38,
      ),
    ),
    from(
      10,
      linger(
        'A longer quiet now. Thoughts can carry on in a head that is resting.',
        80,
      ),
    ),
    linger('Stay here, with nothing to hold up.', 36),
  ],
  close: step(
    'There is no hurry to move. When you do lift your head, go slowly.',
    12,
  ),
});
