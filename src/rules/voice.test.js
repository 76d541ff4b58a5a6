import {chooseVoice} from './voice.js';

const voice = (identifier, language, more) => ({identifier, language, ...more});

test('a voice that sends text off the device is never chosen, nor one in another language', () => {
  expect(
    chooseVoice(
      [
        voice('en-gb-x-rjs-network', 'en-GB'),
        voice('Cloud English', 'en-GB', {localService: false}),
        voice('de-de-x-deb-local', 'de-DE'),
      ],
      'de-DE',
    ),
  ).toBeNull();
});

test.each([
  [
    'known to be local',
    voice('en-GB-language', 'en-GB'),
    voice('en-us-x-sfg-local', 'en_US'),
  ],
  ["in the user's accent", voice('a', 'en-US'), voice('b', 'en-GB')],
  [
    'natural',
    voice('com.apple.eloquence.en-GB.Reed', 'en-GB'),
    voice('b', 'en-AU'),
  ],
  ['enhanced', voice('a', 'en-GB'), voice('b', 'en-GB', {quality: 'Enhanced'})],
])('it prefers a voice that is %s', (_, worse, better) => {
  expect(chooseVoice([worse, better], 'en-GB')).toBe(better);
});
