import { BOOKS } from '../../constants/canon.js';
import { AUDIO_FILE } from '../../constants/listening.js';

export const chapterOfFile = name => AUDIO_FILE.exec(name)?.[1];

/**
 * The narrations that have timings on this device and at least one recording: each
 * pack's entry, with `chapters`, a Map to `{name, bytes, isDownloaded}`.
 */
export const listNarrations = (installed, { offered, downloaded }) =>
  Object.values(installed)
    .filter(({ kind }) => kind === 'narration')
    .map(entry => {
      const files = offered[entry.id] ?? {};
      const here = new Set(downloaded[entry.id]);
      const chapters = new Map(
        [...Object.keys(files), ...here].map(name => [
          chapterOfFile(name),
          { name, bytes: files[name] ?? 0, isDownloaded: here.has(name) },
        ]),
      );
      return { ...entry, chapters };
    })
    .filter(({ chapters }) => chapters.size > 0);

/** A narration's recordings by book, in the Bible's order: `[{book, files}]`. */
export const booksOf = ({ chapters }) => {
  const books = new Map(BOOKS.map(book => [book, { book, files: [] }]));
  chapters.forEach((file, chapter) =>
    books.get(chapter.slice(0, 3))?.files.push(file),
  );
  return [...books.values()].filter(({ files }) => files.length > 0);
};
