import { joinPassages } from '../../src/rules/plans/passages.js';
import { fromOsis } from '../bible/osis.js';

const MARKER = / ?\[([a-z]{1,2}|\d+)\]/g;

/** Plain paragraphs from text with Markdown, line wrapping and stray line numbers. */
export const plainText = text =>
  text
    .replace(/^[ \t]*(?:>|#+)/gm, '')
    .replace(/[*\\]| (?=[.,;])|(?<= )\d+\]/g, '')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n\n');

/**
 * A unit's `{question?, text, proofs}`. `verses` is a list of OSIS references, or
 * a map of such lists by the markers in the text, such as [a].
 */
export const toUnit = ({ question, text, verses }) => {
  const places = new Map();
  let removed = 0;
  const bare = plainText(text).replace(MARKER, (marker, name, offset) => {
    places.set(name, offset - removed);
    removed += marker.length;
    return '';
  });

  return {
    question:
      question && plainText(question).replace(MARKER, '').replace(/^\. /, ''),
    text: bare,
    proofs: Object.entries(Array.isArray(verses) ? { verses } : (verses ?? {}))
      .filter(([, refs]) => refs?.length > 0)
      .map(([name, refs]) => ({
        at: places.get(name),
        refs: joinPassages(refs.map(fromOsis)),
      }))
      .sort((a, b) => (a.at ?? 0) - (b.at ?? 0)),
  };
};
