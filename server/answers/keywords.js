import {rankByQuestion} from '../../src/rules/keywordMatch.js';

const WORDS_NAMED = 3;
const list = new Intl.ListFormat('en-GB');

export function answerByKeywords(question, actions) {
  const [{action, words}] = rankByQuestion(question, actions);
  const named = words.slice(0, WORDS_NAMED).map((word) => `“${word}”`);
  return {
    actionId: action.id,
    reason:
      named.length > 0
        ? `Matched by keywords: you wrote ${list.format(named)}.`
        : 'Nothing was matched by keywords, so this is the first break that fits your settings.',
  };
}
