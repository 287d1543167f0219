import { FONTS } from '../../constants/tokens.js';
import { scriptOf } from '../../rules/memory/transliteration.js';

const STYLES = {
  greek: { fontFamily: FONTS.greek },
  hebrew: { fontFamily: FONTS.hebrew, writingDirection: 'rtl' },
};

/** The typeface and direction for a Greek or Hebrew text. */
export const scriptStyle = text => STYLES[scriptOf(text)];

/** The classes of a box in which words wrap as lines do. */
export const wordFlow = words =>
  words.every(({ letters }) => scriptOf(letters) === 'hebrew')
    ? 'flex-row-reverse flex-wrap'
    : 'flex-row flex-wrap';
