import {HARMLESS_PHRASES, URGENT_PHRASES} from '../content/urgentPhrases.js';
import {wordsOf} from './words.js';

const anyOf = (phrases, flags) =>
  new RegExp(`\\b(${phrases.join('|')})\\b`, flags);

const URGENT = anyOf(URGENT_PHRASES);
const HARMLESS = anyOf(HARMLESS_PHRASES, 'g');

/**
 * Whether English text speaks of self-harm or acute symptoms. A denial ("I'm
 * not suicidal") counts too: a needless pointer costs less than a missed one.
 */
export const needsUrgentHelp = (text) =>
  URGENT.test(wordsOf(text).join(' ').replace(HARMLESS, '.'));
