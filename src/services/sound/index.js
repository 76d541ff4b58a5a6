import {requireNativeModule} from 'expo';

const native = requireNativeModule('AudioState');

export const isRingerOff = () => native.isRingerOff();

/** The first line is spoken before any player has set the audio session up. */
export const prepareForSpeech = () => native.prepareForSpeech();

export const watchHeadphones = (onOut) =>
  native.addListener('onHeadphonesOut', onOut);

/** Drives a player by its ref: a paused Android activity applies no props. */
export const controlsOf = (video) => ({
  play: video.resume,
  pause: video.pause,
  setLevel: video.setVolume,
});
