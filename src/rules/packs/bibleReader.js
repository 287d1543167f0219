import { versesOf } from '../bible/chapters.js';
import { createNumbering } from '../bible/numbering.js';
import { versesIn } from '../bible/references.js';

const chapterOfVerse = ref => ref.slice(0, ref.lastIndexOf('.'));

export const createBibleReader = ({ open, readPart, oncePerVersion }) => {
  /** A chapter's blocks, in the translation's own numbering; none if it lacks the chapter. */
  const readChapter = async (id, chapterRef) =>
    (await readPart(id, chapterRef)) ?? [];

  /** Holds neighbouring chapters, one of which is about to be read, until `signal` aborts. */
  const readyChapters = async (id, chapters, signal) =>
    (await open(id)).readAhead(chapters[0], chapters.at(-1), signal);

  const readNumbering = oncePerVersion(async id =>
    createNumbering(await readPart(id, 'numbering')),
  );

  /** The texts of the chapters that hold these verses, by reference in the translation's own numbering. */
  const readTexts = async (id, ownVerses) => {
    const chapters = await Promise.all(
      Array.from(new Set(ownVerses.map(chapterOfVerse)), async chapter =>
        versesOf(chapter, await readChapter(id, chapter)),
      ),
    );
    return new Map(chapters.flat().map(({ ref, text }) => [ref, text]));
  };

  /**
   * The verses that a translation has of an English reference: `[{ref, text}]`,
   * with `ownRef` where it numbers one otherwise. Verses that it joins come once, under
   * the first, with the others in `joins`.
   */
  const readPassage = async (id, passage) => {
    const { ownVersesOf } = await readNumbering(id);
    const verses = versesIn(passage);
    const texts = await readTexts(id, verses.flatMap(ownVersesOf));
    const unread = new Set(texts.keys());

    const found = [];
    for (const ref of verses) {
      const own = ownVersesOf(ref).filter(verse => unread.has(verse));
      const text = own.map(verse => texts.get(verse)).join(' ');
      const ownRef = own.length > 1 ? `${own[0]}-${own.at(-1)}` : own[0];
      own.forEach(verse => unread.delete(verse));
      if (text) {
        found.push({ ref, text, ...(ownRef !== ref && { ownRef }) });
      } else if (ownVersesOf(ref).some(verse => texts.get(verse))) {
        (found.at(-1).joins ??= []).push(ref);
      }
    }
    return found;
  };

  return { readChapter, readyChapters, readNumbering, readTexts, readPassage };
};
