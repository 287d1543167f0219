import { joinVerses } from '../../src/rules/bible/quotation.js';
import {
  chaptersIn,
  refContains,
  versesIn,
} from '../../src/rules/bible/references.js';
import { refsOverlap } from '../../src/rules/bible/selection.js';
import { pickTranslation } from '../../src/rules/bible/translations.js';
import { CROSS_REFS } from '../../src/rules/packs/studyPacks.js';
import { quoteCommentary, quoteEntries, quoteLexicon } from './excerpts.js';
import { ASSISTANTS } from './personas.js';
import { rankPassages } from './rankPassages.js';
import { searchVerses } from './searchVerses.js';
import { MOST_WORDS } from './subject.js';
import { keywordsOf } from './terms.js';

const MOST_REFERENCES = 6;
const OPENING_VERSES = 12;
const CROSS_REFS_OF_A_VERSE = 12;
const WEIGHTS = {
  section: 3.5,
  reading: 1,
  creed: 1.2,
  dictionary: 1.2,
  topic: 0.7,
  verse: 0.6,
  crossRef: 3,
};

// A heading is so short that a partial match says little.
const weigh = (kind, relevance) =>
  WEIGHTS[kind] * relevance ** (kind === 'section' ? 4 : 2);

// A passage may be a whole book, of which only the start is read.
const openingOf = ref =>
  versesIn(chaptersIn(ref)[0])
    .filter(verse => refContains(ref, verse))
    .slice(0, OPENING_VERSES);

const crossRefsOf = async (library, verses) => {
  const lists = library.installed[CROSS_REFS]
    ? await Promise.all(verses.map(library.readCrossRefs))
    : [];
  return lists.flatMap(refs =>
    refs.slice(0, CROSS_REFS_OF_A_VERSE).map((ref, rank) => ({
      refs: [ref],
      weight: WEIGHTS.crossRef / Math.sqrt((rank + 1) * verses.length),
    })),
  );
};

/**
 * What the library has on a question: `passages`, `[{ref, text}]` with the best
 * first, and `excerpts`. `readText(ref)` reads the same Bible, whose entry is `bible`.
 */
export const gather = async (
  library,
  { passages: given, words },
  { persona, language },
) => {
  const { commentaries, kinds } = ASSISTANTS[persona];
  const bible =
    library.installed[pickTranslation(library.installed, null, language)];
  const readText = async ref => {
    const verses = openingOf(ref);
    return joinVerses(
      await library.readPassage(bible.id, `${verses[0]}-${verses.at(-1)}`),
    );
  };

  const entries = library.searchEntries(words, given);
  // Without cross-references, the passage's own words lead to others like it.
  const echoes = given.length > 0 && !library.installed[CROSS_REFS];
  const verses = await searchVerses(
    library,
    bible,
    echoes
      ? [
          ...new Set([
            ...words,
            ...keywordsOf(await readText(given[0]), bible.language),
          ]),
        ].slice(0, MOST_WORDS)
      : words,
  );
  const ranked = rankPassages(
    [
      ...entries.map(({ kind, refs, relevance }) => ({
        refs,
        weight: weigh(kind, relevance),
      })),
      ...verses.map(({ ref, relevance }) => ({
        refs: [ref],
        weight: weigh('verse', relevance),
      })),
      ...(await crossRefsOf(library, given.flatMap(openingOf))),
    ],
    given,
    library.renownOf,
  );
  const refs = [...given, ...ranked].slice(0, MOST_REFERENCES);
  const passages = (
    await Promise.all(
      refs.map(async ref => ({ ref, text: await readText(ref) })),
    )
  ).filter(({ text }) => text);

  // With a passage in hand, an entry that only shares a word with the question is beside the point.
  const isOnSubject = entry =>
    given.length === 0 ||
    entry.refs.some(
      ref =>
        chaptersIn(ref).length === 1 &&
        given.some(passage => refsOverlap(passage, ref)),
    );
  const excerpts = quoteEntries(entries.filter(isOnSubject), language);
  if (refs.length > 0) {
    const [verse] = openingOf(refs[0]);
    excerpts.push(
      ...(await quoteCommentary(
        library,
        commentaries,
        { verse, text: await readText(verse) },
        language,
      )),
      ...(kinds.includes('lexicon')
        ? await quoteLexicon(library, verse, words)
        : []),
    );
  }
  // A commentary leads only where a passage was asked about.
  const placeOf = ({ kind }) =>
    kind === 'commentary' && given.length === 0
      ? kinds.length
      : kinds.indexOf(kind);

  return {
    bible,
    readText,
    passages,
    excerpts: excerpts
      .filter(({ kind }) => kinds.includes(kind))
      .sort((a, b) => placeOf(a) - placeOf(b)),
  };
};
