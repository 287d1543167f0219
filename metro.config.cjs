const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

const base = getDefaultConfig(__dirname);

const config = mergeConfig(base, {
  // Cached modules hold absolute paths, so two checkouts must not share them.
  cacheVersion: __dirname,
  transformer: {
    babelTransformerPath:
      require.resolve('react-native-svg-transformer/react-native'),
  },
  resolver: {
    assetExts: base.resolver.assetExts.filter(ext => ext !== 'svg'),
    sourceExts: [...base.resolver.sourceExts, 'svg'],
  },
});

module.exports = withNativeWind(config, {
  input: './global.css',
  configPath: './tailwind.config.cjs',
  // A browser's rem is 16; NativeWind's default is 14.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
