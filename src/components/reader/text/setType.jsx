import { StyleSheet } from 'react-native';
import { LINE_SPACINGS } from '../../../constants/reading.js';
import { FONTS } from '../../../constants/tokens.js';
import { PAGE_TEXT_SCALE } from '../../../context/pageTextScale';
import { letterWidthIn, scriptProps } from '../../scripture/scripts.js';

// Phones cannot indent the wrapped lines of one Text, so only browsers hang them.
const POETRY_LEVELS = [
  { indent: 0, hanging: 'web:ps-8 web:-indent-8' },
  { indent: 16, hanging: 'web:ps-4 web:-indent-4' },
  { indent: 32, hanging: 'web:ps-4 web:-indent-4' },
];
// The room for a verse's number, in its own text sizes.
const NUMBER_WIDTH = 2.5;

// A browser applies a StyleSheet's styles as classes, which is faster than one on each line.
const createType = ({ language, isRtl, textSize, spacing }) => {
  const { style, ...script } = scriptProps(language, [
    textSize,
    textSize * LINE_SPACINGS[spacing],
  ]);
  const { line, small } = StyleSheet.create({
    line: { fontFamily: FONTS.book, ...style },
    small: {
      fontSize: Math.max(12, Math.round(textSize * 0.62)) * PAGE_TEXT_SCALE,
    },
  });
  const setPoetry = ({ indent, hanging }) => {
    const margin = indent + small.fontSize * NUMBER_WIDTH;
    return {
      hanging,
      ...StyleSheet.create({
        gutter: { ...small, minWidth: margin },
        indented: { ...line, [isRtl ? 'marginRight' : 'marginLeft']: margin },
      }),
    };
  };

  return {
    type: { ...script, style: line },
    titleType: scriptProps(language, [textSize * 0.85, textSize * 1.3]),
    smallType: small,
    poetry: POETRY_LEVELS.map(setPoetry),
    letterWidth: line.fontSize * letterWidthIn(language),
  };
};

const types = {};

/**
 * A chapter's type. `type` is the props of a line. Each level of `poetry` has the styles
 * of a number in its `gutter` and of an `indented` line without one.
 */
export const setType = options =>
  (types[JSON.stringify(options)] ??= createType(options));
