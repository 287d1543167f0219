import { bibleParts } from '../bible/bibleParts.js';
import { readUsfm } from '../bible/readUsfm.js';
import { copyRedLetters } from '../bible/redLetters.js';
import { textsOf } from '../sources/textsOf.js';

const readParts = async readSource => {
  const read = async id => readUsfm(textsOf(await readSource(id))).chapters;
  return bibleParts({
    language: 'en',
    chapters: copyRedLetters(
      await read('bible-bsb'),
      await read('redletter-bsb'),
    ),
  });
};

export const recipes = [
  {
    id: 'bsb',
    kind: 'bible',
    title: 'Berean Standard Bible',
    abbreviation: 'BSB',
    language: 'en',
    bundled: true,
    sources: ['bible-bsb', 'redletter-bsb'],
    readParts,
  },
];
