// Packages that ship only ES modules or untranspiled source.
const NEED_BABEL = [
  '@exodus',
  'dom-serializer',
  'domelementtype',
  'domhandler',
  'domutils',
  'entities',
  'htmlparser2',
  'n2words',
  'p-limit',
  'uuid',
  'yocto-queue',
];
const NEED_BABEL_ON_SCREENS = [
  '@?react-native',
  '@react-navigation',
  '@shopify',
  '@fortawesome/react-native',
  '@sentry',
  '@notifee',
  '@dr.pogodin',
  'nativewind',
];

const allBut = packages => [`node_modules/(?!.*(${packages.join('|')}))`];

module.exports = {
  testTimeout: 240000,
  globalSetup: '<rootDir>/test/support/buildCore.cjs',
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      roots: ['<rootDir>/test'],
      testMatch: ['**/*.test.js'],
      transform: {
        '\\.m?js$': [
          'babel-jest',
          {
            configFile: false,
            plugins: [
              '@babel/plugin-transform-dynamic-import',
              '@babel/plugin-transform-export-namespace-from',
              '@babel/plugin-transform-modules-commonjs',
              'babel-plugin-transform-import-meta',
            ],
          },
        ],
      },
      transformIgnorePatterns: allBut(NEED_BABEL),
    },
    {
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      roots: ['<rootDir>/test'],
      testMatch: ['**/*.test.jsx'],
      resolver: 'react-native-reanimated/jest/resolver.js',
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '<rootDir>/test/support/nativeMocks.js',
      ],
      transform: { '\\.(m?js|jsx|tsx?)$': 'babel-jest' },
      moduleNameMapper: {
        '\\.(svg|css)$': '<rootDir>/test/support/assetStub.cjs',
        // The stand-in backend needs Node's build, which a phone's resolver passes over.
        '^yaml$': require.resolve('yaml'),
      },
      transformIgnorePatterns: allBut([
        ...NEED_BABEL,
        ...NEED_BABEL_ON_SCREENS,
      ]),
    },
  ],
};
