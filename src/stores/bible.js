import { recordId } from '../rules/records/recordId.js';

/** What a reader adds to the text: highlights, notes and their place in it. */
export const createBibleStore = ({ records, clock }) => ({
  /** Colours a verse, or clears it when `color` is null. */
  highlight: (translation, ref, color) =>
    color
      ? records.save('highlights', { translation, ref, color })
      : records.remove(
          'highlights',
          recordId('highlights', { translation, ref }),
        ),

  saveNote: ({ ref, body }, opened) =>
    records.save('notes', { ref, body, updatedAt: clock.stamp() }, opened),

  removeNote: id => records.remove('notes', id),

  /** Logs whole chapters, such as "GEN.1", as read today. */
  markRead: chapters =>
    records.saveMany(
      'chapterReads',
      chapters.map(ref => ({ ref, date: clock.today() })),
    ),

  remember: prefs => records.save('readerPrefs', prefs),
});
