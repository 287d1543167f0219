import { groupBy } from '../../src/rules/lists.js';

const WORDS = /[\p{L}\d]+(?:[’,-][\p{L}\d]+)*/gu;
const LEADING_GRAMMAR =
  /^((and|but|or|like|the|an?|o|of|to|in|for|with|my|your|his|her|its|our|their|i|you|he|she|it|we|they|who|is|are|will|shall|may|ha(s|ve|d)) )+/i;

// The tagged Bible has no psalm titles, where these words have a meaning of their own.
const IN_PSALMS = { H4210: 'psalm', H4609: 'ascents', H5329: 'choirmaster' };
const STEM_LETTERS = 4;

const largestGroups = (items, keyOf) =>
  Object.values(groupBy(items, keyOf)).sort((a, b) => b.length - a.length);

/** For each verse and Strong's number, its phrases. One left untranslated is undefined. */
const readPhrases = texts => {
  const inVerse = {};
  for (const line of texts.flatMap(text => text.trim().split('\n'))) {
    const { b, c, v, w: phrases } = JSON.parse(line);
    const verse = (inVerse[`${b}.${c}.${v}`] = {});
    for (const [phrase, strongs] of phrases) {
      if (strongs?.startsWith('H')) {
        // Dashes, dots and "vvv" stand for a word that is not translated by itself.
        const words = phrase.replace('vvv', '').match(WORDS)?.join(' ');
        (verse[strongs] ??= new Set()).add(words);
      }
    }
  }
  return ({ ref, strongs }) => [...(inVerse[ref]?.[strongs] ?? [])];
};

/**
 * The commonest rendering, with the second if it comes close. A phrase used once
 * may be a paraphrase, and a word that is seldom translated has no usual English.
 */
const usualAmong = all => {
  const phrases = all
    .filter(Boolean)
    .map(phrase => phrase.replace(LEADING_GRAMMAR, ''));
  const groups = largestGroups(phrases, phrase =>
    phrase.toLowerCase().slice(0, STEM_LETTERS),
  );
  const usual = groups
    .slice(0, 2)
    .filter(({ length }) => length > 1 && length >= groups[0].length / 2)
    .map(
      alike =>
        largestGroups(
          alike.sort((a, b) => a.length - b.length),
          String,
        )[0][0],
    );
  return usual.length > 0 && phrases.length > all.length / 3
    ? usual.join(', ')
    : undefined;
};

/**
 * How the tagged Bible in `texts` puts the Hebrew `words` into English. A lexicon's
 * gloss is only a first sense, such as "completeness" for shalom.
 */
export const readRenderings = (texts, words) => {
  const phrasesOf = readPhrases(texts);

  const usualBy = keyOf => {
    const usual = new Map(
      Object.entries(groupBy(words, keyOf)).map(([key, alike]) => [
        key,
        usualAmong(alike.flatMap(phrasesOf)),
      ]),
    );
    return word => usual.get(keyOf(word));
  };
  // One number can cover "shine" and "praise", and one verb "graze" and "shepherd".
  const ofInflection = usualBy(
    ({ sense, inflection }) => `${sense}/${inflection}`,
  );
  const ofForm = usualBy(({ sense, form }) => `${sense}/${form}`);
  const ofSense = usualBy(({ sense }) => sense);

  return {
    ofEntry: usualBy(({ strongs }) => strongs),
    /** As in its own verse, or else as the words most like it usually are. */
    ofWord: word => {
      const here = phrasesOf(word);
      const inPsalms = word.ref.startsWith('PSA')
        ? IN_PSALMS[word.strongs]
        : null;
      return here.length > 0 && here.length <= 2 && here.every(Boolean)
        ? here.join(' / ')
        : (inPsalms ?? ofInflection(word) ?? ofForm(word) ?? ofSense(word));
    },
  };
};
