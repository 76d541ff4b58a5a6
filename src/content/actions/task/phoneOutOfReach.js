import {defineAction, from, linger, step} from '../../script.js';

export default defineAction({
  id: 'phone-out-of-reach',
  title: 'Phone out of reach',
  kind: 'task',
  contexts: ['beforeBed', 'lateWork'],
  durationsMin: [1, 2, 3],
  keywords:
    'phone scrolling doomscrolling news feed social media messages email checking notifications bedtime night',
  opening: step(
    'There will always be more to read. This can be where you stop.',
    10,
  ),
  middle: [
    from(
      2,
      linger(
        'If you need an alarm, check that now, and come straight back here.',
        24,
      ),
      linger(
        'You could quieten notifications, letting through anyone who may need to reach you.',
        28,
      ),
    ),
    linger(
      'Choose a spot for the phone, just beyond easy reach. Closer is fine if you rely on it.',
      18,
    ),
    from(
      3,
      linger(
        'There may be a pull to check one last thing. You can feel the pull and leave it there.',
        26,
      ),
      linger(
        'Turn your attention to the room for a while. It has nothing new to tell you.',
        26,
      ),
    ),
    linger(
      'Pick something for your hands afterwards: a book, a warm cup, or nothing.',
      18,
    ),
  ],
  close: step('When this ends, put the phone away in that spot.', 9),
});
