import { LIMITS } from '../../constants/limits.js';

const SEPARATOR =
  /\s(?:--?|[–−])(?:\s|$)|—|:\s|\t|[-–]\s(?!(?:and|or|och|eller)\s)/;
const BRACKETS = /^([^(]+)\(((?:[^()]|\([^()]*\))*)\)\.?$/;
const LONGEST_BRACKETED = 2000;
// A diary or a copied chat puts the date, and perhaps the time, in front.
const STAMP =
  /^\[?((?:\d{1,4}(?:[-/.]\d{1,4}){1,2}|(?:jan|feb|mar|apr|may|jun|jul|aug|sept?|oct|nov|dec)\.? \d\d?)(?:,? \d\d?[:.]\d\d(?::\d\d)?(?:\s?[ap]m)?)?)(?:\] |: | [-–] )(?=\S)/i;
const AND = / (?:and|&|y|och) /;
const NAME_WORD = /^(\p{Lu}[\p{L}.'’-]*|de|del|la|van|von|der|af)$/u;
const SUFFIX = /^(Jr|Sr|II|III)\.?$/;
const MOST_NAME_WORDS = 5;

const splitUndated = text => {
  const separator = SEPARATOR.exec(text);
  const [, before, inside] =
    (text.length < LONGEST_BRACKETED && BRACKETS.exec(text)) || [];
  if (before?.endsWith(' ') && !(separator?.index < before.length)) {
    return { title: before.trim(), notes: inside.trim() };
  }
  return separator
    ? {
        title: text.slice(0, separator.index).trim(),
        notes: text.slice(separator.index + separator[0].length).trim(),
      }
    : { title: text, notes: '' };
};

/** Parts a line at a dash, a colon or closing brackets: `{title, notes}`. */
export const splitNotes = text => {
  const [lead = '', stamp] = STAMP.exec(text) ?? [];
  const { title, notes } = splitUndated(text.slice(lead.length));
  return { title, notes: stamp ? `${notes} (${stamp})`.trim() : notes };
};

export const looksLikeName = text =>
  text.length <= LIMITS.titleCharacters &&
  text.split(AND).every(name => {
    const words = name.split(' ');
    return (
      words.length <= MOST_NAME_WORDS &&
      words.every(word => NAME_WORD.test(word))
    );
  });

const isFullName = name => name.includes(' ');

/**
 * The people in a run of names, as a bulletin prints them; else the text alone.
 * Two first names that share a surname, before or after them, are one household.
 */
export const splitNames = text => {
  const parts = text
    .replace(/\s+/g, ' ')
    .replace(/\.$/, '')
    .split(/[,;] ?(?:(?:and|&|y|och) )?/)
    .map(part => part.trim())
    .filter(Boolean);
  if (
    parts.length < 2 ||
    !parts.every(part => looksLikeName(part) && !SUFFIX.test(part))
  ) {
    return [text];
  }
  const last = parts.at(-1).split(AND);
  const areApart = last.every(isFullName) || !last.some(isFullName);
  const names = areApart ? [...parts.slice(0, -1), ...last] : parts;
  return parts.length > 2 || names.every(isFullName) ? names : [text];
};
