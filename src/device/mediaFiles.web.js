import { openDatabase } from './database.web';

export const openMediaFiles = accountId => {
  const prefix = `media/${accountId}/`;
  const shown = [];

  return {
    write: async (key, bytes) =>
      (await openDatabase()).put('files', bytes, prefix + key),
    read: async key => (await openDatabase()).get('files', prefix + key),
    remove: async key => (await openDatabase()).delete('files', prefix + key),
    clear: async () =>
      (await openDatabase()).delete(
        'files',
        IDBKeyRange.bound(prefix, `${prefix}\uffff`),
      ),
    show: async (key, { bytes, type }) => {
      shown.push(URL.createObjectURL(new Blob([bytes], { type })));
      return shown.at(-1);
    },
    hideAll: () => shown.splice(0).forEach(uri => URL.revokeObjectURL(uri)),
  };
};
