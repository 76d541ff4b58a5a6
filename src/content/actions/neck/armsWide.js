import {defineAction, from, linger, sides, step} from '../../script.js';

export default defineAction({
  id: 'arms-wide',
  title: 'Open your arms wide',
  kind: 'neck',
  contexts: ['desk', 'caregiving'],
  durationsMin: [1, 2, 3],
  silentOk: false,
  keywords:
    'chest shoulders arms stretch hunched rounded cramped laptop carrying feeding baby upper back',
  opening: step(
    'Make room around you. Low, small moves are fine, and nothing should hurt.',
    10,
  ),
  middle: [
    step(
      'Open your arms slowly, palms forward, as if welcoming someone. Bring them back.',
      14,
    ),
    step(
      'Reach forward as if around a wide tree. Then let your arms down.',
      14,
    ),
    from(
      2,
      step(
        'Bend your elbows and draw them gently behind you. Let them swing back.',
        18,
      ),
      linger(
        'Rest your arms. You might notice the width across your collarbones.',
        18,
      ),
      step(
        'Swim a slow breaststroke through the air, at whatever height is easy.',
        20,
      ),
    ),
    from(
      3,
      sides(
        'Sweep your left arm out and a little upward, like drawing a curtain. Lower it.',
        'Sweep your right arm out in the same way, and lower it.',
        18,
      ),
      step(
        'Open both arms again, with a yawn if one comes. Let them float down.',
        18,
      ),
    ),
    linger('Rest your hands, and let your chest stay broad.', 12),
  ],
  close: step('Keep a little of that room as you carry on.', 8),
});
