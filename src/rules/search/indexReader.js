import { utf8toString } from '@exodus/bytes/utf8.js';
import { sumBy } from '../lists.js';
import { PARTS, decodePlaces, listTypeFor } from './indexFormat.js';
import {
  addToBitmap,
  bitmapBytes,
  emptyBitmap,
  lowerBound,
} from './numberSets.js';

// The cache shares this with what the pack has read ahead, but keeps some for itself.
const MOST_BYTES = 4000000;
const LEAST_CACHE_BYTES = 500000;
// Roughly what an entry weighs besides its bytes, and what JSON grows by when parsed.
const ENTRY_BYTES = 512;
const JSON_GROWTH = 3;
const COMMON_FROM = 10000;
const AFTER_EVERY_LETTER = '\uffff';

// Copied, because the bytes need not start where a wider number may.
const viewAs = (Type, bytes) => new Type(new Uint8Array(bytes).buffer);

/** Reads the pieces of a pack's index as queries ask for them, and keeps the latest. */
export const openIndexReader = async pack => {
  const cache = new Map();
  let heldBytes = 0;

  const cached = (name, load) => {
    if (!cache.has(name)) {
      if (
        heldBytes > LEAST_CACHE_BYTES &&
        heldBytes + pack.bytesAhead() > MOST_BYTES
      ) {
        cache.clear();
        heldBytes = 0;
      }
      heldBytes += ENTRY_BYTES;
      const loading = load();
      loading.catch(() => cache.delete(name));
      cache.set(name, loading);
    }
    return cache.get(name);
  };

  const hold = numbers => {
    heldBytes += numbers.byteLength;
    return numbers;
  };

  const readJson = async (...range) => {
    const bytes = await pack.readBytes(...range);
    heldBytes += bytes.length * JSON_GROWTH;
    return JSON.parse(utf8toString(bytes));
  };

  const directory = await readJson(PARTS.directory);
  const { size, firstWords, pageStarts } = directory;
  const List = listTypeFor(size);

  const readPage = page =>
    cached(page, () =>
      readJson(
        PARTS.words,
        pageStarts[page],
        pageStarts[page + 1] - pageStarts[page],
      ),
    );

  // The bytes in a part of each word that fits. They lie side by side, so one read does.
  const readTerm = async (part, { word, isPrefix }) => {
    const end = word + (isPrefix ? AFTER_EVERY_LETTER : ' ');
    const offsets = [];
    let number = Math.max(lowerBound(firstWords, `${word} `) - 1, 0);
    for (; firstWords[number] < end; number++) {
      const page = await readPage(number);
      const from = lowerBound(page.words, word);
      offsets.pop();
      offsets.push(...page[part].slice(from, lowerBound(page.words, end) + 1));
    }
    if (offsets.length < 2) {
      return [];
    }
    const [start] = offsets;
    const bytes = await pack.readBytes(
      PARTS[part],
      start,
      offsets.at(-1) - start,
    );
    return offsets
      .slice(1)
      .map((to, at) => bytes.subarray(offsets[at] - start, to - start));
  };

  const toSet = bytes =>
    bytes.length === bitmapBytes(size)
      ? { bitmap: viewAs(Int32Array, bytes) }
      : { list: viewAs(List, bytes) };

  const loadDocuments = async term => {
    const words = await readTerm('documents', term);
    if (words.length > 1) {
      const bitmap = words.map(toSet).reduce(addToBitmap, emptyBitmap(size));
      return { bitmap: hold(bitmap) };
    }
    return words.length === 1 ? toSet(hold(words[0])) : { list: new List() };
  };

  const loadPlaces = async term => {
    const words = await readTerm('places', term);
    const room = new Uint32Array(sumBy(words, bytes => bytes.length));
    const count = words.reduce((at, bytes) => decodePlaces(bytes, room, at), 0);
    const list = hold(room.slice(0, count));
    const last = (words.length > 1 ? list.sort() : list).at(-1);
    // A very common word is quicker to look for in a bitmap.
    return count > COMMON_FROM
      ? { list, bitmap: hold(addToBitmap(emptyBitmap(last + 1), { list })) }
      : { list };
  };

  const byTerm = (part, load) => term =>
    cached(`${part} ${term.word} ${term.isPrefix}`, () => load(term));

  return {
    directory,
    documentsOf: byTerm('documents', loadDocuments),
    placesOf: byTerm('places', loadPlaces),
    readStarts: () =>
      cached('starts', async () =>
        hold(viewAs(Uint32Array, await pack.readBytes(PARTS.starts))),
      ),
    readKeys: () => cached('keys', () => readJson(PARTS.keys)),
  };
};
