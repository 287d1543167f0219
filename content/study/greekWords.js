import { parse } from 'yaml';
import { NEW_TESTAMENT } from '../../src/constants/canon.js';
import { GREEK_SHIFTS } from '../bible/shifts.js';
import { textsOf } from '../sources/textsOf.js';
import { child, entriesIn, textOf } from './xml.js';

// Headwords that the digital Strong's misspells.
const CORRECTIONS = {
  234: { lemma: 'ἀλίσγημα', translit: 'alísgēma' },
  1335: { lemma: 'διήγησις', translit: 'diḗgēsis' },
  1942: { lemma: 'ἐπικάλυμμα', translit: 'epikálymma' },
  2369: { lemma: 'θυμιατήριον', translit: 'thymiatḗrion' },
  2571: { lemma: 'κάλυμμα', translit: 'kálymma' },
  2707: { lemma: 'καταφρονητής', translit: 'kataphronētḗs' },
  3338: { lemma: 'μεταμέλομαι', translit: 'metamélomai' },
  3539: { lemma: 'νοέω', translit: 'noéō' },
  4067: { lemma: 'περίψημα', translit: 'perípsēma' },
  4767: { lemma: 'στυγητός', translit: 'stygētós' },
  5381: { lemma: 'φιλοξενία', translit: 'philoxenía' },
};

// Dodson's plain English comes first; Strong adds the origin and the King James usage.
const readEntries = (strong, dodson) => {
  const meanings = new Map(
    entriesIn(dodson).map(({ attribs, children }) => [
      Number(attribs.n.split('|')[1]),
      children.filter(({ name }) => name === 'def').map(textOf),
    ]),
  );
  return entriesIn(strong)
    .filter(entry => child(entry, 'greek'))
    .map(entry => {
      const number = Number(entry.attribs.strongs);
      const { unicode, translit } = child(entry, 'greek').attribs;
      const [gloss = '', definition] = meanings.get(number) ?? [];
      return {
        strongs: `G${number}`,
        lemma: unicode,
        translit,
        gloss,
        definition: definition ?? textOf(child(entry, 'strongs_def')),
        origin: textOf(child(entry, 'strongs_derivation')).replace(/;$/, ''),
        usage: textOf(child(entry, 'kjv_def')).replace(/^[:\s-]+/, ''),
        ...CORRECTIONS[number],
      };
    });
};

export const readGreekWords = async readSource => {
  const read = async id => textsOf(await readSource(id)).join('\n');
  const lexemes = parse(await read('lexicon-morphgnt'), { uniqueKeys: false });
  const lines = (await read('wordtags-sblgnt')).matchAll(
    /^(\d\d)(\d\d)(\d\d) \S+ \S+ \S+ (\S+) \S+ (\S+)/gm,
  );

  return {
    shifts: GREEK_SHIFTS,
    entries: readEntries(
      await read('lexicon-strongs-greek'),
      await read('lexicon-dodson'),
    ),
    words: Array.from(lines, ([, book, chapter, verse, text, lemma]) => {
      const { gloss, strongs } = lexemes[lemma] ?? {};
      return {
        ref: `${NEW_TESTAMENT[book - 1]}.${Number(chapter)}.${Number(verse)}`,
        text,
        lemma,
        gloss: [gloss].flat().join(', '),
        strongs: strongs && `G${[strongs].flat()[0]}`,
      };
    }),
  };
};
