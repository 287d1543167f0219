import { foldText } from './foldText.js';

/** Makes a search for the records whose `textOf` holds every word of a query. */
export const searchBy = textOf => {
  // A record keeps its identity until it changes, so each is folded once.
  const folded = new WeakMap();
  const wordsOf = record => {
    if (!folded.has(record)) {
      folded.set(record, foldText(textOf(record)));
    }
    return folded.get(record);
  };

  return (records, query) => {
    const words = foldText(query).split(/\s+/).filter(Boolean);
    return records.filter(record =>
      words.every(word => wordsOf(record).includes(word)),
    );
  };
};
