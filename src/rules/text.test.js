import {countCharacters, fitsLimit, storable} from './text.js';

test.each(['a', 'e\u0301', '👍🏽', '👩‍👩‍👧', '🇯🇵', '\r\n'])(
  '%j is one character',
  (character) => {
    expect(countCharacters(character)).toBe(1);
    expect(fitsLimit(character.repeat(280), 280)).toBe(true);
    expect(fitsLimit(character.repeat(281), 280)).toBe(false);
  },
);

test('a NUL or half an emoji is marked, and the text around it kept', () => {
  expect(storable('a\0b👍\ud83d')).toBe('a\ufffdb👍\ufffd');
});
