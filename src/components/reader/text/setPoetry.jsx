// Phones cannot indent the wrapped lines of one Text, so only browsers hang them.
const LEVELS = [
  { indent: 0, hanging: 'web:ps-8 web:-indent-8' },
  { indent: 16, hanging: 'web:ps-4 web:-indent-4' },
  { indent: 32, hanging: 'web:ps-4 web:-indent-4' },
];
// The room for a verse's number, in its own text sizes.
const NUMBER_WIDTH = 2.5;

/** For each level of poetry, the styles of a number's `gutter` and of an `indented` line without one. */
export const setPoetry = ({ type, smallType, isRtl }) =>
  LEVELS.map(({ indent, hanging }) => {
    const margin = indent + smallType.fontSize * NUMBER_WIDTH;
    return {
      hanging,
      gutter: { minWidth: margin },
      indented: {
        ...type.style,
        [isRtl ? 'marginRight' : 'marginLeft']: margin,
      },
    };
  });
