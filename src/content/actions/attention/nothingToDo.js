import {defineAction, from, linger, step} from '../../script.js';

export default defineAction({
  id: 'nothing-to-do',
  title: 'Do nothing for a while',
  kind: 'attention',
  contexts: [
    'lateWork',
    'desk',
    'conversation',
    'shift',
    'caregiving',
    'beforeBed',
  ],
  durationsMin: [1, 2, 3, 5, 10, 15, 20, 30],
  keywords:
    'rest nothing idle exhausted burnt out drained no energy tired guilty lazy fed up too much quiet',
  opening: step(
    'Prop the phone up nearby. This break has no exercise in it.',
    10,
  ),
  middle: [
    from(
      10,
      step(
        'A few words will come now and then, with long quiet between. Your eyes can stay open.',
        14,
      ),
    ),
    linger('Sit however you like. It does not have to be good posture.', 18),
    from(
      3,
      linger(
        'Your mind may still be going at working speed. It can coast, like a bicycle.',
        28,
      ),
    ),
    from(
      10,
      linger(
        'Think of waiting for a train that is not due yet, with nowhere else to be.',
        55,
      ),
    ),
    from(
      2,
      linger(
        'A hand may want to reach for something. You can let the wish pass by.',
        26,
      ),
    ),
    from(
      5,
      linger(
        'If a job comes to mind and it can wait, you might nod to it and stay.',
        45,
      ),
    ),
    from(
      15,
      linger(
        'Fidgeting is allowed. So are yawning, scratching and sitting quite still.',
        65,
      ),
    ),
    from(
      20,
      linger(
        'You could let your attention wander like a dog off the lead, and not call it back.',
        70,
      ),
    ),
    from(10, linger('Boredom may turn up about now. It can sit here too.', 60)),
    from(
      30,
      linger(
        'Somewhere a kettle is boiling and a bus is pulling out. Things are ticking along.',
        80,
      ),
    ),
    linger(
      'Nothing to notice and nothing to improve. Just let the time go by.',
      20,
    ),
    from(
      15,
      linger('If another position would be more comfortable, take it.', 60),
    ),
    from(
      30,
      linger(
        'If a daydream has started, you are welcome to go along with it.',
        80,
      ),
    ),
    from(
      5,
      linger(
        'You may wonder whether you are doing this properly. There is no proper way.',
        50,
      ),
    ),
    from(
      20,
      linger('Think of a cat on a warm step, not waiting for anything.', 75),
    ),
    from(
      15,
      linger(
        'Time may feel slow, or quick. The timer is keeping track, so you need not.',
        70,
      ),
    ),
    from(
      30,
      linger(
        'If your thoughts have turned into planning, you can leave the plan half made.',
        80,
      ),
    ),
    from(3, linger('Rest does not have to be earned, or put to any use.', 28)),
    from(
      30,
      linger('Here is another stretch of quiet, with nothing in it.', 85),
    ),
    from(
      10,
      linger(
        'You may feel different by now, or just the same. Either is fine.',
        65,
      ),
    ),
    from(
      20,
      linger('If some part of this is pleasant, stay near that part.', 70),
    ),
    from(2, linger('There is a little longer yet. It is all yours.', 28)),
    from(
      10,
      step(
        'This break is nearly over. You might notice the place around you again.',
        20,
      ),
    ),
  ],
  close: step('That was all. Stay or move on, as you like.', 8),
});
