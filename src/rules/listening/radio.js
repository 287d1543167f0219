import { chaptersIn, compareRefs } from '../bible/references.js';
import { isDue } from '../memory/scheduler.js';
import { lengthOf, pauseItem, voiceLanguage } from './items.js';

// A list of records stays the same until one changes, so it is sorted once.
const sorted = new WeakMap();

const inBibleOrder = verses => {
  if (!sorted.has(verses)) {
    sorted.set(
      verses,
      [...verses].sort((a, b) => compareRefs(a.ref, b.ref)),
    );
  }
  return sorted.get(verses);
};

/** The verses that Verse Radio plays, in the Bible's order. */
export const playlistOf = (verses, { playlist, collection }, today) => {
  const isListed = {
    all: () => true,
    due: verse => isDue(verse, today),
    collection: verse => verse.collections.includes(collection),
  }[playlist];
  return inBibleOrder(verses).filter(isListed);
};

/** The chosen voice while it is on offer; otherwise a narration of these verses, or the device's. */
export const pickVoice = (chosen, narrations, verses) => {
  if (['device', 'mine', ...narrations.map(({ id }) => id)].includes(chosen)) {
    return chosen;
  }
  const fitting = narrations.find(({ translation }) =>
    verses.some(verse => verse.translation === translation),
  );
  return fitting?.id ?? 'device';
};

/**
 * The narration that reads a verse, if any. It must be of the verse's own
 * translation, or the listener would learn other words.
 */
export const narrationFor = (verse, voice, narrations) =>
  narrations.find(
    ({ id, translation, chapters }) =>
      (voice === id || voice === 'mine') &&
      translation === verse.translation &&
      chaptersIn(verse.ref).every(chapter => chapters.has(chapter)),
  );

/** An imported verse may be of a translation that is not installed. */
export const languageOf = (verse, installed, appLanguage) =>
  voiceLanguage(installed[verse.translation]?.language ?? appLanguage);

/** A verse's reading and its pause, so many times over. Skipping a verse passes them all. */
export const withPauses = (reading, ref, { pauseSeconds, repeats }) => {
  const pause = pauseItem(
    pauseSeconds ? pauseSeconds * 1000 : lengthOf(reading),
  );
  return Array.from({ length: repeats }, () => [...reading, pause])
    .flat()
    .map((item, index) => ({
      ...item,
      marks: index === 0 ? [{ ms: 0, ref }] : [],
    }));
};
