import { versesOf } from '../../rules/bible/chapters.js';
import { chaptersIn, refContains } from '../../rules/bible/references.js';
import { openPack } from '../../rules/packs/packFormat.js';

/** Reads installed packs. `findEntry(id)` resolves a pack's entry or refuses. */
export const createPackReader = ({ packFiles, findEntry }) => {
  const opened = new Map();

  const open = async id => {
    const { file } = await findEntry(id);
    if (!opened.has(file)) {
      const pack = openPack((offset, length) =>
        packFiles.readRange(file, offset, length),
      );
      pack.catch(() => opened.delete(file));
      opened.set(file, pack);
    }
    return opened.get(file);
  };

  /** A chapter's blocks; none when the translation lacks the chapter. */
  const readChapter = async (id, chapterRef) =>
    (await (await open(id)).read(chapterRef)) ?? [];

  /** The verses, `[{ref, text}]`, that the translation has of a reference. */
  const readPassage = async (id, ref) => {
    const chapters = await Promise.all(
      chaptersIn(ref).map(async chapter =>
        versesOf(chapter, await readChapter(id, chapter)),
      ),
    );
    return chapters.flat().filter(verse => refContains(ref, verse.ref));
  };

  return { open, readChapter, readPassage };
};
