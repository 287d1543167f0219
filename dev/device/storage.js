/** Stores and secrets in memory. `disk.beforeWrite` may throw, as a full disk does. */
export const storage = () => {
  const disk = { stores: new Map(), secrets: new Map(), beforeWrite: null };

  const openStorage = async name => {
    const texts = disk.stores.get(name) ?? new Map();
    disk.stores.set(name, texts);
    return {
      read: async key => texts.get(key),
      readAll: async prefix =>
        [...texts].filter(([key]) => key.startsWith(prefix)),
      write: async entries => {
        for (const [key, text] of entries) {
          disk.beforeWrite?.(key);
          if (text === null) {
            texts.delete(key);
          } else {
            texts.set(key, text);
          }
        }
      },
      clear: async () => texts.clear(),
    };
  };

  const secrets = {
    get: async name => disk.secrets.get(name),
    set: async (name, text) => disk.secrets.set(name, text),
    remove: async name => disk.secrets.delete(name),
  };

  return { disk, openStorage, secrets };
};
