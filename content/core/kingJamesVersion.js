import { BOOKS } from '../../src/constants/canon.js';
import { bibleParts } from '../bible/bibleParts.js';
import { readPackageJson } from './readPackageJson.js';

// The source brackets the words that the translators supplied and marks a new
// paragraph with "#".
const toSpans = (source, verse) =>
  source
    .replace(/^# /, '')
    .replaceAll("'", '’')
    .split(/[[\]]/)
    .map((text, index) => ({
      verse,
      text,
      supplied: index % 2 === 1 || undefined,
    }))
    .filter(span => span.text);

const readChapters = () => {
  const texts = readPackageJson('kjv/json/verses-1769.json');
  const chapters = new Map();
  const books = BOOKS.values();
  let book;
  let blocks;

  for (const [type, value] of readPackageJson('kjv/json/layout-1769.json')) {
    if (type === 'BOOK') {
      book = books.next().value;
      blocks = null;
    } else if (type === 'CHAPTER') {
      blocks = [];
      chapters.set(`${book}.${value}`, blocks);
    } else if (type === 'VERSE') {
      const verse = Number(value.split(':')[1]);
      blocks.push({ kind: 'paragraph', spans: toSpans(texts[value], verse) });
    } else if (type === 'TXT' && book === 'PSA' && blocks) {
      // Other loose text is a printer's addition: book titles and subscriptions.
      const isStanzaName = /^[A-Z]+\.$/.test(value);
      if (isStanzaName) {
        blocks.push({ kind: 'heading', spans: toSpans(value.slice(0, -1)) });
      } else if (blocks.length === 0) {
        blocks.push({ kind: 'title', spans: toSpans(value) });
      }
    }
  }
  return chapters;
};

export const kingJamesVersion = {
  id: 'kjv',
  kind: 'bible',
  title: 'King James Version',
  abbreviation: 'KJV',
  language: 'en',
  licence: 'Public domain',
  attribution: 'The 1769 text of the King James Version.',
  bundled: true,
  readParts: () =>
    bibleParts({ language: 'en', chapters: [...readChapters()] }),
};
