import path from 'node:path';
import { CORE_RECIPES } from './core/index.js';
import { stampRecipes } from './fingerprint.js';
import { openShelf } from './packShelf.js';
import { ROOT, placesFor } from './places.js';

const recipes = stampRecipes(
  path.join(ROOT, 'content/core/index.js'),
  CORE_RECIPES,
);

/** Builds the core packs that are missing or stale, and gives their shelf. */
export const buildCore = async settings => {
  // An installed package may come with its core already built.
  const shipped = openShelf(path.join(ROOT, 'build/packs'));
  if (recipes.every(shipped.isCurrent)) {
    return shipped;
  }
  const shelf = openShelf(placesFor(settings).core);
  for (const recipe of recipes) {
    if (!shelf.isCurrent(recipe)) {
      await shelf.build(recipe);
    }
  }
  return shelf;
};
