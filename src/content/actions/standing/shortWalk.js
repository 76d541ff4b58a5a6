import {defineAction, from, linger, step} from '../../script.js';

export default defineAction({
  id: 'short-walk',
  title: 'A short walk indoors',
  kind: 'standing',
  contexts: ['desk', 'conversation', 'shift', 'lateWork'],
  durationsMin: [2, 3, 5],
  seated: false,
  keywords:
    'walk walking stroll corridor legs restless stuck blocked sluggish sleepy slump move between meetings',
  opening: step(
    'Get up slowly, using a support. Stop walking whenever you read the screen.',
    14,
  ),
  middle: [
    linger(
      'Head away from your work at an easy pace, with any aid that you usually use.',
      25,
    ),
    from(
      3,
      linger(
        'Walk as if you were early. In a small space, to and fro is fine.',
        25,
      ),
    ),
    from(
      5,
      linger(
        'Take a turning that you usually pass, or go round the room the other way.',
        40,
      ),
    ),
    linger(
      'Pause somewhere out of the way, and take in what is around you.',
      20,
    ),
    from(
      5,
      linger(
        'Stay a little. Find one thing here that you normally walk straight past.',
        30,
      ),
    ),
    linger('Start making your way back, no faster than you came.', 30),
    from(
      5,
      linger('Notice the floor as you go: hard or soft, loud or quiet.', 40),
    ),
    from(
      3,
      linger(
        'For the last stretch, let your shoulders move with your steps.',
        25,
      ),
    ),
  ],
  close: step(
    'Arrive, and stand for a moment before you take anything up.',
    10,
  ),
});
