import fs from 'node:fs';
import { createRequire } from 'node:module';

const packages = createRequire(import.meta.url);

/** Reads a JSON file of an npm package without keeping it in the module cache. */
export const readPackageJson = file =>
  JSON.parse(fs.readFileSync(packages.resolve(file), 'utf8'));
