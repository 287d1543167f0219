// `random` is a function like Math.random.

const WRONG_CHOICES = 3;
const WORDS_TO_A_BLANK = 4;

/** The items, highest `score` first. */
export const rankBy = (items, score) =>
  items
    .map(item => ({ item, points: score(item) }))
    .sort((a, b) => b.points - a.points)
    .map(({ item }) => item);

export const shuffle = (items, random) => rankBy(items, () => random());

const isCapital = ({ word }) => word[0] !== word[0].toLowerCase();

/** The words of some texts, each with the words that it was seen to follow. */
export const gatherVocabulary = words => {
  const entries = new Map();
  words.forEach((word, index) => {
    const known = entries.get(word.letters);
    const follows = known?.follows ?? new Set();
    follows.add(words[index - 1]?.letters);
    // A capital that only opens a sentence is not the word's own.
    if (!known || isCapital(known)) {
      entries.set(word.letters, { ...word, follows });
    }
  });
  return [...entries.values()];
};

// A word that can follow the same word, or has the same ending, is usually the
// same part of speech, and so cannot be ruled out by grammar alone.
const likeness = (other, word, previous) =>
  3 * other.follows.has(previous?.letters) +
  4 * (isCapital(other) === isCapital(word)) +
  [1, 2, 3].filter(size => other.letters.endsWith(word.letters.slice(-size)))
    .length -
  Math.abs(other.letters.length - word.letters.length) / 2;

const inCaseOf = (word, text) => {
  if (!isCapital(word)) {
    return text;
  }
  return word.word.length > 1 && word.word === word.word.toUpperCase()
    ? text.toUpperCase()
    : text[0].toUpperCase() + text.slice(1);
};

/** Up to three words that could pass for the one at `position`, the likeliest first. */
export const lookAlikes = (words, position, vocabulary, random) => {
  const word = words[position];
  return rankBy(
    vocabulary.filter(other => other.letters !== word.letters),
    other => likeness(other, word, words[position - 1]) + random() * 2,
  )
    .slice(0, WRONG_CHOICES)
    .map(other => inCaseOf(word, other.word));
};

export const choicesFor = (words, position, vocabulary, random) =>
  shuffle(
    [words[position].word, ...lookAlikes(words, position, vocabulary, random)],
    random,
  );

/** One position in every four words, leaning to long words and often-missed ones. */
export const pickBlanks = (words, misses, random) => {
  const positions = [...words.keys()];
  return positions
    .filter(position => position % WORDS_TO_A_BLANK === 0)
    .map(
      start =>
        rankBy(
          positions.slice(start, start + WORDS_TO_A_BLANK),
          position =>
            Math.min(words[position].letters.length, 6) +
            Math.min(misses?.[position] ?? 0, 3) +
            random() * 4,
        )[0],
    );
};

/** For each of several passes, the positions hidden by then. The last hides all. */
export const fadeOut = (words, passes, random) => {
  const order = shuffle([...words.keys()], random);
  return Array.from({ length: passes }, (_, pass) =>
    order
      .slice(0, Math.ceil((words.length * (pass + 1)) / passes))
      .sort((a, b) => a - b),
  );
};
