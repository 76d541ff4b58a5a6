import {breaths, defineAction, from, linger, step} from '../../script.js';

export default defineAction({
  id: 'soft-sigh',
  title: 'A few soft sighs',
  kind: 'breath',
  contexts: ['conversation', 'shift', 'lateWork'],
  durationsMin: [1, 2],
  silentOk: false,
  keywords:
    'sigh breathing frustrated fed up irritated exasperated relief after call let off steam',
  opening: step(
    'Sit where a little noise is fine. Breathe normally whenever you prefer.',
    11,
  ),
  middle: [
    breaths(
      'Breathe in as usual, and let each breath fall out: “haa”.',
      2,
      3,
      5,
    ),
    breaths(
      'Again, as if putting down heavy shopping. No need to push.',
      3,
      3,
      5,
    ),
    from(
      2,
      linger(
        'Breathe your own way for a while. A yawn is welcome, if one comes.',
        20,
      ),
      breaths(
        'This time let the air puff your cheeks on its way out: “phew”.',
        3,
        3,
        5,
      ),
      breaths('Two more breaths, each sigh quieter than the last.', 2, 3, 5),
    ),
  ],
  close: step('Let your lips close, and your breathing go back to normal.', 9),
});
