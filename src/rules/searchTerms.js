import {FILLER_WORDS, SMALL_WORDS} from '../content/searchWords.js';
import {wordsOf} from './words.js';

const FILLER = new Set(wordsOf(FILLER_WORDS));
const SMALL = new Set(wordsOf(SMALL_WORDS));

export const weightOf = (word) => (SMALL.has(word) ? 0.2 : 1);

// Here "back" is not part of the body.
const OTHER_BACK =
  /\bback (to|2) back\b|\b(get|getting|got|go|going|come|coming|came) back\b/g;

/** The words that say what a text is about, each once. */
export const tellingWords = (text) =>
  [
    ...new Set(wordsOf(text).join(' ').replace(OTHER_BACK, '').split(' ')),
  ].filter((word) => word.length > 1 && !FILLER.has(word));

/** One form for a word's common endings: "aching", "aches" and "ache" all give "ach". "Sleepy" asks for the opposite of "sleep". */
export const stemOf = (word) =>
  word
    .replace(/([^su])s$/, '$1')
    .replace(/(.{3})(ing|ed|ness|ful)$/, '$1')
    .replace(/^(?!sleepy)(.{3,}?)(ie|e|y|i)$/, '$1')
    .replace(/([^ls])\1$/, '$1');
