import {breaths, step} from '../script.js';

export default {
  close: [
    step(
      'Work is ending and caring comes next. Keep your eyes open and an ear out.',
      14,
    ),
    step(
      'If you are called, go. Whatever part of this you get still counts.',
      14,
    ),
    step(
      'You might put one work thing out of sight, to mark that this part is over.',
      17,
    ),
  ],
  release: [
    step(
      'Let something hold you up for a moment: a chair, a wall, a counter.',
      14,
    ),
    step('Your hands may be busy again soon. For now, let them lie open.', 15),
    step(
      'If it feels easy, let your shoulders slide down and your face go soft.',
      16,
    ),
  ],
  breathe: [
    step('Some slower breaths, if you like.', 5),
    breaths(
      'In softly, and out a little longer, or at your own pace. You can keep listening.',
      2,
      4,
      6,
    ),
    breaths('These breaths are just for you. Let them be easy ones.', 2, 4, 6),
  ],
  turn: [
    step(
      'If a work thought comes back, you might say “not now”, and return to the room.',
      16,
    ),
    step(
      'Is there one thing you need first, like water or a bite? Then think how you will say hello.',
      19,
    ),
    step('Work is closed. You can go as you are.', 10),
  ],
};
