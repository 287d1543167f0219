const WORDS = /[\p{L}\d]+(?:[’,-][\p{L}\d]+)*/gu;
const LEADING_GRAMMAR =
  /^((and|but|the|an?|of|to|my|your|his|her|our|their|i|you|he|we|they|who|will|shall) )+/i;

const commonest = phrases => {
  const counts = new Map();
  phrases.forEach(phrase => counts.set(phrase, (counts.get(phrase) ?? 0) + 1));
  return [...counts].sort((a, b) => b[1] - a[1])[0][0];
};

/**
 * Gives `renderingOf(verseRef, word)`: how the Berean Bible words it there, or else
 * usually. A lexicon's gloss is only a first sense, such as "completeness" for shalom.
 */
export const readRenderings = texts => {
  const inVerse = {};
  const anywhere = {};
  for (const line of texts.flatMap(text => text.trim().split('\n'))) {
    const { b, c, v, w: phrases } = JSON.parse(line);
    const verse = (inVerse[`${b}.${c}.${v}`] = {});
    for (const [phrase, strongs] of phrases) {
      if (strongs?.startsWith('H')) {
        // Dashes, dots and "vvv" stand for a word that is not translated by itself.
        const words = phrase.replace('vvv', '').match(WORDS)?.join(' ');
        (verse[strongs] ??= []).push(words);
        (anywhere[strongs] ??= []).push(words?.replace(LEADING_GRAMMAR, ''));
      }
    }
  }

  const usual = new Map(
    Object.entries(anywhere).map(([strongs, all]) => [strongs, commonest(all)]),
  );
  return (ref, { strongs, sharesNumber }) => {
    const here = [...new Set(inVerse[ref]?.[strongs])];
    if (here.length > 0 && here.length <= 2 && here.every(Boolean)) {
      return here.join(' / ');
    }
    return sharesNumber ? undefined : usual.get(strongs);
  };
};
