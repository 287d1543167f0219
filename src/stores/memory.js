import { Refusal } from '../rules/Refusal.js';
import { memoryPrefs } from '../rules/collections/memory.js';
import { monthOf, shiftDay } from '../rules/days.js';
import { setInList } from '../rules/lists.js';
import {
  ROUND_SIZE,
  changeRoutine,
  isDue,
  reschedule,
} from '../rules/memory/scheduler.js';
import { lookUpVerses } from '../services/memory/lookUpVerses.js';
import { readImport } from '../services/memory/readImport.js';

const ENOUGH_FOR_A_DAY = 2 * ROUND_SIZE;

const countMisses = (misses, missed) => ({
  ...misses,
  ...Object.fromEntries(missed.map(at => [at, (misses[at] ?? 0) + 1])),
});

export const createMemoryStore = ({ records, library, habits, clock }) => {
  const isDayFinished = async today => {
    const [verses, logs] = await Promise.all([
      records.list('memoryVerses'),
      records.list('reviewLogs', [monthOf(today)]),
    ]);
    return (
      !verses.some(verse => isDue(verse, today)) ||
      logs.filter(log => log.date === today && log.wasDue).length >=
        ENOUGH_FOR_A_DAY
    );
  };

  const readRoutine = async () => {
    const [prefs = memoryPrefs.defaults] = await records.list('memoryPrefs');
    return { pattern: prefs.pattern, accuracyGoal: prefs.accuracyGoal };
  };

  const lookUp = (items, options) =>
    lookUpVerses({ library, records }, items, options);

  /** Adds those of `lookUp`'s verses that have no problem. */
  const addMany = async verses => {
    const routine = await readRoutine();
    const today = clock.today();
    return records.saveMany(
      'memoryVerses',
      verses
        .filter(verse => !verse.problem)
        .map((verse, index) => ({
          ...routine,
          ...verse,
          // Verses already known from another app are spread over their interval.
          dueDate: verse.interval
            ? shiftDay(today, index % verse.interval)
            : today,
        })),
    );
  };

  /** Sets the fields that `change(verse)` gives on every verse, and resolves an undo. */
  const changeAll = async change => {
    const [before, after] = [[], []];
    for (const verse of await records.list('memoryVerses')) {
      const fields = { id: verse.id, ...change(verse) };
      after.push(fields);
      before.push(
        Object.fromEntries(Object.keys(fields).map(key => [key, verse[key]])),
      );
    }
    await records.saveMany('memoryVerses', after);
    return () => records.saveMany('memoryVerses', before);
  };

  return {
    readImport: (text, options) => readImport(library, text, options),
    lookUp,
    addMany,

    add: async (translation, ref) => {
      const verses = await lookUp([{ ref }], { translation });
      if (verses[0].problem) {
        throw new Refusal(verses[0].problem);
      }
      return (await addMany(verses))[0];
    },

    remove: id => records.remove('memoryVerses', id),

    /** Misses are counted by position, so new wording starts them afresh. */
    reword: (opened, text) =>
      records.save(
        'memoryVerses',
        text === opened.text ? {} : { text, misses: {} },
        opened,
      ),

    setRoutine: (id, fields) =>
      records.update('memoryVerses', id, verse =>
        changeRoutine(verse, { ...verse, ...fields }, clock.today()),
      ),

    setPrefs: fields => records.save('memoryPrefs', fields),

    applyDefaultsToAll: async () => {
      const routine = await readRoutine();
      return changeAll(verse => changeRoutine(verse, routine, clock.today()));
    },

    setInCollection: (id, name, isIn) =>
      records.update('memoryVerses', id, ({ collections }) => ({
        collections: setInList(collections, name, isIn),
      })),

    /** With no new name the collection goes, and its verses stay. */
    renameCollection: (name, newName) =>
      changeAll(({ collections }) => ({
        collections: [
          ...new Set(collections.map(own => (own === name ? newName : own))),
        ].filter(Boolean),
      })),

    /** Logs a graded attempt. Only the day's first at a due verse moves its schedule. */
    grade: async (verseId, { mode, accuracy, missed = [] }) => {
      const date = clock.today();
      let wasDue = false;
      const verse = await records.update('memoryVerses', verseId, present => {
        wasDue = isDue(present, date);
        return {
          ...(wasDue && reschedule(present, accuracy, date)),
          misses: countMisses(present.misses, missed),
        };
      });
      await records.save('reviewLogs', {
        verseId,
        mode,
        accuracy,
        wasDue,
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
