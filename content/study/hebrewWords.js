import { readHebrewShifts } from '../bible/hebrewShifts.js';
import { readHebrew } from '../bible/readHebrew.js';
import { textsOf } from '../sources/textsOf.js';
import { child, entriesIn, textOf } from './xml.js';

// In "HVqrmsc/Sp1cs", "Vqr" is a verb's stem and kind of participle, and "Vqrms"
// adds gender and number. A noun has those too.
const INFLECTION = /(V.[rs]|N.)../;
const VERB_FORM = /V.[rs]?/;

// A number that covers several words has a gloss for each: "1254 a", "1254 b".
const readGlosses = xml => {
  const glosses = {};
  for (const entry of entriesIn(xml)) {
    const { strong, aug } = child(entry, 'xref')?.attribs ?? {};
    glosses[aug ? `${strong} ${aug}` : strong] ||= textOf(child(entry, 'def'));
  }
  return glosses;
};

const readEntries = (xml, glosses) =>
  entriesIn(xml).map(entry => {
    const number = entry.attribs.id.slice(1);
    return {
      strongs: entry.attribs.id,
      lemma: textOf(child(entry, 'w')),
      translit: child(entry, 'w').attribs.xlit,
      gloss: glosses[number] ?? glosses[`${number} a`] ?? '',
      // H3967 ends in a stray brace.
      definition: textOf(child(entry, 'meaning')).replace(/}$/, ''),
      origin: textOf(child(entry, 'source')).replace(/;$/, ''),
      usage: textOf(child(entry, 'usage')),
    };
  });

export const readHebrewWords = async readSource => {
  const lexicon = await readSource('lexicon-strongs-hebrew');
  const glosses = readGlosses(lexicon.get('LexicalIndex.xml'));

  const toWord = (ref, { text, lemma, morph }) => {
    // Prefixes come before a slash, and a plus joins the words of a name.
    const key = lemma.split('/').at(-1).replace('+', '');
    const number = parseInt(key, 10);
    return {
      ref,
      text,
      gloss: glosses[key],
      sense: key,
      inflection: (INFLECTION.exec(morph) ?? VERB_FORM.exec(morph))?.[0],
      form: VERB_FORM.exec(morph)?.[0],
      strongs: number ? `H${number}` : undefined,
    };
  };

  return {
    shifts: await readHebrewShifts(readSource),
    entries: readEntries(lexicon.get('HebrewStrong.xml'), glosses),
    taggedEnglish: textsOf(await readSource('wordtags-bsb')),
    words: readHebrew(await readSource('bible-wlc')).flatMap(
      ({ ref, pieces }) =>
        pieces.filter(({ lemma }) => lemma).map(piece => toWord(ref, piece)),
    ),
  };
};
