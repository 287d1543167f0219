import {
  chapterOf,
  chaptersIn,
  parseRef,
  refContains,
  versesIn,
} from '../bible/references.js';
import {
  CROSS_REFS,
  articleKey,
  lexiconFor,
  placeOfStrongs,
} from './studyPacks.js';

/** Reads the study packs. References are in English numbering. */
export const createStudyReader = ({ readPart, oncePerVersion }) => {
  /** The sections on a passage. A chapter's introduction goes with its first verse. */
  const readCommentary = async (id, passage) => {
    const verses = versesIn(passage);
    const isOnPassage = ({ ref }) =>
      parseRef(ref).start.verse
        ? verses.some(verse => refContains(ref, verse))
        : verses.includes(`${ref}.1`);

    const readChapter = async chapter => {
      const { sections = [], more = [] } = (await readPart(id, chapter)) ?? {};
      const rest = await Promise.all(
        more.filter(isOnPassage).map(({ key }) => readPart(id, key)),
      );
      return [...sections, ...rest.flat()].filter(isOnPassage);
    };
    return (await Promise.all(chaptersIn(passage).map(readChapter))).flat();
  };

  const readByVerse = async (id, verseRef) =>
    (await readPart(id, chapterOf(verseRef)))?.[
      parseRef(verseRef).start.verse
    ] ?? [];

  /** Related passages, the most helpful first. */
  const readCrossRefs = verseRef => readByVerse(CROSS_REFS, verseRef);

  /** The Greek or Hebrew words of a verse, in their own order. */
  const readWords = async verseRef =>
    (await readByVerse(lexiconFor(verseRef), verseRef)).map(
      ([text, lemma, translit, gloss, strongs]) => ({
        text,
        lemma,
        translit,
        gloss,
        strongs,
      }),
    );

  const readLexicon = async strongs => {
    const { id, key } = placeOfStrongs(strongs);
    return (await readPart(id, key))?.[strongs] ?? null;
  };

  const listTerms = oncePerVersion(id => readPart(id, 'terms'));

  const readArticle = async (id, term) => {
    const key = articleKey((await listTerms(id)).indexOf(term));
    const articles = await readPart(id, key);
    return articles?.find(article => article.term === term) ?? null;
  };

  return {
    readCommentary,
    readCrossRefs,
    readWords,
    readLexicon,
    listTerms,
    readArticle,
  };
};
