import { groupBy } from '../rules/lists.js';
import { placeInYear } from '../rules/readings/calendar.js';

export const READINGS_PACK = 'readings';
export const DEVOTIONAL_PACK = 'morning-evening';

/** The readings that the calendar appoints for a date. */
export const createReadingsStore = ({ library }) => {
  const seriesByPack = new WeakMap();
  const listSeries = pack => {
    if (!seriesByPack.has(pack)) {
      seriesByPack.set(
        pack,
        groupBy(pack.keys, key => key.split('/')[0]),
      );
    }
    return seriesByPack.get(pack);
  };

  // A series shorter than the year starts again when it ends.
  const entryOf = series => async date => {
    const pack = await library.open(READINGS_PACK);
    const keys = listSeries(pack)[series];
    return pack.read(keys[placeInYear(date) % keys.length]);
  };

  return {
    verseOn: entryOf('verses'),
    wordOn: entryOf('vocabulary'),
    attributeOn: entryOf('attributes'),

    /** On a first launch this waits for the bundled packs. */
    hasSpurgeon: () =>
      library.open(DEVOTIONAL_PACK).then(
        () => true,
        error => error.key !== 'errors.packMissing',
      ),

    /** `{ref, refs, paragraphs: [{kind, text, original?}]}`; kind is prose or poetry. */
    devotionalOn: async (date, part) =>
      (await library.open(DEVOTIONAL_PACK)).read(`${date.slice(5)}-${part}`),
  };
};
