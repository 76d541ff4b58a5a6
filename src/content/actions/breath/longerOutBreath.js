import {breaths, defineAction, from, linger, step} from '../../script.js';

export default defineAction({
  id: 'longer-out-breath',
  title: 'A longer breath out',
  kind: 'breath',
  contexts: ['desk', 'conversation', 'lateWork', 'beforeBed'],
  durationsMin: [1, 2, 3, 5, 10, 15],
  keywords:
    'breathing exhale stressed stress nervous anxious wound up rushed slow down relax',
  opening: step(
    'Settle where you are. If this pace feels wrong, use your own.',
    10,
  ),
  middle: [
    breaths(
      'Breathe in gently. Let the breath out take a little longer.',
      2,
      4,
      6,
    ),
    breaths(
      'Keep the breaths their usual size. Only the pace is slower.',
      2,
      4,
      6,
    ),
    from(
      2,
      breaths(
        'If counting helps, try four on the way in and six on the way out.',
        3,
        4,
        6,
      ),
      breaths('You might let your shoulders sink as the air leaves.', 3, 4, 6),
    ),
    from(
      3,
      linger(
        'Leave the pacing for a moment, and breathe however you like.',
        20,
      ),
      breaths(
        'Join in again when you are ready. In softly, out slowly.',
        4,
        4,
        6,
      ),
    ),
    from(
      5,
      breaths(
        'Let each breath in arrive by itself, without reaching for it.',
        4,
        4,
        6,
      ),
      breaths(
        'If your mind has wandered, the next breath out is a place to return.',
        4,
        4,
        6,
      ),
    ),
    from(
      10,
      linger(
        'Rest from the pace. If you feel light-headed, stay with ordinary breathing from here.',
        60,
      ),
      breaths(
        'If you would like to go on, let the air out through barely parted lips.',
        6,
        4,
        6,
      ),
      breaths(
        'Go back to the nose if that is easier. Let your belly stay loose.',
        6,
        4,
        6,
      ),
    ),
    from(
      15,
      linger(
        'A longer rest now. Give your attention to the room, and let breathing take care of itself.',
        80,
      ),
      breaths(
        'The pace is here again if you want it. Notice how a breath out begins.',
        6,
        4,
        6,
      ),
      breaths(
        'Now notice how it thins toward the end, with no need to squeeze.',
        6,
        4,
        6,
      ),
      breaths(
        'You could give each breath out a quiet word in your mind, such as “slow”.',
        6,
        4,
        6,
      ),
    ),
    from(
      10,
      linger(
        'Let the rhythm go for a while. Feel the weight of your hands, if you like.',
        70,
      ),
      breaths(
        'Pick up the slow pace for a last stretch, following it only loosely.',
        4,
        4,
        6,
      ),
    ),
    from(5, breaths('Let the breath out be as quiet as it likes.', 4, 4, 6)),
  ],
  close: step('Let your breathing find its own pace again.', 10),
});
