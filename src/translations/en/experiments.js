export default {
  empty: 'No experiments yet.',
  about:
    'When it is hard to stop, name what you think a break would cost, take a short one, and see what happens. What you write stays on this device.',
  begin: 'New experiment',
  untitled: 'No barrier named',
  states: {
    draft: 'Draft',
    running: 'Not yet observed',
    observed: 'Observed',
    skippedReflection: 'Skipped reflection, just rested',
  },
  dated: '{{day}} · {{state}}',
  resume: {draft: 'Continue', running: 'Record what happened'},
  named: '{{control}}: {{name}}',
  remove: {
    button: 'Delete',
    title: 'Delete this experiment?',
    text: '“{{name}}”\n\nAll that you wrote in it will be gone for good. A break that you took for it stays in Review.',
  },
  step: 'Step {{number}} of {{total}}',
  title: 'Experiment',
  barrier: {
    name: 'Barrier',
    ask: 'What makes it hard to stop?',
    presets: 'Common barriers',
    hint: 'Pick one above, or write your own.',
  },
  concern: {
    name: 'Concern',
    ask: 'What might happen if you take a break?',
    presets: 'Common concerns',
    hint: 'In your own words, if you like. Choose something that a few minutes can show.',
  },
  prediction: {
    name: 'Prediction',
    ask: 'What exactly do you expect?',
    hint: 'Optional. Something that you could see or count, such as “two messages, one of them urgent”.',
  },
  break: {
    ask: 'Take a break and see',
    hint: '{{minutes}} min. Take it only if it is safe to step away now. You can end it at any time.',
    change: 'Choose a different break',
    choices: 'Breaks that fit your time and settings on Now',
  },
  outcome: {
    name: 'Outcome',
    ask: 'Has the way you see your concern changed?',
    hint: 'Each of the three is a real result.',
  },
  observation: {
    name: 'Note',
    ask: 'What happened?',
    hint: 'Optional. What did you notice during the break, or on coming back?',
  },
  outcomes: {changed: 'Changed', noChange: 'No change', unclear: 'Unclear'},
  longText: 'The longer text that you wrote',
  next: 'Next',
  skip: 'Skip reflection, just rest',
  later: 'Later',
  leave: {
    title: 'Leave without your latest changes?',
    stay: 'Keep writing',
    discard: 'Discard them',
  },
  failure: {
    nothingFits:
      'No break fits your time and settings. Change them on Now, or keep a paused break in Review.',
    noOutcome: 'Choose an outcome to save. “Unclear” is a fine answer.',
    missing: {
      barrier: 'Pick or write a barrier to go on.',
      concern: 'Pick or write a concern to go on.',
    },
    tooLong: {
      barrier: 'A barrier can be up to {{limit}} characters. Shorten it first.',
      concern: 'A concern can be up to {{limit}} characters. Shorten it first.',
      prediction:
        'A prediction can be up to {{limit}} characters. Shorten it first.',
      observation:
        'A note can be up to {{limit}} characters. Shorten it first.',
    },
  },
};
