import {breaths, step} from '../script.js';

export default {
  close: [
    step(
      'Your shift is over. Before you set off, find somewhere to sit or stay still.',
      14,
    ),
    step(
      'If you wear a badge, a headset or an apron, you might take it off now.',
      16,
    ),
    step(
      'The work may be carrying on around you. Your hours in it have ended.',
      15,
    ),
  ],
  release: [
    step(
      'Notice which part of you worked hardest, if you like. Give it something to rest on.',
      16,
    ),
    step(
      'Ease your shoulders back in one small, slow roll, or simply let them sink.',
      15,
    ),
    step('Turn your palms up and leave them empty for a moment.', 14),
  ],
  breathe: [
    step('Now a slower pace, if welcome.', 5),
    breaths(
      'Let the air come in, and take your time letting it out. Any pace will do.',
      2,
      4,
      6,
    ),
    breaths(
      'You may still feel the speed of the shift. The breath can be slow beside it.',
      2,
      4,
      6,
    ),
  ],
  turn: [
    step(
      'If a work thought comes back, you might say “next shift”, and notice where you are.',
      17,
    ),
    step(
      'With your eyes open, check how awake you feel. If you are drowsy, rest before you travel.',
      18,
    ),
    step('You are off shift.', 10),
  ],
};
