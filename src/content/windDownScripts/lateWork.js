import {breaths, step} from '../script.js';

export default {
  close: [
    step(
      'It has run late, and you are stopping. Dim the screen, or turn from it.',
      14,
    ),
    step(
      'There may be a pull to do one more thing. You can notice it and stay here.',
      16,
    ),
    step(
      'This does not have to be a tidy place to stop. Halfway through will do.',
      15,
    ),
  ],
  release: [
    step(
      'Sit back as far as is comfortable. Let your arms grow heavy where they lie.',
      16,
    ),
    step(
      'Let your forehead widen and your jaw hang a little, lips still together.',
      15,
    ),
    step(
      'Let your eyes close, or rest them on the dimmest part of the room.',
      14,
    ),
  ],
  breathe: [
    step('If it suits you, breathe slower.', 5),
    breaths(
      'A small breath in, and a long, quiet one out. Or keep your own pace.',
      2,
      4,
      6,
    ),
    breaths(
      'With each breath out, you might sink a little further into the seat.',
      2,
      4,
      6,
    ),
  ],
  turn: [
    step(
      'If a work thought comes back, even in bed, you might answer “not tonight”.',
      17,
    ),
    step(
      'There is no need to feel sleepy yet. Choose something quiet to do by low light.',
      18,
    ),
    step('That is enough for tonight.', 10),
  ],
};
