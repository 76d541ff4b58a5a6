import {WIND_DOWN_ID, WIND_DOWN_PHASES} from '../variables/enums.js';
import {breaths, defineAction, step} from './script.js';

// Each phase lasts 45 seconds, a quarter of the ring.
const SCRIPTS = {
  dayEnd: {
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
        'Let the chair take your weight. Rest your hands wherever they land.',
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
        'If a work thought comes back, you might say "tomorrow", and return to your hands.',
        17,
      ),
      step(
        'What comes next for you? Pick one small thing: some food, fresh air, other clothes.',
        18,
      ),
      step('Work is closed for today.', 10),
    ],
  },
  lateWork: {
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
        'Let your eyes close, or rest them on the dimmest part of the room.',
        14,
      ),
      step(
        'Let your forehead widen and your jaw hang a little, lips still together.',
        15,
      ),
      step(
        'Lean back as far as is comfortable. Let your arms grow heavy where they lie.',
        16,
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
        'If a work thought comes back, even in bed, you might answer "in the morning".',
        17,
      ),
      step(
        'There is no need to feel sleepy yet. Choose something quiet to do by low light.',
        18,
      ),
      step('That is enough for tonight.', 10),
    ],
  },
  shift: {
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
        'If a work thought comes back, you might say "next shift", and notice where you are.',
        17,
      ),
      step(
        'Eyes open now. Check how awake you feel before you travel, and rest first if you need to.',
        18,
      ),
      step('You are off shift.', 10),
    ],
  },
  caregiving: {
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
      step(
        'Your hands may be busy again soon. For now, let them lie open.',
        15,
      ),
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
      breaths(
        'These breaths are just for you. Let them be easy ones.',
        2,
        4,
        6,
      ),
    ],
    turn: [
      step(
        'If a work thought comes back, you might say "not now", and return to the room.',
        16,
      ),
      step(
        'Is there one thing you need first, like water or a bite? Then think how you will say hello.',
        19,
      ),
      step('Work is closed. You can go as you are.', 10),
    ],
  },
};

function windDownWith(phases) {
  const [opening, ...middle] = WIND_DOWN_PHASES.flatMap((phase) =>
    phases[phase].map((block) => ({
      ...block,
      steps: block.steps.map((each) => ({...each, phase})),
    })),
  );
  const close = middle.pop();
  return defineAction({
    id: WIND_DOWN_ID,
    title: 'Work wind-down',
    kind: 'attention',
    contexts: ['lateWork', 'shift'],
    durationsMin: [3],
    keywords:
      'stop working finish end day switch off log off leave work evening unwind',
    opening,
    middle,
    close,
  });
}

/** One action in four wordings, by script name. */
export const WIND_DOWNS = Object.fromEntries(
  Object.entries(SCRIPTS).map(([name, phases]) => [name, windDownWith(phases)]),
);
