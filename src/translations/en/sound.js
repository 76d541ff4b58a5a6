export default {
  label: 'Background sound',
  names: {rain: 'Rain', water: 'Water', none: 'Neither'},
  offInSilence: 'Rain and water are off in silent mode.',
  failure: {
    playback: 'That sound could not be played. Your break goes on without it.',
  },
};
