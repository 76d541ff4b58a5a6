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

/**
 * Whether English text speaks of self-harm or acute symptoms. A denial ("I'm
 * not suicidal") counts too: a needless pointer costs less than a missed one.
 */
export const needsUrgentHelp = (text) =>
  URGENT.test(
    wordsOf(text).join(' ').replace(EMPHATIC, '').replace(HARMLESS, '.'),
  );
