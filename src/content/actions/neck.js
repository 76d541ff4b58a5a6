import {defineAction, from, rounds, sides, step} from '../script.js';

export const neck = [
  defineAction({
    id: 'shoulder-drop',
    title: 'Let your shoulders drop',
    kind: 'neck',
    contexts: ['desk', 'conversation', 'lateWork', 'caregiving'],
    durationsMin: [1, 2, 3, 5],
    keywords: 'shoulders tight tense hunched stiff ache upper back',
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
          'Bring both shoulders forward a little, widening your upper back. Then let them return.',
          20,
        ),
        step(
          'Stay still for a while. You might notice where your shoulders settle.',
          20,
        ),
      ),
      from(
        5,
        rounds(
          step(
            'Lift your shoulders again, half as high. Lower them as slowly as you can.',
            22,
          ),
          sides(
            'This time roll your left shoulder forward, smooth and unhurried.',
            'And your right shoulder forward, at the same easy speed.',
            22,
          ),
          step(
            'Turn your palms up, and feel the front of your shoulders open a little.',
            22,
          ),
          step('Let your elbows grow heavy. There is nothing to hold up.', 22),
        ),
      ),
    ],
    close: step('Leave your shoulders wherever they have landed.', 8),
  }),
];
