// `random` is a function like Math.random.

const WRONG_CHOICES = 3;
const WORDS_TO_A_BLANK = 4;

/** The items, highest `score` first. */
const rankBy = (items, score) =>
  items
    .map(item => ({ item, points: score(item) }))
    .sort((a, b) => b.points - a.points)
    .map(({ item }) => item);

export const shuffle = (items, random) => rankBy(items, () => random());

const isCapital = ({ word }) => word[0] !== word[0].toLowerCase();

const opensSentence = (words, position) =>
  position === 0 ||
  /[.?!:“‘]/.test(words[position - 1].tail + words[position].lead);

/** A capital that only opens a sentence does not make a name. */
const roleAt = (words, position) => {
  if (!isCapital(words[position])) {
    return 'plain';
  }
  return opensSentence(words, position) ? 'opener' : 'name';
};

/** The different words of a text, each with its roles and the words seen on either side. */
export const gatherVocabulary = words => {
  const entries = new Map();
  words.forEach(({ word, letters }, position) => {
    const entry = entries.get(letters) ?? {
      word,
      letters,
      roles: new Set(),
      follows: new Set(),
      precedes: new Set(),
    };
    entry.word = isCapital(entry) ? word : entry.word;
    entry.roles.add(roleAt(words, position));
    entry.follows.add(words[position - 1]?.letters);
    entry.precedes.add(words[position + 1]?.letters);
    entries.set(letters, entry);
  });
  return [...entries.values()];
};

// A word with the same neighbours or the same ending is usually the same part of
// speech, and so cannot be ruled out by grammar alone.
const likeness = (other, words, position) => {
  const { letters } = words[position];
  return (
    4 * other.roles.has(roleAt(words, position)) +
    3 * other.follows.has(words[position - 1]?.letters) +
    2 * other.precedes.has(words[position + 1]?.letters) +
    [1, 2, 3].filter(size => other.letters.endsWith(letters.slice(-size)))
      .length -
    Math.abs(other.letters.length - letters.length) / 2
  );
};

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
    other => likeness(other, words, position) + random() * 2,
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
