// Builds the core packs and the browser app, unless they are newer than their sources.
// With the argument "core" it leaves the browser app out.
import fs from 'node:fs';
import path from 'node:path';
import { buildCore } from '../content/buildCore.js';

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

if (isStale('build/packs/index.json', ['content', 'src/rules/packs'])) {
  await buildCore({
    rebuild: true,
    onBuilt: ({ title }) => console.error(`Built ${title}`),
  });
}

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
