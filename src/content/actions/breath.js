import {breaths, defineAction, from, rounds, step} from '../script.js';

export const breath = [
  defineAction({
    id: 'longer-out-breath',
    title: 'A longer breath out',
    kind: 'breath',
    contexts: ['desk', 'conversation', 'lateWork', 'beforeBed'],
    durationsMin: [1, 2, 3, 5, 10, 15],
    keywords: 'breathing stressed nervous wound up rushed slow down',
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
        rounds(
          breaths(
            'If counting helps, try four on the way in and six on the way out.',
            3,
            4,
            6,
          ),
          breaths(
            'You might let your shoulders sink as the air leaves.',
            3,
            4,
            6,
          ),
          step(
            'Leave the pacing for a moment, and breathe however you like.',
            20,
          ),
          breaths(
            'Join in again when you are ready. In softly, out slowly.',
            4,
            4,
            6,
          ),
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
          breaths('See how quiet the breath out can be.', 4, 4, 6),
        ),
      ),
    ],
    close: step('Let your breathing find its own pace again.', 10),
  }),
];
