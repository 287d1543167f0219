import { utf8fromString } from '@exodus/bytes/utf8.js';
import { PARTS, encodePlaces, listTypeFor } from './indexFormat.js';
import { addToBitmap, bitmapBytes, emptyBitmap } from './numberSets.js';
import { foldWord, splitWords } from './words.js';

const WORDS_PER_PAGE = 128;
const COMPOUND = /\b[A-Z][a-z]+(?:-[A-Za-z]+)+|\b\d{1,3}(?:,\d{3})+/g;
const NUMBERED_KEY = /^(.*\D)([1-9]\d{0,8})$/;

const toJson = value => utf8fromString(JSON.stringify(value));

/** Collects a part's bytes. `add` gives the offset at which its bytes end. */
const createWriter = () => {
  const chunks = [];
  let length = 0;
  return {
    length: () => length,
    add: ({ buffer, byteOffset, byteLength }) => {
      chunks.push([new Uint8Array(buffer, byteOffset, byteLength), length]);
      return (length += byteLength);
    },
    finish: () => {
      const bytes = new Uint8Array(length);
      chunks.forEach(([chunk, offset]) => bytes.set(chunk, offset));
      return bytes;
    },
  };
};

const gatherWords = (documents, language) => {
  const byWord = new Map();
  const bySpelling = new Map();
  const addSpelling = spelling => {
    const word = foldWord(spelling, language);
    const entry = byWord.get(word) ?? { list: [], places: [] };
    byWord.set(word, entry);
    bySpelling.set(spelling, entry);
    return entry;
  };

  let place = 0;
  const starts = Uint32Array.from(documents, ({ text }, number) => {
    // The skipped place keeps a phrase from running on from the document before.
    const start = ++place;
    for (const spelling of splitWords(text)) {
      const { list, places } =
        bySpelling.get(spelling) ?? addSpelling(spelling);
      if (list.at(-1) !== number) {
        list.push(number);
      }
      places.push(place++);
    }
    return start;
  });
  return { byWord, starts };
};

// People type "Beth-lehem" and "144,000" as one word. Each is listed as its parts.
const gatherCompounds = (documents, language) => {
  const compounds = new Map();
  for (const { text } of documents) {
    for (const compound of text.match(COMPOUND) ?? []) {
      const parts = splitWords(compound).map(part => foldWord(part, language));
      compounds.set(parts.join(''), parts);
    }
  }
  return [...compounds.values()];
};

const gatherKeys = documents => {
  const runs = { stems: [], numbers: [], starts: [] };
  let expected = null;
  documents.forEach(({ key }, start) => {
    const [, stem = key, digits = 0] = NUMBERED_KEY.exec(key) ?? [];
    if (key !== expected) {
      runs.stems.push(stem);
      runs.numbers.push(Number(digits));
      runs.starts.push(start);
    }
    expected = digits ? stem + (Number(digits) + 1) : null;
  });
  return runs;
};

const gatherGroups = documents => {
  const groups = [];
  const groupStarts = [];
  documents.forEach(({ group = '' }, number) => {
    if (group !== groups.at(-1)) {
      groups.push(group);
      groupStarts.push(number);
    }
  });
  return { groups, groupStarts: [...groupStarts, documents.length] };
};

/**
 * The pack parts, `[key, bytes]`, that index `documents`: `[{key, text, group?}]`
 * in reading order. A group, such as a book, is a stretch of neighbouring documents.
 */
export const buildIndex = (documents, language) => {
  const size = documents.length;
  const List = listTypeFor(size);
  const { byWord, starts } = gatherWords(documents, language);
  const vocabulary = [...byWord.keys()].sort();
  const [pages, sets, places] = [
    createWriter(),
    createWriter(),
    createWriter(),
  ];
  const firstWords = [];
  const pageStarts = [0];

  for (let first = 0; first < vocabulary.length; first += WORDS_PER_PAGE) {
    const page = {
      words: vocabulary.slice(first, first + WORDS_PER_PAGE),
      documents: [sets.length()],
      places: [places.length()],
    };
    for (const word of page.words) {
      const entry = byWord.get(word);
      const list = new List(entry.list);
      const isSparse = list.byteLength < bitmapBytes(size);
      page.documents.push(
        sets.add(isSparse ? list : addToBitmap(emptyBitmap(size), { list })),
      );
      page.places.push(places.add(encodePlaces(entry.places)));
    }
    firstWords.push(page.words[0]);
    pageStarts.push(pages.add(toJson(page)));
  }

  const directory = {
    language,
    size,
    firstWords,
    pageStarts,
    compounds: gatherCompounds(documents, language),
  };
  return [
    [PARTS.directory, toJson({ ...directory, ...gatherGroups(documents) })],
    [PARTS.words, pages.finish()],
    [PARTS.documents, sets.finish()],
    [PARTS.places, places.finish()],
    [PARTS.starts, new Uint8Array(starts.buffer)],
    [PARTS.keys, toJson(gatherKeys(documents))],
  ];
};
