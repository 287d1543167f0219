import { EXPOSITION } from '../../content/study/treasury.js';
import { versesOf } from '../../src/rules/bible/chapters.js';
import { createNumbering } from '../../src/rules/bible/numbering.js';
import { parseRef, refExists } from '../../src/rules/bible/references.js';

const itemsByVerse = chapters =>
  chapters.flatMap(([, verses]) => Object.values(verses).flat());

const countUnreal = refs => refs.filter(ref => !refExists(ref)).length;

const COUNTERS = {
  bible: (parts, chapters) => {
    const { isReachable } = createNumbering(parts.get('numbering'));
    const verses = chapters.flatMap(([ref, blocks]) => versesOf(ref, blocks));
    return {
      books: new Set(chapters.map(([ref]) => ref.slice(0, 3))).size,
      chapters: chapters.length,
      verses: verses.length,
      redVerses: chapters.flatMap(([, blocks]) => [
        ...new Set(
          blocks
            .flatMap(({ spans }) => spans.filter(({ red }) => red))
            .map(({ verse }) => verse),
        ),
      ]).length,
      strays: verses.filter(({ ref }) => !isReachable(ref)).length,
    };
  },

  commentary: parts => {
    const sections = [...parts.values()].flatMap(part => part.sections ?? part);
    return {
      sections: sections.filter(({ ref }) => parseRef(ref).start.verse).length,
      expositions: sections.filter(({ title }) => title === EXPOSITION).length,
      strays: countUnreal(sections.map(({ ref }) => ref)),
    };
  },

  crossrefs: (parts, chapters) => {
    const refs = itemsByVerse(chapters);
    return { refs: refs.length, strays: countUnreal(refs) };
  },

  lexicon: (parts, chapters) => ({
    words: itemsByVerse(chapters).length,
    entries: [...parts]
      .filter(([key]) => !parseRef(key))
      .flatMap(([, page]) => Object.keys(page)).length,
  }),

  songs: parts => ({
    songs: new Set(
      parts
        .get('contents')
        .map(({ title }) => title.replace(/, part \d+$/, '')),
    ).size,
  }),

  creeds: parts => ({
    units: [...parts.values()].flatMap(({ units = [] }) => units).length,
  }),

  narration: (parts, chapters) => ({
    chapters: chapters.length,
    verses: chapters.flatMap(([, timings]) => timings).length,
  }),

  plan: parts => ({
    days: parts.get('days').length,
    strays: countUnreal(parts.get('days').flat()),
  }),

  devotional: parts => ({ readings: parts.size }),
  dictionary: parts => ({ terms: parts.get('terms').length }),
  topics: parts => ({ terms: parts.get('terms').length }),
};

/** Counts what a pack holds, from the Map of its JSON parts. */
export const countPack = (kind, parts) =>
  COUNTERS[kind]?.(
    parts,
    [...parts].filter(([key]) => parseRef(key)),
  ) ?? {};
