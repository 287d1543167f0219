import { shorten } from '../../src/rules/shorten.js';
import { nameOf, say } from './wording.js';

const MOST_EXCERPTS = 3;
const QUOTED_PASSAGES = 2;

/** The best of what was gathered, each piece under the name of its source. */
export const libraryAnswer = (
  { bible, passages, excerpts, citesNoSuchPassage },
  language,
) => {
  if (citesNoSuchPassage || passages.length === 0) {
    const text = say(
      citesNoSuchPassage ? 'study.noSuchPassage' : 'study.nothingFound',
      language,
    );
    return { from: 'library', text, references: [], excerpts: [] };
  }
  const best = excerpts.slice(0, MOST_EXCERPTS);
  const scripture = passages.slice(0, QUOTED_PASSAGES).map(({ ref, text }) => ({
    source: `${nameOf(ref, language)} (${bible.abbreviation})`,
    text: shorten(text),
  }));
  return {
    from: 'library',
    text: [
      say('study.from.library', language),
      ...[...scripture, ...best].map(
        ({ source, text }) => `${source}\n${text}`,
      ),
    ].join('\n\n'),
    references: passages.map(({ ref }) => ref),
    excerpts: best,
  };
};
