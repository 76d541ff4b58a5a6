import {defineAction, from, linger, sides, step} from '../../script.js';

export default defineAction({
  id: 'shoulder-drop',
  title: 'Let your shoulders drop',
  kind: 'neck',
  contexts: ['desk', 'conversation', 'lateWork', 'caregiving'],
  durationsMin: [1, 2, 3, 5],
  keywords:
    'shoulders tight tense tension hunched stiff sore ache upper back shrug typing',
  opening: step('Rest your hands. Keep each move small and free of pain.', 9),
  middle: [
    step(
      'Lift your shoulders a little toward your ears. Now let them drop.',
      14,
    ),
    sides(
      'Roll your left shoulder slowly backward. A tiny circle is enough.',
      'Now roll your right shoulder backward, just as slowly.',
      14,
    ),
    from(
      2,
      step(
        'Ease your shoulder blades toward each other, then let them slide apart.',
        18,
      ),
      sides(
        'Let your left arm hang, as if the sleeve were heavy. Or leave it resting.',
        'Bring that arm back, and let your right arm hang or rest.',
        16,
      ),
    ),
    from(
      3,
      step(
        'With your hands in your lap, bring both shoulders forward a little. Then let them return.',
        18,
      ),
      linger(
        'Stay still for a while. You might notice where your shoulders settle.',
        22,
      ),
    ),
    from(
      5,
      step(
        'Lift your shoulders again, half as high. Lower them as slowly as you can.',
        16,
      ),
      sides(
        'This time roll your left shoulder forward, smooth and unhurried.',
        'And your right shoulder forward, at the same easy speed.',
        18,
      ),
      step(
        'Turn your palms up, and feel the front of your shoulders open a little.',
        18,
      ),
      linger('Let your elbows grow heavy. There is nothing to hold up.', 30),
    ),
  ],
  close: step('Leave your shoulders wherever they have landed.', 8),
});
