import {countGraphemes} from 'unicode-segmenter/grapheme';

/** Counts as a person would: an emoji or an accented letter is one. */
export const countCharacters = (text) => countGraphemes(text);

export const fitsLimit = (text, limit) =>
  text.length <= limit || countCharacters(text) <= limit;
