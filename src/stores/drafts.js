/** Unsaved text from editors, kept on this device so that closing the app loses none. */
export const createDraftsStore = ({ storage }) => ({
  read: name => storage.get(`drafts/${name}`),
  keep: (name, draft) => storage.set(`drafts/${name}`, draft),
  discard: name => storage.set(`drafts/${name}`, null),
});
