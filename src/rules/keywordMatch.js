import MiniSearch from 'minisearch';
import {ACTIONS} from '../content/catalogue.js';
import {CONTEXT_WORDS, KIND_WORDS} from '../content/searchWords.js';
import {stemOf, tellingWords, weightOf} from './searchTerms.js';
import {spellerFor} from './spelling.js';

// The kind weighs most: in "sore wrists", where it hurts says more than how.
const WEIGHTS = {kind: 3, keywords: 1, title: 0.4, main: 1.2, contexts: 0.5};
const GUESS_WEIGHT = 0.7;

const textsOf = ({title, keywords, kind, contexts}) => ({
  title,
  keywords,
  kind: KIND_WORDS[kind],
  main: CONTEXT_WORDS[contexts[0]],
  contexts: contexts.map((context) => CONTEXT_WORDS[context]).join(' '),
});

// One index of the whole catalogue, so that the app and the server score alike.
const index = new MiniSearch({
  fields: Object.keys(WEIGHTS),
  tokenize: tellingWords,
  processTerm: stemOf,
  // A longer list of keywords is no worse a match.
  searchOptions: {boost: WEIGHTS, bm25: {k: 0.5, b: 0, d: 0}},
});
index.addAll(ACTIONS.map((action) => ({id: action.id, ...textsOf(action)})));

const respell = spellerFor(
  tellingWords(ACTIONS.map(textsOf).flatMap(Object.values).join(' ')),
);

/** A word counts as a typo only when the catalogue does not have it as typed. */
function hitsFor(word) {
  const hits = index.search(word);
  return hits.length > 0
    ? hits
    : index.search(respell(word) ?? '', {boostTerm: () => GUESS_WEIGHT});
}

/**
 * The actions, best match first. Ties keep their order.
 *
 * @returns {{action: object, words: string[]}[]} with the question's words that each one matched
 */
export function rankByQuestion(question, actions) {
  const matches = new Map(
    actions.map((action) => [action.id, {action, score: 0, words: []}]),
  );
  for (const word of tellingWords(question)) {
    for (const {id, score} of hitsFor(word)) {
      const match = matches.get(id);
      if (match) {
        match.score += score * weightOf(word);
        match.words.push(word);
      }
    }
  }
  return [...matches.values()].sort((a, b) => b.score - a.score);
}
