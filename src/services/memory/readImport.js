import { listTranslations } from '../../rules/bible/translations.js';
import { readVerseList } from '../../rules/memory/importVerses.js';
import { readNumberings } from '../../rules/memory/ownNumbers.js';
import { translationOf } from '../../rules/memory/translationOf.js';

/**
 * Reads each line of a verse list in the numbers of the Bible that it names, or else
 * of `translation`. The result keeps `text`, so that it can be read in another.
 */
export const readImport = async (library, text, { language, translation }) => {
  const packs = listTranslations(library.getState().installed);
  const numberings = await readNumberings(
    library,
    packs.map(({ id }) => id),
  );
  const verseCountsOf = item =>
    numberings.get(translationOf(item, packs, translation))?.verseCounts;

  return { text, translation, ...readVerseList(text, language, verseCountsOf) };
};
