import SearchableMap from 'minisearch/SearchableMap';

/** The word with each pair of neighbouring letters swapped, as fast typing does. */
const swapsOf = (word) =>
  Array.from(
    word.slice(1),
    (letter, at) => word.slice(0, at) + letter + word[at] + word.slice(at + 2),
  );

// A changed letter at the start, or in a short word, mostly makes another word: "fight" is not "tight", nor "hard" "hand".
const isLikelySlip = (typed, word) =>
  typed.length === word.length
    ? word.length > 4 && word[0] === typed[0]
    : word.length > 3;

/** Makes a function that gives the one of `words` that a misspelt word most likely means, if any. */
export function spellerFor(words) {
  const known = SearchableMap.from(words.map((word) => [word, true]));
  const within = (edits, typed) =>
    [...known.fuzzyGet(typed, edits).keys()].find((word) =>
      isLikelySlip(typed, word),
    );
  return (typed) =>
    swapsOf(typed).find((word) => known.has(word)) ??
    within(1, typed) ??
    (typed.length > 7 ? within(2, typed) : undefined);
}
