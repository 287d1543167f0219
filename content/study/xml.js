import { DomUtils, parseDocument } from 'htmlparser2';

/** The `<entry>` elements of a lexicon. */
export const entriesIn = xml =>
  DomUtils.getElementsByTagName(
    'entry',
    parseDocument(String(xml), { xmlMode: true }),
  );

export const child = (element, wanted) =>
  element.children.find(({ name }) => name === wanted);

// Some elements say their piece in an attribute: a Greek word, a Strong's number.
const spell = ({ name, attribs, children = [], data }) => {
  if (name === 'strongsref') {
    return attribs.language[0] + Number(attribs.strongs);
  }
  return data ?? attribs.unicode ?? attribs.src ?? children.map(spell).join('');
};

export const textOf = element =>
  element ? spell(element).replace(/\s+/g, ' ').trim() : '';
