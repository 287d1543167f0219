import { COLLECTIONS } from '../../rules/collections/index.js';

/** The one record of a collection of settings, or its defaults. */
export const readPrefs = async (records, collection) =>
  (await records.list(collection))[0] ?? COLLECTIONS[collection].defaults;
