import { tidyText } from '../../bible/readCitation.js';

const CHECK_BOX = /^[\W_]*?(?:[[(] ?[xv]? ?[\])]|[ox0](?= \w))/i;
const WORD_OR_NUMBER = /[a-zà-öø-ÿ\d]+/gi;
// "1o" and "2o" before a name are Spanish for first and second.
const ORDINAL = /^[123]o (?:de )?(?:sam|re|cr|co|te|ti|pe|j[un])/i;
const NUMBERED_BOOKS =
  /(^|[^\w ]|[^a-z] )([12])(?:-| ?[&/] ?| and | y | och |, ?2,? ?(?:& |and )?(?=3))([23]) ([a-zà-öø-ÿ]+)(?= ?(?:[,;\t&]|$))/gi;

// Text recognition reads 1 as l or I, and 0 as O.
const repairDigits = (token, position, line) => {
  const isNumber =
    /^[\dlio]+$/i.test(token) &&
    (/\d|^l[lo]?$/i.test(token) ||
      (token === 'I' && /^(?:[-:]\d|$)/.test(line.slice(position + 1)))) &&
    token.toLowerCase() !== 'lo' &&
    !ORDINAL.test(line.slice(position));
  return isNumber ? token.replace(/[li]/gi, '1').replace(/o/gi, '0') : token;
};

const listBooks = (_, before, first, last, name) =>
  before +
  ['1', '2', '3']
    .filter(number => number >= first && number <= last)
    .map(number => `${number} ${name}`)
    .join('; ');

/** A line without its markup and check box, and with misread digits put right. */
export const repairLine = line =>
  tidyText(line.replace(/[*_`]/g, ' '))
    .replace(CHECK_BOX, '')
    .trim()
    .replace(WORD_OR_NUMBER, repairDigits)
    .replace(NUMBERED_BOOKS, listBooks);
