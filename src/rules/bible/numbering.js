import { countVerses, formatRef, parseRef, refExists } from './references.js';

// A shift pairs a run of verses in English numbering with the same words in a
// translation's own: ['MAL.4.1-6', 'MAL.3.19-24']. Runs of unequal length are
// verses that it joins or divides. English verse 0 is a psalm's title. A verse
// that no shift names has the same number in both.

const expand = run => {
  const [book, chapter, verses] = run.split('.');
  const [first, last = first] = verses.split('-').map(Number);
  return Array.from(
    { length: last - first + 1 },
    (_, step) => `${book}.${chapter}.${first + step}`,
  );
};

const pairUp = ([englishRun, ownRun]) => {
  const [english, own] = [expand(englishRun), expand(ownRun)];
  return english.length === own.length
    ? english.map((verse, index) => [verse, own[index]])
    : english.flatMap(verse => own.map(other => [verse, other]));
};

const pointOf = verseRef => {
  const [book, chapter, verse] = verseRef.split('.');
  return { book, chapter: Number(chapter), verse: Number(verse) };
};

/** Maps between English numbering and that of a translation, from its pack's table. */
export const createNumbering = ({ verseCounts, shifts }) => {
  const owns = {};
  const englishes = {};
  for (const [english, own] of shifts.flatMap(pairUp)) {
    (owns[english] ??= []).push(own);
    (englishes[own] ??= []).push(english);
  }

  const isTitle = own => englishes[own]?.every(ref => ref.endsWith('.0'));

  const english = {
    count: countVerses,
    opens: point => point.verse === 1,
    match: verse =>
      (englishes[verse] ?? [verse]).map(pointOf).map(point => ({
        ...point,
        verse: Math.min(point.verse || 1, countVerses(point)),
      })),
  };
  const own = {
    count: ({ book, chapter }) => verseCounts[`${book}.${chapter}`],
    opens: ({ book, chapter, verse }) =>
      verse === 1 || isTitle(`${book}.${chapter}.${verse - 1}`),
    match: verse => (owns[verse] ?? [verse]).map(pointOf),
  };

  const convert = (from, to) => ref => {
    const { start, end } = parseRef(ref);
    const lastVerse = formatRef({
      ...end,
      verse: end.verse ?? from.count(end),
    });
    const first = to.match(formatRef({ ...start, verse: start.verse ?? 1 }))[0];
    const last = to.match(lastVerse).at(-1);
    const isWholeChapters =
      !start.verse && to.opens(first) && !(last.verse < to.count(last));
    return isWholeChapters
      ? formatRef({ ...first, verse: null }, { ...last, verse: null })
      : formatRef(first, last);
  };

  const toEnglish = convert(own, english);

  return {
    chapters: Object.keys(verseCounts),
    verseCounts,
    isTitle,
    /** Whether some English reference leads to this verse of the translation. */
    isReachable: verse =>
      verse in englishes || (!owns[verse] && refExists(verse)),
    toOwn: convert(english, own),
    toEnglish,
    /**
     * `toEnglish` by verse number, which is quick for the many verses that keep theirs.
     * Gives null for a psalm's title, which has no number in English.
     */
    englishVersesIn: chapter => {
      const count = countVerses(pointOf(chapter));
      return number => {
        const verse = `${chapter}.${number}`;
        if (isTitle(verse)) {
          return null;
        }
        return verse in englishes || number > count ? toEnglish(verse) : verse;
      };
    },
    /** The translation's verses that hold an English one; none if its number means another. */
    ownVersesOf: verse => owns[verse] ?? (englishes[verse] ? [] : [verse]),
  };
};
