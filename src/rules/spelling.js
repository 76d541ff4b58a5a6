import SearchableMap from 'minisearch/SearchableMap';

/** The word with each pair of neighbouring letters swapped, as fast typing does. */
const swapsOf = (word) =>
  Array.from(
    word.slice(1),
    (letter, at) => word.slice(0, at) + letter + word[at] + word.slice(at + 2),
  );

/** Makes a function that gives the one of `words` that a misspelt word most likely means, if any. */
export function spellerFor(words) {
  const known = SearchableMap.from(words.map((word) => [word, true]));
  const within = (edits, typed) => [...known.fuzzyGet(typed, edits).keys()];
  return (typed) =>
    swapsOf(typed).find((word) => known.has(word)) ??
    // In a short word, a changed letter mostly makes another word: "hard" is not "hand".
    within(1, typed).find(
      ({length}) =>
        Math.max(length, typed.length) > (length === typed.length ? 4 : 3),
    ) ??
    (typed.length > 7 ? within(2, typed)[0] : undefined);
}
