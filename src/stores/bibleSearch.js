import { createStore } from 'zustand/vanilla';
import { FIRST_PAGE, findVerses } from '../rules/search/findVerses.js';

const TYPING_PAUSE_MS = 250;

/**
 * One search of a Bible, as it is typed. The state, `{text, found, error}`, changes
 * only when a read has ended, so that a key draws the screen once.
 */
export const createBibleSearch = library => {
  const store = createStore(() => ({ text: '' }));
  let query = { text: '' };
  let reading = null;

  const show = async (finding, foundBefore) => {
    const { text } = query;
    reading = finding;
    const result = await finding.then(
      found => ({ text, found }),
      error => ({ text, found: foundBefore, error }),
    );
    if (reading === finding) {
      reading = null;
      store.setState(result, true);
    }
    return result.found;
  };

  return {
    ...store,

    /** Changes the `text`, `scope` or `pack`, and resolves what that finds. */
    ask: change => {
      query = { ...query, ...change };
      return show(findVerses(library, query));
    },

    readMore: async () => {
      const shown = store.getState();
      const { found, error } = shown;
      if (!found || error || found.verses.length === found.count) {
        return;
      }
      // The second page would hold up the next key.
      if (found.verses.length === FIRST_PAGE) {
        await new Promise(resolve => setTimeout(resolve, TYPING_PAUSE_MS));
      }
      if (!reading && store.getState() === shown) {
        await show(found.withMore(), found);
      }
    },
  };
};
