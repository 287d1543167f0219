import { versesIn } from '../rules/bible/references.js';
import { recordId } from '../rules/records/recordId.js';

/** What a reader adds to the text: highlights, notes and their place in it. */
export const createBibleStore = ({ records, clock }) => ({
  /** Colours each verse of a passage but the `omitted`, or clears all when `color` is null. */
  highlight: (translation, passage, color, omitted = []) => {
    const verses = versesIn(passage)
      .filter(ref => !color || !omitted.includes(ref))
      .map(ref => ({ translation, ref, color }));
    return color
      ? records.saveMany('highlights', verses)
      : records.removeMany(
          'highlights',
          verses.map(verse => recordId('highlights', verse)),
        );
  },

  saveNote: ({ ref, body }, opened) =>
    records.save('notes', { ref, body, updatedAt: clock.stamp() }, opened),

  removeNote: id => records.remove('notes', id),

  /** Logs whole chapters, such as "GEN.1", as read today. */
  markRead: chapters =>
    records.saveMany(
      'chapterReads',
      chapters.map(ref => ({ ref, date: clock.today() })),
    ),

  unmarkRead: ref =>
    records.remove(
      'chapterReads',
      recordId('chapterReads', { ref, date: clock.today() }),
    ),

  remember: prefs => records.save('readerPrefs', prefs),
});
