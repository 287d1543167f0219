module.exports = {
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  plugins: [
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
