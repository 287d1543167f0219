import { buildCore } from './buildCore.js';
import { openShelf } from './packShelf.js';
import { placesFor } from './places.js';

/** Whether the PACKS setting ("all", "core" or ids with commas) asks for a pack. */
export const isAskedFor = ({ PACKS = 'all' }, id) =>
  PACKS === 'all' || PACKS.split(/[\s,]+/).includes(id);

/** The packs beyond the core that are built and asked for. */
export const openLibraryShelf = (settings = {}) =>
  openShelf(placesFor(settings).library, id => isAskedFor(settings, id));

/** Every shelf that a server offers: the core, the library and licensed texts. */
export const openShelves = async settings => [
  await buildCore(settings),
  openLibraryShelf(settings),
  { ...openShelf(placesFor(settings).licensed), isLicensed: true },
];
