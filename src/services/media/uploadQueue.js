const PREFIX = 'uploads/';

/** The files that only this device has: `{addedAt, isNamed?, refusal?}` by key. */
export const openUploadQueue = async storage => {
  const entries = new Map(await storage.list(PREFIX));

  const set = async (key, entry) => {
    await storage.set(PREFIX + key, entry);
    if (entry) {
      entries.set(key, entry);
    } else {
      entries.delete(key);
    }
  };

  const update = (key, fields) => set(key, { ...entries.get(key), ...fields });

  const status = {
    // A photo in an unsaved draft is not yet waiting for anything.
    pending: () => [...entries.values()].filter(entry => entry.isNamed),
    retry: async () => {
      for (const key of entries.keys()) {
        await update(key, { refusal: undefined });
      }
    },
  };

  return { entries, set, update, status };
};
