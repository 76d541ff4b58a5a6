import {defineAction, from, linger, step} from '../../script.js';

export default defineAction({
  id: 'ear-out-rest',
  title: 'Rest with an ear out',
  kind: 'attention',
  contexts: ['caregiving', 'shift'],
  durationsMin: [5, 10, 15, 20, 30],
  premium: true,
  keywords:
    'carer caring parent baby child nap on call waiting bedside listening out alert interrupted cannot leave',
  opening: step(
    'Once your hands are free, sit where you can hear. Your eyes can stay open.',
    16,
  ),
  middle: [
    linger(
      'If you are called, go. However much of this you get is worth having.',
      26,
    ),
    from(
      10,
      linger(
        'If one quick check would make it easier to sit, make it now, and come back.',
        40,
      ),
    ),
    linger(
      'Get to know how things sound at the moment. This is what you can rest against.',
      34,
    ),
    from(
      15,
      linger(
        'Sounds reach you without being fetched. You could try letting them come to you.',
        55,
      ),
    ),
    linger(
      'You may be perched, ready to jump up. Is there more of the seat that you could use?',
      34,
    ),
    from(
      10,
      linger(
        'Listening does not need your shoulders. They could stand down for now.',
        50,
      ),
    ),
    from(20, linger('It does not need your forehead either, or your jaw.', 60)),
    from(
      15,
      linger(
        'Put something behind your back or under your arms, as you would for someone else.',
        55,
      ),
    ),
    from(30, linger('Have a stretch of quiet, just like this.', 80)),
    linger(
      'When a noise catches you, check it. If it needs nothing, you can sink back.',
      36,
    ),
    from(
      10,
      linger(
        'Find something pleasant nearby to look at or hold, that is not a job.',
        55,
      ),
    ),
    from(
      20,
      linger(
        'You may notice things that need doing. You could greet each with “not this moment”.',
        65,
      ),
    ),
    from(
      30,
      linger(
        'If there is a drink or a bite within reach, this could be your turn.',
        80,
      ),
    ),
    from(
      15,
      linger(
        'Tiredness can show itself when you stop. So can other feelings. None needs explaining.',
        65,
      ),
    ),
    from(30, linger('Move however you want to, and settle again.', 80)),
    linger(
      'Bring to mind something you like that is only yours: a tune, a place, a team.',
      40,
    ),
    from(10, linger('Spend some time with it. What is the best part?', 60)),
    from(
      20,
      linger('Let your mind go on from there to wherever it likes.', 75),
    ),
    from(
      15,
      linger(
        'If you feel drowsy and need to stay awake, sit up a little and move your hands.',
        55,
      ),
      linger(
        'Is there someone you would enjoy hearing from? Just thinking of them is enough for now.',
        70,
      ),
    ),
    from(
      30,
      linger(
        'Notice how the place sounds now. Some things may have changed while you sat.',
        85,
      ),
    ),
    from(20, linger('Half resting is still a kind of rest.', 80)),
    from(
      30,
      linger(
        'Here is one more long quiet, with nothing asked of you by this break.',
        85,
      ),
    ),
    linger(
      'Stay a little longer, within earshot, and as much at rest as suits you.',
      40,
    ),
  ],
  close: step(
    'Move slowly when you go back, and use a support if you rise.',
    12,
  ),
});
