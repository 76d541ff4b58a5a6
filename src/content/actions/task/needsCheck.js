import {defineAction, from, linger, step} from '../../script.js';

export default defineAction({
  id: 'needs-check',
  title: 'What do you need?',
  kind: 'task',
  contexts: ['shift', 'caregiving', 'lateWork', 'desk'],
  durationsMin: [1, 2, 3],
  keywords:
    'needs hungry thirsty cold hot toilet forgot to eat irritable off not sure no time check in',
  opening: step(
    'Stop somewhere with your hands free. Here are a few plain questions.',
    10,
  ),
  middle: [
    step('When did you last have something to drink, or to eat?', 12),
    step('Are you too warm, too cold, or putting off the toilet?', 12),
    from(
      2,
      step(
        'Is anything pinching or rubbing? A shoe, a strap, a waistband?',
        22,
      ),
      step('Have you been still for too long, or on the go for too long?', 22),
    ),
    from(
      3,
      step('Is it too loud here, too bright or too stuffy?', 24),
      step(
        'Would you like some company, some help, or a moment with nobody?',
        24,
      ),
    ),
    linger(
      'If anything came up, pick the easiest, and decide when you can do it.',
      16,
    ),
  ],
  close: step('If it can be now, do it before you set off.', 9),
});
