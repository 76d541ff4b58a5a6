export default {
  title: 'Wind down',
  ask: 'First, leave yourself a next step in your own tools.',
  why: 'Open work is easier to put down when you know where you will pick it up.',
  recipe: 'A verb, a thing, a when',
  examples: {
    first: '“Send the draft at 9 tomorrow.”',
    second: '“Check the order after handover.”',
  },
  done: 'Done',
  doneHint: 'Go and write it. This screen will wait.',
  script: 'What kind of ending is it?',
  scripts: {
    dayEnd: 'End of the day',
    lateWork: 'Late work',
    shift: 'End of a shift',
    caregiving: 'Caregiving next',
  },
  phases: {
    close: 'Close the work',
    release: 'Release the body',
    breathe: 'Slow the breath',
    turn: 'Turn toward what comes next',
  },
  pulses:
    'You can follow this without looking at the screen: one to four slow beats count the phases, and a long ripple marks the end. If you felt no trial pulse just now, follow the screen.',
  tryPulse: 'Feel the trial pulse again',
  pulsesOff:
    'Haptics are off, so only the screen will show the phases and the end.',
  pulsesOn: 'Turn haptics on',
};
