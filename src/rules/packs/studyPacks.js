import { OLD_TESTAMENT } from '../../constants/canon.js';

export const CROSS_REFS = 'crossrefs';

const LEXICONS = { H: 'hebrew', G: 'greek' };

/** The pack that holds the original words of a passage. */
export const lexiconFor = ref =>
  OLD_TESTAMENT.includes(ref.slice(0, 3)) ? LEXICONS.H : LEXICONS.G;

/** The pack and part that hold a Strong's number such as G26. */
export const placeOfStrongs = strongs => ({
  id: LEXICONS[strongs[0]],
  key: `entries/${Math.floor(strongs.slice(1) / 50)}`,
});

const ARTICLES_IN_A_PART = 10;

/** The part that holds the article at `index` of a pack's list of terms. */
export const articleKey = index =>
  `articles/${Math.floor(index / ARTICLES_IN_A_PART)}`;
