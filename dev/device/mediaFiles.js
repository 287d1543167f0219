/** Sealed files in memory. `mediaFolders` holds each account's, by key. */
export const mediaFiles = () => {
  const mediaFolders = new Map();

  const openMediaFiles = accountId => {
    const files = mediaFolders.get(accountId) ?? new Map();
    mediaFolders.set(accountId, files);
    return {
      write: async (key, bytes) => files.set(key, bytes),
      read: async key => files.get(key),
      remove: async key => files.delete(key),
      clear: async () => files.clear(),
      show: async key => `file:///opened-media/${key}`,
      hideAll: () => {},
    };
  };

  return { mediaFolders, openMediaFiles };
};
