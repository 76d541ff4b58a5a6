import {defineAction, from, linger, step} from '../../script.js';

export default defineAction({
  id: 'three-things',
  title: 'Three things around you',
  kind: 'senses',
  contexts: ['conversation', 'shift', 'caregiving', 'desk'],
  durationsMin: [1, 2, 3],
  keywords:
    'grounding overwhelmed shaken rattled upset anxious racing spinning scattered present senses',
  opening: step('Stay where you are, with your eyes open if you like.', 9),
  middle: [
    linger(
      'Find three things you can see or hear. Name them in your head.',
      14,
    ),
    linger(
      'Find two things you can touch, such as a sleeve or a table edge.',
      14,
    ),
    linger('Find one smell, or simply the air at your nose.', 12),
    from(
      2,
      linger(
        'Now more slowly. Look or feel for something curved, and something straight.',
        26,
      ),
      linger('Find something that somebody made. What is it made of?', 26),
    ),
    from(
      3,
      linger('What is the oldest thing near you? And the newest?', 26),
      linger(
        'Of all that you found, choose the one you like best, and stay with it.',
        26,
      ),
    ),
  ],
  close: step('To finish, name the place you are in, just to yourself.', 9),
});
