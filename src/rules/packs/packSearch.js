import { PARTS } from '../search/indexFormat.js';

/** Searches installed packs. One index is open at a time, which bounds the memory held. */
export const createPackSearch = ({ open }) => {
  let latest = null;

  /** As `search` in rules/search/searchIndex.js. A Bible's keys are in its own numbering. */
  const search = async (id, text, options) => {
    const pack = await open(id);
    if (latest?.pack !== pack) {
      const { openIndex } = await import('../search/searchIndex.js');
      latest = { pack, index: await openIndex(pack) };
    }
    return latest.index.search(text, options);
  };

  /** Holds a Bible's text and word lists until `signal` aborts, so that a key waits for no read. */
  const readySearch = async (id, signal) => {
    const pack = await open(id);
    await pack.readAhead(pack.keys[0], PARTS.documents, signal);
    // The patterns that know every alphabet are compiled on first use, for plain and for wide text.
    await Promise.all(['a and', '“a” “and”'].map(text => search(id, text)));
  };

  return { search, readySearch };
};
