import {breaths, defineAction, from, linger, step} from '../../script.js';

export default defineAction({
  id: 'counting-down',
  title: 'Count the breaths down',
  kind: 'breath',
  contexts: ['beforeBed', 'lateWork'],
  durationsMin: [3, 5, 10],
  premium: true,
  keywords:
    'counting breathing bed bedtime night awake cannot sleep insomnia lying down drowsy busy mind',
  opening: step(
    'Lie down or sit back. The counting is optional, and so is the pace.',
    16,
  ),
  middle: [
    from(
      10,
      linger(
        'Arrange the pillow or the covers first. Take as much trouble as you would for a guest.',
        45,
      ),
      breaths(
        'Count ten breaths backward in your head, one number on each breath out.',
        10,
        4,
        5,
      ),
      linger(
        'No numbers for a while. Losing count is as good as finishing.',
        55,
      ),
    ),
    from(
      5,
      breaths(
        'Count down through eight breaths, as if each were a shallow stair.',
        8,
        4,
        5,
      ),
      linger('Rest on the landing, and breathe in your own way.', 34),
    ),
    breaths(
      'Count six breaths down toward one. If you lose your place, pick any number.',
      6,
      4,
      5,
    ),
    linger(
      'Leave off counting, and let whatever is under you take your weight.',
      28,
    ),
    breaths(
      'Now just four breaths, with each number fainter than the last.',
      4,
      4,
      5,
    ),
    from(
      10,
      linger('Another gap, with nothing to keep track of.', 60),
      breaths('And two breaths, hardly counted at all.', 2, 4, 5),
    ),
    linger('The numbers have run out. Breathing can go on without them.', 28),
  ],
  close: step('Awake or drowsy, you can stay just as you are.', 12),
});
