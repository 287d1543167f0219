import { chapterOf } from '../bible/references.js';
import { CREEDS_PACK, readCreed } from '../creeds/readCreeds.js';
import { readingFrom, verseAfter } from './reading.js';
import { BIBLE_PSALMS, isInSeason, listSongs, readSong } from './songs.js';

export const NO_CATECHISM = 'none';

/** The catechisms and songs are in English, so other languages start without them. */
const choicesOf = ({ catechism, songbook }, language) => ({
  catechism: catechism ?? (language === 'en' ? 'children' : NO_CATECHISM),
  songbook: songbook ?? (language === 'en' ? 'hymns' : BIBLE_PSALMS),
});

// A list starts at its first item, and again once it is done.
const placeIn = (items, ref) => {
  const index = Math.max(
    items.findIndex(item => item.ref === ref),
    0,
  );
  return {
    items,
    previous: items[index - 1],
    present: items[index],
    next: items[index + 1] ?? items[0],
  };
};

// A song out of season is passed over, unless the family picked it.
const placeInSongs = (contents, ref, { pickedSong }, day) => {
  let place = placeIn(contents, ref);
  while (
    place.present.ref !== pickedSong &&
    !isInSeason(place.present.ref, day)
  ) {
    place = placeIn(contents, place.next.ref);
  }
  return place;
};

/**
 * The next worship, from the family's place and the packs on this device:
 * `{passage, catechism, songbook, songs, song, log, after}`. `catechism` is null
 * without one. Finishing saves `log` to the history and moves the place to `after`.
 */
export const prepareOrder = async (library, prefs, language, day) => {
  const { installed } = library.getState();
  const chosen = choicesOf(prefs, language);
  const songbook = installed[chosen.songbook] ? chosen.songbook : BIBLE_PSALMS;
  const hasCatechism =
    installed[CREEDS_PACK] && chosen.catechism !== NO_CATECHISM;
  const [blocks, creed, contents] = await Promise.all([
    // Both use English numbering, and the Berean marks its sections.
    library.readChapter(
      installed.bsb ? 'bsb' : 'web',
      chapterOf(prefs.nextVerse),
    ),
    hasCatechism ? readCreed(library, chosen.catechism) : null,
    listSongs(library, songbook),
  ]);
  const passage = readingFrom(prefs.nextVerse, blocks);
  const catechism = creed && {
    id: creed.id,
    title: creed.title,
    ...placeIn(creed.units, prefs.places[creed.id]),
  };
  const songs = placeInSongs(contents, prefs.places[songbook], prefs, day);

  return {
    passage,
    catechism,
    songbook,
    songs: contents,
    song: await readSong(library, songbook, songs.present.ref),
    log: {
      passage,
      question: catechism?.present.question ?? null,
      song: songs.present,
    },
    after: {
      nextVerse: verseAfter(passage),
      pickedSong: null,
      places: {
        ...(catechism && { [catechism.id]: catechism.next.ref }),
        [songbook]: songs.next.ref,
      },
    },
  };
};
