export default {
  notForEmergencies: 'Not for emergencies or medical advice.',
  question: 'Question',
  questionHint: 'Say what is going on, or what you need a break from.',
  urgentHelp:
    'This may need more than a break. If you might harm yourself, or have sudden or severe symptoms, please call your local emergency number now (such as 112, 911 or 999) or a crisis line. If you can, ask someone to stay with you.',
  preview: 'What will be sent',
  noPreview: 'Your words and up to five break titles will appear here.',
  nothingElse:
    'Only your words and the break titles leave your phone. Your history, experiments and health data stay here.',
  send: 'Send',
  suggestion: 'Suggested for you',
  localSuggestion: 'Local suggestion',
  quotaLeft_one: '1 AI request left today.',
  quotaLeft_other: '{{count}} AI requests left today.',
  failure: {
    offline: "You're offline.",
    refused: 'Your sign-in has ended. What you wrote is still here.',
    limit: 'AI limit reached, try later.',
    timeout:
      'The AI did not answer in time, so this break was picked on your phone.',
    unreachable:
      'The server could not be reached, so this break was picked on your phone.',
    unusable:
      'The AI gave no usable answer, so this break was picked on your phone.',
  },
};
