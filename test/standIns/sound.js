import {useEffect, useImperativeHandle, useState} from 'react';
import {Platform} from 'react-native';

const fresh = () => ({
  muted: false,
  locked: false,
  brokenFile: null,
  mixes: false,
});
const players = new Set();
let onHeadphonesOut;

/** As react-native-video sets the session up: one insistent player decides for all. */
const iosSilences = () =>
  (speaker.muted || speaker.locked) &&
  [...players].every(
    ({props}) => props.ignoreSilentSwitch === 'obey' && !props.playInBackground,
  );

/** The phone's audio, behind react-native-video and the AudioState module. */
export const speaker = {
  ...fresh(),
  /** The props of every mounted player. */
  mounted: () => [...players].map(({props}) => props),
  /** The volume of each file that can be heard. */
  heard: () =>
    Object.fromEntries(
      [...players]
        .filter(
          ({playing}) => playing && !(Platform.OS === 'ios' && iosSilences()),
        )
        .map(({props, volume}) => [props.source.uri, volume]),
    ),
  unplugHeadphones: () =>
    Platform.OS === 'ios'
      ? onHeadphonesOut()
      : players.forEach(({props}) => props.onAudioBecomingNoisy()),
};

export function Video({ref, ...props}) {
  const [player] = useState({props, playing: !props.paused, volume: 1});
  useImperativeHandle(ref, () => ({
    resume: () => Object.assign(player, {playing: true}),
    pause: () => Object.assign(player, {playing: false}),
    setVolume: (volume) => Object.assign(player, {volume}),
  }));
  useEffect(() => {
    const {source, onLoad, onError} = player.props;
    players.add(player);
    (source.uri === speaker.brokenFile ? onError : onLoad)();
    return () => players.delete(player);
  }, [player]);
  return null;
}

jest.mock('react-native-video', () => ({Video: require('./sound').Video}));
jest.mock('../../src/assets/sounds/bed.m4a', () => 'bed');
jest.mock('../../src/assets/sounds/chime.m4a', () => 'chime');
jest.mock('../../src/assets/sounds/rain.m4a', () => 'rain');
jest.mock('../../src/assets/sounds/water.m4a', () => 'water');

globalThis.expo.modules.AudioState = {
  isRingerOff: () => Platform.OS === 'android' && speaker.muted,
  prepareForSpeech() {
    speaker.mixes = true;
  },
  addListener(event, listener) {
    onHeadphonesOut = listener;
  },
};

beforeEach(() => {
  Object.assign(speaker, fresh());
});
