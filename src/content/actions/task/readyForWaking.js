import {defineAction, from, linger, step} from '../../script.js';

export default defineAction({
  id: 'ready-for-waking',
  title: 'Set things out for waking',
  kind: 'task',
  contexts: ['beforeBed'],
  durationsMin: [5, 10],
  seated: false,
  premium: true,
  keywords:
    'tomorrow morning prepare clothes bag keys bedtime routine early start forget night before',
  opening: step(
    'Get up slowly, with support, and keep the lights low. This is about things, and needs no plans.',
    16,
  ),
  middle: [
    linger(
      'Choose something to wear when you wake, and lay it somewhere easy.',
      50,
    ),
    from(
      10,
      linger(
        'Fold or hang up whatever you have finished wearing. Smooth it flat as you go.',
        60,
      ),
    ),
    linger(
      'Put your keys, and anything else that goes out with you, in one place.',
      50,
    ),
    from(
      10,
      linger(
        'If you take a bag, close it and stand it by the door. Any papers can stay unread.',
        60,
      ),
      linger('Wander to the kitchen, and set out a cup or a bowl.', 70),
    ),
    linger('Put some water by the bed, if you like to have it there.', 50),
    from(
      10,
      linger(
        'Add one small kindness for the person who wakes up: warm socks, perhaps.',
        60,
      ),
    ),
    linger('Turn back the covers, and straighten the pillow.', 40),
    linger(
      'Sit down on the bed. If more jobs come to mind, you might think “when I am up”.',
      40,
    ),
  ],
  close: step(
    'That is enough getting ready. You can put the phone away now.',
    12,
  ),
});
