import { commentaryParts } from '../study/commentaryParts.js';
import { readComplete, readConcise } from '../study/henry.js';
import { readJfb } from '../study/jfb.js';
import { readTreasury } from '../study/treasury.js';

const COMMENTARIES = [
  {
    id: 'treasury',
    title: 'The Treasury of David',
    abbreviation: 'Spurgeon',
    books: ['PSA'],
    source: 'commentary-treasury-of-david',
    read: readTreasury,
  },
  {
    id: 'henry-concise',
    title: 'Matthew Henry’s Concise Commentary',
    abbreviation: 'Henry (concise)',
    source: 'commentary-henry-concise',
    read: readConcise,
  },
  {
    id: 'henry',
    title: 'Matthew Henry’s Complete Commentary',
    abbreviation: 'Henry',
    source: 'commentary-henry-complete',
    read: readComplete,
  },
  {
    id: 'jfb',
    title: 'Jamieson-Fausset-Brown Commentary',
    abbreviation: 'JFB',
    source: 'commentary-jfb',
    read: readJfb,
  },
];

export const recipes = COMMENTARIES.map(({ source, read, ...commentary }) => ({
  ...commentary,
  kind: 'commentary',
  language: 'en',
  sources: [source],
  readParts: async readSource =>
    commentaryParts(read(await readSource(source))),
}));
