// Builds the core packs, the phones' folder of bundled packs and the browser app, where stale.
// With the argument "core" it leaves the browser app out.
import fs from 'node:fs';
import path from 'node:path';
import { updateBundle } from '../content/bundle.js';

const changedAt = file =>
  fs.statSync(file, { throwIfNoEntry: false })?.mtimeMs ?? 0;

const filesIn = source =>
  fs.statSync(source).isDirectory()
    ? fs
        .readdirSync(source, { recursive: true })
        .map(file => path.join(source, file))
    : [source];

const isStale = (output, sources) => {
  const builtAt = changedAt(output);
  return [...sources, 'package.json']
    .flatMap(filesIn)
    .some(file => changedAt(file) > builtAt);
};

await updateBundle();

if (
  process.argv[2] !== 'core' &&
  isStale('build/web/sw.js', [
    'src',
    'web',
    'assets',
    'App.jsx',
    'vite.config.js',
  ])
) {
  console.error('Building the browser app…');
  const { build } = await import('vite');
  await build({ logLevel: 'error' });
}
