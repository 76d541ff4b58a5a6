/** The words of a text in lower case, without accents or apostrophes: "Can’t" is "cant". */
export const wordsOf = (text) =>
  text
    .replace(/['’‘ʼ`´]/g, '')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .match(/[a-z0-9]+/g) ?? [];
