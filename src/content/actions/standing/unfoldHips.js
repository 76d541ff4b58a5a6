import {defineAction, from, linger, sides, step} from '../../script.js';

export default defineAction({
  id: 'unfold-hips',
  title: 'Unfold your hips',
  kind: 'standing',
  contexts: ['desk', 'lateWork'],
  durationsMin: [2, 3, 5],
  seated: false,
  silentOk: false,
  premium: true,
  keywords:
    'hips thighs hamstrings calves legs tight stiff stretch sitting all day standing lower back',
  opening: step(
    'Stand up slowly and hold a counter or a wall. Short steps are fine, and nothing should hurt.',
    15,
  ),
  middle: [
    sides(
      'Step your left foot back a little. Stand tall so that the hip opens, then step in.',
      'Step your right foot back. Stand tall, and then step in again.',
      20,
    ),
    sides(
      'Put your left heel forward, and bow slightly from the hips. Come up, and step in.',
      'Put your right heel forward and bow slightly. Come up, and step in.',
      20,
    ),
    from(
      3,
      linger('Stand evenly, and let your legs rest.', 20),
      sides(
        'Slide your left foot out to the side, and draw it back.',
        'Slide your right foot out to the side, and draw it back.',
        18,
      ),
    ),
    from(
      5,
      sides(
        'With your feet apart, circle your hips slowly, starting to the left.',
        'Circle them the other way, starting to the right.',
        20,
      ),
      sides(
        'Keeping hold, let your left leg swing a little, low and loose.',
        'Change legs, and let your right leg swing.',
        18,
      ),
      step(
        'Bend both knees slightly, as if about to sit, and change your mind.',
        20,
      ),
    ),
    linger('Take a few easy steps on the spot.', 14),
  ],
  close: step('If you sit down again, lower yourself slowly.', 9),
});
