import { isDue } from './scheduler.js';

export const listCollections = verses =>
  [...new Set(verses.flatMap(verse => verse.collections))].sort((a, b) =>
    a.localeCompare(b),
  );

/** The verses on a shelf: `{status}` (all, due or mastered) or `{collection}`. */
export const versesOn = (verses, { status, collection }, today) => {
  if (collection) {
    return verses.filter(verse => verse.collections.includes(collection));
  }
  if (status === 'due') {
    return verses.filter(verse => isDue(verse, today));
  }
  return status === 'mastered'
    ? verses.filter(verse => verse.mastered)
    : verses;
};

/** A text as searches compare it: no case, accents or kinds of dash and apostrophe. */
const toSearchable = text =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, '')
    .replace(/–/g, '-');

/** Gives `search(query)`, which finds verses by words of their text, name or collections. */
export const createVerseSearch = (verses, nameOf) => {
  let texts;
  return query => {
    const terms = toSearchable(query).split(/\s+/).filter(Boolean);
    if (terms.length === 0) {
      return verses;
    }
    texts ??= verses.map(verse =>
      toSearchable([nameOf(verse), verse.text, ...verse.collections].join(' ')),
    );
    return verses.filter((_, index) =>
      terms.every(term => texts[index].includes(term)),
    );
  };
};
