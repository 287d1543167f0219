import { findRefs } from '../../src/rules/bible/findRefs.js';
import { firstVerseOf, refsOverlap } from '../../src/rules/bible/selection.js';
import { readEntries } from './entries.js';
import { keywordsOf, termOf } from './terms.js';

const MOST_OF_A_KIND = {
  section: 5,
  reading: 5,
  creed: 8,
  dictionary: 2,
  topic: 25,
};
// How much a citation by each kind of entry says of a verse's renown.
const RENOWN = { reading: 8, creed: 1, topic: 1 };
const USUAL_TERMS = 25;

// As in BM25: a word counts for more as it repeats, and for less in a long text.
const strengthIn = (terms, count) =>
  (0.85 * count) / (count + 0.3 + (0.4 * terms.length) / USUAL_TERMS);

const tally = (counts, key, amount = 1) =>
  counts.set(key, amount + (counts.get(key) ?? 0));

/** Indexes the entries of some packs for ranked search, which the packs' own indexes lack. */
export const indexEntries = async (packs, library) => {
  const entries = [];
  const postings = new Map();
  const citations = new Map();
  const known = new Map();
  const termsIn = (text = '') =>
    keywordsOf(text).map(
      word => known.get(word) ?? known.set(word, termOf(word)).get(word),
    );

  for await (const entry of readEntries(packs, library)) {
    const [title, text] = [termsIn(entry.title), termsIn(entry.text)];
    const counts = text.reduce((all, term) => tally(all, term), new Map());
    for (const term of new Set([...title, ...text])) {
      const posting = postings.get(term) ?? { ids: [], strengths: [] };
      const inText = strengthIn(text, counts.get(term) ?? 0);
      posting.ids.push(entries.length);
      posting.strengths.push(title.includes(term) ? 0.9 + inText / 9 : inText);
      postings.set(term, posting);
    }
    entries.push({ ...entry, titleTerms: title });
    if (RENOWN[entry.kind]) {
      entry.refs.forEach(ref =>
        tally(citations, firstVerseOf(ref), RENOWN[entry.kind]),
      );
    }
  }
  const readings = entries.filter(({ kind }) => kind === 'reading');

  // The best entry has all of the question's rarer words, and a title that says nothing else.
  const rank = terms => {
    const scores = new Map();
    let whole = 0;
    for (const term of terms) {
      const { ids = [], strengths } = postings.get(term) ?? {};
      const rarity = Math.log(
        entries.length / (ids.length + entries.length / 500),
      );
      whole += rarity;
      ids.forEach((id, at) => tally(scores, id, rarity * strengths[at]));
    }
    return Array.from(scores, ([id, score]) => {
      const { titleTerms } = entries[id];
      const fit =
        titleTerms.filter(term => terms.has(term)).length / titleTerms.length;
      return {
        id,
        fit,
        relevance:
          (score / whole) * (0.6 + 0.4 * (titleTerms.length > 0 ? fit : 0.5)),
      };
    }).sort((a, b) => b.relevance - a.relevance);
  };

  /** Our readings on the passages, then the entries with the words. Each has a `relevance` of at most 1. */
  const searchEntries = (words, passages) => {
    const room = { ...MOST_OF_A_KIND };
    return [
      ...readings
        .filter(({ refs }) => passages.some(ref => refsOverlap(ref, refs[0])))
        .slice(0, room.reading)
        .map(entry => ({ ...entry, relevance: 1 })),
      ...rank(new Set(words.map(termOf)))
        // An article on the kingdom of God does not define God.
        .filter(({ id, fit }) => entries[id].kind !== 'dictionary' || fit === 1)
        .filter(({ id }) => room[entries[id].kind]-- > 0)
        .map(({ id, relevance }) => ({
          ...entries[id],
          refs:
            entries[id].refs ??
            findRefs(entries[id].text).filter(ref => /\.\d+\./.test(ref)),
          relevance,
        })),
    ];
  };

  /** 1 for a verse that the library never cites, and more the more often it does. */
  const renownOf = verse => 1 + Math.log1p(citations.get(verse) ?? 0) / 2;

  return { searchEntries, renownOf };
};
