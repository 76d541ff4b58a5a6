export default {
  label: 'Background sound',
  names: {none: 'No sound', rain: 'Rain', water: 'Water'},
  offInSilence: 'Rain and water are off in silent mode.',
  failure: {
    playback: 'That sound could not be played. Your break goes on without it.',
  },
};
