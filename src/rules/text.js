import {countGraphemes} from 'unicode-segmenter/grapheme';

/** Counts as a person would: an emoji or an accented letter is one. */
export const countCharacters = (text) => countGraphemes(text);

export const fitsLimit = (text, limit) =>
  text.length <= limit || countCharacters(text) <= limit;

/** SQLite would cut text at a NUL, and cannot hold half of an emoji. */
export const storable = (text) => text.replace(/[\0\ud800-\udfff]/gu, '\ufffd');
