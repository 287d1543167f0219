import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { ROOT } from './places.js';
import { SOURCES } from './sources/sourceList.js';

const IMPORT = /(?:from |import\()'(\.[^']+)'/g;
const PACK_FORMAT = path.join(ROOT, 'src/rules/packs/packFormat.js');

const { dependencies } = JSON.parse(
  fs.readFileSync(path.join(ROOT, 'package.json'), 'utf8'),
);

const readWithImports = (file, codes = new Map()) => {
  if (!codes.has(file)) {
    codes.set(file, fs.readFileSync(file, 'utf8'));
    for (const [, imported] of codes.get(file).matchAll(IMPORT)) {
      readWithImports(path.resolve(file, '..', imported), codes);
    }
  }
  return codes;
};

const readData = place =>
  fs.statSync(place).isDirectory()
    ? fs
        .readdirSync(place)
        .sort()
        .flatMap(name => [name, ...readData(path.join(place, name))])
    : [fs.readFileSync(place)];

/**
 * Stamps each recipe of the module `file` with a fingerprint of all that shapes
 * its pack: the code, the npm packages that code names, sources and `inputs`.
 */
export const stampRecipes = (file, recipes) => {
  const codes = readWithImports(file, readWithImports(PACK_FORMAT));
  const code = [...codes.values()].join('');
  const packages = Object.entries(dependencies).filter(([name]) =>
    new RegExp(`['\`]${name}['/]`).test(code),
  );

  return recipes.map(({ inputs = [], sources = [], ...recipe }) => {
    const hash = createHash('sha256').update(code);
    hash.update(JSON.stringify([packages, sources.map(id => SOURCES[id])]));
    inputs
      .flatMap(url => readData(fileURLToPath(url)))
      .forEach(data => hash.update(data));
    return { ...recipe, sources, fingerprint: hash.digest('hex').slice(0, 16) };
  });
};
