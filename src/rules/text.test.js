import {countCharacters, fitsLimit} from './text.js';

test.each(['a', 'e\u0301', '👍🏽', '👩‍👩‍👧', '🇯🇵', '\r\n'])(
  '%j is one character',
  (character) => {
    expect(countCharacters(character)).toBe(1);
    expect(fitsLimit(character.repeat(280), 280)).toBe(true);
    expect(fitsLimit(character.repeat(281), 280)).toBe(false);
  },
);
