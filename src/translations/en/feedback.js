export default {
  title: {completed: 'Break finished', endedEarly: 'Break ended'},
  summary: {
    completed: 'You took {{time}} for yourself.',
    endedEarly: 'You took {{time}}. A short break is still a break.',
  },
  feeling: 'How do you feel now?',
  reason: 'Reason for ending early (optional)',
  note: 'Note',
  noteHint: 'Optional. It stays on this device.',
  skip: 'Skip',
  leave: {
    title: 'Leave without saving?',
    stay: 'Stay here',
    discard: 'Leave',
  },
  failure: {
    empty: 'Choose a feeling to save, or press Skip.',
    tooLong: 'A note can be up to {{limit}} characters. Shorten it, then save.',
  },
};
