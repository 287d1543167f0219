import { stem } from 'porter2';
import { foldWord, splitWords } from '../../src/rules/search/words.js';
import { WORD_FAMILIES } from './wordFamilies.js';

const STOP_WORDS = {
  en: `a about actually all allow allows also always am an and any anyone anything are as at be because been being but by can cannot
    could d did didn do does doesn doing don done else even ever explain feel for from get had happen
    happened happens has have having he her here him his how i if in into is isn it its just keeps let like ll m
    many may me mean meaning means meant might more much must my need no not of on or our passage please
    point re really s said say says shall she should so some someone something story such t talk tell
    than that the their them then there these they thing things this those time to told understand us use used ve verse
    verses very was we were what when where which who whom whose why will with would you your`,
  es: `a acerca al biblia como con cual cuando de debo del dice donde el en era es esta este esto fue hay la
    las le lo los me mi no o para pasaje por puedo que quien se significa sobre son su sus un una versiculo y`,
  sv: `att av betyder bibeln de den det detta en ett för han har hur här i inte jag kan man med mig min när och
    om på ska som säger till vad var varför vem vers versen vi vilka vilken är`,
};
const STOPS = Object.fromEntries(
  Object.entries(STOP_WORDS).map(([language, words]) => [
    language,
    new Set(words.split(/\s+/)),
  ]),
);

// Words that frame a question and are not its subject.
const FRAMING =
  /\b(?:bible|scriptures?) (?:says?|teach(?:es)?|speaks?|tells?)\b|\b(?:in|according to) (?:the bible|scripture)\b/gi;

const stemOf = word => stem(word.replace(/(?<=\w{3})our(?=s?$)/, 'or'));

// "Believer" would otherwise bring "believe" into the family of saints.
const keyOf = word =>
  /ers?$/.test(word) ? word.replace(/s$/, '') : stemOf(word);
const FAMILIES = new Map(
  WORD_FAMILIES.flatMap(family => family.map(word => [keyOf(word), family])),
);

/** The words of a text that say what it is about. */
export const keywordsOf = (text, language = 'en') =>
  splitWords(text.replace(FRAMING, ''))
    .map(word => foldWord(word, language))
    .filter(word => word && !STOPS[language].has(word) && !/\d/.test(word));

/** One term for all the forms of an English word. */
export const termOf = word => stemOf(FAMILIES.get(keyOf(word))?.[0] ?? word);

export const termsOf = text => keywordsOf(text).map(termOf);

const SHORTEST_PREFIX = 4;

/** A search of a Bible that finds a word with any ending. */
export const withAnyEnding = (word, language) => {
  const root =
    language === 'en'
      ? stemOf(word).replace(/i$/, '')
      : word.slice(0, Math.max(SHORTEST_PREFIX + 1, word.length - 2));
  return root.length >= SHORTEST_PREFIX ? `${root}*` : word;
};

export const familyOf = (word, language) =>
  (language === 'en' && FAMILIES.get(keyOf(word))) || [];
