import {defineAction, from, linger, sides, step} from '../../script.js';

export default defineAction({
  id: 'shoulder-rub',
  title: 'A shoulder rub',
  kind: 'neck',
  contexts: ['desk', 'caregiving', 'shift', 'conversation'],
  durationsMin: [2, 3, 5],
  silentOk: false,
  premium: true,
  keywords:
    'shoulders neck knots knot massage rub sore tight ache tension carrying bag scalp headache',
  opening: step(
    'Sit down. Touch lightly, and avoid anywhere that hurts. Imagining a warm hand will do too.',
    14,
  ),
  middle: [
    sides(
      'Reach across to your left shoulder, and slowly knead the muscle on top.',
      'Lower that arm. Reach across and knead your right shoulder.',
      20,
    ),
    from(3, linger('Let both arms rest in your lap.', 18)),
    from(
      5,
      sides(
        'Make small fingertip circles just below your left collarbone.',
        'Now make the same circles below your right collarbone.',
        20,
      ),
    ),
    from(
      3,
      step(
        'Lay a warm palm on the back of your neck, without pressing. Then lower it.',
        20,
      ),
    ),
    from(
      5,
      step(
        'Move your fingertips over your scalp, as if slowly washing your hair.',
        20,
      ),
      linger('Rest your arms again. They have been doing the work.', 28),
    ),
    sides(
      'Sweep a hand from your left shoulder down to the wrist, as if brushing off snow.',
      'Sweep down from your right shoulder in the same way.',
      16,
    ),
    linger('Be still. You may feel where your hands have been.', 20),
  ],
  close: step('Let your shoulders stay as low as they like.', 8),
});
