import { describeRef } from '../bible/describeRef.js';

// Psalms said or sung straight from the Bible. The other songbooks are packs.
export const BIBLE_PSALMS = 'psalms';
export const SONGBOOKS = ['hymns', 'psalter', BIBLE_PSALMS];

const SHORT_PSALMS = [
  100, 23, 1, 121, 8, 67, 117, 46, 150, 24, 130, 93, 128, 98, 131, 47, 113, 127,
  15, 133, 95, 124, 111, 126, 61, 134, 146, 16, 138, 148,
].map(number => ({ ref: `PSA.${number}`, title: null }));

const CAROLS = [
  'hark-the-herald',
  'joy-to-the-world',
  'o-come-all-ye-faithful',
  'o-little-town',
  'silent-night',
  'vom-himmel-hoch',
  'wachet-auf',
];
const EARLIEST_ADVENT = '11-27';
const EPIPHANY = '01-06';

/** Carols belong to Advent and Christmas, and other songs to any day. */
export const isInSeason = (ref, day) => {
  const date = day.slice(5);
  return !CAROLS.includes(ref) || date >= EARLIEST_ADVENT || date <= EPIPHANY;
};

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
