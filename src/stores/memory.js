import { Refusal } from '../rules/Refusal.js';
import { monthOf } from '../rules/days.js';
import { ROUND_SIZE, isDue, reschedule } from '../rules/memory/scheduler.js';
import { recordId } from '../rules/records/recordId.js';

const ENOUGH_FOR_A_DAY = 2 * ROUND_SIZE;

export const createMemoryStore = ({ records, library, habits, clock }) => {
  const isDayFinished = async today => {
    const [verses, logs] = await Promise.all([
      records.list('memoryVerses'),
      records.list('reviewLogs', [monthOf(today)]),
    ]);
    const reviewed = new Set(
      logs.filter(log => log.date === today).map(log => log.verseId),
    );
    return (
      !verses.some(verse => isDue(verse, today)) ||
      reviewed.size >= ENOUGH_FOR_A_DAY
    );
  };

  return {
    add: async (translation, ref) => {
      if (
        await records.get(
          'memoryVerses',
          recordId('memoryVerses', { translation, ref }),
        )
      ) {
        throw new Refusal('memory.errors.alreadyAdded');
      }
      const verses = await library.readPassage(translation, ref);
      if (verses.length === 0) {
        throw new Refusal('errors.noSuchVerse');
      }
      const text = verses.map(verse => verse.text).join(' ');
      return records.save('memoryVerses', {
        translation,
        ref,
        text,
        dueDate: clock.today(),
      });
    },

    remove: id => records.remove('memoryVerses', id),

    /** Logs a graded attempt. Only the day's first at a due verse moves its schedule. */
    grade: async (verseId, { mode, accuracy }) => {
      const date = clock.today();
      const verse = await records.update('memoryVerses', verseId, present =>
        isDue(present, date) ? reschedule(present, accuracy, date) : {},
      );
      await records.save('reviewLogs', {
        verseId,
        mode,
        accuracy,
        date,
        reviewedAt: clock.stamp(),
      });
      if (await isDayFinished(date)) {
        await habits.complete('memory');
      }
      return verse;
    },
  };
};
