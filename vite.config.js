import fs from 'node:fs';
import path from 'node:path';
import babel from '@babel/core';
import { transform as svgToComponent } from '@svgr/core';
import tailwind from 'tailwindcss';
import { normalizePath } from 'vite';
import { compression } from 'vite-plugin-compression2';
import { VitePWA } from 'vite-plugin-pwa';
import { rnw } from 'vite-plugin-rnw';
import { copyRecognizer } from './scripts/copyRecognizer.js';
import { PALETTES } from './src/constants/tokens.js';

// What Metro's transformers do for phones: an SVG becomes a component, and
// Reanimated's worklets get their closures, without which they never move.
const likeMetro = {
  name: 'like-metro',
  enforce: 'pre',
  load: id =>
    id.endsWith('.svg')
      ? svgToComponent(fs.readFileSync(id, 'utf8'), {
          native: true,
          plugins: ['@svgr/plugin-jsx'],
        })
      : null,
  transform: (code, id) =>
    !/node_modules|\.json$/.test(id) &&
    (id.endsWith('.svg') || code.includes('react-native-reanimated'))
      ? babel.transformAsync(code, {
          filename: id,
          configFile: false,
          sourceMaps: true,
          presets: ['nativewind/babel'],
        })
      : null,
};

// The `rnw` plugin has renamed 'react-native' by the time this is asked.
const leanElements = {
  name: 'lean-elements',
  enforce: 'pre',
  resolveId: (source, importer) =>
    source === 'react-native-web' &&
    importer?.startsWith(normalizePath(path.resolve('src')))
      ? normalizePath(path.resolve('web/elements/index.js'))
      : null,
};

const offlineApp = VitePWA({
  injectRegister: false,
  workbox: {
    globPatterns: ['*.{html,png}', 'assets/*'],
    maximumFileSizeToCacheInBytes: 4 * 1024 * 1024,
    clientsClaim: true,
    navigateFallbackDenylist: [/^\/(health|openapi\.json)/],
  },
  manifest: {
    name: 'Streamside',
    short_name: 'Streamside',
    background_color: PALETTES.light.page,
    theme_color: PALETTES.light.page,
    icons: [192, 512].map(size => ({
      src: `/icon-${size}.png`,
      sizes: `${size}x${size}`,
      type: 'image/png',
    })),
  },
});

// Left alone, the screens and their shared parts become some 250 scripts, and
// fetching one costs more than running it. A group also takes whatever its modules
// import, unless a group above it has it.
const SCRIPTS = [
  { name: 'start', tags: ['$initial'] },
  { name: 'welcome', test: /src[\\/]screens[\\/](auth|onboarding)/ },
  { name: id => id.match(/src[\\/]screens[\\/](\w+)/)?.[1] },
];

export default {
  root: 'web',
  // A CommonJS package's default import is its `exports.default`, as under Metro.
  legacy: { inconsistentCjsInterop: true },
  resolve: { extensions: ['.web.jsx'] },
  plugins: [
    likeMetro,
    leanElements,
    rnw({ jsxImportSource: 'nativewind' }),
    offlineApp,
    copyRecognizer,
    compression({ algorithms: ['gzip'], include: /\.(js|css|ttf)$/ }),
  ],
  css: { postcss: { plugins: [tailwind] } },
  build: {
    outDir: path.resolve('build/web'),
    emptyOutDir: true,
    reportCompressedSize: false,
    rolldownOptions: { output: { codeSplitting: { groups: SCRIPTS } } },
  },
};
