export default {
  guidanceHint: 'How a break opens. You can change it during one.',
  silenceWins: 'Silence is on in Now, so every break opens in silent mode.',
  haptics: 'Haptics',
  hapticsHint:
    'A different pulse for a new step, breathing in, breathing out and the end.',
  about:
    'Workday Break is everyday self-help. It is not medical care, diagnosis, treatment or full therapy. Stop any break that feels uncomfortable.',
};
