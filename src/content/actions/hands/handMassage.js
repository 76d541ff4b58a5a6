import {defineAction, from, linger, sides, step} from '../../script.js';

export default defineAction({
  id: 'hand-massage',
  title: 'A hand massage',
  kind: 'hands',
  contexts: ['desk', 'lateWork', 'caregiving', 'beforeBed'],
  durationsMin: [2, 3, 5],
  premium: true,
  keywords:
    'hands palm thumb massage rub sore tired cold ache texting mouse gripping soothing',
  opening: step(
    'Use light pressure, and avoid anywhere that hurts. If touch is unwelcome, just rest your hands.',
    14,
  ),
  middle: [
    from(
      3,
      step(
        'Slide your palms slowly over each other, as if rubbing in cream.',
        16,
      ),
    ),
    sides(
      'Cradle your left hand. Make slow circles in its palm with the other thumb.',
      'Change over, and make the same circles in your right palm.',
      20,
    ),
    from(
      5,
      sides(
        'Knead the soft mound at the base of your left thumb.',
        'Now the mound at the base of your right thumb.',
        20,
      ),
    ),
    sides(
      'Stroke each finger of your left hand from root to tip, without pulling.',
      'Then each finger of your right hand, from root to tip.',
      20,
    ),
    from(
      3,
      sides(
        'On the back of your left hand, smooth along the grooves between the bones.',
        'And along the grooves on the back of your right hand.',
        18,
      ),
    ),
    from(
      5,
      sides(
        'Work up your left forearm with soft, slow squeezes.',
        'Work up your right forearm in the same way.',
        20,
      ),
      linger(
        'Let one hand lie in the other. They may feel warmer, or much the same.',
        28,
      ),
    ),
  ],
  close: step('Let your hands come apart, and leave them empty a moment.', 9),
});
