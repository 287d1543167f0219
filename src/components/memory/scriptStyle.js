import { FONTS } from '../../constants/tokens.js';
import { scriptOf } from '../../rules/memory/transliteration.js';

const STYLES = {
  greek: { fontFamily: FONTS.greek },
  hebrew: { fontFamily: FONTS.hebrew, writingDirection: 'rtl' },
};

/** The typeface and direction for a Greek or Hebrew text. */
export const scriptStyle = text => STYLES[scriptOf(text)];

/** A word for the interface's typeface, which cannot place Hebrew's points. */
export const withoutPoints = word => word.replace(/[\u0591-\u05c7]/g, '');
