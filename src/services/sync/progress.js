const START = { cursor: 0, unreadable: [] };

/** How far each collection has been pulled, and in which epoch of the server. */
export const openProgress = async storage => {
  let saved = (await storage.get('syncProgress')) ?? {
    epoch: null,
    hasPulled: false,
    collections: {},
  };

  const save = async fields => {
    await storage.set('syncProgress', { ...saved, ...fields });
    saved = { ...saved, ...fields };
  };

  return {
    epoch: () => saved.epoch,
    hasPulled: () => saved.hasPulled,
    of: name => saved.collections[name] ?? START,
    advance: (name, place) =>
      save({ collections: { ...saved.collections, [name]: place } }),
    startEpoch: epoch => save({ epoch, collections: {} }),
    finishFirstPull: () => save({ hasPulled: true }),
  };
};
