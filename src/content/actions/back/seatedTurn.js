import {defineAction, from, linger, sides, step} from '../../script.js';

export default defineAction({
  id: 'seated-turn',
  title: 'A gentle turn',
  kind: 'back',
  contexts: ['desk', 'caregiving', 'shift'],
  durationsMin: [1, 2, 3],
  keywords:
    'back middle upper spine twist stiff locked ribs waist sitting chair ache turn',
  opening: step(
    'Sit tall, hands in your lap. Turn only as far as is comfortable.',
    10,
  ),
  middle: [
    sides(
      'Turn your chest slowly to the left, without pulling. Then come back.',
      'Turn slowly to the right, head following chest. And come back.',
      15,
    ),
    from(
      2,
      linger('Face forward and rest. The two sides need not feel alike.', 16),
      sides(
        'Slide your left hand forward and the other back, so that your ribs turn. Return.',
        'Now slide your right hand forward and the other back. Return.',
        18,
      ),
    ),
    from(
      3,
      sides(
        'Keep your face to the front, and turn just your shoulders to the left. Release.',
        'Face still to the front, turn your shoulders to the right. Release.',
        18,
      ),
      step(
        'Drift from side to side, less and less, like a swing coming to rest.',
        20,
      ),
    ),
    linger('Be still in the middle, and let your back soften.', 11),
  ],
  close: step('Sit back in whatever way suits you now.', 8),
});
