import { sumBy } from '../lists.js';

// The items of a play queue. docs/listening.md describes their fields.

const MS_PER_CHARACTER = 65;
// Speech engines cut off or refuse a long text.
const LONGEST_UTTERANCE = 400;

// A stop after a lone capital is an initial, and ends no sentence.
const SENTENCE_GAP = /(?<=[.!?]["”’»)]*)(?<!(?:^|\s)\p{Lu}\.)\s+(?!\p{Ll}|\d)/u;
const UTTERANCE = new RegExp(
  `.{1,${LONGEST_UTTERANCE}}(?:$|[,;:] )|.{1,${LONGEST_UTTERANCE}} |.{${LONGEST_UTTERANCE}}`,
  'g',
);

// A modern voice is the nearest that a device has to the biblical languages.
const VOICE_LANGUAGES = { grc: 'el', hbo: 'he' };

export const voiceLanguage = language => VOICE_LANGUAGES[language] ?? language;

export const splitSentences = text => text.trim().split(SENTENCE_GAP);

/**
 * A text for the device's voice. Its length is an estimate, and the share of it
 * that has played is the share of the text that has been spoken.
 */
export const speechItems = (text, language, ref) =>
  (text.replace(/\s+/g, ' ').trim().match(UTTERANCE) ?? []).map(
    (utterance, index) => ({
      kind: 'speech',
      text: utterance.trim(),
      language: voiceLanguage(language),
      durationMs: utterance.length * MS_PER_CHARACTER,
      marks: ref && index === 0 ? [{ ms: 0, ref }] : [],
    }),
  );

export const pauseItem = durationMs => ({
  kind: 'pause',
  durationMs,
  marks: [],
});

/**
 * The stretch of a chapter's recording that holds the verses that `isWanted`.
 * `timings` are `[verse, startMs, endMs]`. With `announced`, a stretch from the
 * first verse keeps the narrator's naming of the chapter.
 */
export const narratedItems = (
  { chapter, timings, uri, file },
  { isWanted, announced },
) => {
  const verses = timings.filter(([verse]) => isWanted(`${chapter}.${verse}`));
  if (verses.length === 0) {
    return [];
  }
  const startMs = announced && verses[0] === timings[0] ? 0 : verses[0][1];
  const marks = verses.map(([verse, ms]) => ({
    ms: ms - startMs,
    ref: `${chapter}.${verse}`,
  }));
  const durationMs = verses.at(-1)[2] - startMs;
  return [{ kind: 'audio', uri, file, startMs, durationMs, marks }];
};

export const lengthOf = items => sumBy(items, item => item.durationMs);

/** Makes items one track, with one scrubber, and gives each of them `labels`. */
export const asTrack = (items, labels) => {
  const totalMs = lengthOf(items);
  let endMs = 0;
  return items.map(item => {
    const offsetMs = endMs;
    endMs += item.durationMs;
    return { ...item, ...labels, offsetMs, totalMs };
  });
};

/** The verse or sentence that has begun by this point of an item, if any has. */
export const markAt = (item, positionMs) =>
  item.marks.findLast(mark => mark.ms <= positionMs)?.ref;

/** Where, in a spoken item's text, the word being said starts and ends. */
export const wordAt = ({ text, durationMs }, positionMs) => {
  const offset = Math.min(
    Math.round((text.length * positionMs) / durationMs),
    text.length - 1,
  );
  const start = text.slice(0, offset).lastIndexOf(' ') + 1;
  return { start, end: `${text} `.indexOf(' ', start) };
};

/** Makes the platform report when these items have been heard to their end. */
export const asLastTrack = items =>
  items.map(item =>
    item === items.at(-1) ? { ...item, finishes: true } : item,
  );
