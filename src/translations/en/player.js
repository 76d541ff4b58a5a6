export default {
  place: 'Step {{number}} of {{total}}',
  dial: {in: 'Breathe in', out: 'Breathe out', paused: 'Paused'},
  pause: 'Pause',
  resume: 'Resume',
  endEarly: 'End early',
  safety: 'Stop if uncomfortable',
  noVoice:
    'No voice is available on this device, so this break goes on in text.',
  leave: {
    title: 'Your break is paused',
    text: 'Would you like to carry on, or end it here? Either is fine.',
    stay: 'Carry on',
    end: 'End it here',
  },
  failure: {
    unknownAction:
      'That break is not in the library at that length. Please choose another.',
  },
};
