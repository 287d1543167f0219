import { setImmediate as pause } from 'node:timers/promises';
import { CHAPTERS } from '../../src/rules/bible/references.js';
import { listCreeds, readCreed } from '../../src/rules/creeds/readCreeds.js';
import {
  isNumberedUnit,
  parseUnitRef,
} from '../../src/rules/creeds/unitRefs.js';

// An entry is a piece of the library that points to Scripture:
//   {kind, title?, text?, refs?, source?}
// It is found by its title and text, and quoted only if it has a source. Without
// `refs`, it cites its passages in its text.

const DICTIONARY_PARAGRAPHS = 2;

const readParts = (pack, prefix) =>
  Promise.all(pack.keys.filter(key => key.startsWith(prefix)).map(pack.read));

async function* sections({ id }, library) {
  for (const chapter of CHAPTERS) {
    await pause();
    const found = [];
    for (const { kind, spans } of await library.readChapter(id, chapter)) {
      if (kind === 'heading') {
        found.push({
          title: spans.map(span => span.text).join(''),
          verses: [],
        });
      }
      found.at(-1)?.verses.push(...spans.flatMap(span => span.verse ?? []));
    }
    for (const { title, verses } of found.filter(
      each => each.verses.length > 0,
    )) {
      const ends = new Set([verses[0], verses.at(-1)]);
      const ref = Array.from(ends, verse => `${chapter}.${verse}`).join('-');
      yield { kind: 'section', title, refs: [ref] };
    }
  }
}

async function* readings({ id, title: source }, library) {
  const pack = await library.open(id);
  const reading = (title, text, refs) => ({
    kind: 'reading',
    source,
    title,
    text,
    refs,
  });
  for (const { ref, study } of await readParts(pack, 'verses/')) {
    yield reading(undefined, study, [ref]);
  }
  for (const { word, meaning, note, ref } of await readParts(
    pack,
    'vocabulary/',
  )) {
    yield reading(word, `${word}: ${meaning} ${note}`, [ref]);
  }
  for (const { title, paragraphs, passages } of await readParts(
    pack,
    'attributes/',
  )) {
    yield reading(title, paragraphs.join(' '), passages);
  }
}

async function* creeds(_, library) {
  for (const { id, title } of await listCreeds(library)) {
    const { units } = await readCreed(library, id);
    // A rejected error, quoted alone, would read as the church's teaching.
    for (const unit of units.filter(({ isRejected }) => !isRejected)) {
      yield {
        kind: 'creed',
        source: isNumberedUnit(unit.ref)
          ? `${title} ${parseUnitRef(unit.ref).number}`
          : title,
        title: unit.question ?? unit.title ?? unit.chapter,
        text: [unit.question, unit.text].join(' ').trim(),
        refs: unit.proofs.flatMap(proof => proof.refs),
      };
    }
  }
}

const readArticles = async (id, library) =>
  (await readParts(await library.open(id), 'articles/')).flat();

async function* dictionary({ id, title }, library) {
  for (const { term, paragraphs } of await readArticles(id, library)) {
    const text = paragraphs
      .slice(0, DICTIONARY_PARAGRAPHS)
      .map(each => each.text)
      .join(' ');
    yield {
      kind: 'dictionary',
      source: `${title}, “${term}”`,
      title: term.split(',')[0],
      text,
    };
  }
}

async function* topics({ id, title }, library) {
  for (const { term, paragraphs } of await readArticles(id, library)) {
    const source = `${title}, “${term}”`;
    for (const { text, refs } of paragraphs.filter(
      each => each.refs.length > 0,
    )) {
      yield { kind: 'topic', source, title: term, text, refs };
    }
  }
}

export const ENTRY_READERS = {
  bible: sections,
  readings,
  creeds,
  dictionary,
  topics,
};

const ENTRIES_BETWEEN_PAUSES = 100;

/** The entries of some packs. Other requests are served while they are read. */
export async function* readEntries(packs, library) {
  let count = 0;
  for (const pack of packs) {
    for await (const entry of ENTRY_READERS[pack.kind](pack, library)) {
      yield entry;
      if (++count % ENTRIES_BETWEEN_PAUSES === 0) {
        await pause();
      }
    }
  }
}
