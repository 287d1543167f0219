import { describeRef } from '../bible/describeRef.js';

// Psalms said or sung straight from the Bible. The other songbooks are packs.
export const BIBLE_PSALMS = 'psalms';
export const SONGBOOKS = ['hymns', 'psalter', BIBLE_PSALMS];

const SHORT_PSALMS = [
  100, 23, 1, 121, 8, 67, 117, 46, 150, 24, 130, 93, 128, 98, 131, 47, 113, 127,
  15, 133, 95, 124, 111, 126, 61, 134, 146, 16, 138, 148,
].map(number => ({ ref: `PSA.${number}`, title: null }));

/** A songbook's contents: `[{ref, title}]`. */
export const listSongs = async (library, songbook) =>
  songbook === BIBLE_PSALMS
    ? SHORT_PSALMS
    : (await library.open(songbook)).read('contents');

/** `{ref, title, credit, metre, tunes, stanzas, chorus}`; for a Bible psalm, only its reference. */
export const readSong = async (library, songbook, ref) =>
  songbook === BIBLE_PSALMS
    ? { ref, title: null }
    : (await library.open(songbook)).read(`song/${ref}`);

export const nameOfSong = ({ ref, title }, t) => title ?? describeRef(ref, t);
