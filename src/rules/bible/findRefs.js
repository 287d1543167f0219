import { LETTER, matchAt, sticky } from '../matchAt.js';
import { readCitation, styleOf, tidyText } from './readCitation.js';

const TOKEN = sticky`${LETTER}+|\d+|[^]`;

/**
 * The references that a person typed, in English, Spanish or Swedish, in order.
 * A translation's `verseCounts` also lets through those that it alone has.
 */
export const findRefs = (typed, language = 'en', verseCounts) => {
  const text = tidyText(typed.replace(/[\r\n]+/g, '|'));
  const style = styleOf(text, language, verseCounts);
  const refs = [];
  for (let position = 0; position < text.length;) {
    const citation = readCitation(text, position, style);
    citation?.refs.forEach(ref => ref && refs.push(ref));
    position = (citation ?? matchAt(TOKEN, text, position)).end;
  }
  return refs;
};
