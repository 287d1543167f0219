const idsOf = list => list.map(({ id }) => id);

export const createPrayerImportStore = ({ records }) => ({
  /** Sends each item to its destination, and resolves a function that undoes it all. */
  add: async items => {
    const { toRecords } = await import('../rules/prayerImport/toRecords.js');
    const before = await records.list('prayerCards');
    const { lists, cards } = toRecords(items, {
      cards: before,
      lists: await records.list('prayerLists'),
    });
    await records.saveMany('prayerLists', lists);
    await records.saveMany('prayerCards', cards);

    return async () => {
      const bodies = new Map(before.map(({ id, body }) => [id, body]));
      const ids = idsOf(cards);
      await records.saveMany(
        'prayerCards',
        ids
          .filter(id => bodies.has(id))
          .map(id => ({ id, body: bodies.get(id) })),
      );
      await records.removeMany(
        'prayerCards',
        ids.filter(id => !bodies.has(id)),
      );
      await records.removeMany('prayerLists', idsOf(lists));
    };
  },
});
