/**
 * Turns a collection's data into what the server holds, and back. `sealer` is
 * `{isUnlocked, seal, open}`; a sealed collection waits while it is locked.
 */
export const createWire = ({ name, definition }, sealer) => {
  const isSealed = definition.kind === 'sealed';

  return {
    isReady: () => !isSealed || sealer.isUnlocked(),

    encode: (id, data) =>
      isSealed && data ? sealer.seal(name, id, data) : data,

    /** The row with usable data, or null when it will not open or is malformed. */
    decode: ({ id, rev, data }) => {
      if (data === null) {
        return { id, rev, data };
      }
      try {
        const opened = isSealed ? sealer.open(name, id, data) : data;
        return {
          id,
          rev,
          data: definition.schema.parse({ ...definition.defaults, ...opened }),
        };
      } catch {
        return null;
      }
    },
  };
};
