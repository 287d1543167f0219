const fs = require('node:fs');

const AREAS = fs.readdirSync(`${__dirname}/src/screens`);

// What each folder may import besides itself and src/constants.
const MAY_IMPORT = {
  'src/constants': [],
  'src/rules': [],
  'src/localization': [],
  'src/device': ['src/rules'],
  'src/services': ['src/rules'],
  'src/stores': ['src/services', 'src/rules'],
  'src/context': ['src/stores', 'src/rules'],
  'src/components': ['src/context', 'src/stores', 'src/rules', 'src/device'],
  'src/screens': [
    'src/components',
    'src/context',
    'src/stores',
    'src/rules',
    'src/device',
  ],
  'src/stacks': [
    'src/screens',
    'src/components',
    'src/context',
    'src/stores',
    'src/rules',
    'src/device',
  ],
  server: ['src/rules'],
  content: ['src/rules'],
  cli: ['server', 'content', 'src/rules'],
};
const FOLDERS = [...Object.keys(MAY_IMPORT), 'dev', 'test', 'bench'];

const zones = [
  ...Object.entries(MAY_IMPORT).map(([target, allowed]) => ({
    target,
    from: FOLDERS.filter(
      folder => ![target, 'src/constants', ...allowed].includes(folder),
    ),
  })),
  ...AREAS.map(area => ({
    target: `src/screens/${area}`,
    from: 'src/screens',
    except: [area],
  })),
];

// Hermes compiles these names and then fails on a phone. No browser test sees it.
const message = 'Hermes lacks this.';
const MISSING_IN_HERMES = [
  { property: 'toSorted', message },
  { property: 'groupBy', message },
  { object: 'Array', property: 'fromAsync', message },
  { object: 'crypto', property: 'randomUUID', message },
  { object: 'crypto', property: 'subtle', message },
  { object: 'AbortSignal', property: 'timeout', message },
  { object: 'Promise', property: 'withResolvers', message },
  ...[
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
  ].map(property => ({ object: 'Intl', property, message })),
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  env: { es2022: true },
  ignorePatterns: ['/build/', '/data/', '!.*.cjs'],
  parserOptions: {
    requireConfigFile: false,
    babelOptions: { configFile: false, parserOpts: { plugins: ['jsx'] } },
  },
  settings: {
    'import/resolver': { node: { extensions: ['.js', '.jsx'] } },
    'import/extensions': ['.js', '.jsx'],
    'import/ignore': ['node_modules'],
  },
  rules: {
    'import/named': 'error',
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-duplicates': 'error',
    'import/no-restricted-paths': ['error', { zones, basePath: __dirname }],
    'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
    'no-bitwise': 'off',
    'no-restricted-imports': [
      'error',
      {
        name: 'date-fns',
        message: 'Metro bundles all of it. Import date-fns/<function>.',
      },
    ],
    'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    { files: ['*.jsx', '*.cjs'], parser: '@babel/eslint-parser' },
    { files: ['*'], excludedFiles: ['src/**'], env: { node: true } },
    {
      files: ['*.web.js', '*.web.jsx', 'web/**', 'test/browser/**', 'bench/**'],
      env: { browser: true },
    },
    { files: ['test/**'], env: { jest: true } },
    {
      files: ['src/**'],
      excludedFiles: ['*.web.js', '*.web.jsx'],
      // On phones, src/device/polyfills.js provides these.
      globals: { crypto: 'readonly', TextDecoder: 'readonly' },
      rules: { 'no-restricted-properties': ['error', ...MISSING_IN_HERMES] },
    },
    {
      files: ['src/**'],
      excludedFiles: ['src/constants/tokens.js'],
      rules: {
        'no-console': 'error',
        'no-restricted-syntax': [
          'error',
          {
            selector:
              'Literal[value=/#[0-9a-fA-F]{6}|^#[0-9a-fA-F]{3}$|rgba?\\(/]',
            message: 'Colours live in src/constants/tokens.js.',
          },
        ],
      },
    },
  ],
};
