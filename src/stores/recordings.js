/** The user's own readings of their memory verses, kept as sealed media. */
export const createRecordingsStore = ({ records, media }) => {
  const set = (id, recordingKey, recordingMs) =>
    records.update('memoryVerses', id, () => ({ recordingKey, recordingMs }));

  return {
    save: async (verseId, { bytes, type, durationMs }) =>
      set(verseId, await media.add({ bytes, type }), durationMs),
    remove: verseId => set(verseId, null, null),
  };
};
