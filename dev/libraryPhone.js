import { buildLibrary } from '../content/buildLibrary.js';
import { describeFailures } from '../content/describeProgress.js';
import { openShelves } from '../content/openShelves.js';
import { readSettings } from '../server/settings.js';
import { startPhone } from './standInPhone.js';

/** A stand-in phone with every built pack. It builds those of `ids` first if it must. */
export const startPhoneWith = async (ids, options) => {
  const settings = readSettings({ ...process.env, PACKS: 'all' });
  const shelves = await openShelves(settings);
  const licensed = shelves.at(-1);
  const failed = await buildLibrary({
    ...settings,
    PACKS: ids.filter(id => !licensed.find(id)).join(),
  });
  if (failed.length > 0) {
    throw new Error(describeFailures(failed));
  }
  return startPhone({ shelves, ...options });
};

export const libraryWithBible = async id => {
  const { library } = await startPhoneWith([id]);
  if (library.getState().installed[id]?.kind !== 'bible') {
    throw new Error(`The pack "${id}" is not a Bible.`);
  }
  return library;
};
