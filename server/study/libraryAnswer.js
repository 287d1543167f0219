import { shorten } from '../../src/rules/shorten.js';
import { NOTICES, nameOf } from './wording.js';

const MOST_EXCERPTS = 3;
const QUOTED_PASSAGES = 2;

const COMFORT = ['PSA.34.18', 'MAT.11.28', 'ROM.8.38-ROM.8.39'];

const notice = (name, language, references = []) => ({
  from: 'library',
  text: NOTICES[language][name],
  references,
});

/** The answer to a question that neither a search nor a model should be given. */
export const fixedAnswer = (
  { speaksOfSelfHarm, citesNoSuchPassage },
  language,
) =>
  (speaksOfSelfHarm && notice('seekHelp', language, COMFORT)) ||
  (citesNoSuchPassage && notice('noSuchPassage', language));

/** The best of what was gathered, each piece under the name of its source. */
export const libraryAnswer = ({ bible, passages, excerpts }, language) => {
  if (passages.length === 0) {
    return notice('nothingFound', language);
  }
  const best = excerpts.slice(0, MOST_EXCERPTS);
  const scripture = passages.slice(0, QUOTED_PASSAGES).map(({ ref, text }) => ({
    source: `${nameOf(ref, language)} (${bible.abbreviation})`,
    text: shorten(text),
  }));
  return {
    from: 'library',
    text: [
      NOTICES[language].fromLibrary,
      ...[...scripture, ...best].map(
        ({ source, text }) => `${source}\n${text}`,
      ),
    ].join('\n\n'),
    references: passages.map(({ ref }) => ref),
    excerpts: best,
  };
};
