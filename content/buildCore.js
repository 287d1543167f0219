import { fileURLToPath } from 'node:url';
import { CORE_RECIPES } from './core/index.js';
import { openShelf } from './packShelf.js';

export const CORE_FOLDER = fileURLToPath(
  new URL('../build/packs', import.meta.url),
);

/** Builds the core packs that are missing, or all of them, and gives their shelf. */
export const buildCore = async ({ rebuild = false, onBuilt } = {}) => {
  const shelf = openShelf(CORE_FOLDER);
  for (const recipe of CORE_RECIPES) {
    if (rebuild || !shelf.find(recipe.id)) {
      const entry = await shelf.build(recipe);
      onBuilt?.(entry);
    }
  }
  return shelf;
};
