// A search index is six raw parts of a pack, each read by ranges. Documents
// (verses, comments, entries) are numbered in order, and so is every word in them.
export const PARTS = {
  // JSON {language, size, groups, groupStarts, firstWords, pageStarts}. Opening reads this alone.
  directory: 'search/directory',
  // The sorted vocabulary, in JSON pages {words, documents, places}. The last two
  // are byte offsets into the next two parts, with one more for the page's end.
  words: 'search/words',
  // For each word, its documents: a sorted list, or a bitmap where that is no larger.
  documents: 'search/documents',
  // For each word, the gaps between its places in the whole text, as varints.
  places: 'search/places',
  // The place of each document's first word, as 32-bit numbers.
  starts: 'search/starts',
  // JSON {stems, numbers, starts}: the documents' keys, in runs that count upwards.
  keys: 'search/keys',
};

export const listTypeFor = size =>
  size <= 0x10000 ? Uint16Array : Uint32Array;

export const encodePlaces = places => {
  const bytes = [];
  let previous = 0;
  for (const place of places) {
    let gap = place - previous;
    for (; gap > 127; gap >>>= 7) {
      bytes.push((gap & 127) | 128);
    }
    bytes.push(gap);
    previous = place;
  }
  return new Uint8Array(bytes);
};

/** Writes the places into `places` from `count` on, and gives the new count. */
export const decodePlaces = (bytes, places, count) => {
  const { length } = bytes;
  let place = 0;
  let shift = 0;
  for (let at = 0; at < length; at++) {
    const byte = bytes[at];
    if (byte < 128) {
      places[count++] = place += byte << shift;
      shift = 0;
    } else {
      place += (byte & 127) << shift;
      shift += 7;
    }
  }
  return count;
};
