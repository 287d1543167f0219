import { passageToOpen } from './passageToOpen.js';
import { booksIn } from './scopes.js';

// The first page only has to fill the screen, and each verse may cost a chapter's read.
export const FIRST_PAGE = 8;
const LATER_PAGES = 30;

/**
 * Searches a Bible as the user types, and gives the first `verses`, their `count` within
 * the scope and the `counts` of every book. `withMore()` gives the same with another page.
 * A text with no words gives nothing.
 */
export const findVerses = async (library, { pack, text, scope }) => {
  if (!pack) {
    return undefined;
  }
  const { id, language } = pack;
  const [{ count, groups, clauses, keys }, numbering] = await Promise.all([
    library.search(id, text, { isTyping: true, within: booksIn(scope) }),
    library.readNumbering(id),
  ]);
  const counts = {};
  for (const each of groups) {
    counts[each.group] = each.count;
  }

  const readAfter = async (earlier, size) => {
    const refs = keys(earlier.length + size).slice(earlier.length);
    const texts = await library.readTexts(id, refs);
    const verses = earlier.concat(
      refs.map(ref => ({
        ref,
        passage: passageToOpen(ref, numbering),
        text: texts.get(ref),
      })),
    );
    const withMore = () => readAfter(verses, LATER_PAGES);
    return { count, counts, clauses, language, verses, withMore };
  };
  return clauses.length > 0 ? readAfter([], FIRST_PAGE) : undefined;
};
