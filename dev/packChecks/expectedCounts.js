import { SOURCES } from '../../content/sources/sourceList.js';
import { sumBy } from '../../src/rules/lists.js';

const entries = id => SOURCES[id].counts.entries;

const bible = (id, moreVerses = 0) => {
  const { books, chapters, verses, versesWithoutText } =
    SOURCES[`bible-${id}`].counts;
  return { books, chapters, verses: verses - versesWithoutText + moreVerses };
};

const PLAIN_BIBLES =
  'web kjv asv ylt darby geneva webster bbe lsv rv1909 sblgnt wlc';

const CREED_SOURCES =
  'creeds creeds-dort-baptist creeds-schaff creeds-augsburg';

const TIMINGS = SOURCES['audio-timings-bsb'].counts;

/** What each pack must hold: the source list's counts, and each reason to differ. */
export const EXPECTED_COUNTS = {
  ...Object.fromEntries(PLAIN_BIBLES.split(' ').map(id => [id, bible(id)])),
  bsb: { ...bible('bsb'), redVerses: entries('redletter-bsb') },
  // Six verses that the source runs into their neighbours are set apart again.
  swe1917: bible('swe1917', 6),
  // The source list misses Psalm 129:8, and counts three notes on Psalm 101:8.
  treasury: { expositions: entries('commentary-treasury-of-david') + 1 - 3 },
  // Amos 1 has commentary but no heading.
  'henry-concise': { sections: entries('commentary-henry-concise') + 1 },
  henry: { sections: entries('commentary-henry-complete') },
  jfb: { sections: entries('commentary-jfb') },
  crossrefs: { refs: entries('crossrefs-openbible') },
  // Strong left 101 Greek numbers unused.
  greek: {
    words: entries('wordtags-sblgnt'),
    entries: entries('lexicon-strongs-greek') - 101,
  },
  hebrew: { entries: entries('lexicon-strongs-hebrew') },
  creeds: { units: sumBy(CREED_SOURCES.split(' '), entries) },
  'morning-evening': { readings: entries('devotional-morning-evening') },
  mcheyne: { days: entries('plans-mcheyne') },
  'bsb-narration': { chapters: TIMINGS.chapters, verses: TIMINGS.verses },
  hymns: { songs: entries('hymns') },
  psalter: { songs: entries('psalter-scottish-1650') },
  // A term that comes twice has its articles joined.
  easton: { terms: entries('dictionary-easton') - 2 },
  torrey: { terms: entries('topics-torrey') - 1 },
};
