import { Refusal } from '../rules/Refusal.js';

/** JSON values over one of the device's text stores. A null value removes its key. */
export const openJsonStorage = async (device, name) => {
  const texts = await device.openStorage(name);
  let isClosed = false;

  /** Writes `[key, value]` pairs in order. A kill may leave only the first ones. */
  const setMany = async entries => {
    if (isClosed) {
      throw new Refusal('errors.signedOut');
    }
    try {
      if (entries.length > 0) {
        await texts.write(
          entries.map(([key, value]) => [
            key,
            value === null ? null : JSON.stringify(value),
          ]),
        );
      }
    } catch (cause) {
      throw new Refusal('errors.couldNotSave', undefined, { cause });
    }
  };

  return {
    get: async key => JSON.parse((await texts.read(key)) ?? 'null'),
    /** Every `[rest of the key, value]` under a prefix. */
    list: async prefix =>
      (await texts.readAll(prefix)).map(([key, text]) => [
        key.slice(prefix.length),
        JSON.parse(text),
      ]),
    set: (key, value) => setMany([[key, value]]),
    setMany,
    /** Refuses later writes, so a sync still in flight leaves nothing after sign-out. */
    close: () => {
      isClosed = true;
    },
    clear: () => texts.clear(),
  };
};
