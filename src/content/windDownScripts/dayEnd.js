import {breaths, step} from '../script.js';

export default {
  close: [
    step(
      'This is where the working day ends. If you can, turn away from the screen.',
      13,
    ),
    step(
      'Some things got done and some are still open. Most days end that way.',
      15,
    ),
    step(
      'You might close the laptop, or move one work thing a little further from you.',
      17,
    ),
  ],
  release: [
    step(
      'Let a chair take your weight. Rest your hands wherever they land.',
      13,
    ),
    step(
      'If it feels easy, lift your shoulders a little. Now let them drop.',
      16,
    ),
    step(
      'Curl your fingers loosely, then let them open. Let your teeth come apart.',
      16,
    ),
  ],
  breathe: [
    step('Now the breath, if you like.', 5),
    breaths(
      'Breathe in gently, and out a little longer. Your own pace is fine too.',
      2,
      4,
      6,
    ),
    breaths(
      'Nothing to deepen. Let each breath out run to its end by itself.',
      2,
      4,
      6,
    ),
  ],
  turn: [
    step(
      'If a work thought comes back, you might say “another day”, and return to your hands.',
      17,
    ),
    step(
      'What comes next for you? Pick one small thing: some food, fresh air, other clothes.',
      18,
    ),
    step('Work is closed for today.', 10),
  ],
};
