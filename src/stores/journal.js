export const createJournalStore = ({ records, clock, habits }) => ({
  /** Writing logs today's habit, whichever day it is about. Mending an old entry does not. */
  save: async (fields, opened) => {
    const entry = await records.save(
      'journalEntries',
      { writtenAt: opened?.writtenAt ?? clock.stamp(), ...fields },
      opened,
    );
    if (!opened || entry.date === clock.today()) {
      await habits.complete('gratitude');
    }
    return entry;
  },

  remove: id => records.remove('journalEntries', id),
});
