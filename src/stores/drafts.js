/** Unsaved text from editors, kept on this device so that closing the app loses none. */
export const createDraftsStore = ({ storage }) => ({
  read: name => storage.get(`drafts/${name}`),
  count: async () => (await storage.list('drafts/')).length,
  keep: (name, draft) => storage.set(`drafts/${name}`, draft),
  discard: name => storage.set(`drafts/${name}`, null),
});
