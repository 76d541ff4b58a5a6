import {
  EMPHASIS,
  HARMLESS_PHRASES,
  URGENT_PHRASES,
} from '../content/urgentPhrases.js';
import {wordsOf} from './words.js';

const anyOf = (phrases) => `\\b(${phrases.join('|')})\\b`;

const EMPHATIC = new RegExp(` ${anyOf(EMPHASIS)}`, 'g');
const HARMLESS = new RegExp(anyOf(HARMLESS_PHRASES), 'g');
const URGENT = new RegExp(anyOf(URGENT_PHRASES));

// Some phrases count only where a clause ends: "I can't go on", but not "on holiday".
const CLAUSE_END = /[.,;:!?…—\n]| - /;

const isUrgent = (text) =>
  URGENT.test(
    wordsOf(text).join(' ').replace(EMPHATIC, '').replace(HARMLESS, '.'),
  );

/**
 * Whether English text speaks of self-harm or acute symptoms. A denial ("I'm
 * not suicidal") counts too: a needless pointer costs less than a missed one.
 */
export const needsUrgentHelp = (text) =>
  [text, ...text.split(CLAUSE_END)].some(isUrgent);
