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

  /** Reads what a search for words needs, before the first is typed. */
  const readySearch = async id => {
    await (await open(id)).readAhead(PARTS.words, PARTS.documents);
    // The patterns that know every alphabet are compiled on their first use.
    await search(id, 'and “and”');
  };

  return { search, readySearch };
};
