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
