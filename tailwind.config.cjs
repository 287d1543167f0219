const {
  FIXED_COLORS,
  FONTS,
  PALETTES,
  TYPE_SIZES,
} = require('./src/constants/tokens.js');

const mapValues = (table, convert) =>
  Object.fromEntries(
    Object.entries(table).map(([name, value]) => [name, convert(value, name)]),
  );

module.exports = {
  content: ['./App.jsx', './src/**/*.jsx', './web/**/*.jsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each of these would set variables on every element, which slows a browser.
  corePlugins: {
    backdropFilter: false,
    borderSpacing: false,
    boxShadow: false,
    contain: false,
    filter: false,
    fontVariantNumeric: false,
    gradientColorStops: false,
    ringWidth: false,
    scrollSnapType: false,
    touchAction: false,
    transform: false,
    // These read the variables of `transform`. Write `[transform:scale(2)]` instead.
    rotate: false,
    scale: false,
    skew: false,
    translate: false,
  },
  theme: {
    // ThemeScope gives these variables their light or dark values.
    colors: {
      ...FIXED_COLORS,
      ...mapValues(PALETTES.light, (_, name) => `var(--${name})`),
    },
    fontFamily: mapValues(FONTS, font => [font]),
    fontSize: mapValues(TYPE_SIZES, sizes => sizes.map(size => `${size}px`)),
  },
};
