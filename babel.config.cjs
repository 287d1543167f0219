// Babel expands every \p{L} in the reference parser into 6 MB of bytecode.
// English, Spanish and Swedish book names need only the Latin letters.
const latinBookNames = () => ({
  visitor: {
    RegExpLiteral({ node }, { filename }) {
      if (filename?.includes('bible-passage-reference-parser')) {
        node.pattern = node.pattern
          .replaceAll('[^\\p{L}\\p{N}]', '[^A-Za-zÀ-ɏ0-9]')
          .replaceAll('[^\\p{L}]', '[^A-Za-zÀ-ɏ]');
      }
    },
  },
});

module.exports = {
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  plugins: [
    latinBookNames,
    '@babel/plugin-transform-export-namespace-from',
    ['module:react-native-dotenv', { quiet: true }],
  ],
  // Jest runs modules as CommonJS, which has no import.meta or import().
  env: {
    test: {
      plugins: [
        'babel-plugin-transform-import-meta',
        '@babel/plugin-transform-dynamic-import',
      ],
    },
  },
};
