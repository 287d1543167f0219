import { diffArrays } from 'diff/lib/diff/array.js';
import { createEar } from './spokenWords.js';
import { gradeOf, splitWords } from './words.js';

// "One hundred and forty and four thousand" is one word when written in digits.
const LONGEST_RUN = 10;

/** The sounds of the runs of one, two, three… words that start at `start`. */
const runsFrom = (sounds, start, join) => {
  const runs = [];
  for (const sound of sounds.slice(start, start + LONGEST_RUN)) {
    runs.push(join(runs.at(-1) ?? '', sound));
  }
  return runs;
};

/** Divides what was heard into words as the verse does: "for ever", "seventy-seven". */
const divideLike = (verse, heard, join) => {
  const divisions = new Map();
  verse.forEach((_, start) =>
    runsFrom(verse, start, join).forEach((run, extra) =>
      divisions.set(run, [start, start + extra + 1]),
    ),
  );
  const divided = [];
  for (let start = 0; start < heard.length;) {
    const runs = runsFrom(heard, start, join);
    while (runs.length > 1 && !divisions.has(runs.at(-1))) {
      runs.pop();
    }
    // A word that the verse lacks can match nothing, so it is left out.
    divided.push(...verse.slice(...(divisions.get(runs.at(-1)) ?? [0, 0])));
    start += runs.length;
  }
  return divided;
};

/** Aligns a transcript with the verse, so that one dropped word costs one word. */
export const gradeSpeech = (words, transcript, language) => {
  const { soundOf, join } = createEar(language);
  const [verse, heard] = [words, splitWords(transcript)].map(list =>
    list.map(({ word }) => soundOf(word)),
  );
  const wasMissed = diffArrays(verse, divideLike(verse, heard, join))
    .filter(({ added }) => !added)
    .flatMap(({ value, removed }) => value.map(() => removed));
  return gradeOf(
    [...words.keys()].filter(position => wasMissed[position]),
    words.length,
  );
};
