import { sumBy } from '../../src/rules/lists.js';
import { familyOf, withAnyEnding } from './terms.js';

const VERSES_IN_A_BIBLE = 31102;
const MOST_VERSES = 40;
const CANDIDATES = 500;
// What these count for, beside a word in the verse itself.
const PHRASE = 0.4;
const NEARBY = 0.6;
const REPEATED = 0.15;
const NEARBY_STEPS = [-2, -1, 1, 2];

const neighboursOf = ref => {
  const cut = ref.lastIndexOf('.') + 1;
  return NEARBY_STEPS.map(
    step => ref.slice(0, cut) + (Number(ref.slice(cut)) + step),
  );
};

const findAny = async (library, id, queries) => {
  const verses = new Set();
  for (const query of new Set(queries)) {
    (await library.search(id, query)).keys().forEach(ref => verses.add(ref));
  }
  return verses;
};

// Each word, and each pair of neighbouring words as a phrase, with the verses that hold it.
const findClues = async (library, { id, language }, words) => {
  const clues = [];
  const add = async (queries, share) => {
    const verses = await findAny(library, id, queries);
    if (verses.size > 0) {
      clues.push({
        verses,
        weight: share * Math.log(VERSES_IN_A_BIBLE / verses.size),
      });
    }
  };
  const toQuery = word => withAnyEnding(word, language);
  for (const [at, word] of words.entries()) {
    await add([word, ...familyOf(word, language)].map(toQuery), 1);
    if (at > 0) {
      await add([`"${toQuery(words[at - 1])} ${toQuery(word)}"`], PHRASE);
    }
  }
  return clues.sort((a, b) => a.verses.size - b.verses.size);
};

/** The well-known verses that hold most of the rarer words: `[{ref, relevance}]`. */
export const searchVerses = async (library, bible, words) => {
  const clues = await findClues(library, bible, words);
  const whole = sumBy(clues, clue => clue.weight);
  const { toEnglish } = await library.readNumbering(bible.id);

  const scores = new Map();
  clues.forEach(({ verses, weight }) =>
    verses.forEach(ref => scores.set(ref, weight + (scores.get(ref) ?? 0))),
  );
  const best = (list, count) =>
    list
      .map(verse => ({
        ...verse,
        rank: verse.score ** 2 * library.renownOf(verse.ref),
      }))
      .sort((a, b) => b.rank - a.rank)
      .slice(0, count);
  const withContext = ({ ref, score }) => {
    const neighbours = neighboursOf(ref);
    const nearby = clues.filter(({ verses }) =>
      neighbours.some(other => verses.has(other)),
    );
    const gain = ({ verses, weight }) =>
      weight * (verses.has(ref) ? REPEATED : NEARBY);
    return {
      ref,
      score: nearby.reduce((sum, clue) => sum + gain(clue), score),
    };
  };

  const candidates = Array.from(scores, ([ref, score]) => ({ ref, score }));
  return best(best(candidates, CANDIDATES).map(withContext), MOST_VERSES).map(
    ({ ref, score }) => ({
      ref: toEnglish(ref),
      relevance: score / whole,
    }),
  );
};
