import fs from 'node:fs';
import path from 'node:path';
import { BIBLE_OF_LANGUAGE } from '../src/rules/bible/translations.js';
import { CORE_RECIPES } from './core/index.js';
import { stampRecipes } from './fingerprint.js';
import { isAskedFor, openLibraryShelf } from './openShelves.js';
import { ROOT, placesFor } from './places.js';
import { createSourceReader } from './sources/sourceReader.js';

const RECIPE_FOLDER = path.join(ROOT, 'content/recipes');

const urgency = ({ id, bundled }) =>
  bundled ? 2 : Number(Object.values(BIBLE_OF_LANGUAGE).includes(id));

/** The recipes of every file in content/recipes, first those that the app fetches by itself. */
export const loadRecipes = async () => {
  const all = [];
  for (const name of fs.readdirSync(RECIPE_FOLDER)) {
    if (name.endsWith('.js')) {
      const { recipes } = await import(`./recipes/${name}`);
      all.push(...stampRecipes(path.join(RECIPE_FOLDER, name), recipes));
    }
  }
  return all.sort((a, b) => urgency(b) - urgency(a));
};

const refuseUnknown = ({ PACKS = 'all' }, recipes) => {
  const ids = [...CORE_RECIPES, ...recipes].map(({ id }) => id);
  const unknown = PACKS.split(/[\s,]+/).find(
    id => !['all', 'core', '', ...ids].includes(id),
  );
  if (unknown) {
    throw new Error(
      `There is no pack "${unknown}". The packs are: ${ids.join(', ')}.`,
    );
  }
};

/**
 * Builds the packs asked for that are missing or stale. One that fails is skipped.
 * `onProgress` hears `{waiting, failed, built?}` at the start and after each pack.
 */
export const buildLibrary = async (settings, onProgress) => {
  const recipes = await loadRecipes();
  refuseUnknown(settings, recipes);
  const shelf = openLibraryShelf(settings);
  const readSource = createSourceReader(placesFor(settings));
  const stale = recipes.filter(
    recipe => isAskedFor(settings, recipe.id) && !shelf.isCurrent(recipe),
  );

  const waiting = stale.map(({ id, kind, title }) => ({ id, kind, title }));
  const failed = [];
  onProgress?.({ waiting, failed });
  for (const recipe of stale) {
    const built = await shelf.build(recipe, readSource).catch(error => {
      failed.push({ ...waiting[0], reason: error.message });
    });
    waiting.shift();
    onProgress?.({ waiting, failed, built });
  }
  return failed;
};
